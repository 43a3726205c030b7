import type { LeaderboardPage } from '../src/state/api/api.generated';
import type { TestApi } from './support/api';
import { configureDevice, getDeviceLog } from './support/device';
import { expect, test } from './support/fixtures';
import { openReviewItem } from './support/review';
import {
    addPhotos,
    BALLPARK_TIME_ZONE,
    chooseBallpark,
    getOnlySubmission,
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
} from './support/submitFlow';
import { createPhotoFile } from './support/testData';
import { createVideoFile } from './support/videoFile';

test.use({ timezoneId: BALLPARK_TIME_ZONE });

async function listRecentNames(api: TestApi, query: string) {
    const { items } = await api.send<LeaderboardPage>(null, 'GET', `/leaderboard?sort=recent&${query}`);
    return items.map(({ displayName }) => displayName);
}

test('acceptance check 5: a submitted home run is pending, and is ranked in its division and state once approved', async ({
    page,
    api,
    openSignedIn,
}) => {
    const { player, ballpark } = await openSubmitTab({ page, api, openSignedIn });
    await openReviewStep(page, ballpark);
    await submitForReview(page);
    await pressButton(page, 'See my submissions');
    await expect(page.getByRole('button', { name: 'In review: 262 feet' })).toBeVisible();
    expect(await listRecentNames(api, 'division=12U')).not.toContain(player.displayName);

    await openSignedIn(await api.createReviewerSession(), '/review');
    await openReviewItem(page, player.firstName);
    await page.getByRole('button', { name: 'Approve', exact: true }).click();

    await expect.poll(() => listRecentNames(api, 'division=12U&state=TX')).toContain(player.displayName);
    expect(await listRecentNames(api, 'division=11U')).not.toContain(player.displayName);
    expect(await listRecentNames(api, 'division=12U&state=FL')).not.toContain(player.displayName);
    await page.goto('/');
    await page.getByRole('radio', { name: 'Recent' }).click();
    await expect(page.getByRole('button', { name: `${player.displayName}, 262 feet at ${ballpark.name}, Texas` })).toBeVisible();
});

test('a video is compressed, converted and attached', async ({ page, api, openSignedIn }) => {
    const { session, ballpark } = await openSubmitTab({ page, api, openSignedIn });
    await openMediaStep(page, ballpark);

    await pickFiles(page, [createVideoFile()], 'Files');
    await skipToReview(page);
    await submitForReview(page);

    expect((await getOnlySubmission(api, session)).media).toMatchObject([{ kind: 'video' }]);
});

test('a file that is not a photo blocks the next step until it is removed', async ({ page, api, openSignedIn }) => {
    const { ballpark } = await openSubmitTab({ page, api, openSignedIn });
    await openMediaStep(page, ballpark);

    await pickFiles(page, [createPhotoFile(), { ...createPhotoFile(), buffer: Buffer.from('not an image') }]);
    await expect(page.getByText("Photo 2 didn't upload")).toBeVisible();
    await expect(page.getByRole('button', { name: 'Next: check in' })).toBeDisabled();
    await pressButton(page, 'Remove Photo 2');
    await page.getByRole('button', { name: 'Remove', exact: true }).click();

    await expect(page.getByRole('button', { name: 'Next: check in' })).toBeEnabled();
});

test('a denied camera links to Settings and leaves Files available', async ({ page, api, openSignedIn }) => {
    const { ballpark } = await openSubmitTab({ page, api, openSignedIn });
    await configureDevice(page, { isCameraDenied: true });
    await openMediaStep(page, ballpark);

    await pressButton(page, 'Take a photo');
    await pressButton(page, 'Open Settings');
    await pickFiles(page, [createPhotoFile()], 'Files');

    expect((await getDeviceLog(page)).openedSettingsCount).toBe(1);
    await expect(page.getByText('Uploaded')).toBeVisible();
});

