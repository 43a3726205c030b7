import { describe, expect, test } from 'vitest';

import openApi from '../openapi.json';
import { AUSTIN, createAccount, createBallpark, createPendingHomeRun, createReviewer } from './support/factories.ts';
import { attachPhotos, createPublicContent, PHOTO, sendReports } from './support/moderation.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer({ keepData: true });

const OPERATIONS = Object.entries(openApi.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId }]) => ({ operationId, method, path }))
);

const PLAYER = {
    firstName: 'Ana',
    lastName: 'Ortiz',
    birthYear: new Date().getFullYear() - 12,
    homeState: 'TX',
    consentConfirmed: true,
};
const CHECK_IN = { ...AUSTIN, accuracyM: 10, capturedAt: '2026-06-06T15:00:00-05:00' };

const allowEveryone = (status) => ({ guest: status, other: status, owner: status, reviewer: status });
const allowAccounts = (status) => ({ ...allowEveryone(status), guest: 401 });
// 404 and not 403, so that a response does not reveal that the id exists.
const allowOwner = (status) => ({ guest: 401, other: 404, owner: status, reviewer: 404 });
const allowReviewer = (status) => ({ guest: 401, other: 403, owner: 403, reviewer: status });
const PENDING_MEDIA_STATUSES = { guest: 404, other: 404, owner: 200, reviewer: 200 };

/** The owner has a public home run, and a pending one at a private ballpark. */
async function createFixture() {
    const content = await createPublicContent(server);
    const privateBallpark = await createBallpark(server, { ownerAccountId: content.owner.id });
    const pending = await createPendingHomeRun(server, content.player, privateBallpark);
    const pendingMediaIds = await attachPhotos(server, pending);
    return { ...content, privateBallpark, pending: { ...pending, mediaIds: pendingMediaIds } };
}

/**
 * By `operationId`: the expected status for each caller, and a function from the fixture to a valid request,
 * as path parameters with `query`, `body` or `file`.
 */
