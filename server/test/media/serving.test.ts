import { beforeEach, describe, expect, test } from 'vitest';

import { approveHomeRun, deleteHomeRun, hideHomeRun, hidePlayer } from '../../src/services/status.service.ts';
import { createAccount, createReviewer } from '../support/factories.ts';
import { runTransition } from '../support/homeRuns.ts';
import { createVideo } from '../support/mediaFixtures.ts';
import { useSubmissionFixture } from '../support/submissions.ts';
import { useTestServer } from '../support/testServer.ts';
import { downloadMedia, postMedia, uploadAndConvert } from '../support/uploads.ts';

const server = useTestServer();
const fixture = useSubmissionFixture(server);
let homeRunId;

beforeEach(async () => {
    homeRunId = (await fixture.submitHomeRun()).id;
});

function getFile(viewer?, variant = 'content') {
    return server.request(viewer).get(`/media/${fixture.input.mediaIds[0]}/${variant}`).responseType('blob');
}

function approveSubmission() {
    return runTransition(server, approveHomeRun, homeRunId);
}

describe.each(['content', 'thumbnail'])('visibility of the %s', (variant) => {
    async function listViewers() {
        const viewers = {
            guest: undefined,
            other: await createAccount(server),
            owner: fixture.account,
            reviewer: await createReviewer(server),
        };
        const names = [];
        for (const [name, viewer] of Object.entries(viewers)) {
            if ((await getFile(viewer, variant)).status === 200) names.push(name);
        }
        return names;
    }

    test('pending media is for its owner and reviewers', async () => {
        expect(await listViewers()).toEqual(['owner', 'reviewer']);
    });

    test('approved media is for everyone', async () => {
        await approveSubmission();
        expect(await listViewers()).toEqual(['guest', 'other', 'owner', 'reviewer']);
    });

    test.each([
        ['home run', () => runTransition(server, hideHomeRun, homeRunId)],
        ['player', () => runTransition(server, hidePlayer, fixture.player.id)],
        ['item', () => server.db.updateTable('media').set({ hiddenAt: new Date() }).execute()],
    ])('hiding the %s makes it private again', async (_target, hide) => {
        await approveSubmission().then(hide);
        expect(await listViewers()).toEqual(['owner', 'reviewer']);
    });

    test('media of a deleted home run is for no one', async () => {
        await approveSubmission();
        await runTransition(server, deleteHomeRun, homeRunId);
        expect(await listViewers()).toEqual([]);
    });
});

describe('caching', () => {
    test('private media is not stored', async () => {
        await getFile(fixture.account).expect('Cache-Control', 'private, no-store');
    });

    test('public media is revalidated with its ETag', async () => {
        await approveSubmission();
        const { headers } = await getFile().expect('Cache-Control', 'no-cache');
        await getFile().set('If-None-Match', headers.etag).expect(304);
    });

    test('revalidation fails once the home run is hidden', async () => {
        await approveSubmission();
        const { headers } = await getFile();
        await runTransition(server, hideHomeRun, homeRunId);
        await getFile().set('If-None-Match', headers.etag).expect(404);
    });
});

describe('Range', () => {
    test.each([
        ['bytes=0-1', 0, 2],
        ['bytes=100-', 100, undefined],
        ['bytes=-10', -10, undefined],
        ['bytes=5-999999', 5, undefined],
    ])('%s returns those bytes', async (range, start, end) => {
        const { body: content } = await getFile(fixture.account);
        const { body } = await getFile(fixture.account).set('Range', range).expect(206);
        expect(body).toEqual(content.subarray(start, end));
    });

    test('Content-Range names the size of the file', async () => {
        const { body: content } = await getFile(fixture.account);
        await getFile(fixture.account).set('Range', 'bytes=0-1').expect('Content-Range', `bytes 0-1/${content.length}`);
    });

    test('a range past the end gets 416', async () => {
        await getFile(fixture.account).set('Range', 'bytes=999999-').expect(416);
    });

    test.each([{ Range: 'bytes' }, { Range: 'bytes=0-1,10-11' }, { Range: 'bytes=0-1', 'If-Range': '"other"' }])(
        '%j gets the whole file',
        async (headers) => {
            await getFile(fixture.account).set(headers).expect(200);
        }
    );
});

test('a video is served as MP4 with Range support', async () => {
    const id = await uploadAndConvert(server, fixture.account, await createVideo());
    const { length } = await downloadMedia(server, fixture.account, id);
    const { headers } = await server.request(fixture.account).get(`/media/${id}/content`).set('Range', 'bytes=0-1').expect(206);
    expect(headers).toMatchObject({ 'content-type': 'video/mp4', 'content-range': `bytes 0-1/${length}` });
});

test('a video is not served before its conversion', async () => {
    const { body } = await postMedia(server, fixture.account, await createVideo());
    await server.request(fixture.account).get(`/media/${body.id}/content`).expect(409);
});
