import { beforeEach, describe, expect, test } from 'vitest';

import { createAccount, createReviewer } from './support/factories.ts';
import {
    createAccounts,
    createPendingContent,
    createPublicContent,
    isPublic,
    listCases,
    listDecisions,
    resolveCase,
    sendReport,
    sendReports,
} from './support/moderation.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();
let reviewer, content;

beforeEach(async () => {
    reviewer = await createReviewer(server);
    content = await createPublicContent(server);
});

describe.each(['homeRun', 'media', 'player'])('reports on a %s', (targetType) => {
    let target;

    beforeEach(() => {
        target = content.targets[targetType];
    });

    test('the third account hides it', async () => {
        await sendReports(server, target, 2);
        expect(await isPublic(server, target)).toBe(true);
        await sendReports(server, target, 1);
        expect(await isPublic(server, target)).toBe(false);
    });

    test('three concurrent reports hide it', async () => {
        const reporters = await createAccounts(server, 3);
        await Promise.all(reporters.map((reporter) => sendReport(server, reporter, target).expect(204)));
        expect(await isPublic(server, target)).toBe(false);
    });

    test('dismissal restores it', async () => {
        await sendReports(server, target, 3);
        await resolveCase(server, reviewer, target, 'dismiss');
        expect(await isPublic(server, target)).toBe(true);
    });

    test('a reviewer hides it after one report', async () => {
        await sendReports(server, target, 1);
        await resolveCase(server, reviewer, target, 'hide');
        expect(await isPublic(server, target)).toBe(false);
    });

    test('a target that is not public cannot be reported', async () => {
        const { targets } = await createPendingContent(server);
        await sendReport(server, await createAccount(server), targets[targetType]).expect(404);
    });
});

describe('counting reports', () => {
    test('repeats from one account count once', async () => {
        const reporter = await createAccount(server);
        await Promise.all([1, 2, 3].map(() => sendReport(server, reporter, content.targets.homeRun).expect(204)));
        expect(await listCases(server, reviewer)).toMatchObject([{ reportCount: 1, isHidden: false }]);
    });

    test('a retry of the report that hid the target succeeds', async () => {
        const reporters = await sendReports(server, content.targets.homeRun, 3);
        await sendReport(server, reporters[2], content.targets.homeRun).expect(204);
    });

    test('dismissed accounts reopen the case but cannot hide the target again', async () => {
        const reporters = await sendReports(server, content.targets.homeRun, 3);
        await resolveCase(server, reviewer, content.targets.homeRun, 'dismiss');
        for (const reporter of reporters) await sendReport(server, reporter, content.targets.homeRun).expect(204);
        await sendReports(server, content.targets.homeRun, 2);
        expect(await listCases(server, reviewer)).toMatchObject([{ reportCount: 5, isHidden: false }]);
    });

    test('three other accounts hide it again after a dismissal', async () => {
        await sendReports(server, content.targets.homeRun, 3);
        await resolveCase(server, reviewer, content.targets.homeRun, 'dismiss');
        await sendReports(server, content.targets.homeRun, 3);
        expect(await isPublic(server, content.targets.homeRun)).toBe(false);
    });

    test('an account may send 20 a day', async () => {
        const reporter = await createAccount(server);
        for (let index = 0; index < 20; index++) await sendReport(server, reporter, content.targets.player).expect(204);
        expect((await sendReport(server, reporter, content.targets.player).expect(429)).body.code).toBe('rate_limited');
    });
});

describe('the reports queue', () => {
    test('groups reports by target, oldest first', async () => {
        const [reporter] = await sendReports(server, content.targets.player, 1);
        await sendReport(server, reporter, content.targets.homeRun, { reason: 'wrong distance', note: 'It rolled' }).expect(204);
        await sendReports(server, content.targets.player, 1);
        expect(await listCases(server, reviewer)).toMatchObject([
            { ...content.targets.player, reportCount: 2, player: { displayName: 'Sam R.' } },
            {
                ...content.targets.homeRun,
                reports: [{ reason: 'wrong distance', note: 'It rolled' }],
                homeRun: { distanceFt: 220 },
            },
        ]);
    });

    test('shows a hidden photo alone, and the reviewer can load it', async () => {
        await sendReports(server, content.targets.media, 3);
        expect(await listCases(server, reviewer)).toMatchObject([{ isHidden: true, media: [{ id: content.mediaIds[0] }] }]);
        await server.request(reviewer).get(`/media/${content.mediaIds[0]}/content`).expect(200);
    });

    test('drops a case whose target is deleted', async () => {
        await sendReports(server, content.targets.media, 1);
        await server.request(content.owner).delete(`/homeruns/${content.homeRun.id}`).expect(204);
        expect(await listCases(server, reviewer)).toEqual([]);
    });

    test.each([
        [3, [{ reportCount: 0, isHidden: true }]],
        [2, []],
    ])('after all %i reporters delete their accounts it holds %j', async (reporterCount, expectedCases) => {
        for (const reporter of await sendReports(server, content.targets.homeRun, reporterCount)) {
            await server.request(reporter).delete('/account').expect(204);
        }
        await server.runJobs();
        expect(await listCases(server, reviewer)).toMatchObject(expectedCases);
    });

    test("omits the reviewer's own content", async () => {
        await sendReports(server, content.targets.homeRun, 1);
        await server.db.updateTable('accounts').set({ isReviewer: true }).execute();
        expect(await listCases(server, content.owner)).toEqual([]);
    });
});

describe('resolving a case', () => {
    function postDecision(caller, action) {
        return server.request(caller).post(`/review/reports/homeRun/${content.homeRun.id}`).send({ revision: 1, action });
    }

    beforeEach(() => sendReports(server, content.targets.homeRun, 1).then(() => undefined));

    test('a report that the reviewer has not seen makes the decision stale', async () => {
        await sendReports(server, content.targets.homeRun, 1);
        expect((await postDecision(reviewer, 'dismiss')).body.code).toBe('stale_revision');
    });

    test('reviewers who decide at once give one decision', async () => {
        const responses = await Promise.all([
            postDecision(reviewer, 'hide'),
            postDecision(await createReviewer(server), 'dismiss'),
        ]);
        expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
        expect(await listDecisions(server)).toHaveLength(1);
    });

    test('a reviewer cannot dismiss reports on their own content', async () => {
        await server.db.updateTable('accounts').set({ isReviewer: true }).execute();
        expect((await postDecision(content.owner, 'dismiss')).body.code).toBe('own_content');
    });

    test('restoring a player leaves a home run that a reviewer hid', async () => {
        await sendReports(server, content.targets.player, 3);
        await resolveCase(server, reviewer, content.targets.homeRun, 'hide');
        await resolveCase(server, reviewer, content.targets.player, 'dismiss');
        expect(await isPublic(server, content.targets.homeRun)).toBe(false);
    });
});