const ENTRIES = {
    sendSignInCode: [allowEveryone(204), ({ owner }) => ({ body: { phone: owner.phone } })],
    verifySignInCode: [
        allowEveryone(200),
        async ({ owner: { phone } }) => {
            await server.request().post('/auth/code').send({ phone }).expect(204);
            return { body: { phone, code: server.context.smsGateway.messages.at(-1).body.match(/\d{6}/)[0] } };
        },
    ],
    signOut: [allowAccounts(204)],
    getAccount: [allowAccounts(200)],
    updateAccount: [allowAccounts(200), () => ({ body: { pushEnabled: false } })],
    deleteAccount: [allowAccounts(204)],
    registerDevice: [allowAccounts(204), () => ({ body: { token: 'token', platform: 'ios' } })],

    listPlayers: [allowAccounts(200)],
    createPlayer: [allowAccounts(201), () => ({ body: PLAYER })],
    updatePlayer: [allowOwner(200), ({ player }) => ({ id: player.id, body: { firstName: 'Samuel' } })],
    deletePlayer: [allowOwner(204), ({ player }) => player],
    getPlayerProfile: [allowEveryone(200), ({ player }) => player],
    listPlayerHomeRuns: [allowEveryone(200), ({ player }) => player],
    listCardReveals: [allowAccounts(200)],
    markCardsRevealed: [allowAccounts(204), ({ player }) => ({ body: { items: [{ playerId: player.id, cardId: 'card' }] } })],

    searchBallparks: [allowEveryone(200), () => ({ query: AUSTIN })],
    createBallpark: [allowAccounts(201), () => ({ body: { name: 'New Field', city: 'Austin', state: 'TX', ...AUSTIN } })],
    getBallpark: [{ ...allowOwner(200), guest: 404 }, ({ privateBallpark }) => privateBallpark],
    getLeaderboard: [allowEveryone(200)],
    getDistanceDistribution: [allowEveryone(200)],
    getHomeRun: [allowEveryone(200), ({ homeRun }) => homeRun],
    getShareImage: [allowEveryone(200), ({ homeRun }) => homeRun],

    uploadMedia: [allowAccounts(201), () => ({ file: PHOTO })],
    getUpload: [allowOwner(200), ({ mediaIds }) => ({ id: mediaIds[0] })],
    getMediaContent: [PENDING_MEDIA_STATUSES, ({ pending }) => ({ id: pending.mediaIds[0] })],
    getMediaThumbnail: [PENDING_MEDIA_STATUSES, ({ pending }) => ({ id: pending.mediaIds[0] })],

    createHomeRun: [
        allowOwner(201),
        async ({ owner, homeRun }) => {
            const { body: upload } = await server.request(owner).post('/media').attach('file', PHOTO, 'photo.jpg').expect(201);
            return { body: { ...homeRun, mediaIds: [upload.id] } };
        },
    ],
    updateHomeRun: [allowOwner(200), ({ pending }) => ({ id: pending.id, body: pending })],
    deleteHomeRun: [allowOwner(204), ({ homeRun }) => homeRun],
    listSubmissions: [allowAccounts(200)],
    getSubmission: [allowOwner(200), ({ homeRun }) => homeRun],
    addCheckIn: [allowOwner(200), ({ homeRun }) => ({ id: homeRun.id, body: CHECK_IN })],
    requestWitness: [allowOwner(201), ({ homeRun }) => ({ id: homeRun.id, body: { phone: '512-555-0142' } })],
    confirmWitness: [
        allowEveryone(200),
        async ({ owner, homeRun }) =>
            (await server.request(owner).post(`/homeruns/${homeRun.id}/witness-requests`).send({ phone: '512-555-0142' })).body,
    ],

    createReport: [allowAccounts(204), ({ targets }) => ({ body: { ...targets.homeRun, reason: 'other' } })],
    listBlockedPlayers: [allowAccounts(200)],
    blockPlayer: [allowAccounts(204), ({ player }) => player],
    unblockPlayer: [allowAccounts(204), ({ player }) => player],

    listPendingHomeRuns: [allowReviewer(200)],
    approveHomeRun: [allowReviewer(204), ({ pending }) => ({ id: pending.id, body: { revision: 1 } })],
    rejectHomeRun: [allowReviewer(204), ({ pending }) => ({ id: pending.id, body: { revision: 1, reason: 'Blurry' } })],
    listNameChanges: [allowReviewer(200)],
    decideNameChange: [
        allowReviewer(204),
        async ({ owner, player }) => {
            await server.request(owner).patch(`/players/${player.id}`).send({ firstName: 'Samuel' }).expect(200);
            return { id: player.id, body: { revision: 2, action: 'approve' } };
        },
    ],
    listReportCases: [allowReviewer(200)],
    resolveReportCase: [
        allowReviewer(204),
        async ({ targets, homeRun }) => {
            await sendReports(server, targets.homeRun, 1);
            return { targetType: 'homeRun', id: homeRun.id, body: { revision: 1, action: 'hide' } };
        },
    ],
};

async function createCaller(role, fixture) {
    if (role === 'other') return createAccount(server);
    if (role === 'reviewer') return createReviewer(server);
    return role === 'owner' ? fixture.owner : undefined;
}

test('every operation in openapi.json has exactly one entry', () => {
    expect(Object.keys(ENTRIES).sort()).toEqual(OPERATIONS.map(({ operationId }) => operationId).sort());
});

describe.each(OPERATIONS)('$operationId', ({ operationId, method, path }) => {
    test.each(['guest', 'other', 'owner', 'reviewer'])('as %s', async (role) => {
        const [expectedStatuses, getInput = () => ({})] = ENTRIES[operationId];
        const fixture = await createFixture();
        const { query = {}, body, file, ...pathParameters } = await getInput(fixture);
        const client = server.request(await createCaller(role, fixture));
        const request = client[method](path.replace(/{(\w+)}/g, (_match, name) => pathParameters[name])).query(query);
        const response = await (file ? request.attach('file', file, 'photo.jpg') : request.send(body));
        expect(response.status).toBe(expectedStatuses[role]);
    });
});

describe("a list of the caller's own data", () => {
    test.each(['/players', '/submissions', '/card-reveals'])("%s holds nothing of another account's", async (path) => {
        const { owner, player } = await createFixture();
        const listItems = async (caller) =>
            (await server.request(caller).get(path).query({ playerId: player.id }).expect(200)).body.items;
        expect(await listItems(owner)).not.toEqual([]);
        expect(await listItems(await createReviewer(server))).toEqual([]);
    });
});

test('an account cannot make itself a reviewer', async () => {
    const account = await createAccount(server);
    await server.request(account).patch('/account').send({ isReviewer: true, pushEnabled: false });
    await server.request(account).get('/review/homeruns').expect(403);
});