test('"I\'m at the field", tapped offline, checks in a home run entered elsewhere', async ({
    page,
    context,
    api,
    openSignedIn,
}) => {
    const { session, ballpark } = await openSubmitTab({ page, api, openSignedIn });
    await moveDeviceTo(page, ballpark);
    await context.setOffline(true);
    await pressButton(page, "I'm at the field");
    await expect(page.getByText('Check-in saved')).toBeVisible();
    await context.setOffline(false);

    await moveDeviceTo(page, { lat: ballpark.lat + 0.2, lng: ballpark.lng });
    await page.reload();
    await openReviewStep(page, ballpark);
    await submitForReview(page);

    expect((await getOnlySubmission(api, session)).checkedIn).toBe(true);
});

test("the witness cannot be the account's own number in another spelling", async ({ page, api, openSignedIn }) => {
    const { session, ballpark } = await openSubmitTab({ page, api, openSignedIn });

    await openReviewStep(page, ballpark, session.account.phone.replace(/^\+1(\d{3})(\d{3})/, '$1.$2.'));

    await expect(page.getByRole('alert')).toContainText('your own number');
});

test('"Add another" keeps the date, ballpark and home plate', async ({ page, api, openSignedIn }) => {
    const { ballpark } = await openSubmitTab({ page, api, openSignedIn });
    await openBallparkStep(page, `${new Date().getFullYear() - 1}-06-06`);
    await chooseBallpark(page, ballpark);
    await measureHomeRun(page);
    await addPhotos(page);
    await skipToReview(page);
    await submitForReview(page);

    await pressButton(page, 'Add another');
    await expect(page.getByRole('button', { name: /^Date/ })).toContainText('June 6');
    await pressButton(page, 'Next: find the ballpark');
    await pressButton(page, ballpark.name);

    await expect(page.getByRole('heading', { name: 'Where did it land?' })).toBeVisible();
});

test('a field added offline is created with its first home run', async ({ page, context, api, openSignedIn }) => {
    const { session } = await openSubmitTab({ page, api, openSignedIn });
    await moveDeviceTo(page, { lat: 30.2672, lng: -97.7431 });
    await context.setOffline(true);
    await openBallparkStep(page);

    await pressButton(page, 'Add this field');
    await page.getByLabel('Field name').fill('  de la Cruz   Field ');
    await page.getByLabel('City', { exact: true }).fill('Austin');
    await pressButton(page, /^State/);
    await page.getByRole('radio', { name: 'Texas' }).click();
    await pressButton(page, 'Put the pin at the center of the map');
    await pressButton(page, 'Use this field');
    await measureHomeRun(page);
    await addPhotos(page);
    await skipToReview(page);
    await pressButton(page, 'Submit for review');
    await context.setOffline(false);

    await expect(page.getByRole('heading', { name: 'Submitted' })).toBeVisible();
    expect((await getOnlySubmission(api, session)).ballpark).toMatchObject({
        name: 'de la Cruz Field',
        city: 'Austin',
        state: 'TX',
    });
});

test('a refusal opens the step at fault', async ({ page, api, openSignedIn }) => {
    const { session, player, ballpark } = await openSubmitTab({ page, api, openSignedIn });
    await openReviewStep(page, ballpark);
    await api.send(session, 'DELETE', `/players/${player.id}`);

    await pressButton(page, 'Submit for review');

    await expect(page.getByRole('heading', { name: 'Who hit it?' })).toBeVisible();
    await expect(page.getByText('Not sent. That player has been deleted.')).toBeVisible();
});

test('notification permission is requested after the first submit, and not before', async ({ page, api, openSignedIn }) => {
    let registrationCount = 0;
    page.on('request', (request) => (registrationCount += Number(request.url().endsWith('/devices'))));
    const { ballpark } = await openSubmitTab({ page, api, openSignedIn });
    await openReviewStep(page, ballpark);
    expect(registrationCount).toBe(0);

    await submitForReview(page);

    await expect.poll(() => registrationCount).toBe(1);
});
