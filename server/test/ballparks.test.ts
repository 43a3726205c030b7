import { describe, expect, test } from 'vitest';

import { AUSTIN, createAccount, createBallpark, createPlayer } from './support/factories.ts';
import { createApprovedHomeRun } from './support/homeRuns.ts';
import { useTestServer } from './support/testServer.ts';

const DALLAS = { lat: 32.78, lng: -96.8 };
const NEW_FIELD = { name: 'Hillcrest Field', city: 'Austin', state: 'TX', ...AUSTIN };

const server = useTestServer();

async function searchBallparks(query, account?) {
    const response = await server.request(account).get('/ballparks').query(query).expect(200);
    return response.body.items;
}

async function searchNames(query, account?) {
    return (await searchBallparks(query, account)).map(({ name }) => name);
}

function postBallpark(account, fields = {}) {
    return server
        .request(account)
        .post('/ballparks')
        .send({ ...NEW_FIELD, ...fields });
}

describe('search by text', () => {
    test.each([
        ['a name', "O'Neill Memorial Park"],
        ['any word order', 'park oneill'],
        ['a prefix', 'memor'],
        ['a typographic apostrophe', 'O’NEILL'],
        ['a space for an apostrophe', 'o neill'],
        ['a city without its accent', 'canon city'],
        ['a state code', 'Memorial Park, CO'],
        ['a state name', 'memorial colorado'],
        ['transposed letters', 'memorial prak'],
        ['a missing letter', 'memrial'],
        ['a misspelled state', 'memorial colorodo'],
        ['a field number and a ZIP code', 'memorial park field #4, canon city, CO 81212'],
        ['a league', 'oneill little league'],
        ['generic words that the name lacks', 'oneill baseball complex'],
    ])('matches %s', async (_description, q) => {
        await createBallpark(server);
        await createBallpark(server, { name: "O'Neill Memorial Park", city: 'Cañon City', state: 'CO' });
        expect(await searchNames({ q })).toEqual(["O'Neill Memorial Park"]);
    });

    test('treats "Saint" and "St." as one word', async () => {
        await createBallpark(server, { name: 'St. Mary Field' });
        expect(await searchNames({ q: 'saint mary' })).toEqual(['St. Mary Field']);
    });

    test('finds a name that is typed with a space after "Mc"', async () => {
        await createBallpark(server, { name: 'McAllister Park' });

        expect(await searchNames({ q: 'mc allister' })).toEqual(['McAllister Park']);
    });

    test('requires every word', async () => {
        await createBallpark(server);
        expect(await searchNames({ q: 'riverside dallas' })).toEqual([]);
    });

    test.each(['!!!', "') | !x:* \\", '%', '<b>&', '¿—“', '⚾'])('finds nothing for %s', async (q) => {
        await createBallpark(server);
        expect(await searchNames({ q })).toEqual([]);
    });

    test('ranks a name above a city, and a generated name last', async () => {
        const names = ['Sulphur High School', 'Center Circle Park', 'Baseball field in Sulphur'];
        for (const name of names) await createBallpark(server, { name, city: 'Sulphur' });
        expect(await searchNames({ q: 'sulphur' })).toEqual(names);
    });

    test('ranks the state whose code ends the query first', async () => {
        await createBallpark(server, { name: 'La Salle Park' });
        await createBallpark(server, { name: 'Salle Street Park', state: 'LA' });
        expect(await searchNames({ q: 'salle park, LA' })).toEqual(['Salle Street Park', 'La Salle Park']);
    });

    test.each(['macon', 'macon little league'])('lists matches as typed before corrected ones for %s', async (q) => {
        await createBallpark(server, { name: 'Mason Park' });
        await createBallpark(server, { name: 'Macon Central Park' });
        expect(await searchNames({ q })).toEqual(['Macon Central Park', 'Mason Park']);
    });

    test('lists nearer matches first when a position is given', async () => {
        await createBallpark(server, { name: 'Memorial Park' });
        await createBallpark(server, { name: 'Veterans Memorial Park', ...DALLAS });
        expect(await searchNames({ q: 'memorial park', ...DALLAS })).toEqual(['Veterans Memorial Park', 'Memorial Park']);
    });

    test('finds the one ballpark that has two frequent words', async () => {
        const createRows = (name) => Array.from({ length: 2600 }, () => ({ ...NEW_FIELD, name }));
        await server.db
            .insertInto('ballparks')
            .values([...createRows('Lions Park'), ...createRows('Eagles Field')])
            .execute();
        await createBallpark(server, { name: 'Lions Field', ...DALLAS });
        expect(await searchNames({ q: 'lions field', ...AUSTIN })).toEqual(['Lions Field']);
    });
});

