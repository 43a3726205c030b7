import { beforeEach, describe, expect, test } from 'vitest';

import { liftSuspension } from '../src/services/safety/suspensions.service.ts';
import { createPendingHomeRun, createPlayer, createReviewer } from './support/factories.ts';
import { createApprovedHomeRun } from './support/homeRuns.ts';
import { createPublicContent, isPublic, resolveCase, sendReports } from './support/moderation.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();
let reviewer, content, siblingTarget, pendingHomeRun;

beforeEach(async () => {
    reviewer = await createReviewer(server);
    content = await createPublicContent(server);
    const sibling = await createPlayer(server, content.owner, { firstName: 'Ana' });
    await createApprovedHomeRun(server, sibling, content.ballpark);
    siblingTarget = { targetType: 'player', targetId: sibling.id };
    pendingHomeRun = await createPendingHomeRun(server, sibling, content.ballpark);
});

async function suspendOwner() {
    await sendReports(server, content.targets.homeRun, 1);
    await resolveCase(server, reviewer, content.targets.homeRun, 'suspend');
}

async function getPendingQueue() {
    return (await server.request(reviewer).get('/review/homeruns').expect(200)).body;
}

describe('suspending an account', () => {
    test('revokes its sessions', async () => {
        await suspendOwner();
        expect(await server.db.selectFrom('sessions').select('id').where('accountId', '=', content.owner.id).execute()).toEqual([]);
    });

    test('takes all of its players off the leaderboard', async () => {
        await suspendOwner();
        expect((await server.request().get('/leaderboard').expect(200)).body.items).toEqual([]);
    });

    test('takes its pending items out of the queues', async () => {
        await server.request(content.owner).patch(`/players/${content.player.id}`).send({ firstName: 'Samuel' }).expect(200);
        await suspendOwner();
        expect(await getPendingQueue()).toMatchObject({ items: [], counts: { homeRuns: 0, nameChanges: 0 } });
    });

    test('makes an approval that was already on screen stale', async () => {
        await suspendOwner();
        await server.request(reviewer).post(`/review/homeruns/${pendingHomeRun.id}/approve`).send({ revision: 1 }).expect(409);
    });

    test('is not undone by dismissing reports on one of its players', async () => {
        await sendReports(server, siblingTarget, 3);
        await suspendOwner();
        await resolveCase(server, reviewer, siblingTarget, 'dismiss');
        expect(await isPublic(server, siblingTarget)).toBe(false);
    });
});

test('a rejection can suspend an account without any report', async () => {
    const decision = { revision: 1, reason: 'Not baseball', suspendAccount: true };
    await server.request(reviewer).post(`/review/homeruns/${pendingHomeRun.id}/reject`).send(decision).expect(204);
    await server.request(content.owner).get('/account').expect(401);
    expect(await isPublic(server, content.targets.player)).toBe(false);
});

describe('lifting a suspension', () => {
    async function suspendAndLift() {
        await suspendOwner();
        await liftSuspension(server.db, content.owner.id);
    }

    test('restores the players', async () => {
        await suspendAndLift();
        expect(await isPublic(server, siblingTarget)).toBe(true);
    });

    test('returns pending home runs to the queue', async () => {
        await suspendAndLift();
        expect((await getPendingQueue()).items).toMatchObject([{ id: pendingHomeRun.id }]);
    });

    test('leaves the reported target hidden', async () => {
        await suspendAndLift();
        expect(await isPublic(server, content.targets.homeRun)).toBe(false);
    });

    test('leaves a player hidden whose reports await a decision', async () => {
        await sendReports(server, siblingTarget, 3);
        await suspendAndLift();
        expect(await isPublic(server, siblingTarget)).toBe(false);
    });
});
