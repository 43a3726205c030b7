import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Text } from '../../../components/common';
import { PinPlacer } from '../../../components/map/PinPlacer';
import { useGetBallparkQuery, useGetDistanceDistributionQuery } from '../../../state/api';
import { editDraft } from '../../../state/drafts/draftEditing';
import { getDraftDistanceFt } from '../../../state/drafts/draftRules';
import type { Draft, DraftBallpark } from '../../../state/drafts/draftSchema';
import { useAppDispatch } from '../../../state/hooks';
import { COMPACT_FONT_SCALE } from '../../../styles';
import { formatRank } from '../../../utils/format';
import { StepScreen } from '../StepScreen';
import type { StepProps } from '../useDraftFlow';
import { useDraftPlayer } from '../useDraftPlayer';
import { BallparkStep } from './BallparkStep';

/** One request per leaderboard: moving a pin only sums the counts again. */
function useRankPreview(draft: Draft): ReactElement | undefined {
    const division = useDraftPlayer(draft)?.division;
    const { currentData } = useGetDistanceDistributionQuery(division ? { division, game: draft.gameType } : skipToken);
    const distanceFt = getDraftDistanceFt(draft);
    if (!currentData || distanceFt === null) return undefined;

    // A tie goes to the earlier home run, which is normally the one already ranked.
    const aheadCount = currentData.items.reduce((sum, item) => sum + (item.distanceFt >= distanceFt ? item.count : 0), 0);
    return (
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            Would rank{' '}
            <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {formatRank(aheadCount + 1)}
            </Text>
            {` in ${division}${draft.gameType === 'practice' ? ' practice' : ''} nationally`}
        </Text>
    );
}

function BallparkPins({ draft, flow, ballpark }: StepProps & { ballpark: DraftBallpark }): ReactElement {
    const dispatch = useAppDispatch();
    const { currentData: detail } = useGetBallparkQuery(ballpark.isLocal ? skipToken : { id: ballpark.id });
    const rankPreview = useRankPreview(draft);
    const [activePin, setActivePin] = useState<'plate' | 'landing'>('plate');
    const { plate, landing, pinSource } = draft;

    return (
        <StepScreen draft={draft} flow={flow} title={activePin === 'plate' ? "Where's home plate?" : 'Where did it land?'}>
            <PinPlacer
                ballpark={ballpark}
                suggestedPlate={detail?.suggestedPlate}
                initialValue={{ plate, landing, pinSource }}
                rankPreview={rankPreview}
                nextLabel={flow.nextLabel}
                onChange={(pins) => dispatch(editDraft(draft.id, pins))}
                onActivePinChange={setActivePin}
                onNext={flow.goNext}
                onAddField={() => router.push(`/drafts/${draft.id}/add-field`)}
            />
        </StepScreen>
    );
}

export function PinsStep({ draft, flow }: StepProps): ReactElement {
    const { ballpark } = draft;
    if (!ballpark) return <BallparkStep draft={draft} flow={flow} />;
    return <BallparkPins key={ballpark.id} draft={draft} flow={flow} ballpark={ballpark} />;
}
