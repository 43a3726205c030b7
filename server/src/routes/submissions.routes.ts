import type { AppContext } from '../context.ts';
import { submissionOperations } from '../schemas/submissions.schemas.ts';
import { addCheckIn } from '../services/submissions/checkIn.service.ts';
import { getSubmission, listSubmissions } from '../services/submissions/submissionList.service.ts';
import { deleteOwnHomeRun, editHomeRun, submitHomeRun } from '../services/submissions/submissions.service.ts';
import { requestWitness } from '../services/submissions/witnessLinks.service.ts';
import type { ApiRouter } from './apiRouter.ts';

export function registerSubmissionRoutes(api: ApiRouter, context: AppContext): void {
    api.handle(submissionOperations.createHomeRun, async ({ account, body, headers }) => {
        const homeRunId = await submitHomeRun(context, account.id, body, headers['idempotency-key']);
        return getSubmission(context, account.id, homeRunId);
    });
    api.handle(submissionOperations.updateHomeRun, async ({ account, params, body }) => {
        await editHomeRun(context, account.id, params.id, body);
        return getSubmission(context, account.id, params.id);
    });
    api.handle(submissionOperations.addCheckIn, async ({ account, params, body }) => {
        await addCheckIn(context, account.id, params.id, body);
        return getSubmission(context, account.id, params.id);
    });
    api.handle(submissionOperations.deleteHomeRun, ({ account, params }) => deleteOwnHomeRun(context, account.id, params.id));
    api.handle(submissionOperations.listSubmissions, ({ account, query }) => listSubmissions(context, account.id, query));
    api.handle(submissionOperations.getSubmission, ({ account, params }) => getSubmission(context, account.id, params.id));
    api.handle(submissionOperations.requestWitness, ({ account, params, body }) =>
        requestWitness(context, account, params.id, body.phone)
    );
}
