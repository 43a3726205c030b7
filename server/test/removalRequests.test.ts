import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { purgeDeleted } from '../src/services/safety/purge.service.ts';
import { createRemovalRequest } from '../src/services/safety/removalRequests.service.ts';
import { createReviewer } from './support/factories.ts';
import { createPublicContent, isPublic, listCases, resolveCase, sendReports } from './support/moderation.ts';
import { listAllItems } from './support/pagination.ts';
import { useTestServer } from './support/testServer.ts';

const DAY_MS = 86_400_000;
const FIELDS = { description: 'This is my son', contact: 'dana@example.com' };

const server = useTestServer();
let reviewer, content;

beforeEach(async () => {
    reviewer = await createReviewer(server);
    content = await createPublicContent(server);
});

/** Returns the first case of the queue. */
async function requestRemoval(link = `https://bigfly.test/h/${content.homeRun.id}`) {
    await createRemovalRequest(server.context, { link, ...FIELDS });
    return (await listCases(server, reviewer))[0];
}

test('a request sorts before older reports', async () => {
    await sendReports(server, content.targets.media, 1);
    expect(await requestRemoval()).toMatchObject({ targetType: 'removalRequest', removalRequest: FIELDS });
});

test('paging continues from requests into reports', async () => {
    await sendReports(server, content.targets.media, 1);
    for (let index = 0; index < 51; index++) await createRemovalRequest(server.context, { link: '', ...FIELDS });
    const targetTypes = (await listAllItems(server, '/review/reports', { caller: reviewer })).map(({ targetType }) => targetType);
    expect(targetTypes).toEqual([...Array(51).fill('removalRequest'), 'media']);
});

test('a request alone hides nothing', async () => {
    await requestRemoval();
    expect(await isPublic(server, content.targets.player)).toBe(true);
});

test.each([
    ['inside a shared message', () => `Sam hit 220 ft! bigfly.test/h/${content.homeRun.id.toUpperCase()}?s=1 look`],
    ['to a profile', () => `bigfly://players/${content.player.id}`],
])('a link %s identifies the player', async (_description, getLink) => {
    expect((await requestRemoval(getLink())).player).toEqual({ id: content.player.id, displayName: 'Sam R.' });
});

test('Hide hides the whole player', async () => {
    await resolveCase(server, reviewer, await requestRemoval(), 'hide');
    expect(await isPublic(server, content.targets.player)).toBe(false);
});

test('Hide closes the reports on the player, so that no dismissal restores it', async () => {
    await sendReports(server, content.targets.player, 3);
    const [{ revision }] = await listCases(server, reviewer);
    await resolveCase(server, reviewer, await requestRemoval(), 'hide');
    await server
        .request(reviewer)
        .post(`/review/reports/player/${content.player.id}`)
        .send({ revision, action: 'dismiss' })
        .expect(409);
    expect(await isPublic(server, content.targets.player)).toBe(false);
});

test('dismissing a request does not restore a player that reports hid', async () => {
    await sendReports(server, content.targets.player, 3);
    await resolveCase(server, reviewer, await requestRemoval(), 'dismiss');
    expect(await isPublic(server, content.targets.player)).toBe(false);
});

test.each(['', `https://bigfly.test/h/${randomUUID()}`])('Hide is refused when the link names no player (%#)', async (link) => {
    const { targetId, revision } = await requestRemoval(link);
    const response = await server
        .request(reviewer)
        .post(`/review/reports/removalRequest/${targetId}`)
        .send({ revision, action: 'hide' });
    expect(response.body.code).toBe('invalid_status_transition');
});

test('a request outlives the home run that it links to', async () => {
    await requestRemoval();
    await server.request(content.owner).delete(`/homeruns/${content.homeRun.id}`).expect(204);
    await server.runJobs();
    expect(await listCases(server, reviewer)).toMatchObject([{ player: { id: content.player.id }, homeRun: null }]);
});

test.each([
    [29, 1],
    [31, 0],
])('%i days after it is resolved, %i request is stored', async (dayCount, expectedCount) => {
    await resolveCase(server, reviewer, await requestRemoval(''), 'dismiss');
    server.advanceTime(dayCount * DAY_MS);
    await purgeDeleted(server.context);
    expect(await server.db.selectFrom('removalRequests').selectAll().execute()).toHaveLength(expectedCount);
});
