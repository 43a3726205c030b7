import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';

import { createReviewer } from './support/factories.ts';
import { createPendingContent, isPublic, listDecisions } from './support/moderation.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();
let reviewer, content;

beforeEach(async () => {
    reviewer = await createReviewer(server);
    content = await createPendingContent(server);
});

function postApproval(fields = {}, caller = reviewer) {
    return server
        .request(caller)
        .post(`/review/homeruns/${content.homeRun.id}/approve`)
        .send({ revision: 1, ...fields });
}

function postRejection(fields = {}, caller = reviewer) {
    return server
        .request(caller)
        .post(`/review/homeruns/${content.homeRun.id}/reject`)
        .send({ revision: 1, reason: 'Wrong field', ...fields });
}

async function getSubmission() {
    return (await server.request(content.owner).get(`/submissions/${content.homeRun.id}`).expect(200)).body;
}

describe('deciding a home run', () => {
    test('approval publishes it', async () => {
        await postApproval().expect(204);
        expect(await isPublic(server, content.targets.homeRun)).toBe(true);
    });

    test('rejection shows the reason to the owner', async () => {
        await postRejection().expect(204);
        expect(await getSubmission()).toMatchObject({ status: 'rejected', rejectReason: 'Wrong field' });
    });

    test('a blank reason is refused', async () => {
        expect((await postRejection({ reason: '  ' })).body.code).toBe('invalid_request');
    });

    test.each([postApproval, postRejection])(
        'an edit after the reviewer loaded it makes the decision stale (%#)',
        async (decide) => {
            const input = { ...content.homeRun, gameType: 'practice', mediaIds: content.mediaIds };
            await server.request(content.owner).put(`/homeruns/${content.homeRun.id}`).send(input).expect(200);
            expect((await decide().expect(409)).body.code).toBe('stale_revision');
            expect((await getSubmission()).status).toBe('pending');
        }
    );

    test('a change of name after the reviewer loaded it makes approval stale', async () => {
        await server.request(content.owner).patch(`/players/${content.player.id}`).send({ firstName: 'Unseen' }).expect(200);
        expect((await postApproval().expect(409)).body.code).toBe('stale_revision');
    });

    test('a deleted home run is not found', async () => {
        await server.request(content.owner).delete(`/homeruns/${content.homeRun.id}`).expect(204);
        expect((await postApproval()).body.code).toBe('not_found');
    });

    test.each([postApproval, postRejection])("a reviewer's own player is refused (%#)", async (decide) => {
        await server.db.updateTable('accounts').set({ isReviewer: true }).execute();
        expect((await decide({}, content.owner).expect(403)).body.code).toBe('own_content');
    });

    test('reviewers who decide at once give one decision and one push', async () => {
        const otherReviewer = await createReviewer(server);
        const responses = await Promise.all([
            postApproval(),
            postRejection({}, otherReviewer),
            postApproval({}, otherReviewer),
            postRejection(),
        ]);
        await server.runJobs();
        expect(responses.map(({ status }) => status).sort()).toEqual([204, 409, 409, 409]);
        expect(await listDecisions(server)).toHaveLength(1);
        expect(server.context.pushSender.messages).toHaveLength(1);
    });
});

describe('removing photos while approving', () => {
    test('publishes only the remaining photos', async () => {
        await postApproval({ removedMediaIds: [content.mediaIds[0]] }).expect(204);
        const { body } = await server.request().get(`/homeruns/${content.homeRun.id}`).expect(200);
        expect(body.media.map(({ id }) => id)).toEqual([content.mediaIds[1]]);
        expect(await isPublic(server, content.targets.media)).toBe(false);
    });

    test('purges the removed photo', async () => {
        await postApproval({ removedMediaIds: [content.mediaIds[0]] }).expect(204);
        await server.runJobs();
        expect(await server.db.selectFrom('media').select('id').execute()).toEqual([{ id: content.mediaIds[1] }]);
    });

    test('counts a repeated id once', async () => {
        await postApproval({ removedMediaIds: [content.mediaIds[0], content.mediaIds[0]] }).expect(204);
    });

    test('must leave one item', async () => {
        expect((await postApproval({ removedMediaIds: content.mediaIds })).body.code).toBe('media_count_invalid');
        expect((await getSubmission()).media).toHaveLength(2);
    });

    test("refuses another home run's photo", async () => {
        const otherContent = await createPendingContent(server);
        expect((await postApproval({ removedMediaIds: [otherContent.mediaIds[0]] })).body.code).toBe('media_not_found');
    });
});

describe('the decision log', () => {
    test('records the reviewer, the revision and each removed photo', async () => {
        await postApproval({ removedMediaIds: [content.mediaIds[0]] }).expect(204);
        const sharedFields = { reviewerAccountId: reviewer.id, revision: 1, homeRunId: content.homeRun.id };
        expect(await listDecisions(server)).toMatchObject([
            { ...sharedFields, subject: 'media', action: 'remove', mediaId: content.mediaIds[0] },
            { ...sharedFields, subject: 'homeRun', action: 'approve' },
        ]);
    });

    test('has no entry for a refused decision', async () => {
        await postApproval({ removedMediaIds: [randomUUID()] }).expect(404);
        expect(await listDecisions(server)).toEqual([]);
    });

    test.each([
        "UPDATE review_decisions SET action = 'reject'",
        'UPDATE review_decisions SET reviewer_account_id = NULL',
        'DELETE FROM review_decisions',
        'TRUNCATE review_decisions',
    ])('refuses %s', async (statement) => {
        await postApproval().expect(204);
        await expect(sql.raw(statement).execute(server.db)).rejects.toThrow('append-only');
    });
});
