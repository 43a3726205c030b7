/** Ranks and cards computed from plain rows, sharing no code with the services that maintain them. */
import { CARD_DEFINITIONS } from '../../src/domain/index.ts';

interface HomeRunFacts {
    id: string;
    distanceFt: number;
    date: string;
    state: string;
    submittedAt: Date;
}

function compareByRecency(first: HomeRunFacts, second: HomeRunFacts) {
    return (
        second.date.localeCompare(first.date) ||
        second.submittedAt.getTime() - first.submittedAt.getTime() ||
        (second.id < first.id ? -1 : 1)
    );
}

/** The `[id, rank]` pairs of one leaderboard in the order of `sort`. */
export function computeRanks(homeRuns: HomeRunFacts[], sort: string) {
    const ranked = homeRuns.toSorted((first, second) => second.distanceFt - first.distanceFt || compareByRecency(second, first));
    const listed = sort === 'recent' ? homeRuns.toSorted(compareByRecency) : ranked;
    return listed.map((homeRun) => [homeRun.id, ranked.indexOf(homeRun) + 1]);
}

export function computeCardIds(homeRuns: HomeRunFacts[]) {
    const dates = homeRuns.map((homeRun) => homeRun.date);
    const metrics = {
        careerHR: homeRuns.length,
        statesPlayed: new Set(homeRuns.map((homeRun) => homeRun.state)).size,
        multiHRDay: new Set(dates.filter((date, index) => dates.indexOf(date) !== index)).size,
        longestFt: Math.max(0, ...homeRuns.map((homeRun) => homeRun.distanceFt)),
    };
    return CARD_DEFINITIONS.filter((card) => metrics[card.metric] >= card.threshold).map((card) => card.id);
}
