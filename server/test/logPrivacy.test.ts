import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';

import { enqueueJob } from '../src/jobs/job.ts';
import { createBallpark, createPins, createReviewer } from './support/factories.ts';
import { PHOTO } from './support/moderation.ts';
import { useTestServer } from './support/testServer.ts';

const PHONE = '+15125550177';
const WITNESS_PHONE = '+15125550142';
const POSITION = { lat: 30.270123, lng: -97.750456 };
const PLAYER = { firstName: 'Thaddeus', lastName: 'Rivera', birthYear: 2014, homeState: 'TX', consentConfirmed: true };
const DEVICE_TOKEN = 'device-token-value';

const server = useTestServer();
let client, privateValues;

beforeEach(async () => {
    server.setTime('2026-06-07T00:00:00Z');
    await server.request().post('/auth/code').send({ phone: PHONE }).expect(204);
    const [code] = server.context.smsGateway.messages[0].body.match(/\d{6}/);
    const { body: session } = await server.request().post('/auth/verify').send({ phone: PHONE, code }).expect(200);
    client = server.request(session);
    await client.patch('/account').send({ role: 'parent', adultConfirmed: true, termsAccepted: true }).expect(200);
    const phones = [PHONE, WITNESS_PHONE].map((phone) => phone.slice(2));
    privateValues = [...phones, code, session.token, DEVICE_TOKEN, PLAYER.firstName, PLAYER.lastName, '30.27', '97.75'];
});

/** Omits the fields that hold only random digits, which could contain the code by chance. */
function findLoggedValues() {
    const entries = server.logLines.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0, hostname: '', requestId: '' }));
    return privateValues.filter((value) => JSON.stringify(entries).includes(value));
}

function hasLogMessage(message) {
    return server.logLines.some((line) => JSON.parse(line).msg === message);
}

test('a submission from sign-in to push logs no personal data', async () => {
    const { id: ballparkId } = await createBallpark(server, POSITION);
    await client
        .get('/ballparks')
        .query({ ...POSITION, q: PLAYER.lastName })
        .expect(200);
    await client.post('/devices').send({ token: DEVICE_TOKEN, platform: 'ios' }).expect(204);
    const { body: player } = await client.post('/players').send(PLAYER).expect(201);
    const { body: upload } = await client.post('/media').attach('file', PHOTO, 'Thaddeus.jpg').expect(201);
    const input = { playerId: player.id, ballparkId, date: '2026-06-06', gameType: 'game', mediaIds: [upload.id] };
    const { body: homeRun } = await client
        .post('/homeruns')
        .send({ ...input, ...createPins(POSITION, 220) })
        .expect(201);
    const { body: link } = await client.post(`/homeruns/${homeRun.id}/witness-requests`).send({ phone: WITNESS_PHONE }).expect(201);
    privateValues.push(link.token);
    await server.request().get(`/w/${link.token}`).expect(200);
    await server.request().post(`/witness/${link.token}/confirm`).expect(200);
    await server
        .request(await createReviewer(server))
        .post(`/review/homeruns/${homeRun.id}/approve`)
        .send({ revision: 1 })
        .expect(204);
    await server.runJobs();

    expect(server.logLines.join()).toContain('/w/:token');
    expect(findLoggedValues()).toEqual([]);
});

test('refused requests log none of their input', async () => {
    await client
        .post('/players')
        .send({ ...PLAYER, firstName: 'Thaddeus 1' })
        .expect(400);
    await client.post('/players').type('json').send('{"lastName": Rivera').expect(400);
    await client.get(`/unknown/${PHONE}`).query(POSITION).expect(404);
    await client.get('/w/Rivera%E0%A4%A').expect(400);
    await client.post('/auth/verify').send({ phone: WITNESS_PHONE, code: '000000' }).expect(401);
    expect(findLoggedValues()).toEqual([]);
});

test('a database error whose detail quotes the row logs only the constraint', async () => {
    await sql`ALTER TABLE players ADD CONSTRAINT refuses_all CHECK (false)`.execute(server.db);
    const response = await client.post('/players').send(PLAYER);
    await sql`ALTER TABLE players DROP CONSTRAINT refuses_all`.execute(server.db);

    expect(response.status).toBe(500);
    expect(server.logLines.join()).toContain('refuses_all');
    expect(findLoggedValues()).toEqual([]);
});

test('a database error whose message quotes a value is logged without it', async () => {
    await sql`ALTER TABLE players ADD CONSTRAINT casts_name CHECK (last_name::integer > 0)`.execute(server.db);
    await client.post('/players').send(PLAYER);
    await sql`ALTER TABLE players DROP CONSTRAINT casts_name`.execute(server.db);

    expect(hasLogMessage('Request failed')).toBe(true);
    expect(findLoggedValues()).toEqual([]);
});

test('a database error in a job is logged without its values', async () => {
    const databaseError = await sql`SELECT ${PLAYER.lastName}::integer`.execute(server.db).catch((error) => error);
    vi.spyOn(server.context, 'getTime').mockImplementation(() => {
        throw databaseError;
    });
    await enqueueJob(server.db, 'purgeDeleted');
    await server.runJobs();

    expect(hasLogMessage('Job failed')).toBe(true);
    expect(findLoggedValues()).toEqual([]);
});