describe('search by position', () => {
    test('lists ballparks by distance', async () => {
        await createBallpark(server, { name: 'Far', ...DALLAS });
        await createBallpark(server, { name: 'Near', lat: AUSTIN.lat + 0.01 });
        expect(await searchBallparks(AUSTIN)).toMatchObject([{ name: 'Near', distanceM: 1112 }, { name: 'Far' }]);
    });

    test('measures on the ground, where a degree of longitude is shorter than one of latitude', async () => {
        await createBallpark(server, { name: 'North', lat: 61.01, lng: -150 });
        await createBallpark(server, { name: 'East', lat: 61, lng: -149.985 });
        expect(await searchNames({ lat: 61, lng: -150 })).toEqual(['East', 'North']);
    });

    test.each([90, -90, 5e-324])('accepts latitude %d', async (lat) => {
        await createBallpark(server);
        expect(await searchBallparks({ lat, lng: 0 })).toHaveLength(1);
    });

    test('treats an empty position as none', async () => {
        await createBallpark(server);

        expect(await searchBallparks({ q: 'riverside', lat: '', lng: '' })).toMatchObject([{ distanceM: null }]);
    });

    test('refuses a request without text or position', async () => {
        await server.request().get('/ballparks').expect(400);
    });
});

describe('adding a field', () => {
    test('returns it with its time zone', async () => {
        const response = await postBallpark(await createAccount(server)).expect(201);
        expect(response.body).toMatchObject({ ...NEW_FIELD, timeZone: 'America/Chicago' });
    });

    test.each([{ q: 'hillcrest' }, AUSTIN])('lists it only for its owner in search %j', async (query) => {
        const owner = await createAccount(server);
        await postBallpark(owner);
        const viewers = [owner, await createAccount(server), undefined];
        expect(await Promise.all(viewers.map((viewer) => searchNames(query, viewer)))).toEqual([['Hillcrest Field'], [], []]);
    });

    test('publishes it, with typo tolerance, when a home run there is approved', async () => {
        const owner = await createAccount(server);
        const { body: ballpark } = await postBallpark(owner);
        await createApprovedHomeRun(server, await createPlayer(server, owner), ballpark);
        expect(await searchNames({ q: 'hilcrest' })).toEqual(['Hillcrest Field']);
    });

    test('creates one field for concurrent requests with one key', async () => {
        const owner = await createAccount(server);
        const responses = await Promise.all([1, 2, 3, 4].map(() => postBallpark(owner).set('Idempotency-Key', 'key').expect(201)));
        expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    });

    test('refuses a position in another state', async () => {
        const response = await postBallpark(await createAccount(server), { state: 'OK' }).expect(422);
        expect(response.body.code).toBe('ballpark_state_mismatch');
    });

    test.each([
        ['TX', 33.43, -94.04],
        ['AR', 33.43, -94.04],
        ['FL', 24.555, -81.78],
    ])('accepts %s at %d, %d, on a border or a small island', async (state, lat, lng) => {
        await postBallpark(await createAccount(server), { state, lat, lng }).expect(201);
    });

    test('allows 20 a day', async () => {
        const owner = await createAccount(server);
        for (let index = 0; index < 20; index++) await postBallpark(owner).expect(201);
        await postBallpark(owner).expect(429);
    });
});
