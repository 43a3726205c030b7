import { configureDevice } from '../support/device';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { placePins } from '../support/pins';
import {
    addPhotos,
    BALLPARK_TIME_ZONE,
    chooseBallpark,
    measureHomeRun,
    moveDeviceTo,
    openBallparkStep,
    openMediaStep,
    openReviewStep,
    openSubmitTab,
    pickFiles,
    pressButton,
    skipToReview,
    submitForReview,
    WITNESS_PHONE,
} from '../support/submitFlow';
import { createPhotoFile } from '../support/testData';
import { createVideoFile } from '../support/videoFile';
import { scene } from './scene';

test.use({ timezoneId: BALLPARK_TIME_ZONE });

scene('submit-no-players', async ({ page, api, openSignedIn, capture }) => {
    await page.goto('/submit');
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    await capture('submit-signed-out');

    await openSignedIn(await api.createSession(), '/submit');
    await expect(page.getByRole('button', { name: 'Add player' })).toBeVisible();
});

scene('submitted', async (context) => {
    const { page, api, capture } = context;
    const { session, ballpark } = await openSubmitTab(context, 'Sam');
    await capture('submit-start');

    await api.createPlayer(session, { firstName: 'Maximiliano José', lastName: 'de la Cruz-Montgomery' });
    await page.reload();
    await pressButton(page, 'Measure a home run');
    await expect(page.getByRole('radio', { name: 'Maximiliano' })).toBeVisible();
    await page.getByRole('radio', { name: 'Sam Rivera' }).click();
    await capture('submit-step-1-player');

    await pressButton(page, 'Next: find the ballpark');
    await capture('submit-step-2-ballpark');

    await chooseBallpark(page, ballpark);
    await placePins(page, 82.6);
    await expect(page.getByText('Would rank')).toBeVisible();
    await capture('submit-step-3-pins');

    await pressButton(page, 'Next: add photos or video');
    await capture('submit-step-4-media-empty');
    await addPhotos(page, 2);
    await expect(page.getByText('Uploaded')).toHaveCount(2);
    await capture('submit-step-4-media');

    await pressButton(page, 'Next: check in');
    await capture('submit-step-5-check-in');
    await moveDeviceTo(page, ballpark);
    await page.getByRole('button', { name: 'Check in', exact: true }).click();
    await expect(page.getByText("You're checked in")).toBeVisible();
    await capture('submit-step-5-checked-in');

    await pressButton(page, 'Next: add a witness');
    await page.getByLabel("Witness's mobile number").fill('555 0147');
    await pressButton(page, 'Next: review');
    await capture('submit-step-6-witness-invalid');
    await page.getByLabel("Witness's mobile number").fill(WITNESS_PHONE.typed);
    await capture('submit-step-6-witness');

    await pressButton(page, 'Next: review');
    await capture('submit-step-7-review');
    await submitForReview(page);
});

scene('submit-step-4-media-uploading', async (context) => {
    const { page, capture } = context;
    const { ballpark } = await openSubmitTab(context, 'Sam');
    await configureDevice(page, { isCameraDenied: true });
    await openMediaStep(page, ballpark);
    await pressButton(page, 'Take a photo');
    await capture('submit-step-4-camera-denied');

    await pickFiles(page, [{ ...createPhotoFile(), buffer: Buffer.from('not an image') }]);
    await expect(page.getByRole('button', { name: 'Retry Photo 1' })).toBeVisible();
    await capture('submit-step-4-media-failed');

    await pressButton(page, 'Remove Photo 1');
    await page.getByRole('button', { name: 'Remove', exact: true }).click();
    await stallRequests(page, '/media');
    await pickFiles(page, [createVideoFile()]);
    await expect(page.getByRole('progressbar', { name: 'Video' })).toBeVisible();
});

scene('submit-step-5-wrong-date', async (context) => {
    const { page, capture } = context;
    const { ballpark } = await openSubmitTab(context, 'Sam');
    await openMediaStep(page, ballpark);
    await addPhotos(page);
    await pressButton(page, 'Next: check in');

    await moveDeviceTo(page, { lat: ballpark.lat + 0.05, lng: ballpark.lng });
    await page.getByRole('button', { name: 'Check in', exact: true }).click();
    await expect(page.getByText('from home plate.', { exact: false }).first()).toBeVisible();
    await capture('submit-step-5-too-far');
    for (const locationStatus of ['denied', 'approximate', 'timeout'] as const) {
        await configureDevice(page, { locationStatus });
        await pressButton(page, 'Try again');
        await capture(`submit-step-5-${locationStatus}`);
    }

    await pressButton(page, 'Save and close');
    await openBallparkStep(page, `${new Date().getFullYear() - 1}-06-06`);
    await capture('submit-step-2-recent');
    await page.getByRole('button', { name: ballpark.name }).first().click();
    await measureHomeRun(page);
    await addPhotos(page);
    await pressButton(page, 'Next: check in');
});

scene('add-field', async (context) => {
    const { page, capture } = context;
    const { ballpark } = await openSubmitTab(context, 'Sam');
    await openBallparkStep(page);
    await pressButton(page, 'Add this field');
    await pressButton(page, 'Use this field');
    await capture('add-field-invalid');

    await page.getByLabel('Field name').fill('Lincoln Park, Field 3');
    await page.getByLabel('City', { exact: true }).fill(ballpark.city);
    await pressButton(page, /^State/);
    await page.getByRole('radio', { name: 'Texas' }).click();
    await pressButton(page, 'Put the pin at the center of the map');
});

scene('submit-drafts', async (context) => {
    const { page, capture } = context;
    const { ballpark } = await openSubmitTab(context, 'Sam');
    await openReviewStep(page, ballpark);
    await failRequests(page, '/homeruns');
    await pressButton(page, 'Submit for review');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture('submitted-failed');

    await pressButton(page, 'Close');
    await openMediaStep(page, ballpark);
    await context.context.setOffline(true);
    await addPhotos(page);
    await skipToReview(page, WITNESS_PHONE.typed);
    await pressButton(page, 'Submit for review');
    await capture('submitted-queued');

    await pressButton(page, 'Close');
    await openBallparkStep(page);
    await pressButton(page, 'Save and close');
});

scene('submit-draft-sending', async (context) => {
    const { page, capture } = context;
    const { ballpark } = await openSubmitTab(context, 'Sam');
    await openReviewStep(page, ballpark);
    await stallRequests(page, '/homeruns');
    await pressButton(page, 'Submit for review');
    await expect(page.getByText('On its way', { exact: true })).toBeVisible();
    await capture('submitted-sending');

    await pressButton(page, 'Close');
});

scene('submit-storage-full', async (context) => {
    const { page, capture } = context;
    const { session } = await openSubmitTab(context, 'Sam');
    await page.evaluate((accountId) => localStorage.setItem(`draft:${accountId}:unreadable`, '{}'), session.account.id);
    await page.reload();
    await expect(page.getByText("1 draft can't be opened.")).toBeVisible();
    await capture('submit-draft-unreadable');

    await page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new DOMException('The storage quota is exceeded', 'QuotaExceededError');
        };
    });
    await pressButton(page, 'Measure a home run');
    await expect(page.getByText("Drafts aren't being saved.").filter({ visible: true })).toBeVisible();
});
