import type { StateCode } from '../domain/index.ts';

const MAX_LISTED_PROBLEM_COUNT = 20;

export interface BallparkRecord {
    sourceId: string;
    name: string;
    city: string;
    state: StateCode;
    lat: number;
    lng: number;
}

export interface BallparkFile {
    records: BallparkRecord[];
    /** Notes for the operator on input that was skipped on purpose. */
    notices: string[];
}

/** The file cannot be imported. The message lists the problems, one per line. */
export class BallparkFileError extends Error {
    constructor(problems: string[]) {
        const omittedCount = problems.length - MAX_LISTED_PROBLEM_COUNT;
        const summary = omittedCount > 0 ? [`... and ${omittedCount} more`] : [];
        super([...problems.slice(0, MAX_LISTED_PROBLEM_COUNT), ...summary].join('\n'));
        this.name = 'BallparkFileError';
    }
}
