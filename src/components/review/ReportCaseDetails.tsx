import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { ReportReason } from '../../domain';
import type { ReportCase } from '../../state/api';
import { createThemedStyles, radius, spacing } from '../../styles';
import { formatCount, formatDate } from '../../utils/format';
import { IconButton, StatusPill, Text } from '../common';
import { MapModal } from './MapModal';
import { ReviewMedia } from './ReviewMedia';
import { formatWaitingTime } from './reviewText';

const REASON_LABELS: Record<ReportReason, string> = {
    'wrong distance': 'Wrong distance',
    inappropriate: 'Inappropriate',
    identity: 'Identity or privacy',
    other: 'Something else',
};

function getTitle({ targetType, player, media }: ReportCase): string {
    if (!player) return 'Player not identified';
    const mediaLabel = media[0]?.kind === 'video' ? 'Video' : 'Photo';
    const label = { homeRun: 'Home run', media: mediaLabel, player: 'Profile', removalRequest: 'Profile' }[targetType];
    return `${label} · ${player.displayName}`;
}

/** One entry per reason, with its notes, or the fields of a removal request. */
function getStatements({ reports, removalRequest }: ReportCase): { label: string; texts: string[] }[] {
    if (removalRequest) {
        return [
            { label: 'What they wrote', texts: [removalRequest.description] },
            { label: 'Link they gave', texts: [removalRequest.link] },
            { label: 'Reply before you close this', texts: [removalRequest.contact] },
        ].filter(({ texts }) => texts[0]);
    }
    return [...new Set(reports.map(({ reason }) => reason))].map((reason) => {
        const matches = reports.filter((report) => report.reason === reason);
        return {
            label: matches.length > 1 ? `${REASON_LABELS[reason]} × ${matches.length}` : REASON_LABELS[reason],
            texts: matches.flatMap(({ note }) => (note ? [`“${note}”`] : [])),
        };
    });
}

export function ReportCaseDetails({ reportCase }: { reportCase: ReportCase }): ReactElement {
    const styles = useStyles();
    const [isMapVisible, setIsMapVisible] = useState(false);
    const { homeRun, media, removalRequest, isHidden } = reportCase;
    const statements = getStatements(reportCase);

    return (
        <>
            <View style={styles.pills}>
                {removalRequest && <StatusPill tone="danger" icon="shield-alert-outline" label="Removal request" />}
                {!removalRequest && (
                    <StatusPill tone="warning" icon="flag-outline" label={formatCount(reportCase.reportCount, 'report')} />
                )}
                {isHidden && <StatusPill icon="eye-off-outline" label="Hidden" />}
                <Text variant="caption" color="textMuted">
                    {formatWaitingTime(reportCase.openedAt)}
                </Text>
            </View>
            <View style={styles.heading}>
                <View style={styles.title}>
                    <Text role="heading" variant="bodyStrong">
                        {getTitle(reportCase)}
                    </Text>
                    {homeRun && (
                        <Text variant="caption" color="textMuted">
                            {`${homeRun.distanceFt} ft · ${homeRun.division} · ${homeRun.ballpark.name} · ${formatDate(homeRun.date)}`}
                        </Text>
                    )}
                </View>
                {homeRun && <IconButton icon="map-outline" label="Open the map" onPress={() => setIsMapVisible(true)} />}
            </View>
            {media.length > 0 && <ReviewMedia media={media} />}
            {statements.length > 0 && (
                <View style={styles.statements}>
                    {statements.map(({ label, texts }) => (
                        <View key={label}>
                            <Text variant="label">{label}</Text>
                            {texts.length > 0 && (
                                <Text variant="bodySmall" selectable>
                                    {texts.join('\n')}
                                </Text>
                            )}
                        </View>
                    ))}
                </View>
            )}
            {isHidden && !removalRequest && (
                <Text variant="caption" color="textMuted">
                    Dismissing makes it public again.
                </Text>
            )}
            {homeRun && isMapVisible && <MapModal homeRun={homeRun} onClose={() => setIsMapVisible(false)} />}
        </>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    heading: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
    statements: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.surfaceMuted },
}));
