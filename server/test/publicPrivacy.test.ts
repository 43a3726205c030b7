/** Requests every GET route with every id in the database, as a guest and as another account, and searches the responses. */
import { beforeAll, expect, test } from 'vitest';

import { createRouter } from '../src/routes/index.ts';
import { approveHomeRun, deleteHomeRun, hideHomeRun, hidePlayer } from '../src/services/status.service.ts';
import { AUSTIN, createAccount, createBallpark, createPendingHomeRun, createPlayer } from './support/factories.ts';
import { createApprovedHomeRun, runTransition } from './support/homeRuns.ts';
import { attachPhotos, sendReport, sendReports } from './support/moderation.ts';
import { useTestServer } from './support/testServer.ts';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const WITNESS_PHONE = '+15125550142';
const QUERIES = [{}, AUSTIN, { q: 'backyard' }, { q: 'riverside' }, { sort: 'recent', state: 'TX' }];

const server = useTestServer({ keepData: true });
let owner, publicIds, privateIds, responses;

function listGetPaths(router) {
    return router.stack.flatMap(({ route, handle }) => {
        if (route) return route.methods.get ? [route.path].flat() : [];
        return handle.stack ? listGetPaths(handle) : [];
    });
}

async function requestWitnessToken(homeRun) {
    const response = await server.request(owner).post(`/homeruns/${homeRun.id}/witness-requests`).send({ phone: WITNESS_PHONE });
    return response.body.token;
}

/** One public home run with a photo, beside content in every state that is not public. Returns an open witness token. */
async function createContent(viewer) {
    const ballpark = await createBallpark(server);
    const privateBallpark = await createBallpark(server, { name: 'Backyard Diamond', ownerAccountId: owner.id });
    const [player, unreviewedPlayer, hiddenPlayer] = await Promise.all(
        ['Sam', 'Unreviewed', 'Concealed'].map((firstName) => createPlayer(server, owner, { firstName }))
    );
    const checkIn = { checkInAt: '2026-06-06T20:15:00Z', checkInReceivedAt: '2026-06-06T20:15:00Z', checkInDistanceM: 123.456 };
    const homeRun = await createPendingHomeRun(server, player, ballpark, checkIn);
    const [photoId, hiddenPhotoId] = await attachPhotos(server, homeRun, 2);
    await runTransition(server, approveHomeRun, homeRun.id);
    await sendReports(server, { targetType: 'media', targetId: hiddenPhotoId }, 3);
    await sendReport(server, owner, { targetType: 'player', targetId: player.id }, { note: 'Report note' }).expect(204);

    const distance = { distanceFt: 437 };
    const privateHomeRuns = {
        pending: await createPendingHomeRun(server, player, ballpark, distance),
        firstPending: await createPendingHomeRun(server, unreviewedPlayer, privateBallpark, distance),
        rejected: await createPendingHomeRun(server, player, ballpark, {
            ...distance,
            status: 'rejected',
            rejectReason: 'Reject text',
        }),
        hidden: await createApprovedHomeRun(server, player, ballpark, distance),
        deleted: await createApprovedHomeRun(server, player, ballpark, distance),
        ofHiddenPlayer: await createApprovedHomeRun(server, hiddenPlayer, ballpark, distance),
    };
    const privateMediaIds = await Promise.all(Object.values(privateHomeRuns).map((item) => attachPhotos(server, item)));
    for (const { id } of [player, hiddenPlayer]) await server.request(viewer).put(`/blocks/${id}`).expect(204);
    await runTransition(server, hideHomeRun, privateHomeRuns.hidden.id);
    await runTransition(server, deleteHomeRun, privateHomeRuns.deleted.id);
    await runTransition(server, hidePlayer, hiddenPlayer.id);
    await server.request(owner).patch(`/players/${player.id}`).send({ firstName: 'Renamed' }).expect(200);

    publicIds = [ballpark.id, player.id, homeRun.id, photoId];
    const privateRows = [owner, privateBallpark, unreviewedPlayer, hiddenPlayer, ...Object.values(privateHomeRuns)];
    privateIds = [...privateRows.map(({ id }) => id), hiddenPhotoId, ...privateMediaIds.flat()];
    return requestWitnessToken(homeRun);
}

function listRequests(path, token) {
    if (!path.includes(':')) return QUERIES.map((query) => ({ url: path, query }));
    const values = path.includes(':token') ? [token] : [...publicIds, ...privateIds];
    return values.map((value) => ({ url: path.replace(/:\w+/, value), query: {}, value }));
}

beforeAll(async () => {
    owner = await createAccount(server);
    const viewer = await createAccount(server);
    const token = await createContent(viewer);
    responses = [];
    for (const path of listGetPaths(createRouter(server.context))) {
        for (const { url, query, value } of listRequests(path, token)) {
            for (const caller of [undefined, viewer]) {
                const { ok, text = '' } = await server.request(caller).get(url).query(query);
                // An error may repeat the value that the caller sent.
                responses.push({ path, value, ok, text: value ? text.replaceAll(value, '') : text });
            }
        }
    }
});

function findPaths(predicate) {
    return [...new Set(responses.filter(predicate).map(({ path }) => path))];
}

test('the crawl reaches the API and the pages that show the player', () => {
    expect(findPaths(({ text }) => text.includes('Sam R.'))).toEqual(
        expect.arrayContaining([
            '/leaderboard',
            '/homeruns/:id',
            '/players/:id',
            '/ballparks/:id',
            '/blocks',
            '/h/:id',
            '/w/:token',
        ])
    );
});

test.each([
    ['a last name', /Rivera|lastName/i],
    ['birth data', /(?<![\d.])2014(?!\d)|birthYear|bornAfter/],
    ['a time of day', /\d\d:\d\d:\d\d|\d:\d\d\s?[ap]m/i],
    ['check-in data', /checkIn|checkedIn|123\.456/],
    ['an unreviewed or hidden name', /Unreviewed|Renamed|Concealed/],
    ['a private ballpark', /Backyard/],
    ['the distance of a home run that is not public', /(?<![\d.])437(?![\d.])/],
    ['a note or a reject reason', /Report note|Reject text/],
])('no response holds %s', (_description, pattern) => {
    expect(findPaths(({ text }) => pattern.test(text.replace(UUID_PATTERN, '')))).toEqual([]);
});

test("no response holds the owner's or the witness's phone number", () => {
    const nationalNumbers = [owner.phone, WITNESS_PHONE].map((phone) => phone.slice(2));
    expect(findPaths(({ text }) => nationalNumbers.some((number) => text.replace(/[ ()-]/g, '').includes(number)))).toEqual([]);
});

test('no response holds the account id or the id of content that is not public', () => {
    expect(findPaths(({ text }) => privateIds.some((id) => text.includes(id)))).toEqual([]);
});

test('no request for content that is not public succeeds', () => {
    expect(findPaths(({ value, ok }) => ok && privateIds.includes(value))).toEqual([]);
});
