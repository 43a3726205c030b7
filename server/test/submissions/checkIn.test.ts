import { describe, expect, test } from 'vitest';

import { rejectHomeRun } from '../../src/services/status.service.ts';
import { AUSTIN, createBallpark, createPins } from '../support/factories.ts';
import { runTransition } from '../support/homeRuns.ts';
import { createCheckIn, moveEast, useSubmissionFixture } from '../support/submissions.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const fixture = useSubmissionFixture(server);

test('a check-in at the limits of distance and accuracy is accepted', async () => {
    const checkIn = createCheckIn({ ...moveEast(AUSTIN, 299.9), accuracyM: 100 });
    expect(await fixture.submitHomeRun({ checkIn })).toMatchObject({ checkedIn: true, checkInDistanceM: expect.closeTo(299.9) });
});

test('the position is not stored', async () => {
    const checkIn = createCheckIn();
    await fixture.submitHomeRun({ checkIn });
    expect(JSON.stringify(await server.db.selectFrom('homeRuns').selectAll().execute())).not.toContain(
        String(checkIn.lng).slice(0, 8)
    );
});

describe.each([
    ['301 m away', moveEast(AUSTIN, 301), 'check_in_too_far'],
    ['with an accuracy of 101 m', { accuracyM: 101 }, 'check_in_inaccurate'],
    ['from the evening before', { capturedAt: '2026-06-06T01:00:00Z' }, 'check_in_wrong_date'],
    ['from later today', { capturedAt: '2026-06-07T03:00:00Z' }, 'check_in_wrong_date'],
])('a fix %s', (_name, overrides, code) => {
    test(`gives ${code} on submission`, async () => {
        expect((await fixture.postHomeRun({ checkIn: createCheckIn(overrides) })).body.code).toBe(code);
    });

    test(`gives ${code} afterwards`, async () => {
        expect((await fixture.postCheckIn((await fixture.submitHomeRun()).id, overrides)).body.code).toBe(code);
    });
});

describe.each([
    ['HI', { lat: 21.3, lng: -157.85 }, '2026-06-07T06:00:00Z'],
    ['ME', { lat: 43.66, lng: -70.28 }, '2026-06-07T00:00:00Z'],
])('an 8 pm game in %s, on the next day in UTC', (state, position, capturedAt) => {
    async function postGame(date) {
        server.setTime(capturedAt);
        const ballpark = await createBallpark(server, { state, ...position });
        const checkIn = createCheckIn({ ...position, capturedAt });
        return (await fixture.postHomeRun({ ballparkId: ballpark.id, date, ...createPins(position, 220), checkIn })).body;
    }

    test('checks in on the local date', async () => {
        expect(await postGame('2026-06-06')).toMatchObject({ date: '2026-06-06', checkedIn: true });
    });

    test('cannot be entered with the UTC date', async () => {
        expect(await postGame('2026-06-07')).toMatchObject({ code: 'date_in_future' });
    });
});

test('a fix from the day of the game is accepted days later', async () => {
    server.setTime('2026-06-10T12:00:00Z');
    expect((await fixture.submitHomeRun({ checkIn: createCheckIn() })).checkedIn).toBe(true);
});

test('a second check-in keeps the first', async () => {
    const { id } = await fixture.submitHomeRun({ checkIn: createCheckIn() });
    const { body } = await fixture.postCheckIn(id, moveEast(AUSTIN, 200)).expect(200);
    expect(body.checkInDistanceM).toBeCloseTo(50);
});

test('a rejected home run takes no check-in', async () => {
    const { id } = await fixture.submitHomeRun();
    await runTransition(server, (transaction) => rejectHomeRun(transaction, id, 'Blurry photo'), id);
    await fixture.postCheckIn(id).expect(409);
});
