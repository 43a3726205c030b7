import { randomInt } from 'node:crypto';

import type { AppContext } from '../../context.ts';
import type { DatabaseTransaction } from '../../database/database.ts';
import { SIGN_IN_CODE_LENGTH } from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import type { Account } from '../../schemas/accounts.schemas.ts';
import { computeHmac } from '../../utils/hash.ts';
import { parsePhone } from '../../utils/phone.ts';
import { consumeRateLimit, DAY_S, HOUR_S, type RateLimit, refundRateLimit } from '../rateLimits.service.ts';
import { findOrCreateAccount, toAccount } from './accounts.service.ts';
import { createSession } from './sessions.service.ts';

const CODE_TTL_MINUTES = 10;
const MAX_FAILURE_COUNT = 5;
const COOLDOWN_S = 60;

// The hourly limits count only codes that were never used, so a team that signs in on one network does not reach them.
const UNUSED_CODES_PER_ADDRESS: RateLimit = { name: 'unusedCodesPerAddress', points: 60, durationS: HOUR_S };
const UNUSED_CODES_PER_PHONE: RateLimit = { name: 'unusedCodesPerPhone', points: 5, durationS: HOUR_S };
const CODES_PER_ADDRESS: RateLimit = { name: 'codesPerAddress', points: 500, durationS: DAY_S };
const CODES_PER_PHONE: RateLimit = { name: 'codesPerPhone', points: 30, durationS: DAY_S };

interface CodeRequest {
    phone: string;
    clientAddress: string;
}

interface CodeSubmission extends CodeRequest {
    code: string;
}

const MESSAGE_FORMATTERS = {
    signIn: (code: string) => `${code} is your Big Fly code. It works for ${CODE_TTL_MINUTES} minutes. Don't share it.`,
    deleteAccount: (code: string) =>
        `${code} is the code to delete your Big Fly account. If you didn't ask for it, ignore this text.`,
};

/** A code is accepted only for the purpose that its text names. */
type CodePurpose = keyof typeof MESSAGE_FORMATTERS;

function hashPhone({ config }: AppContext, phone: string): string {
    return computeHmac(config.HMAC_SECRET, 'signInPhone', phone);
}

function hashCode({ config }: AppContext, purpose: CodePurpose, phone: string, code: string): string {
    return computeHmac(config.HMAC_SECRET, `${purpose}Code`, `${phone}:${code}`);
}

function getCooldownError(lockedUntil: Date | null | undefined, now: Date): ApiError | undefined {
    if (!lockedUntil || lockedUntil <= now) return undefined;
    const retryAfterS = Math.ceil((lockedUntil.getTime() - now.getTime()) / 1000);
    return new ApiError('too_many_attempts', `code was wrong ${MAX_FAILURE_COUNT} times; retry in ${retryAfterS} s`, {
        retryAfterS,
    });
}

async function refundUnusedCode(context: AppContext, { phone, clientAddress }: CodeRequest): Promise<void> {
    await refundRateLimit(context, UNUSED_CODES_PER_ADDRESS, clientAddress);
    await refundRateLimit(context, UNUSED_CODES_PER_PHONE, phone);
}

export async function sendCode(context: AppContext, purpose: CodePurpose, request: CodeRequest): Promise<void> {
    const { number: phone, country } = parsePhone(request.phone);
    const allowedRegions = context.config.SMS_ALLOWED_REGIONS;
    if (!country || !allowedRegions.includes(country)) {
        throw new ApiError(
            'phone_region_unsupported',
            `phone is in region ${country}; allowed regions: ${allowedRegions.join(', ')}`
        );
    }

    const now = context.getTime();
    const phoneHash = hashPhone(context, phone);
    const previousCode = await context.db
        .selectFrom('signInCodes')
        .select('lockedUntil')
        .where('phoneHash', '=', phoneHash)
        .executeTakeFirst();
    const cooldownError = getCooldownError(previousCode?.lockedUntil, now);
    if (cooldownError) throw cooldownError;

    await consumeRateLimit(context, UNUSED_CODES_PER_ADDRESS, request.clientAddress);
    await consumeRateLimit(context, UNUSED_CODES_PER_PHONE, phone);
    await consumeRateLimit(context, CODES_PER_ADDRESS, request.clientAddress);
    await consumeRateLimit(context, CODES_PER_PHONE, phone);

    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const expiresAt = new Date(now.getTime() + CODE_TTL_MINUTES * 60_000);
    const columns = { codeHash: hashCode(context, purpose, phone, code), failureCount: 0, lockedUntil: null, expiresAt };
    await context.db
        .insertInto('signInCodes')
        .values({ phoneHash, ...columns })
        .onConflict((conflict) => conflict.column('phoneHash').doUpdateSet(columns))
        .execute();

    try {
        await context.smsGateway.send(phone, MESSAGE_FORMATTERS[purpose](code));
    } catch (cause) {
        await refundUnusedCode(context, { ...request, phone });
        throw new ApiError('sms_failed', 'The SMS gateway did not accept the message', { cause });
    }
}

/** Returns its error instead of throwing it, so that the transaction commits the failure count. */
async function compareCode(
    transaction: DatabaseTransaction,
    phoneHash: string,
    codeHash: string,
    now: Date
): Promise<ApiError | undefined> {
    const storedCode = await transaction
        .selectFrom('signInCodes')
        .selectAll()
        .where('phoneHash', '=', phoneHash)
        .forUpdate()
        .executeTakeFirst();
    const cooldownError = getCooldownError(storedCode?.lockedUntil, now);
    if (cooldownError) return cooldownError;
    if (!storedCode || storedCode.expiresAt <= now || storedCode.failureCount >= MAX_FAILURE_COUNT) {
        return new ApiError('code_expired', 'phone has no active code; request a new one');
    }
    if (storedCode.codeHash === codeHash) {
        await transaction.deleteFrom('signInCodes').where('phoneHash', '=', phoneHash).execute();
        return undefined;
    }

    const failureCount = storedCode.failureCount + 1;
    const retryAfterS = failureCount === MAX_FAILURE_COUNT ? COOLDOWN_S : undefined;
    const lockedUntil = retryAfterS ? new Date(now.getTime() + retryAfterS * 1000) : null;
    await transaction.updateTable('signInCodes').set({ failureCount, lockedUntil }).where('phoneHash', '=', phoneHash).execute();
    return new ApiError('code_incorrect', `code is incorrect (failure ${failureCount} of ${MAX_FAILURE_COUNT})`, { retryAfterS });
}

/** Uses up a code, and returns the E.164 number whose possession it proves. */
export async function redeemCode(context: AppContext, purpose: CodePurpose, submission: CodeSubmission): Promise<string> {
    const phone = parsePhone(submission.phone).number;
    const codeHash = hashCode(context, purpose, phone, submission.code);
    const error = await context.db
        .transaction()
        .execute((transaction) => compareCode(transaction, hashPhone(context, phone), codeHash, context.getTime()));
    if (error) throw error;
    await refundUnusedCode(context, { ...submission, phone });
    return phone;
}

export async function deleteSignInCode(context: AppContext, phone: string): Promise<void> {
    await context.db.deleteFrom('signInCodes').where('phoneHash', '=', hashPhone(context, phone)).execute();
}

export async function signIn(context: AppContext, submission: CodeSubmission): Promise<{ token: string; account: Account }> {
    const phone = await redeemCode(context, 'signIn', submission);
    const account = await findOrCreateAccount(context.db, phone);
    if (account.suspendedAt) throw new ApiError('account_suspended', 'The account of this phone is suspended');
    return { token: await createSession(context, account.id), account: toAccount(account) };
}
