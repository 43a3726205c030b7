import { useState } from 'react';

import { type LocationFix, type LocationResult, useAdapters } from '../../adapters';
import { getDistanceM, MAX_CHECK_IN_ACCURACY_M } from '../../domain';
import { saveFieldFix } from '../../state/drafts/draftContext';
import { type CheckInTarget, getFixFailure } from '../../state/drafts/draftRules';
import { useAppDispatch } from '../../state/hooks';

export type FixProblem =
    { type: 'denied' | 'approximate' | 'noFix' | 'inaccurate' | 'wrongDate' } | { type: 'tooFar'; distanceM: number };

function getFixProblem(result: LocationResult, target: CheckInTarget | undefined): FixProblem | null {
    if (result.status === 'denied' || result.status === 'approximate') return { type: result.status };
    if (result.status !== 'granted') return { type: 'noFix' };
    if (result.fix.accuracyM > MAX_CHECK_IN_ACCURACY_M) return { type: 'inaccurate' };
    if (!target) return null;

    const failure = getFixFailure(result.fix, target);
    if (failure === 'check_in_too_far') return { type: 'tooFar', distanceM: getDistanceM(result.fix, target.plate) };
    return failure && { type: 'wrongDate' };
}

interface FieldFixCapture {
    isLocating: boolean;
    problem: FixProblem | null;
    /** Takes a fresh fix and, when it is fit for a check-in (at `target`, if given), saves it on the phone and returns it. */
    captureFix: (target?: CheckInTarget) => Promise<LocationFix | null>;
}

export function useFieldFix(): FieldFixCapture {
    const { location, haptics } = useAdapters();
    const dispatch = useAppDispatch();
    const [isLocating, setIsLocating] = useState(false);
    const [problem, setProblem] = useState<FixProblem | null>(null);

    async function captureFix(target?: CheckInTarget): Promise<LocationFix | null> {
        setIsLocating(true);
        setProblem(null);
        const result = await location.getCurrentFix();
        const resultProblem = getFixProblem(result, target);
        setIsLocating(false);
        setProblem(resultProblem);
        haptics.playEffect(resultProblem ? 'error' : 'success');

        if (resultProblem || result.status !== 'granted') return null;
        void dispatch(saveFieldFix(result.fix));
        return result.fix;
    }

    return { isLocating, problem, captureFix };
}
