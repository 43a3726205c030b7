import type { AppContext } from '../context.ts';
import { type ReviewCounts, reviewOperations } from '../schemas/review.schemas.ts';
import { decideNameChange, listNameChanges } from '../services/review/nameChanges.service.ts';
import { approveSubmission, rejectSubmission } from '../services/review/review.service.ts';
import { getReviewCounts } from '../services/review/reviewCounts.service.ts';
import { listPendingHomeRuns } from '../services/review/reviewQueue.service.ts';
import { resolveReportCase } from '../services/safety/reportDecisions.service.ts';
import { listReportCases } from '../services/safety/reportQueue.service.ts';
import type { Page } from '../utils/cursor.ts';
import type { ApiRouter } from './apiRouter.ts';

export function registerReviewRoutes(api: ApiRouter, context: AppContext): void {
    async function addCounts<Item>(
        accountId: string,
        pagePromise: Promise<Page<Item>>
    ): Promise<Page<Item> & { counts: ReviewCounts }> {
        const [page, counts] = await Promise.all([pagePromise, getReviewCounts(context.db, accountId)]);
        return { ...page, counts };
    }

    api.handle(reviewOperations.listPendingHomeRuns, ({ account, query }) =>
        addCounts(account.id, listPendingHomeRuns(context, account.id, query.cursor))
    );
    api.handle(reviewOperations.approveHomeRun, ({ account, params, body }) =>
        approveSubmission(context, params.id, { ...body, reviewerAccountId: account.id })
    );
    api.handle(reviewOperations.rejectHomeRun, ({ account, params, body }) =>
        rejectSubmission(context, params.id, { ...body, reviewerAccountId: account.id })
    );
    api.handle(reviewOperations.listNameChanges, ({ account, query }) =>
        addCounts(account.id, listNameChanges(context, account.id, query.cursor))
    );
    api.handle(reviewOperations.decideNameChange, ({ account, params, body }) =>
        decideNameChange(context, params.id, { ...body, reviewerAccountId: account.id })
    );
    api.handle(reviewOperations.listReportCases, ({ account, query }) =>
        addCounts(account.id, listReportCases(context, account.id, query.cursor))
    );
    api.handle(reviewOperations.resolveReportCase, ({ account, params, body }) =>
        resolveReportCase(
            context,
            { targetType: params.targetType, targetId: params.id },
            { ...body, reviewerAccountId: account.id }
        )
    );
}
