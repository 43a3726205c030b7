import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { AppContext } from '../context.ts';
import { ApiError, type ErrorCode } from '../errors.ts';
import { computeHmac } from '../utils/hash.ts';

export interface RateLimit {
    name: string;
    points: number;
    durationS: number;
    /** The default is `rate_limited`. */
    errorCode?: ErrorCode;
}

export const HOUR_S = 3_600;
export const DAY_S = 24 * HOUR_S;

function createLimiter({ pool }: AppContext, { name, points, durationS }: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points,
        duration: durationS,
    });
}

function hashSubject({ config }: AppContext, subject: string): string {
    return computeHmac(config.HMAC_SECRET, 'rateLimit', subject);
}

/**
 * Counts one use by `subject` (an account id, a phone number or a client address), and throws 429 past the limit.
 * It takes its own connection, so call it outside of any transaction.
 */
export async function consumeRateLimit(context: AppContext, limit: RateLimit, subject: string, points = 1): Promise<void> {
    try {
        await createLimiter(context, limit).consume(hashSubject(context, subject), points);
    } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError(
            limit.errorCode ?? 'rate_limited',
            `${limit.name} is limited to ${limit.points} per ${limit.durationS} s`,
            {
                retryAfterS: Math.ceil(rejection.msBeforeNext / 1000),
            }
        );
    }
}

export async function refundRateLimit(context: AppContext, limit: RateLimit, subject: string, points = 1): Promise<void> {
    await createLimiter(context, limit).reward(hashSubject(context, subject), points);
}

export async function deleteRateLimits(context: AppContext, subject: string): Promise<void> {
    await context.db
        .deleteFrom('rateLimits')
        .where((eb) => eb(eb.fn('split_part', ['key', eb.val(':'), eb.lit(2)]), '=', hashSubject(context, subject)))
        .execute();
}
