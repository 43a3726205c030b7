import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../../adapters';
import { formatLocality } from '../../../components/ballparks/BallparkList';
import { Banner, Button, Card, Distance, Divider, Icon, type IconName, ListRow, Text, Touchable } from '../../../components/common';
import { FieldMap } from '../../../components/map/FieldMap';
import { STEP_ACTIONS } from '../../../components/submit/draftText';
import { DraftThumbnail } from '../../../components/submit/DraftThumbnail';
import { getWitnessPhoneError } from '../../../components/submit/WitnessPhoneField';
import { getDistanceFt } from '../../../domain';
import type { OwnPlayer } from '../../../state/api';
import { submitDraft } from '../../../state/drafts/draftEditing';
import {
    type EditEffects,
    getEditEffects,
    getIncompleteStep,
    hasCheckIn,
    hasFailedUpload,
    keepsWitness,
} from '../../../state/drafts/draftRules';
import type { Draft, DraftStep } from '../../../state/drafts/draftSchema';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectIsOnline } from '../../../state/network/networkSlice';
import { selectAccount } from '../../../state/session/accountSlice';
import { spacing } from '../../../styles';
import { formatCount, formatRelativeDate, GAME_TYPE_LABELS } from '../../../utils/format';
import { formatPhone } from '../../../utils/phone';
import { StepScreen } from '../StepScreen';
import type { StepProps } from '../useDraftFlow';
import { useDraftPlayer } from '../useDraftPlayer';

const THUMBNAIL_SIZE = 32;

interface SummaryRow {
    step: DraftStep;
    icon?: IconName;
    title: string;
    subtitle?: string;
}

function getMediaRow({ media }: Draft): SummaryRow {
    const title = media[0]?.kind === 'video' ? 'Video' : formatCount(media.length, 'photo');
    if (media.length === 0) return { step: 'media', title: 'Add photos or video' };
    if (hasFailedUpload({ media })) return { step: 'media', title, subtitle: 'Upload failed' };
    return {
        step: 'media',
        title,
        subtitle: media.every(({ upload }) => upload.status === 'ready') ? 'Uploaded' : 'Not uploaded yet',
    };
}

function getWitnessRow(draft: Draft): SummaryRow {
    const row = { step: 'witness', icon: 'account-eye-outline' } as const;
    if (draft.witnessPhone) return { ...row, title: formatPhone(draft.witnessPhone), subtitle: "You'll text your witness next" };
    return keepsWitness(draft)
        ? { ...row, title: 'Witness asked' }
        : { ...row, title: 'No witness', subtitle: 'You can ask one later' };
}

function getSummaryRows(draft: Draft, player: OwnPlayer | undefined): SummaryRow[] {
    const { ballpark } = draft;
    return [
        {
            step: 'player',
            icon: 'account-outline',
            title: player ? `${player.displayName} · ${player.division}` : 'Choose a player',
            subtitle: `${GAME_TYPE_LABELS[draft.gameType]} · ${formatRelativeDate(draft.date)}`,
        },
        {
            step: 'ballpark',
            icon: 'baseball-diamond-outline',
            title: ballpark?.name ?? 'Choose a ballpark',
            subtitle: ballpark ? formatLocality(ballpark) : undefined,
        },
        getMediaRow(draft),
        hasCheckIn(draft)
            ? { step: 'checkIn', icon: 'map-marker-check', title: 'Checked in' }
            : { step: 'checkIn', icon: 'map-marker-off-outline', title: 'No check-in' },
        getWitnessRow(draft),
    ];
}

function EditWarning({ voidsWitness, dropsCheckIn }: EditEffects): ReactElement | null {
    if (!voidsWitness && !dropsCheckIn) return null;
    const losses = [voidsWitness && 'cancels your witness', dropsCheckIn && 'removes your check-in'].filter(Boolean).join(' and ');
    return (
        <Banner
            tone="warning"
            title={`This change ${losses}.`}
            message={
                voidsWitness
                    ? 'They were asked about the earlier details. You can ask again afterwards.'
                    : 'It was for another day or place.'
            }
        />
    );
}

function PinsSummary({ draft: { plate, landing }, flow }: StepProps): ReactElement | null {
    if (!plate || !landing) return null;
    const distanceFt = getDistanceFt(plate, landing);

    return (
        <Card flush>
            <FieldMap plate={plate} landing={landing} style={styles.map} />
            <Touchable label={`${distanceFt} feet. Move pins`} onPress={() => flow.reviseStep('pins')} style={styles.distanceRow}>
                <Distance feet={distanceFt} size="lg" />
                <View style={styles.pinsAction}>
                    <Text variant="label">Move pins</Text>
                    <Icon name="chevron-right" color="textMuted" />
                </View>
            </Touchable>
        </Card>
    );
}

export function ReviewStep({ draft, flow }: StepProps): ReactElement {
    const { haptics } = useAdapters();
    const dispatch = useAppDispatch();
    const isOnline = useAppSelector(selectIsOnline);
    const ownPhone = useAppSelector(selectAccount)?.phone;
    const player = useDraftPlayer(draft);
    const hasWitnessError = draft.witnessPhone !== '' && getWitnessPhoneError(draft.witnessPhone, ownPhone) !== undefined;
    const incompleteStep = player ? (getIncompleteStep(draft) ?? (hasWitnessError ? 'witness' : null)) : 'player';

    function submit(): void {
        haptics.playEffect('impact');
        void dispatch(submitDraft(draft.id));
    }

    const action = incompleteStep ? (
        <Button
            label={`First, ${incompleteStep === 'witness' ? "fix the witness's number" : STEP_ACTIONS[incompleteStep]}`}
            onPress={() => flow.reviseStep(incompleteStep)}
        />
    ) : (
        <Button label={draft.homeRunId ? 'Save changes' : 'Submit for review'} onPress={submit} />
    );

    return (
        <StepScreen draft={draft} flow={flow} title={draft.homeRunId ? 'Edit home run' : 'Look it over'} actions={action}>
            <EditWarning {...getEditEffects(draft)} />
            {!isOnline && (
                <Banner
                    icon="cloud-off-outline"
                    title="No signal is fine."
                    message="Submit now and we'll send it when you're back online."
                />
            )}
            <PinsSummary draft={draft} flow={flow} />
            <Card flush>
                {getSummaryRows(draft, player).map(({ step, ...row }, index) => (
                    <Fragment key={step}>
                        {index > 0 && <Divider />}
                        <ListRow
                            {...row}
                            leading={
                                <View style={styles.thumbnail}>
                                    <DraftThumbnail item={draft.media[0]} size={THUMBNAIL_SIZE} />
                                </View>
                            }
                            onPress={() => flow.reviseStep(step)}
                        />
                    </Fragment>
                ))}
            </Card>
        </StepScreen>
    );
}

const styles = StyleSheet.create({
    map: { height: 160 },
    distanceRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
    },
    pinsAction: { flexDirection: 'row', alignItems: 'center' },
    // Takes the width of the other rows' icons, so that the titles line up.
    thumbnail: { width: 24, alignItems: 'center' },
});
