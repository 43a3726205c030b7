import { createTestAdapters } from '../../../testing/createTestAdapters';
import { sessionEnded } from '../../session/sessionSlice';
import { startDraft } from '../draftCreation';
import { editDraft, goToStep } from '../draftEditing';
import { deleteAccountDrafts, discardDraft } from '../draftPersistence';
import { selectDraftContext, selectDrafts, selectHasStorageError, selectUnreadableDraftCount } from '../draftsSlice';
import { saveRecentBallpark } from '../draftContext';
import version1 from './draft.v1.json';
import { BALLPARK, launchApp } from './testApp';

jest.useFakeTimers();

const UNREADABLE_KEY = 'draft:account-1:draft-2';
const UNREADABLE_RECORDS = [
    ['truncated JSON', '{"version":1,"val'],
    ['a later version', JSON.stringify({ ...version1, version: 2 })],
    ['an invalid field', JSON.stringify({ version: 1, value: { ...version1.value, date: 'June 6' } })],
];

async function launchWithRecords(records: Record<string, string>) {
    const adapters = createTestAdapters();
    await Promise.all(Object.entries(records).map(([key, value]) => adapters.storage.setItem(key, value)));
    return launchApp({ adapters, isOnline: false });
}

test('reads a version 1 draft without losing a field', async () => {
    const app = await launchWithRecords({ 'draft:account-1:draft-1': JSON.stringify(version1) });

    expect(app.getDraft('draft-1')).toEqual(version1.value);
});

test('restores every draft at its step after a restart', async () => {
    const app = await launchApp({ isOnline: false });
    await app.dispatch(goToStep(await app.createDraft(), 'witness'));
    await app.createDraft();

    const restarted = await launchApp({ adapters: app.adapters, isOnline: false });

    expect(selectDrafts(restarted.store.getState())).toHaveLength(2);
    expect(restarted.store.getState().drafts.byId).toEqual(app.store.getState().drafts.byId);
});

test('restores recent ballparks after a restart', async () => {
    const app = await launchApp();
    await app.dispatch(saveRecentBallpark(BALLPARK));

    const restarted = await launchApp({ adapters: app.adapters, isOnline: false });

    expect(selectDraftContext(restarted.store.getState()).recentBallparks).toEqual([BALLPARK]);
});

describe.each(UNREADABLE_RECORDS)('a record with %s', (_description, record) => {
    test('is counted and leaves the other drafts readable', async () => {
        const app = await launchWithRecords({ [UNREADABLE_KEY]: record, 'draft:account-1:draft-1': JSON.stringify(version1) });

        expect(selectDrafts(app.store.getState()).map(({ id }) => id)).toEqual(['draft-1']);
        expect(selectUnreadableDraftCount(app.store.getState())).toBe(1);
    });

    test('is not overwritten by later drafts', async () => {
        const app = await launchWithRecords({ [UNREADABLE_KEY]: record });

        await app.dispatch(discardDraft(await app.createDraft()));

        expect(await app.adapters.storage.getItem(UNREADABLE_KEY)).toBe(record);
    });
});

test("hides one account's drafts from another", async () => {
    const app = await launchApp();
    await app.createDraft();

    app.dispatch(sessionEnded({ reason: 'signedOut' }));
    await app.signIn('account-2');

    expect(selectDrafts(app.store.getState())).toEqual([]);
});

test('keeps drafts across an expired session', async () => {
    const app = await launchApp();
    const draftId = await app.createDraft();

    app.dispatch(sessionEnded({ reason: 'expired' }));
    await app.signIn('account-1');

    expect(app.getDraft(draftId)?.media).toHaveLength(1);
});

test('does not list a draft that the user never changed', async () => {
    const app = await launchApp();

    app.dispatch(startDraft());

    expect(selectDrafts(app.store.getState())).toEqual([]);
});

test('discarding deletes the record and its files', async () => {
    const app = await launchApp();
    const draftId = await app.createDraft();
    const fileName = app.getDraft(draftId)?.media[0]?.file?.name ?? '';

    await app.dispatch(discardDraft(draftId));

    expect(await app.adapters.storage.getAllKeys()).toEqual([]);
    expect(await app.adapters.fileStore.getFileUri(fileName)).toBeNull();
});

test("account deletion erases all of that account's records and no others", async () => {
    const app = await launchWithRecords({ [UNREADABLE_KEY]: '{', 'draft:account-2:draft-3': '{}' });
    await app.createDraft();
    await app.dispatch(saveRecentBallpark(BALLPARK));

    await app.dispatch(deleteAccountDrafts('account-1'));

    expect(await app.adapters.storage.getAllKeys()).toEqual(['draft:account-2:draft-3']);
});

test('reports a failed write and keeps the change in memory', async () => {
    const app = await launchApp();
    const draftId = await app.createDraft();
    jest.spyOn(app.adapters.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

    await app.dispatch(editDraft(draftId, { gameType: 'practice' }));

    expect(selectHasStorageError(app.store.getState())).toBe(true);
    expect(app.getDraft(draftId)?.gameType).toBe('practice');
});

test.each([
    ['signedOut', 0],
    ['expired', 1],
] as const)('a session that ended as %s leaves %i recent ballparks and the draft', async (reason, expectedCount) => {
    const app = await launchApp();
    const draftId = await app.createDraft();
    await app.dispatch(saveRecentBallpark(BALLPARK));

    app.dispatch(sessionEnded({ reason }));
    await app.signIn('account-1');

    expect(selectDraftContext(app.store.getState()).recentBallparks).toHaveLength(expectedCount);
    expect(app.getDraft(draftId)).toBeDefined();
});
