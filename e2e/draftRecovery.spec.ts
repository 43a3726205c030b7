import type { Page } from '@playwright/test';

import type { Ballpark } from '../src/state/api/api.generated';
import { getDeviceLog } from './support/device';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { failRequests } from './support/network';
import {
    addPhotos,
    BALLPARK_TIME_ZONE,
    chooseBallpark,
    getOnlySubmission,
    measureHomeRun,
    openBallparkStep,
    openReviewStep,
    openSubmitTab,
    pressButton,
    submitForReview,
    WITNESS_PHONE,
} from './support/submitFlow';

test.use({ timezoneId: BALLPARK_TIME_ZONE });

const PHOTO_COUNT = 2;

/** Each entry completes one step, starting from the Submit tab. */
const STEPS: { name: string; complete: (page: Page, ballpark: Ballpark) => Promise<void> }[] = [
    { name: 'player', complete: (page) => openBallparkStep(page) },
    { name: 'ballpark', complete: (page, ballpark) => pressButton(page, ballpark.name) },
    { name: 'pins', complete: measureHomeRun },
    {
        name: 'media',
        async complete(page) {
            await addPhotos(page, PHOTO_COUNT);
            await pressButton(page, 'Next: check in');
        },
    },
    { name: 'check-in', complete: (page) => pressButton(page, 'Skip check-in') },
    { name: 'witness', complete: (page) => pressButton(page, 'Skip for now') },
    { name: 'review', complete: (page) => pressButton(page, 'Submit for review') },
];

/** Makes `ballpark` a recent one, which needs no connection to choose, and returns to the Submit tab without a draft. */
async function cacheBallpark(page: Page, ballpark: Ballpark) {
    await openBallparkStep(page);
    await chooseBallpark(page, ballpark);
    await pressButton(page, 'Save and close');
    await pressButton(page, 'Discard draft');
    await page.getByRole('button', { name: 'Discard', exact: true }).click();
    await expect(page.getByRole('alertdialog')).toBeHidden();
}

/** Lets the server store the next home run, and drops its response. */
async function loseNextSubmitResponse(page: Page) {
    await page.route(
        `${API_URL}/homeruns`,
        async (route) => {
            expect((await route.fetch()).status()).toBe(201);
            await route.abort('connectionreset');
        },
        { times: 1 }
    );
}

for (const offlineStep of STEPS) {
    test(`losing the network at the ${offlineStep.name} step ends with one home run and all its media`, async ({
        page,
        context,
        api,
        openSignedIn,
    }) => {
        const { session, ballpark } = await openSubmitTab({ page, api, openSignedIn });
        await cacheBallpark(page, ballpark);

        for (const step of STEPS) {
            if (step === offlineStep) await context.setOffline(true);
            await step.complete(page, ballpark);
        }
        await expect(page.getByText('Saved on this phone', { exact: true })).toBeVisible();
        await context.setOffline(false);

        await expect(page.getByRole('heading', { name: 'Submitted' })).toBeVisible();
        expect((await getOnlySubmission(api, session)).media).toHaveLength(PHOTO_COUNT);
    });
}

test('reloading after every step ends with one home run and all its media', async ({ page, api, openSignedIn }) => {
    test.slow();
    const { session, ballpark } = await openSubmitTab({ page, api, openSignedIn });
    await cacheBallpark(page, ballpark);
    // Uploads stay unanswered until the last reload, so the files must come from the phone's own copies.
    await page.route(`${API_URL}/media`, () => undefined);

    for (const step of STEPS) {
        await step.complete(page, ballpark);
        await page.reload();
    }
    await expect(page.getByRole('heading', { name: 'Sending' })).toBeVisible();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.reload();

    await expect(page.getByRole('heading', { name: /Submitted|My Submissions/ })).toBeVisible();
    expect((await getOnlySubmission(api, session)).media).toHaveLength(PHOTO_COUNT);
});

test('losing the response to a successful submit ends with one home run and all its media', async ({ page, api, openSignedIn }) => {
    const { session, ballpark } = await openSubmitTab({ page, api, openSignedIn });
    await openReviewStep(page, ballpark);
    await loseNextSubmitResponse(page);

    await pressButton(page, 'Submit for review');
    await pressButton(page, 'Retry');

    await expect(page.getByRole('heading', { name: 'Submitted' })).toBeVisible();
    expect((await getOnlySubmission(api, session)).media).toHaveLength(1);
});

test('an edit after a lost response changes the stored home run', async ({ page, api, openSignedIn }) => {
    const { session, player, ballpark } = await openSubmitTab({ page, api, openSignedIn });
    await openReviewStep(page, ballpark);
    await loseNextSubmitResponse(page);
    await pressButton(page, 'Submit for review');
    await expect(page.getByRole('heading', { name: 'Not sent yet' })).toBeVisible();

    await pressButton(page, 'Edit draft');
    await pressButton(page, player.displayName);
    await page.getByRole('radio', { name: 'Practice' }).click();
    await pressButton(page, 'Back to review');
    await submitForReview(page);

    expect(await getOnlySubmission(api, session)).toMatchObject({ gameType: 'practice', media: [{ kind: 'photo' }] });
});

test('a server error keeps the draft for Retry on the Submit tab', async ({ page, api, openSignedIn }) => {
    const { session, ballpark } = await openSubmitTab({ page, api, openSignedIn });
    await openReviewStep(page, ballpark);
    await failRequests(page, '/homeruns');
    await pressButton(page, 'Submit for review');
    await expect(page.getByRole('heading', { name: 'Not sent yet' })).toBeVisible();
    await page.unrouteAll();

    await pressButton(page, 'Close');
    await pressButton(page, 'Retry: 262 feet');

    await expect(page.getByRole('heading', { name: 'Drafts' })).toBeHidden();
    expect((await getOnlySubmission(api, session)).distanceFt).toBe(262);
});

test('a draft sent on reconnect opens no composer and keeps the number for "Text your witness"', async ({
    page,
    context,
    api,
    openSignedIn,
}) => {
    const { ballpark } = await openSubmitTab({ page, api, openSignedIn });
    await openReviewStep(page, ballpark, WITNESS_PHONE.typed);
    await context.setOffline(true);
    await pressButton(page, 'Submit for review');
    await context.setOffline(false);
    await expect(page.getByRole('heading', { name: 'Submitted' })).toBeVisible();

    await pressButton(page, 'See my submissions');
    await pressButton(page, 'Text your witness: 262 feet');

    await expect(page.getByLabel("Witness's mobile number")).toHaveValue(WITNESS_PHONE.typed);
    expect((await getDeviceLog(page)).texts).toEqual([]);
});
