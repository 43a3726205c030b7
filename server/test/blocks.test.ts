import { beforeEach, expect, test } from 'vitest';

import { hidePlayer, restorePlayer } from '../src/services/status.service.ts';
import { createAccount, createPlayer } from './support/factories.ts';
import { runTransition } from './support/homeRuns.ts';
import { createPublicContent } from './support/moderation.ts';
import { listAllItems } from './support/pagination.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();
let account, owner, player;

beforeEach(async () => {
    account = await createAccount(server);
    ({ owner, player } = await createPublicContent(server));
});

function blockPlayer(playerId = player.id) {
    return server.request(account).put(`/blocks/${playerId}`);
}

function listBlocks(caller = account) {
    return listAllItems(server, '/blocks', { caller });
}

test('blocking twice lists the player once', async () => {
    await Promise.all([blockPlayer().expect(204), blockPlayer().expect(204)]);
    expect(await listBlocks()).toEqual([{ playerId: player.id, displayName: 'Sam R.' }]);
});

test('unblocking removes the player', async () => {
    await blockPlayer().expect(204);
    await server.request(account).delete(`/blocks/${player.id}`).expect(204);
    expect(await listBlocks()).toEqual([]);
});

test('another account neither sees nor removes the block', async () => {
    await blockPlayer().expect(204);
    await server.request(owner).delete(`/blocks/${player.id}`).expect(204);
    expect(await listBlocks(owner)).toEqual([]);
    expect(await listBlocks()).toHaveLength(1);
});

test('a player without a public profile is not found', async () => {
    const privatePlayer = await createPlayer(server, owner);
    expect((await blockPlayer(privatePlayer.id)).body.code).toBe('player_not_found');
});

test('the list does not show an unreviewed name', async () => {
    await blockPlayer().expect(204);
    await server.request(owner).patch(`/players/${player.id}`).send({ firstName: 'Unreviewed' }).expect(200);
    expect(await listBlocks()).toMatchObject([{ displayName: 'Sam R.' }]);
});

test('the list omits a player for as long as it is hidden', async () => {
    await blockPlayer().expect(204);
    await runTransition(server, hidePlayer, player.id);
    expect(await listBlocks()).toEqual([]);
    await runTransition(server, restorePlayer, player.id);
    expect(await listBlocks()).toHaveLength(1);
});

test('an account may block 500 players', async () => {
    const players = await Promise.all(Array.from({ length: 500 }, () => createPlayer(server, owner)));
    await server.db
        .insertInto('blocks')
        .values(players.map(({ id }) => ({ accountId: account.id, playerId: id })))
        .execute();
    expect((await blockPlayer()).body.code).toBe('block_limit_reached');
});
