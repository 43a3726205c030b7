import { readdir } from 'node:fs/promises';

import { sql } from 'kysely';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { enqueueConversion } from '../src/services/media/mediaConversion.service.ts';
import { storePhoto } from '../src/services/media/uploads.service.ts';
import { deleteAccount } from '../src/services/safety/deletion.service.ts';
import { purgeDeleted } from '../src/services/safety/purge.service.ts';
import { createRemovalRequest } from '../src/services/safety/removalRequests.service.ts';
import { createBallpark, createPendingHomeRun, createReviewer } from './support/factories.ts';
import { createPublicContent, isPublic, listDecisions, PHOTO, resolveCase, sendReport, sendReports } from './support/moderation.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();
let content, otherContent, reviewer, upload;

/** Gives the account a row in every table that can refer to it, and returns the values that identify those rows. */
async function populateAccount() {
    const { owner, player, homeRun, mediaIds, targets } = content;
    const client = server.request(owner);
    const privateBallpark = await createBallpark(server, { name: 'Backyard Diamond', ownerAccountId: owner.id });
    const rejectedHomeRun = await createPendingHomeRun(server, player, privateBallpark);
    await server
        .request(reviewer)
        .post(`/review/homeruns/${rejectedHomeRun.id}/reject`)
        .send({ revision: 1, reason: 'Reject text' })
        .expect(204);
    await enqueueConversion(server.db, upload.id, 'photo', 1);
    await client.post('/auth/code').send({ phone: owner.phone }).expect(204);
    await client.post('/devices').send({ token: 'device-token', platform: 'ios' }).expect(204);
    await client.post(`/homeruns/${homeRun.id}/witness-requests`).send({ phone: '512-555-0142' }).expect(201);
    await client.put(`/blocks/${otherContent.player.id}`).expect(204);
    await server.request(otherContent.owner).put(`/blocks/${player.id}`).expect(204);
    await sendReport(server, owner, otherContent.targets.homeRun, { note: 'Filed note' }).expect(204);
    for (const target of Object.values(targets))
        await sendReport(server, otherContent.owner, target, { note: 'Received note' }).expect(204);
    await resolveCase(server, reviewer, targets.media, 'hide');
    await createRemovalRequest(server.context, {
        link: `/h/${homeRun.id}`,
        description: 'Removal text',
        contact: 'dana@example.com',
    });

    // The account has also acted as a reviewer.
    await server.db.updateTable('accounts').set({ isReviewer: true }).where('id', '=', owner.id).execute();
    await resolveCase(server, owner, otherContent.targets.homeRun, 'dismiss');

    const ids = [owner.id, player.id, homeRun.id, rejectedHomeRun.id, privateBallpark.id];
    const texts = ['Sam R.', 'Rivera', 'Backyard', 'Reject text', 'Filed note', 'Received note', 'Removal text', 'device-token'];
    return [...ids, ...mediaIds, upload.id, owner.phone, ...texts];
}

/** Every row of the application's tables, and the key of every job, as text. */
async function dumpDatabase() {
    const tables = await server.db.introspection.getTables();
    const selects = tables
        .filter(({ schema }) => schema === 'public')
        .map(({ name }) => sql`SELECT table_row::text AS text FROM ${sql.raw(name)} AS table_row`);
    const { rows } = await sql`${sql.join(selects, sql` UNION ALL `)} UNION ALL SELECT key FROM graphile_worker.jobs`.execute(
        server.db
    );
    return rows.map(({ text }) => text).join('\n');
}

async function findStoredValues(values) {
    const fileNames = await readdir(server.context.config.MEDIA_DIRECTORY, { recursive: true });
    const storedText = [await dumpDatabase(), ...fileNames].join('\n');
    return values.filter((value) => storedText.includes(value));
}

function deleteOwner() {
    return server.request(content.owner).delete('/account').expect(204);
}

beforeEach(async () => {
    reviewer = await createReviewer(server);
    content = await createPublicContent(server);
    otherContent = await createPublicContent(server, { firstName: 'Ana', lastName: 'Ortiz' });
    upload = await storePhoto(server.context, { accountId: content.owner.id }, PHOTO);
});

describe('deleting an account, before the purge', () => {
    beforeEach(deleteOwner);

    test('signs it out', async () => {
        await server.request(content.owner).get('/account').expect(401);
    });

    test('takes its players off the leaderboard', async () => {
        const { body } = await server.request().get('/leaderboard').expect(200);
        expect(body.items).toMatchObject([{ displayName: 'Ana O.', rank: 1 }]);
    });

    test('stops serving its media, to reviewers too', async () => {
        await server.request(reviewer).get(`/media/${content.mediaIds[0]}/content`).expect(404);
    });

    test('lets the number register a new account', async () => {
        const { phone } = content.owner;
        await server.request().post('/auth/code').send({ phone }).expect(204);
        const [code] = server.context.smsGateway.messages[0].body.match(/\d{6}/);
        const { body } = await server.request().post('/auth/verify').send({ phone, code }).expect(200);
        expect(body.account.id).not.toBe(content.owner.id);
    });

    test('a second deletion succeeds', async () => {
        await expect(deleteAccount(server.context, content.owner.id)).resolves.toBeUndefined();
    });
});

