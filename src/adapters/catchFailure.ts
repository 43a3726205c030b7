import type { FailedResult } from './types';

/** Runs `operation` and converts anything it throws into a `failed` result. */
export async function catchFailure<Result>(operation: () => Promise<Result>): Promise<Result | FailedResult> {
    try {
        return await operation();
    } catch (error) {
        return { status: 'failed', message: error instanceof Error ? error.message : String(error) };
    }
}
