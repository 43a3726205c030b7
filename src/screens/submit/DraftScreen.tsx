import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { BackHeader } from '../../components/common';
import { isSubmitted } from '../../state/drafts/draftRules';
import type { Draft, DraftStep } from '../../state/drafts/draftSchema';
import { selectDraft } from '../../state/drafts/draftsSlice';
import { useAppSelector } from '../../state/hooks';
import { DraftsGate } from './DraftsGate';
import { BallparkStep } from './steps/BallparkStep';
import { CheckInStep } from './steps/CheckInStep';
import { MediaStep } from './steps/MediaStep';
import { PinsStep } from './steps/PinsStep';
import { PlayerStep } from './steps/PlayerStep';
import { ReviewStep } from './steps/ReviewStep';
import { WitnessStep } from './steps/WitnessStep';
import { type StepProps, useDraftFlow } from './useDraftFlow';

const STEP_COMPONENTS: Record<DraftStep, ComponentType<StepProps>> = {
    player: PlayerStep,
    ballpark: BallparkStep,
    pins: PinsStep,
    media: MediaStep,
    checkIn: CheckInStep,
    witness: WitnessStep,
    review: ReviewStep,
};

function DraftSteps({ draft }: { draft: Draft }): ReactElement {
    const flow = useDraftFlow(draft);
    const Step = STEP_COMPONENTS[draft.step];
    return <Step draft={draft} flow={flow} />;
}

/** The seven steps. The current one is part of the draft, so that a restored draft opens where it was left. */
export function DraftScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const draft = useAppSelector((state) => selectDraft(state, id));

    return (
        <DraftsGate header={<BackHeader title="Submit" />}>
            {/* A swipe would leave all seven steps, and iOS 26 starts one from anywhere on the map. */}
            <Stack.Screen options={{ gestureEnabled: false }} />
            {draft && !isSubmitted(draft) ? <DraftSteps key={id} draft={draft} /> : <Redirect href={`/submitted/${id}`} />}
        </DraftsGate>
    );
}
