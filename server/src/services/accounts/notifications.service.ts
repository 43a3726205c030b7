import { z } from 'zod';

import type { AppContext } from '../../context.ts';
import type { DatabaseTransaction } from '../../database/database.ts';
import { enqueueJob } from '../../jobs/job.ts';

export const SEND_PUSH_JOB = 'sendPush';

// Only a failure before the send, such as a lost database connection, uses a further attempt.
const MAX_ATTEMPT_COUNT = 3;

export const pushDataSchema = z.object({ homeRunId: z.uuid(), event: z.enum(['approved', 'rejected', 'witnessConfirmed']) });

type PushData = z.infer<typeof pushDataSchema>;

interface PushHomeRun {
    distanceFt: number;
    division: string;
    verified: boolean;
    isPublic: boolean;
}

/** The text shows on a lock screen and passes through third-party push services, so it names no child and no ballpark. */
function formatPushMessage(event: PushData['event'], homeRun: PushHomeRun): { title: string; body: string } {
    const subject = `${homeRun.distanceFt} ft home run`;
    switch (event) {
        case 'approved':
            return {
                title: 'Home run approved',
                body: homeRun.isPublic
                    ? `The ${subject} is on the ${homeRun.division} leaderboard. See where it ranks.`
                    : `The ${subject} passed review.`,
            };
        case 'rejected':
            return { title: 'Home run not approved', body: `See why the ${subject} wasn't approved, then fix and resubmit it.` };
        case 'witnessConfirmed':
            return {
                title: 'Your witness confirmed',
                body: homeRun.verified ? `The ${subject} earned the Verified badge.` : `The ${subject} now has a witness.`,
            };
    }
}

/** Notifies the owner of the home run once `transaction` commits. */
export function enqueuePush(transaction: DatabaseTransaction, data: PushData): Promise<void> {
    // The purge finds a job by the id at the end of its key.
    const jobKey = `${SEND_PUSH_JOB}:${data.event}:${data.homeRunId}`;
    return enqueueJob(transaction, SEND_PUSH_JOB, data, { jobKey, maxAttempts: MAX_ATTEMPT_COUNT });
}

/** A message that the gateway does not accept is dropped: a retry could deliver it twice, and the app shows the result. */
export async function sendPush({ db, logger, pushSender }: AppContext, data: PushData): Promise<void> {
    const homeRun = await db
        .selectFrom('homeRuns')
        .innerJoin('accounts', 'accounts.id', 'homeRuns.accountId')
        .select(['accountId', 'distanceFt', 'division', 'verified', 'isPublic'])
        .where('homeRuns.id', '=', data.homeRunId)
        .where('homeRuns.deletedAt', 'is', null)
        .where('pushEnabled', '=', true)
        .executeTakeFirst();
    if (!homeRun) return;

    const { title, body } = formatPushMessage(data.event, homeRun);
    try {
        await pushSender.send(homeRun.accountId, title, body, data);
    } catch (error) {
        logger.warn({ error, event: data.event }, 'Push dropped');
    }
}
