import { ApiError } from '../errors.ts';
import { Semaphore } from '../utils/Semaphore.ts';

const RETRY_AFTER_S = 2;

/** Runs one render at a time, so that share images cannot take the thread pool from uploads and file reads. */
export class RenderQueue {
    private pendingCount = 0;
    private readonly semaphore = new Semaphore(1);

    constructor(private readonly maxPendingCount: number) {}

    async run<Result>(render: () => Promise<Result>): Promise<Result> {
        if (this.pendingCount >= this.maxPendingCount) {
            throw new ApiError('service_unavailable', `${this.maxPendingCount} share images are already waiting to be rendered`, {
                retryAfterS: RETRY_AFTER_S,
            });
        }
        this.pendingCount += 1;
        try {
            return await this.semaphore.run(render);
        } finally {
            this.pendingCount -= 1;
        }
    }
}
