import type { ReactElement } from 'react';

import { useAdapters } from '../../adapters';
import { FEET_PER_METER, MAX_CHECK_IN_DISTANCE_M } from '../../domain';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatMiles } from '../../utils/format';
import { Banner } from '../common';
import type { FixProblem } from './useFieldFix';

const MAX_CHECK_IN_DISTANCE_FT = Math.floor((MAX_CHECK_IN_DISTANCE_M * FEET_PER_METER) / 10) * 10;

function getProblemText(problem: FixProblem): { title: string; message: string } {
    switch (problem.type) {
        case 'denied':
            return { title: 'Location is off.', message: 'Big Fly needs it to tell that you are at the field.' };
        case 'approximate':
            return {
                title: 'Your location is only approximate.',
                message: 'Turn on Precise Location for Big Fly, then try again.',
            };
        case 'inaccurate':
            return { title: 'The GPS signal is weak.', message: 'Step out from under any roof and try again.' };
        case 'noFix':
            return { title: "We couldn't find you.", message: 'Check that location services are on, then try again in the open.' };
        case 'wrongDate':
            return { title: "It isn't the day of the home run.", message: 'A check-in only counts on that day.' };
        case 'tooFar':
            return {
                title: `You're ${formatMiles(problem.distanceM)} from home plate.`,
                message: `Get within ${MAX_CHECK_IN_DISTANCE_FT} ft of it to check in.`,
            };
    }
}

export function FixProblemBanner({ problem }: { problem: FixProblem }): ReactElement {
    const { system } = useAdapters();
    const text = getProblemText(problem);
    const needsSettings = problem.type === 'denied' || problem.type === 'approximate';
    useAnnouncement(text.title);

    return (
        <Banner
            tone="warning"
            {...text}
            action={needsSettings ? { label: 'Open Settings', onPress: system.openSettings } : undefined}
        />
    );
}
