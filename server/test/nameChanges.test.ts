import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import { createPlayer, createReviewer } from './support/factories.ts';
import { createPublicContent, listDecisions } from './support/moderation.ts';
import { listAllItems } from './support/pagination.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();
let reviewer, owner, player, nameChange;

beforeEach(async () => {
    reviewer = await createReviewer(server);
    ({ owner, player } = await createPublicContent(server));
    await renamePlayer('Samuel');
    [nameChange] = await listNameChanges();
});

function renamePlayer(firstName) {
    return server.request(owner).patch(`/players/${player.id}`).send({ firstName }).expect(200);
}

function listNameChanges() {
    return listAllItems(server, '/review/name-changes', { caller: reviewer });
}

function decideNameChange(action, caller = reviewer) {
    return server.request(caller).post(`/review/name-changes/${player.id}`).send({ revision: nameChange.revision, action });
}

async function getPublicName() {
    return (await server.request().get(`/players/${player.id}`).expect(200)).body.displayName;
}

test('the queue shows both names', () => {
    expect(nameChange).toMatchObject({ playerId: player.id, publicName: 'Sam R.', requestedName: 'Samuel R.' });
});

test.each([
    ['approve', 'Samuel R.'],
    ['reject', 'Sam R.'],
])('after %s the public name is %s', async (action, expectedName) => {
    await decideNameChange(action).expect(204);
    expect(await getPublicName()).toBe(expectedName);
});

test('a decision leaves the queue and enters the log', async () => {
    await decideNameChange('reject').expect(204);
    expect(await listNameChanges()).toEqual([]);
    expect(await listDecisions(server)).toMatchObject([{ subject: 'nameChange', action: 'reject', playerId: player.id }]);
});

test('a name that changed again is not published unseen', async () => {
    await renamePlayer('Unseen');
    expect((await decideNameChange('approve')).body.code).toBe('stale_revision');
    expect(await getPublicName()).toBe('Sam R.');
});

test('a rejected name cannot be approved afterwards', async () => {
    await decideNameChange('reject').expect(204);
    expect((await decideNameChange('approve')).body.code).toBe('stale_revision');
});

test("a reviewer's own player is refused", async () => {
    await server.db.updateTable('accounts').set({ isReviewer: true }).execute();
    expect((await decideNameChange('approve', owner)).body.code).toBe('own_content');
});

test('paging repeats no row when timestamps have microseconds', async () => {
    const nameChangeRequestedAt = sql`'2026-06-06 12:00:00.123456Z'`;
    for (let index = 0; index < 55; index++) await createPlayer(server, owner, { publicName: 'Old N.', nameChangeRequestedAt });
    expect(await listNameChanges()).toHaveLength(56);
});
