import { execFileSync } from 'node:child_process';

import type { Upload } from '../src/state/api/api.generated';
import { createField, createPublicPlayer, getRows } from './support/browse';
import { getDeviceLog } from './support/device';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { createUniqueName } from './support/testData';

test('acceptance check 9: public views show Sam Rivera only as "Sam R."', async ({ page, api }) => {
    const { player, homeRun } = await createPublicPlayer(
        api,
        { firstName: 'Sam', lastName: 'Rivera', divisionOverride: '13U' },
        { distanceFt: 449 }
    );
    const responseBodies: Promise<string>[] = [];
    await page.route(`${API_URL}/**`, async (route) => {
        const response = await route.fetch();
        responseBodies.push(response.text());
        await route.fulfill({ response });
    });
    const expectPublicNameOnly = async () => {
        await expect(page.getByText('Sam R.').filter({ visible: true }).first()).toBeVisible();
        expect(await page.content()).not.toContain('Rivera');
    };

    await page.goto('/');
    await page.getByRole('radio', { name: '13U' }).click();
    await expectPublicNameOnly();
    for (const path of [
        `/home-runs/${homeRun.id}`,
        `/players/${player.id}`,
        `/players/${player.id}/cards`,
        `/ballparks/${homeRun.ballpark.id}`,
    ]) {
        await page.goto(path);
        await expectPublicNameOnly();
    }

    await page.unrouteAll({ behavior: 'wait' });
    expect((await Promise.all(responseBodies)).join()).not.toContain('Rivera');
});

for (const firstName of ["O'Brien", 'Zoë', 'de la Cruz']) {
    test(`the name ${firstName} displays as typed`, async ({ page, api }) => {
        const { player, homeRun } = await createPublicPlayer(api, { firstName });

        for (const path of [`/home-runs/${homeRun.id}`, `/players/${player.id}`, `/players/${player.id}/cards`]) {
            await page.goto(path);
            // innerText reflects text-transform.
            await expect(page.locator('body')).toContainText(`${firstName} R.`, { useInnerText: true });
        }
    });
}

test('a ballpark named <b>A&M</b> displays as typed', async ({ page, api }) => {
    const session = await api.createSession();
    const player = await api.createPlayer(session);
    const ballpark = await createField(api, session, '<b>A&M</b>');
    const homeRun = await api.createApprovedHomeRun(session, { playerId: player.id, ballpark });

    for (const path of [`/home-runs/${homeRun.id}`, `/players/${player.id}`, `/ballparks/${ballpark.id}`]) {
        await page.goto(path);
        await expect(page.locator('body')).toContainText('<b>A&M</b>', { useInnerText: true });
    }
});

test('each public screen sends one request before its first content', async ({ page, api }) => {
    const { player, homeRun } = await createPublicPlayer(api);
    const screens = [
        { path: '/', apiPath: '/leaderboard', content: getRows(page) },
        { path: `/home-runs/${homeRun.id}`, apiPath: `/homeruns/${homeRun.id}`, content: page.getByText(player.displayName) },
        { path: `/players/${player.id}`, apiPath: `/players/${player.id}`, content: page.getByText(player.displayName) },
        { path: `/players/${player.id}/cards`, apiPath: `/players/${player.id}`, content: page.getByText('First Big Fly') },
        { path: `/ballparks/${homeRun.ballpark.id}`, apiPath: `/ballparks/${homeRun.ballpark.id}`, content: getRows(page) },
    ];

    for (const { path, apiPath, content } of screens) {
        let requestCount = 0;
        // Every other request stays unanswered, so the content cannot depend on it.
        await page.route(`${API_URL}/**`, async (route) => {
            if (new URL(route.request().url()).pathname === apiPath) {
                requestCount += 1;
                await route.continue();
            }
        });
        await page.goto(path);
        await expect(content.first()).toBeVisible();
        expect(requestCount, `requests to ${apiPath}`).toBe(1);
        await page.unrouteAll();
    }
});

test('a guest shares a link with the distance and the rank in its text', async ({ page, api }) => {
    const { player, homeRun } = await createPublicPlayer(api, {}, { distanceFt: 304 });
    await page.goto(`/home-runs/${homeRun.id}`);

    await page.getByRole('button', { name: 'Share this home run' }).click();

    const expectedText = new RegExp(`^${player.displayName} .*304 ft, #[\\d,]+ in the nation .* ${API_URL}/h/${homeRun.id}$`);
    await expect.poll(async () => (await getDeviceLog(page)).sharedTexts).toEqual([expect.stringMatching(expectedText)]);
});

