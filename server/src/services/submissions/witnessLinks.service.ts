/** Witness links as the account that requests them sees them. */
import { randomUUID } from 'node:crypto';

import { type Selectable, sql } from 'kysely';

import type { AppContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import type { WitnessRequests } from '../../database/schema.generated.ts';
import { MAX_WITNESS_REQUEST_COUNT, WITNESS_LINK_TTL_HOURS } from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import type { Submission, WitnessRequest } from '../../schemas/submissions.schemas.ts';
import { computeHmac, hashToken } from '../../utils/hash.ts';
import { parsePhone } from '../../utils/phone.ts';
import type { SessionAccount } from '../accounts/sessions.service.ts';
import { consumeRateLimit, DAY_S, HOUR_S, type RateLimit } from '../rateLimits.service.ts';
import { lockActiveHomeRun } from './homeRunOwnership.service.ts';

export const WITNESS_REQUEST_LIMIT: RateLimit = { name: 'witnessRequests', points: 100, durationS: DAY_S };

type WitnessRequestRow = Selectable<WitnessRequests>;

/** Derived from the id, so that the owner can get a link again although only the hash of its token is stored. */
function getToken({ config }: AppContext, requestId: string): string {
    return computeHmac(config.HMAC_SECRET, 'witnessToken', requestId);
}

function toWitnessRequest(context: AppContext, { id, expiresAt }: Pick<WitnessRequestRow, 'id' | 'expiresAt'>): WitnessRequest {
    const token = getToken(context, id);
    return { token, url: `${context.config.PUBLIC_URL}/w/${token}`, expiresAt: expiresAt.toISOString() };
}

export function isLinkOpen(request: Pick<WitnessRequestRow, 'confirmedAt' | 'voidedAt' | 'expiresAt'>, now: Date): boolean {
    return request.confirmedAt === null && request.voidedAt === null && request.expiresAt > now;
}

/** The requests of the given home runs, oldest first. */
export function listWitnessRequests(db: Database, homeRunIds: string[]): Promise<WitnessRequestRow[]> {
    return db
        .selectFrom('witnessRequests')
        .selectAll()
        .where('homeRunId', '=', sql<string>`ANY(${homeRunIds})`)
        .orderBy('requestNumber')
        .execute();
}

/** `allRequests` is a result of `listWitnessRequests` that covers `homeRunId`. */
export function getWitnessSummary(context: AppContext, homeRunId: string, allRequests: WitnessRequestRow[]): Submission['witness'] {
    const requests = allRequests.filter((request) => request.homeRunId === homeRunId);
    const validRequests = requests.filter((request) => request.voidedAt === null);
    const summary = { remainingRequestCount: MAX_WITNESS_REQUEST_COUNT - requests.length, url: null };
    if (validRequests.some((request) => request.confirmedAt !== null)) return { ...summary, state: 'confirmed' };
    const openRequest = validRequests.findLast((request) => isLinkOpen(request, context.getTime()));
    if (openRequest) return { ...summary, state: 'sent', url: toWitnessRequest(context, openRequest).url };
    return { ...summary, state: validRequests.length > 0 ? 'expired' : 'none' };
}

export async function requestWitness(
    context: AppContext,
    account: SessionAccount,
    homeRunId: string,
    phoneInput: string
): Promise<WitnessRequest> {
    const phone = parsePhone(phoneInput).number;
    if (phone === account.phone) throw new ApiError('witness_is_owner', `phone "${phoneInput}" is the number of the account`);
    await consumeRateLimit(context, WITNESS_REQUEST_LIMIT, account.id);
    const phoneHash = computeHmac(context.config.HMAC_SECRET, 'witnessPhone', phone);

    return context.db.transaction().execute(async (transaction) => {
        const homeRun = await lockActiveHomeRun(transaction, account.id, homeRunId);
        if (homeRun.isWitnessed) throw new ApiError('witness_already_confirmed', `A witness has confirmed home run ${homeRunId}`);

        const now = context.getTime();
        const requests = await listWitnessRequests(transaction, [homeRunId]);
        const openRequest = requests.find((request) => request.phoneHash === phoneHash && isLinkOpen(request, now));
        if (openRequest) return toWitnessRequest(context, openRequest);
        if (requests.length >= MAX_WITNESS_REQUEST_COUNT) {
            throw new ApiError(
                'witness_limit_reached',
                `Home run ${homeRunId} already has ${MAX_WITNESS_REQUEST_COUNT} witness requests`
            );
        }

        const id = randomUUID();
        const expiresAt = new Date(now.getTime() + WITNESS_LINK_TTL_HOURS * HOUR_S * 1000);
        const tokenHash = hashToken(getToken(context, id));
        await transaction
            .insertInto('witnessRequests')
            .values({ id, homeRunId, requestNumber: requests.length + 1, phoneHash, tokenHash, createdAt: now, expiresAt })
            .execute();
        return toWitnessRequest(context, { id, expiresAt });
    });
}
