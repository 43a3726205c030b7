import { beforeEach, describe, expect, test } from 'vitest';

import { consumeRateLimit } from '../../src/services/rateLimits.service.ts';
import { approveHomeRun, deleteHomeRun, hidePlayer, rejectHomeRun } from '../../src/services/status.service.ts';
import { getWitnessedHomeRun } from '../../src/services/submissions/witness.service.ts';
import { WITNESS_REQUEST_LIMIT } from '../../src/services/submissions/witnessLinks.service.ts';
import { runTransition } from '../support/homeRuns.ts';
import { useSubmissionFixture, WITNESS_PHONE } from '../support/submissions.ts';
import { useTestServer } from '../support/testServer.ts';

const HOUR_MS = 3_600_000;

const server = useTestServer();
const fixture = useSubmissionFixture(server);
let id;

beforeEach(async () => {
    ({ id } = await fixture.submitHomeRun());
});

function getStatuses(responses) {
    return responses.map(({ status }) => status).sort();
}

describe('requesting', () => {
    test('returns a link that expires in 72 hours', async () => {
        const { body } = await fixture.postWitnessRequest(id).expect(201);
        expect(body).toMatchObject({ url: `https://bigfly.test/w/${body.token}`, expiresAt: '2026-06-10T01:00:00.000Z' });
    });

    test('shows the open link in the submission', async () => {
        const { body } = await fixture.postWitnessRequest(id);
        expect((await fixture.getSubmission(id)).witness).toEqual({ state: 'sent', remainingRequestCount: 2, url: body.url });
    });

    test('stores neither the number nor the token', async () => {
        const token = await fixture.requestWitnessToken(id);
        const rows = JSON.stringify(await server.db.selectFrom('witnessRequests').selectAll().execute());
        expect([rows.includes(token), rows.includes(WITNESS_PHONE.slice(2))]).toEqual([false, false]);
    });

    test('the same number again reuses its link', async () => {
        expect(await fixture.requestWitnessToken(id, '(512) 555-0199')).toBe(await fixture.requestWitnessToken(id, '+15125550199'));
    });

    test('the same number after expiry creates a new link', async () => {
        const token = await fixture.requestWitnessToken(id);
        server.advanceTime(72 * HOUR_MS);
        expect(await fixture.requestWitnessToken(id)).not.toBe(token);
    });

    test.each([
        '+15125550123',
        '5125550123',
        '(512) 555-0123',
        '1-512-555-0123',
        ' +1 512.555.0123 ',
        '011 1 512 555 0123',
        '512-555-0123 ext. 4',
        'tel:+1-512-555-0123',
        '\u202a+1 (512) 555\u20110123\u202c',
        '５１２５５５０１２３',
    ])("the account's own number as %j is refused", async (phone) => {
        await server.db.updateTable('accounts').set({ phone: '+15125550123' }).execute();
        expect((await fixture.postWitnessRequest(id, phone)).body.code).toBe('witness_is_owner');
    });

    test('an incomplete number is refused', async () => {
        expect((await fixture.postWitnessRequest(id, '555-0199')).body.code).toBe('phone_invalid');
    });

    test('succeeds for three of six concurrent numbers', async () => {
        const responses = await Promise.all([1, 2, 3, 4, 5, 6].map((digit) => fixture.postWitnessRequest(id, `512555019${digit}`)));
        expect(getStatuses(responses)).toEqual([201, 201, 201, 409, 409, 409]);
    });

    test('is refused after a confirmation', async () => {
        await fixture.confirmWitness(id);
        expect((await fixture.postWitnessRequest(id, '5125550198')).body.code).toBe('witness_already_confirmed');
    });

    test('is limited per account and day', async () => {
        await consumeRateLimit(server.context, WITNESS_REQUEST_LIMIT, fixture.account.id, WITNESS_REQUEST_LIMIT.points);
        await fixture.postWitnessRequest(id).expect(429);
    });
});

describe('a link', () => {
    let token;

    beforeEach(async () => {
        token = await fixture.requestWitnessToken(id);
    });

    function readLink() {
        return getWitnessedHomeRun(server.context, token);
    }

    test('is read without being used', async () => {
        expect(await readLink()).toMatchObject({ displayName: 'Sam R.', distanceFt: 220, ballpark: { name: 'Riverside Park' } });
        await fixture.postConfirmation(token).expect(200);
    });

    test('succeeds for one of twenty concurrent confirmations, with one push', async () => {
        const responses = await Promise.all(Array.from({ length: 20 }, () => fixture.postConfirmation(token)));
        await server.runJobs();
        expect(getStatuses(responses)).toEqual([200, ...Array(19).fill(410)]);
        expect(server.context.pushSender.messages).toMatchObject([{ accountId: fixture.account.id }]);
    });

    test('counts as used once another witness has confirmed', async () => {
        await fixture.postConfirmation(await fixture.requestWitnessToken(id, '5125550198')).expect(200);
        await expect(readLink()).rejects.toMatchObject({ code: 'witness_link_used' });
    });

    test('works until 72 hours have passed', async () => {
        server.advanceTime(72 * HOUR_MS - 1);
        await fixture.postConfirmation(token).expect(200);
    });

    test('expires after 72 hours', async () => {
        server.advanceTime(72 * HOUR_MS);
        await fixture.postConfirmation(token).expect(410);
        expect((await fixture.getSubmission(id)).witness).toMatchObject({ state: 'expired', url: null });
    });

    test.each([
        [
            'the home run is rejected',
            () => runTransition(server, (transaction) => rejectHomeRun(transaction, id, 'Blurry photo'), id),
        ],
        ['the home run is deleted', () => runTransition(server, deleteHomeRun, id)],
        ['the player is hidden', () => runTransition(server, hidePlayer, fixture.player.id)],
    ])('shows nothing after %s', async (_name, withdraw) => {
        await withdraw();
        await expect(readLink()).rejects.toMatchObject({ code: 'witness_link_expired' });
    });

    test('with an unknown token is not found', async () => {
        await fixture.postConfirmation('unknown').expect(404);
    });
});

describe('Verified', () => {
    const steps = {
        checkIn: () => fixture.postCheckIn(id).expect(200),
        witness: () => fixture.confirmWitness(id),
        approval: () => runTransition(server, approveHomeRun, id),
    };

    test.each([
        ['checkIn witness approval', true],
        ['witness checkIn approval', true],
        ['checkIn approval witness', true],
        ['witness approval checkIn', true],
        ['approval checkIn witness', true],
        ['approval witness checkIn', true],
        ['checkIn approval', false],
        ['witness approval', false],
    ])('after %s is %s on the leaderboard', async (order, verified) => {
        for (const step of order.split(' ')) await steps[step]();
        const { body } = await server.request().get('/leaderboard').query({ division: '12U' }).expect(200);
        expect(body.items).toMatchObject([{ id, verified }]);
    });
});