test('a guest shares the picture', async ({ page, api }) => {
    const { homeRun } = await createPublicPlayer(api);
    await page.goto(`/home-runs/${homeRun.id}`);

    await page.getByRole('button', { name: 'Share as a picture' }).click();

    await expect.poll(async () => (await getDeviceLog(page)).sharedImageUrls).toEqual([`${API_URL}/h/${homeRun.id}/image.jpg`]);
});

test('a shared link opens the home run, and Back leads to the leaderboards', async ({ page, api }) => {
    const { homeRun } = await createPublicPlayer(api, {}, { distanceFt: 304 });

    await page.goto(`/h/${homeRun.id}`);
    await expect(page.getByRole('heading', { name: '304 feet' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('heading', { name: 'Leaderboards' })).toBeVisible();
});

test('a link to a deleted home run says that it is not available', async ({ page, api }) => {
    const { session, homeRun } = await createPublicPlayer(api);
    await api.send(session, 'DELETE', `/homeruns/${homeRun.id}`);

    await page.goto(`/h/${homeRun.id}`);

    await expect(page.getByRole('heading', { name: "This home run isn't available" })).toBeVisible();
});

test('a truncated link says that the home run is not available', async ({ page }) => {
    await page.goto('/h/1b9d6bcd-bbfd');

    await expect(page.getByRole('heading', { name: "This home run isn't available" })).toBeVisible();
});

test('the full photo loads only in the viewer', async ({ page, api }) => {
    const { homeRun } = await createPublicPlayer(api);
    const mediaPaths: string[] = [];
    page.on('request', (request) => mediaPaths.push(...(/\/media\/.*/.exec(request.url()) ?? [])));
    const mediaPath = `/media/${homeRun.media[0]?.id}`;
    await page.goto(`/home-runs/${homeRun.id}`);
    await expect.poll(() => [...new Set(mediaPaths)]).toEqual([`${mediaPath}/thumbnail`]);

    await page.getByRole('button', { name: 'Open photo' }).click();

    await expect.poll(() => mediaPaths).toContain(`${mediaPath}/content`);
});

test('a video plays in the viewer', async ({ page, api }) => {
    const session = await api.createSession();
    const player = await api.createPlayer(session);
    const buffer = execFileSync('ffmpeg', '-v error -f lavfi -i testsrc=duration=3 -movflags empty_moov -f mp4 -'.split(' '));
    const { id } = await api.send<Upload>(session, 'POST', '/media', {
        multipart: { file: { name: 'swing.mp4', mimeType: 'video/mp4', buffer } },
    });
    await expect.poll(() => api.send(session, 'GET', `/media/${id}`), { timeout: 60_000 }).toMatchObject({ status: 'ready' });
    const homeRun = await api.createApprovedHomeRun(session, { playerId: player.id, mediaIds: [id] });
    await page.goto(`/home-runs/${homeRun.id}`);

    await page.getByRole('button', { name: 'Play video' }).click();

    await expect.poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime)).toBeGreaterThan(0);
});

test('the viewer steps through the photos of a home run', async ({ page, api }) => {
    const session = await api.createSession();
    const player = await api.createPlayer(session);
    const mediaIds = [await api.uploadPhoto(session), await api.uploadPhoto(session)];
    const homeRun = await api.createApprovedHomeRun(session, { playerId: player.id, mediaIds });
    await page.goto(`/home-runs/${homeRun.id}`);
    await page.getByRole('button', { name: 'Open photo 1 of 2' }).click();

    await page.getByRole('button', { name: 'Next' }).click();

    await expect(page.getByRole('img', { name: 'photo 2 of 2' })).toBeInViewport();
});

test('a guest finds a ballpark by name and sees its longest home runs', async ({ page, api }) => {
    const session = await api.createSession();
    const player = await api.createPlayer(session);
    const ballpark = await createField(api, session, `${createUniqueName('Oak')} Park`);
    await api.createApprovedHomeRun(session, { playerId: player.id, ballpark, distanceFt: 263 });
    await page.goto('/');

    await page.getByRole('button', { name: 'Ballpark maps' }).click();
    await page.getByLabel('Search ballparks').fill(ballpark.name);
    await page.getByRole('button', { name: `${ballpark.name}, Bryan, Texas` }).click();

    await expect(getRows(page)).toHaveAccessibleName(/^Rank 1, Sam R\., 263 feet/);
});

test('nearby ballparks show how many miles away they are', async ({ page, context, api }) => {
    const ballpark = await api.findBallpark();
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: ballpark.lat + 0.029, longitude: ballpark.lng, accuracy: 20 });

    await page.goto('/ballparks');

    await expect(page.getByRole('button', { name: ballpark.name }).first()).toHaveAccessibleName(/, 2 mi away$/);
});
