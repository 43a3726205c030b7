import { ApiError } from '../errors.ts';

/** Bounds the temporary disk space and the decoders that one account can occupy in this process. */
export const MAX_ACTIVE_UPLOAD_COUNT = 8;
const RETRY_AFTER_S = 10;

const countsByAccountId = new Map<string, number>();

function addToCount(accountId: string, delta: number): void {
    const count = (countsByAccountId.get(accountId) ?? 0) + delta;
    if (count > 0) countsByAccountId.set(accountId, count);
    else countsByAccountId.delete(accountId);
}

export async function trackActiveUpload<Result>(accountId: string, upload: () => Promise<Result>): Promise<Result> {
    if (countsByAccountId.get(accountId) === MAX_ACTIVE_UPLOAD_COUNT) {
        const detail = `The account already has ${MAX_ACTIVE_UPLOAD_COUNT} uploads in progress`;
        throw new ApiError('rate_limited', detail, { retryAfterS: RETRY_AFTER_S });
    }
    addToCount(accountId, 1);
    try {
        return await upload();
    } finally {
        addToCount(accountId, -1);
    }
}
