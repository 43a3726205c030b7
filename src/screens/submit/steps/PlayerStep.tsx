import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Avatar, Button, ChoiceCards, Field, QueryView, SegmentedControl, Skeleton } from '../../../components/common';
import { DateField } from '../../../components/submit/DateField';
import { GAME_TYPES, getDivision, getSeasonYear } from '../../../domain';
import { usePlayers } from '../../../hooks/usePlayers';
import { editDraft } from '../../../state/drafts/draftEditing';
import { getLatestDate, isDateInFuture } from '../../../state/drafts/draftRules';
import { useAppDispatch } from '../../../state/hooks';
import { radius } from '../../../styles';
import { getErrorCodeText } from '../../../utils/errorText';
import { GAME_TYPE_LABELS } from '../../../utils/format';
import { StepScreen } from '../StepScreen';
import type { StepProps } from '../useDraftFlow';
import { useDraftPlayer } from '../useDraftPlayer';

const GAME_TYPE_OPTIONS = GAME_TYPES.map((value) => ({ value, label: GAME_TYPE_LABELS[value] }));

export function PlayerStep({ draft, flow }: StepProps): ReactElement {
    const dispatch = useAppDispatch();
    const playersQuery = usePlayers();
    const player = useDraftPlayer(draft);
    const [hasTriedNext, setHasTriedNext] = useState(false);
    const dateError = isDateInFuture(draft) ? getErrorCodeText('date_in_future') : undefined;

    function continueWhenValid(): void {
        setHasTriedNext(true);
        if (player && !dateError) flow.goNext();
    }

    return (
        <StepScreen
            draft={draft}
            flow={flow}
            title="Who hit it?"
            actions={<Button label={flow.nextLabel} onPress={continueWhenValid} />}
        >
            <QueryView query={playersQuery} skeleton={<Skeleton height={96} borderRadius={radius.md} />}>
                {(players) => (
                    <Field label="Player" error={hasTriedNext && !player ? 'Choose the player who hit it.' : undefined}>
                        <ChoiceCards
                            label="Player"
                            hideLabel
                            value={draft.playerId}
                            onChange={(playerId) => dispatch(editDraft(draft.id, { playerId }))}
                            options={players.map((option) => ({
                                value: option.id,
                                label: `${option.firstName} ${option.lastName}`,
                                description: `${getDivision(option, getSeasonYear(draft.date))} · shown as ${option.displayName}`,
                                leading: <Avatar name={option.displayName} size={44} />,
                            }))}
                        />
                        <Button variant="text" icon="plus" label="Add a player" onPress={() => router.push('/players/new')} />
                    </Field>
                )}
            </QueryView>
            <DateField
                value={draft.date}
                maxDate={getLatestDate(draft.ballpark)}
                error={dateError}
                onChange={(date) => dispatch(editDraft(draft.id, { date }))}
            />
            <Field label="Game or practice" hint="Each has its own leaderboard.">
                <SegmentedControl
                    label="Game or practice"
                    options={GAME_TYPE_OPTIONS}
                    value={draft.gameType}
                    onChange={(gameType) => dispatch(editDraft(draft.id, { gameType }))}
                />
            </Field>
        </StepScreen>
    );
}
