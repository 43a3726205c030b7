import { ApiError } from '../errors.ts';

const RETRY_AFTER_S = 2;

/** Runs one render at a time, so that share images cannot take the thread pool from uploads and file reads. */
export class RenderQueue {
    private pendingCount = 0;
    private lastRender: Promise<unknown> = Promise.resolve();

    constructor(private readonly maxPendingCount: number) {}

    async run<Result>(render: () => Promise<Result>): Promise<Result> {
        if (this.pendingCount >= this.maxPendingCount) {
            throw new ApiError('service_unavailable', `${this.maxPendingCount} share images are already waiting to be rendered`, {
                retryAfterS: RETRY_AFTER_S,
            });
        }
        this.pendingCount += 1;
        const result = this.lastRender.then(render, render);
        this.lastRender = result;
        try {
            return await result;
        } finally {
            this.pendingCount -= 1;
        }
    }
}
