import { beforeEach, describe, expect, test, vi } from 'vitest';

import { listDevices } from '../src/services/accounts/devices.service.ts';
import { createAccount, createReviewer } from './support/factories.ts';
import { createPendingContent, isPublic } from './support/moderation.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();

describe('push', () => {
    let content;

    beforeEach(async () => {
        content = await createPendingContent(server);
    });

    async function decideHomeRun(action) {
        const reviewer = await createReviewer(server);
        const path = `/review/homeruns/${content.homeRun.id}/${action}`;
        await server.request(reviewer).post(path).send({ revision: 1, reason: 'Blurry' }).expect(204);
    }

    async function confirmWitness() {
        const path = `/homeruns/${content.homeRun.id}/witness-requests`;
        const { body } = await server.request(content.owner).post(path).send({ phone: '512-555-0142' }).expect(201);
        await server.request().post(`/witness/${body.token}/confirm`).expect(200);
    }

    async function getSentMessages() {
        await server.runJobs();
        return server.context.pushSender.messages;
    }

    describe.each([
        ['approved', () => decideHomeRun('approve')],
        ['rejected', () => decideHomeRun('reject')],
        ['witnessConfirmed', confirmWitness],
    ])('for %s', (event, causeEvent) => {
        test('goes to the owner with the home run id', async () => {
            await causeEvent();
            expect(await getSentMessages()).toMatchObject([
                { accountId: content.owner.id, data: { homeRunId: content.homeRun.id, event } },
            ]);
        });

        test('gives the distance, and names no child or ballpark', async () => {
            await causeEvent();
            const [{ title, body }] = await getSentMessages();
            expect(body).toContain('220 ft');
            expect(title + body).not.toMatch(/Sam|Riverside/);
        });
    });

    test('is not sent when the account has turned it off', async () => {
        await server.request(content.owner).patch('/account').send({ pushEnabled: false }).expect(200);
        await decideHomeRun('approve');
        expect(await getSentMessages()).toEqual([]);
    });

    test('is not sent for a home run that was deleted meanwhile', async () => {
        await decideHomeRun('approve');
        await server.request(content.owner).delete(`/homeruns/${content.homeRun.id}`).expect(204);
        expect(await getSentMessages()).toEqual([]);
    });

    test('a failed send is dropped and the approval stands', async () => {
        const send = vi.spyOn(server.context.pushSender, 'send').mockRejectedValue(new Error('Gateway unavailable'));
        await decideHomeRun('approve');
        await server.runJobs();
        await server.runJobs();
        expect(send).toHaveBeenCalledOnce();
        expect(await isPublic(server, content.targets.homeRun)).toBe(true);
    });
});

describe('registering a device', () => {
    let account;

    beforeEach(async () => {
        account = await createAccount(server);
        await registerDevice(account, 'first-token');
    });

    function registerDevice(caller, token) {
        return server.request(caller).post('/devices').send({ token, platform: 'ios' }).expect(204);
    }

    test("a new token replaces the session's previous one", async () => {
        await registerDevice(account, 'second-token');
        expect(await listDevices(server.db, account.id)).toEqual([{ token: 'second-token', platform: 'ios' }]);
    });

    test('concurrent registrations leave one token', async () => {
        await Promise.all(['a', 'b', 'b', 'c'].map((token) => registerDevice(account, token)));
        expect(await listDevices(server.db, account.id)).toHaveLength(1);
    });

    test('a token moves to the account that registers it last', async () => {
        const nextAccount = await createAccount(server);
        await registerDevice(nextAccount, 'first-token');
        expect(await listDevices(server.db, account.id)).toEqual([]);
        expect(await listDevices(server.db, nextAccount.id)).toHaveLength(1);
    });

    test('a token that no push service issues is refused', async () => {
        await server
            .request(account)
            .post('/devices')
            .send({ token: '球'.repeat(1000), platform: 'ios' })
            .expect(400);
    });

    test('signing out removes the token', async () => {
        await server.request(account).delete('/auth/session').expect(204);
        expect(await server.db.selectFrom('devices').selectAll().execute()).toEqual([]);
    });
});