describe('the purge of an account', () => {
    let values;

    beforeEach(async () => {
        values = await populateAccount();
        expect(await findStoredValues(values)).toEqual(values);
        await deleteOwner();
    });

    test('leaves no row, job or file', async () => {
        await purgeDeleted(server.context);
        expect(await findStoredValues(values)).toEqual([]);
    });

    test("leaves only the rate limits of other accounts and of the network's address", async () => {
        await server.runJobs();
        const rows = await server.db.selectFrom('rateLimits').select('key').execute();
        const limitNames = rows.map(({ key }) => key.split(':')[0]);
        expect(limitNames.filter((name) => !name.endsWith('PerAddress'))).toEqual(['reportsPerAccount']);
    });

    test('leaves no sign-in code', async () => {
        expect(await server.db.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
    });

    test("keeps other accounts' content", async () => {
        await server.runJobs();
        expect(await isPublic(server, otherContent.targets.media)).toBe(true);
    });

    test('keeps the entries of the decision log', async () => {
        await server.runJobs();
        expect((await listDecisions(server)).map(({ action }) => action)).toEqual(['reject', 'hide', 'dismiss']);
    });

    test('completes on the retry after the storage fails part-way', async () => {
        await purgeWithUndeletableFile(content.mediaIds[0]);
        expect(await findStoredValues([content.mediaIds[0]])).toHaveLength(1);
        await server.runJobs();
        expect(await findStoredValues(values)).toEqual([]);
    });

    test('completes on the retry after the database fails part-way', async () => {
        await sql`CREATE TABLE purge_blockers (player_id uuid REFERENCES players)`.execute(server.db);
        await sql`INSERT INTO purge_blockers VALUES (${content.player.id})`.execute(server.db);
        await server.runJobs();
        await sql`DROP TABLE purge_blockers`.execute(server.db);
        expect(await findStoredValues([content.owner.id])).toHaveLength(1);
        await server.runJobs();
        expect(await findStoredValues(values)).toEqual([]);
    });

    test('one undeletable file does not hold back the deletion of another account', async () => {
        await server.request(otherContent.owner).delete('/account').expect(204);
        await purgeWithUndeletableFile(content.mediaIds[0]);
        expect(await findStoredValues([otherContent.owner.id, ...otherContent.mediaIds])).toEqual([]);
    });

    test('concurrent runs complete it', async () => {
        await Promise.all([purgeDeleted(server.context), purgeDeleted(server.context), purgeDeleted(server.context)]);
        expect(await findStoredValues(values)).toEqual([]);
    });

    async function purgeWithUndeletableFile(mediaId) {
        const { storage } = server.context;
        const deleteFile = storage.delete.bind(storage);
        const spy = vi
            .spyOn(storage, 'delete')
            .mockImplementation((key) =>
                key.includes(`${mediaId}.thumbnail`) ? Promise.reject(new Error('EIO')) : deleteFile(key)
            );
        await server.runJobs();
        spy.mockRestore();
    }
});

describe('the ballpark of a purged account', () => {
    async function isBallparkStoredAfterPurge() {
        await deleteOwner();
        await server.runJobs();
        return (await server.request().get(`/ballparks/${content.ballpark.id}`)).ok;
    }

    test('is deleted when a user added it and no home run remains there', async () => {
        await server.db.updateTable('ballparks').set({ sourceId: null }).execute();
        expect(await isBallparkStoredAfterPurge()).toBe(false);
    });

    test('stays when another account has a home run there', async () => {
        await createPendingHomeRun(server, otherContent.player, content.ballpark);
        expect(await isBallparkStoredAfterPurge()).toBe(true);
    });

    test('stays when it was imported', async () => {
        await server.db.updateTable('ballparks').set({ sourceId: 'way/1' }).where('id', '=', content.ballpark.id).execute();
        expect(await isBallparkStoredAfterPurge()).toBe(true);
    });
});

describe('a field that a user added, after its last home run is purged', () => {
    beforeEach(async () => {
        await server.db.updateTable('ballparks').set({ name: 'Ortega Backyard' }).where('id', '=', content.ballpark.id).execute();
        await server.request(content.owner).delete(`/players/${content.player.id}`).expect(204);
        await server.runJobs();
    });

    test('is not public', async () => {
        await server.request().get(`/ballparks/${content.ballpark.id}`).expect(404);
    });

    test('stays available to the account', async () => {
        await server.request(content.owner).get(`/ballparks/${content.ballpark.id}`).expect(200);
    });

    test('is deleted with the account, search words included', async () => {
        await deleteOwner();
        await server.runJobs();

        expect(await findStoredValues([content.ballpark.id, 'ortega', 'austin'])).toEqual(['austin']);
    });
});

describe('the purge of one item', () => {
    beforeEach(async () => {
        await sendReports(server, content.targets.media, 1);
    });

    test('a home run takes its media and reports, and leaves the player', async () => {
        await server.request(content.owner).delete(`/homeruns/${content.homeRun.id}`).expect(204);
        await server.runJobs();
        expect(await findStoredValues([content.homeRun.id, ...content.mediaIds, content.player.id])).toEqual([content.player.id]);
    });

    test("a player takes its home runs, and leaves the account's other uploads", async () => {
        await server.request(content.owner).delete(`/players/${content.player.id}`).expect(204);
        await server.runJobs();
        expect(await findStoredValues([content.player.id, content.homeRun.id, ...content.mediaIds, upload.id])).toEqual([
            upload.id,
        ]);
    });
});
