import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { SHARE_IMAGES_PER_ADDRESS } from '../src/routes/sharing.routes.ts';
import { consumeRateLimit } from '../src/services/rateLimits.service.ts';
import { deleteHomeRun, hideHomeRun } from '../src/services/status.service.ts';
import { RenderQueue } from '../src/shareImage/RenderQueue.ts';
import { renderLine, truncateText } from '../src/shareImage/text.ts';
import { drawTileMap } from '../src/shareImage/tileMap.ts';
import { createAccount, createBallpark, createPendingHomeRun, createPlayer } from './support/factories.ts';
import { createApprovedHomeRun, runTransition } from './support/homeRuns.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();

async function createHomeRun({ player = {}, ballpark = {}, create = createApprovedHomeRun } = {}) {
    return create(server, await createPlayer(server, await createAccount(server), player), await createBallpark(server, ballpark));
}

function getImage({ id }) {
    return server.request().get(`/h/${id}/image.jpg`);
}

describe('share page', () => {
    test('has Open Graph tags with the distance, the rank and the image', async () => {
        const { id } = await createHomeRun();
        const { text } = await server.request().get(`/h/${id}`).expect(200);
        const tags = Object.fromEntries(
            [...text.matchAll(/property="og:(\w+)" content="(.*?)"/g)].map(([, name, value]) => [name, value])
        );
        expect(tags).toMatchObject({
            title: 'Sam R. hit a 220 ft home run',
            description: '#1 in the nation, 12U. Riverside Park, TX, Jun 6, 2026.',
            url: `https://bigfly.test/h/${id}`,
            image: `https://bigfly.test/h/${id}/image.jpg`,
        });
    });

    test('links into the app', async () => {
        const { id } = await createHomeRun();
        expect((await server.request().get(`/h/${id}`)).text).toContain(`href="bigfly://home-runs/${id}"`);
    });

    test('shows names as typed', async () => {
        const { id } = await createHomeRun({ player: { firstName: "Zoë D'Arcy" }, ballpark: { name: '<b>A&M</b>' } });
        const { text } = await server.request().get(`/h/${id}`);
        expect(text).toMatch(/Zoë D&#39;Arcy R\.[^]*&lt;b&gt;A&amp;M&lt;\/b&gt;/);
        expect(text).not.toContain('<b>');
    });
});

describe('a home run that is not public', () => {
    test('has no page and no image while pending', async () => {
        const homeRun = await createHomeRun({ create: createPendingHomeRun });
        await server
            .request()
            .get(`/h/${homeRun.id}`)
            .expect(404, /isn’t available/);
        await getImage(homeRun).expect(404);
    });

    test.each([hideHomeRun, deleteHomeRun])('loses its page and its cached image after %o', async (transition) => {
        const homeRun = await createHomeRun();
        const { headers } = await getImage(homeRun).expect(200).expect('Cache-Control', 'no-cache');
        await runTransition(server, transition, homeRun.id);
        await server
            .request()
            .get(`/h/${homeRun.id}`)
            .expect(404, /isn’t available/);
        await getImage(homeRun).set('If-None-Match', headers.etag).expect(404);
    });
});

describe('share image', () => {
    test.each([
        ['Sam', 'Riverside Park'],
        ["O'Brien", '<b>A&M</b>'],
        ['W'.repeat(40), 'W'.repeat(200)],
        ['محمد', '서울 야구장 ⚾🎉'],
    ])('is a 1200x630 JPEG under 300 KB for %s', async (firstName, name) => {
        const { body } = await getImage(await createHomeRun({ player: { firstName }, ballpark: { name } })).expect(200);
        expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
        expect(body.length).toBeLessThan(300_000);
    });

    test('is not sent again while it is unchanged', async () => {
        const homeRun = await createHomeRun();
        const { headers } = await getImage(homeRun);
        await getImage(homeRun).set('If-None-Match', headers.etag).expect(304);
    });

    test('is rate-limited per address', async () => {
        await consumeRateLimit(server.context, SHARE_IMAGES_PER_ADDRESS, '127.0.0.1', SHARE_IMAGES_PER_ADDRESS.points);
        await getImage(await createHomeRun()).expect(429);
    });
});

describe('text', () => {
    const style = { font: 'body', sizePx: 24, color: 'white' } as const;

    test('markup in a name is drawn, not interpreted', async () => {
        const [tagged, plain] = await Promise.all([renderLine('<b>AM</b>', style), renderLine('AM', style)]);
        expect(tagged.width).toBeGreaterThan(2 * plain.width);
    });

    test('a long name is shortened and keeps its suffix', async () => {
        expect(await truncateText('Memorial '.repeat(20), ', TX', style, 300)).toMatch(/Memorial.*….?, TX$/);
    });
});

describe('tiles', () => {
    // Latitude 0, longitude 0 is the corner of four tiles at every zoom level.
    const origin = { lat: 0, lng: 0 };
    const landing = { lat: 0.0005, lng: 0.0003 };

    async function writeQuadrantTiles(zoom: number) {
        const directory = server.context.config.MEDIA_DIRECTORY;
        const center = 2 ** (zoom - 1);
        for (const [column, row, background] of [
            [center - 1, center - 1, 'red'],
            [center, center - 1, 'lime'],
            [center - 1, center, 'blue'],
            [center, center, 'white'],
        ] as const) {
            await mkdir(path.join(directory, `${zoom}/${column}`), { recursive: true });
            await sharp({ create: { width: 256, height: 256, channels: 3, background } }).toFile(
                path.join(directory, `${zoom}/${column}/${row}.jpg`)
            );
        }
        return directory;
    }

    test.each([19, 18])('a pin is on its own pixel at zoom %d', async (zoom) => {
        const { layers, plate } = await drawTileMap(await writeQuadrantTiles(zoom), origin, landing);
        const getColor = (offsetX, offsetY) => {
            const index = 4 * (Math.round(plate.y + offsetY) * layers[0].raw.width + Math.round(plate.x + offsetX));
            return [...(layers[0].input as Buffer).subarray(index, index + 3)].map((value) => Math.round(value / 255)).join('');
        };
        expect([getColor(-2, -2), getColor(1, -2), getColor(-2, 1), getColor(1, 1)]).toEqual(['100', '010', '001', '111']);
    });

    test('are not used when they cover only one pin', async () => {
        expect(await drawTileMap(await writeQuadrantTiles(19), origin, { lat: 0.001, lng: 0 })).toBeUndefined();
    });
});

describe('render queue', () => {
    test('refuses a render past its limit', async () => {
        const queue = new RenderQueue(2);
        const results = await Promise.allSettled([1, 2, 3].map((value) => queue.run(async () => value)));
        expect(results).toMatchObject([{ value: 1 }, { value: 2 }, { reason: { code: 'service_unavailable' } }]);
    });

    test('continues after a failed render', async () => {
        const queue = new RenderQueue(1);
        await expect(queue.run(() => Promise.reject(new Error('corrupt tile')))).rejects.toThrow('corrupt tile');
        expect(await queue.run(async () => 'image')).toBe('image');
    });
});
