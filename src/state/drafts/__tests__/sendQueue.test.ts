import fc from 'fast-check';

import { editDraft, reopenDraft, submitDraft } from '../draftEditing';
import { selectAttendedDraftId, selectDraftContext } from '../draftsSlice';
import { advanceTime, BALLPARK, launchApp, PHOTO } from './testApp';

jest.useFakeTimers();

type App = Awaited<ReturnType<typeof launchApp>>;

async function submit(app: App, draftId: string) {
    await app.dispatch(submitDraft(draftId));
    await advanceTime();
}

async function editAndSubmit(app: App, draftId: string, gameType: 'game' | 'practice') {
    await app.dispatch(reopenDraft(draftId, 'review'));
    await app.dispatch(editDraft(draftId, { gameType }));
    await submit(app, draftId);
}

test('sends the home run with all its media and deletes the draft', async () => {
    const app = await launchApp();
    const draftId = await app.createDraft([PHOTO, PHOTO]);

    await submit(app, draftId);

    expect(app.server.getHomeRuns()).toMatchObject([{ playerId: 'player-1', mediaIds: ['server-1', 'server-2'] }]);
    expect(await app.adapters.storage.getAllKeys()).toEqual([]);
});

test('sends a draft submitted offline once on reconnect', async () => {
    const app = await launchApp({ isOnline: false });
    await submit(app, await app.createDraft());

    await Promise.all([app.setOnline(true), app.enterForeground()]);
    await app.enterForeground();

    expect(app.server.countRequests('POST /homeruns')).toBe(1);
});

test('sends a queued draft after a restart', async () => {
    const app = await launchApp({ isOnline: false });
    await submit(app, await app.createDraft());

    const restarted = await launchApp({ adapters: app.adapters });

    expect(restarted.server.getHomeRuns()).toHaveLength(1);
});

test('never sends a draft that was not submitted', async () => {
    const app = await launchApp();
    await app.createDraft();

    await app.enterForeground();

    expect(app.server.getHomeRuns()).toEqual([]);
});

test('keeps the draft after a 5xx, until Retry', async () => {
    const app = await launchApp();
    const draftId = await app.createDraft();
    app.server.injectFaults('POST /homeruns', { status: 500, code: 'internal_error' });
    await submit(app, draftId);
    expect(app.getDraft(draftId)?.send).toEqual({ status: 'failed', code: 'internal_error' });

    await submit(app, draftId);

    expect(app.server.getHomeRuns()).toHaveLength(1);
});

test.each([
    ['player_not_found', 'player'],
    ['date_in_future', 'player'],
    ['ballpark_not_found', 'ballpark'],
    ['plate_too_far', 'pins'],
    ['distance_out_of_range', 'pins'],
    ['media_not_found', 'media'],
    ['check_in_too_far', 'checkIn'],
    ['account_suspended', 'review'],
])('a refusal with %s opens the %s step', async (code, expectedStep) => {
    const app = await launchApp();
    const draftId = await app.createDraft();
    app.server.injectFaults('POST /homeruns', { status: 422, code });

    await submit(app, draftId);

    expect(app.getDraft(draftId)).toMatchObject({ step: expectedStep, send: { status: 'refused', code } });
});

test('a lost response ends with one home run after the next foreground', async () => {
    const app = await launchApp();
    const draftId = await app.createDraft();
    app.server.injectFaults('POST /homeruns', 'lost');
    await submit(app, draftId);

    await app.enterForeground();

    expect(app.server.getHomeRuns()).toHaveLength(1);
    expect(app.getDraft(draftId)).toBeUndefined();
});

test('an edit after a lost response and a restart updates the stored home run', async () => {
    const app = await launchApp();
    const draftId = await app.createDraft();
    app.server.injectFaults('POST /homeruns', 'lost');
    await submit(app, draftId);
    await app.dispatch(reopenDraft(draftId, 'review'));

    await editAndSubmit(await launchApp({ adapters: app.adapters, server: app.server }), draftId, 'practice');

    expect(app.server.getHomeRuns()).toMatchObject([{ gameType: 'practice' }]);
});

test('uploads expired media again from the local copy', async () => {
    const app = await launchApp();
    const draftId = await app.createDraft();
    app.server.uploadsByKey.clear();

    await submit(app, draftId);

    expect(app.server.getHomeRuns()).toMatchObject([{ mediaIds: ['server-2'] }]);
});

test('creates a field added offline once for all the drafts that use it', async () => {
    const app = await launchApp({ isOnline: false });
    const ballpark = { ...BALLPARK, id: 'local-1', isLocal: true };
    await submit(app, await app.createDraft([PHOTO], { ballpark }));
    await submit(app, await app.createDraft([PHOTO], { ballpark }));

    await app.setOnline(true);

    const [firstHomeRun, secondHomeRun] = app.server.getHomeRuns();
    expect(app.server.getBallparks()).toMatchObject([{ id: firstHomeRun?.ballparkId }]);
    expect(secondHomeRun?.ballparkId).toBe(firstHomeRun?.ballparkId);
});

test('sends after the next sign-in when the session expired during the send', async () => {
    const app = await launchApp();
    app.server.injectFaults('POST /homeruns', { status: 401, code: 'unauthenticated' });
    await submit(app, await app.createDraft());
    expect(app.server.getHomeRuns()).toEqual([]);

    await app.signIn('account-1');

    expect(app.server.getHomeRuns()).toHaveLength(1);
});

test('a send that waited for a connection is not attended', async () => {
    const app = await launchApp();
    app.server.injectFaults('POST /homeruns', 'network');
    await submit(app, await app.createDraft());

    await app.setOnline(false);
    await app.setOnline(true);

    expect(selectAttendedDraftId(app.store.getState())).toBeNull();
});

test("keeps the witness's number after the draft is gone", async () => {
    const app = await launchApp();
    await submit(app, await app.createDraft([PHOTO], { witnessPhone: '202 555 0147' }));

    const restarted = await launchApp({ adapters: app.adapters });

    expect(selectDraftContext(restarted.store.getState()).witnesses).toEqual([{ homeRunId: 'server-2', phone: '202 555 0147' }]);
});

test('any sequence of unanswered attempts and edits ends with one home run that has the last edit', async () => {
    const gameTypes = fc.constantFrom('game' as const, 'practice' as const);
    const attempts = fc.array(fc.record({ fault: fc.constantFrom('lost' as const, 'network' as const), gameType: gameTypes }), {
        maxLength: 5,
    });

    const property = fc.asyncProperty(attempts, gameTypes, async (failedAttempts, finalGameType) => {
        const app = await launchApp();
        const draftId = await app.createDraft();
        for (const { fault, gameType } of failedAttempts) {
            app.server.injectFaults('POST /homeruns', fault);
            await editAndSubmit(app, draftId, gameType);
        }

        await editAndSubmit(app, draftId, finalGameType);

        expect(app.server.getHomeRuns()).toMatchObject([{ gameType: finalGameType }]);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a submitted draft whose upload got no response is sent on the next foreground', async () => {
    const app = await launchApp({ isOnline: false });
    await submit(app, await app.createDraft());
    app.server.injectFaults('POST /media', 'network', 'network', 'network', 'network');
    await app.setOnline(true);
    await advanceTime(60_000);
    expect(app.server.getHomeRuns()).toEqual([]);

    await app.enterForeground();

    expect(app.server.getHomeRuns()).toHaveLength(1);
});
