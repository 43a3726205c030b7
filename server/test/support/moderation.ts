import sharp from 'sharp';

import { setHomeRunMedia } from '../../src/services/media/mediaAttachment.service.ts';
import { storePhoto } from '../../src/services/media/uploads.service.ts';
import { approveHomeRun } from '../../src/services/status.service.ts';
import { createAccount, createBallpark, createPendingHomeRun, createPlayer } from './factories.ts';
import { runTransition } from './homeRuns.ts';
import type { TestServer } from './testServer.ts';

type Caller = { token: string };
type Target = { targetType: string; targetId: string };

export const PHOTO = await sharp({ create: { width: 32, height: 24, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();

export async function attachPhotos(server: TestServer, { id: homeRunId, accountId }: { id: string; accountId: string }, count = 1) {
    const uploads = await Promise.all(Array.from({ length: count }, () => storePhoto(server.context, { accountId }, PHOTO)));
    const mediaIds = uploads.map(({ id }) => id);
    await server.db
        .transaction()
        .execute((transaction) => setHomeRunMedia(transaction, { accountId, homeRunId, mediaIds, previousHomeRunId: undefined }));
    return mediaIds;
}

/** A new account with one player and one pending home run that has two photos. */
export async function createPendingContent(server: TestServer, playerOverrides: Parameters<typeof createPlayer>[2] = {}) {
    const owner = await createAccount(server);
    const player = await createPlayer(server, owner, playerOverrides);
    const ballpark = await createBallpark(server);
    const homeRun = await createPendingHomeRun(server, player, ballpark);
    const mediaIds = await attachPhotos(server, homeRun, 2);
    const targets = {
        homeRun: { targetType: 'homeRun', targetId: homeRun.id },
        media: { targetType: 'media', targetId: mediaIds[0] },
        player: { targetType: 'player', targetId: player.id },
    };
    return { owner, player, ballpark, homeRun, mediaIds, targets };
}

export async function createPublicContent(...parameters: Parameters<typeof createPendingContent>) {
    const content = await createPendingContent(...parameters);
    await runTransition(parameters[0], approveHomeRun, content.homeRun.id);
    return content;
}

export function createAccounts(server: TestServer, count: number) {
    return Promise.all(Array.from({ length: count }, () => createAccount(server)));
}

export function sendReport(server: TestServer, reporter: Caller, target: Target, fields = {}) {
    return server
        .request(reporter)
        .post('/reports')
        .send({ ...target, reason: 'inappropriate', ...fields });
}

/** Reports `target` from `count` new accounts, and returns them. */
export async function sendReports(server: TestServer, target: Target, count: number) {
    const reporters = await createAccounts(server, count);
    for (const reporter of reporters) await sendReport(server, reporter, target).expect(204);
    return reporters;
}

export async function listCases(server: TestServer, reviewer: Caller) {
    return (await server.request(reviewer).get('/review/reports').expect(200)).body.items;
}

/** Decides the case of `target` at its current revision. */
export async function resolveCase(server: TestServer, reviewer: Caller, { targetType, targetId }: Target, action: string) {
    const { revision } = (await listCases(server, reviewer)).find((reportCase) => reportCase.targetId === targetId);
    await server.request(reviewer).post(`/review/reports/${targetType}/${targetId}`).send({ revision, action }).expect(204);
}

export async function isPublic(server: TestServer, { targetType, targetId }: Target) {
    const paths = { homeRun: `/homeruns/${targetId}`, media: `/media/${targetId}/content`, player: `/players/${targetId}` };
    return (await server.request().get(paths[targetType])).ok;
}

export function listDecisions(server: TestServer) {
    return server.db.selectFrom('reviewDecisions').selectAll().orderBy('id').execute();
}
