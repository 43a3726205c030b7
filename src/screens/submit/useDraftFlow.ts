import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { STEP_ACTIONS } from '../../components/submit/draftText';
import { getRevisedHomeRunId } from '../../state/drafts/draftCreation';
import { goToStep } from '../../state/drafts/draftEditing';
import { type Draft, DRAFT_STEPS, type DraftStep } from '../../state/drafts/draftSchema';
import { useAppDispatch } from '../../state/hooks';

export interface DraftFlow {
    nextLabel: string;
    goNext: () => void;
    goBack: () => void;
    /** Opens `step` from the review; Next and Back then return there. */
    reviseStep: (step: DraftStep) => void;
}

export interface StepProps {
    draft: Draft;
    flow: DraftFlow;
}

export function closeFlow(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/submit');
}

export function useDraftFlow(draft: Draft): DraftFlow {
    const dispatch = useAppDispatch();
    const [isRevising, setIsRevising] = useState(draft.send.status === 'refused' && draft.step !== 'review');
    // A stored home run opens on its review, and each step is reached from there.
    const isStored = getRevisedHomeRunId(draft) !== null;
    const returnsToReview = draft.step !== 'review' && (isRevising || isStored);
    const stepIndex = DRAFT_STEPS.indexOf(draft.step);
    const nextStep = returnsToReview ? 'review' : (DRAFT_STEPS[stepIndex + 1] ?? 'review');
    const precedingStep = isStored ? undefined : DRAFT_STEPS[stepIndex - 1];
    const previousStep = returnsToReview ? 'review' : precedingStep;

    const openStep = useCallback(
        (step: DraftStep) => {
            Keyboard.dismiss();
            if (step === 'review') setIsRevising(false);
            void dispatch(goToStep(draft.id, step));
        },
        [dispatch, draft.id]
    );

    const goBack = useCallback(() => (previousStep ? openStep(previousStep) : closeFlow()), [openStep, previousStep]);

    useFocusEffect(
        useCallback(() => {
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                goBack();
                return true;
            });
            return () => subscription.remove();
        }, [goBack])
    );

    function reviseStep(step: DraftStep): void {
        setIsRevising(true);
        openStep(step);
    }

    return {
        nextLabel: returnsToReview ? 'Back to review' : `Next: ${STEP_ACTIONS[nextStep]}`,
        goNext: () => openStep(nextStep),
        goBack,
        reviseStep,
    };
}
