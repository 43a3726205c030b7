import { offsetPosition } from '../../../domain';
import { saveFieldFix } from '../draftContext';
import { startFollowUpDraft } from '../draftCreation';
import { chooseBallpark, editDraft, goToStep, submitDraft } from '../draftEditing';
import { getEditEffects, getIncompleteStep, getValidCheckIn } from '../draftRules';
import { type Draft, draftSchema } from '../draftSchema';
import version1 from './draft.v1.json';
import { BALLPARK, launchApp, MEASURED_FIELDS, PLATE } from './testApp';

jest.useFakeTimers({ now: new Date('2026-06-08T18:00:00Z') });

// 8 pm on June 6 in Texas.
const EVENING_FIX = { ...PLATE, accuracyM: 10, capturedAt: '2026-06-07T01:00:00.000Z' };
const ORIGINAL = { ...MEASURED_FIELDS, ballparkId: BALLPARK.id, checkInDistanceM: 280, hasWitness: true };

const moveNorth = (northM: number) => offsetPosition(PLATE, { eastM: 0, northM });

function buildDraft(fields: Partial<Draft> = {}): Draft {
    const stored = draftSchema.parse(version1.value);
    return { ...stored, ...MEASURED_FIELDS, media: stored.media.slice(0, 1), checkIn: null, original: ORIGINAL, ...fields };
}

test.each<[string, Partial<Draft>, string | null]>([
    ['an upload in progress', {}, null],
    ['no player', { playerId: null }, 'player'],
    ['a date that is tomorrow at the ballpark', { date: '2026-06-09' }, 'player'],
    ['no ballpark', { ballpark: null }, 'ballpark'],
    ['a distance of 525 ft', { landing: moveNorth(160) }, 'pins'],
    ['a plate 300 m from the ballpark', { plate: moveNorth(300), landing: moveNorth(380) }, 'pins'],
    ['no media', { media: [] }, 'media'],
])('getIncompleteStep with %s', (_description, fields, expectedStep) => {
    expect(getIncompleteStep(buildDraft(fields))).toBe(expectedStep);
});

test.each<[string, Partial<Draft>, boolean, boolean]>([
    ['the game type', { gameType: 'game' }, false, false],
    ['the player', { playerId: 'player-2' }, true, false],
    ['the landing pin', { landing: moveNorth(81) }, true, false],
    ['the plate by 10 m', { plate: moveNorth(10) }, true, false],
    ['the plate by 30 m', { plate: moveNorth(30) }, true, true],
    ['the plate by 30 m, with a new check-in', { plate: moveNorth(30), checkIn: EVENING_FIX }, true, false],
    ['the date', { date: '2026-06-05' }, true, true],
    ['the ballpark', { ballpark: { ...BALLPARK, id: 'ballpark-2' } }, true, true],
])('getEditEffects after changing %s', (_description, fields, voidsWitness, dropsCheckIn) => {
    expect(getEditEffects(buildDraft(fields))).toEqual({ voidsWitness, dropsCheckIn });
});

test('a check-in is invalid once the date changes', () => {
    expect(getValidCheckIn(buildDraft({ checkIn: EVENING_FIX, date: '2026-06-07' }))).toBeNull();
});

test('the check-in step picks the saved fix of that field and date', async () => {
    const app = await launchApp();
    await app.dispatch(saveFieldFix(EVENING_FIX));
    await app.dispatch(saveFieldFix({ ...EVENING_FIX, ...moveNorth(5000) }));
    await app.dispatch(saveFieldFix({ ...EVENING_FIX, capturedAt: '2026-06-07T18:00:00.000Z' }));
    const draftId = await app.createDraft();

    await app.dispatch(goToStep(draftId, 'checkIn'));

    expect(app.getDraft(draftId)?.checkIn).toEqual(EVENING_FIX);
});

test.each([
    [100, PLATE],
    [1000, null],
])('choosing a ballpark %i m away leaves the plate %j', async (distanceM, expectedPlate) => {
    const app = await launchApp();
    const draftId = await app.createDraft();

    await app.dispatch(chooseBallpark(buildDraft({ id: draftId }), { ...BALLPARK, ...moveNorth(distanceM), id: 'ballpark-2' }));

    expect(app.getDraft(draftId)?.plate).toEqual(expectedPlate);
});

test('"Add another" keeps the date, ballpark and plate, and nothing of the hit itself', async () => {
    const app = await launchApp();

    const draftId = app.dispatch(startFollowUpDraft(buildDraft()));

    const expectedFields = { date: '2026-06-06', ballpark: BALLPARK, plate: PLATE, landing: null, media: [], attemptedBodies: [] };
    expect(app.getDraft(draftId)).toMatchObject(expectedFields);
});

test('a queued draft ignores edits', async () => {
    const app = await launchApp({ isOnline: false });
    const draftId = await app.createDraft();
    await app.dispatch(submitDraft(draftId));

    await app.dispatch(editDraft(draftId, { gameType: 'practice' }));

    expect(app.getDraft(draftId)).toMatchObject({ gameType: 'game', send: { status: 'queued' } });
});

test('choosing a ballpark where the date is still in the future moves it to today there', async () => {
    const app = await launchApp();
    const draftId = await app.createDraft();

    await app.dispatch(chooseBallpark(buildDraft({ id: draftId, date: '2026-06-09' }), BALLPARK));

    expect(app.getDraft(draftId)?.date).toBe('2026-06-08');
});
