import { expect, type Page } from '@playwright/test';

import type { Ballpark, Submission } from '../../src/state/api/api.generated';
import type { Session, TestApi } from './api';
import type { Fixtures } from './fixtures';
import { placePins } from './pins';
import { createPhotoFile, createUniqueName } from './testData';

/** 262 ft. */
const DISTANCE_M = 80;

export const WITNESS_PHONE = { typed: '(202) 555-0147', e164: '+12025550147' };

/** The zone of the default ballpark. A browser in it agrees with the server about today's date. */
export const BALLPARK_TIME_ZONE = 'America/Chicago';

export function pressButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name }).click();
}

/** Signs in a new account with one player and opens the Submit tab. */
export async function openSubmitTab({ page, api, openSignedIn }: Fixtures & { page: Page }, firstName = createUniqueName()) {
    const session = await api.createSession();
    const player = await api.createPlayer(session, { firstName });
    const ballpark = await api.findBallpark();
    await openSignedIn(session, '/submit');
    await expect(page.getByRole('button', { name: 'Measure a home run' })).toBeVisible();
    return { session, player, ballpark };
}

/** Starts on the Submit tab and ends on step 2. `date` defaults to today. */
export async function openBallparkStep(page: Page, date?: string) {
    await pressButton(page, 'Measure a home run');
    if (date) {
        await pressButton(page, /^Date/);
        await page.getByLabel('Calendar date').fill(date);
        await pressButton(page, 'Done');
    }
    await pressButton(page, 'Next: find the ballpark');
}

export async function chooseBallpark(page: Page, ballpark: Ballpark) {
    await page.getByLabel('Search ballparks').fill(`${ballpark.name} ${ballpark.city}`);
    await page.getByRole('button', { name: ballpark.name }).filter({ hasText: ballpark.city }).first().click();
    await expect(page.getByTestId('pin-map')).toBeVisible();
}

export async function measureHomeRun(page: Page) {
    await placePins(page, DISTANCE_M);
    await pressButton(page, 'Next: add photos or video');
}

export async function pickFiles(page: Page, files = [createPhotoFile()], source = 'Photo library') {
    const chooser = page.waitForEvent('filechooser');
    await pressButton(page, source);
    await (await chooser).setFiles(files);
}

export async function addPhotos(page: Page, photoCount = 1) {
    await pickFiles(page, Array.from({ length: photoCount }, createPhotoFile));
    await expect(page.getByText(`Photo ${photoCount}`, { exact: true })).toBeVisible();
}

/** Starts on the Submit tab and ends on step 4. */
export async function openMediaStep(page: Page, ballpark: Ballpark) {
    await openBallparkStep(page);
    await chooseBallpark(page, ballpark);
    await measureHomeRun(page);
}

/** Starts on step 4 and ends on the review, without a check-in. */
export async function skipToReview(page: Page, witnessPhone?: string) {
    await pressButton(page, 'Next: check in');
    await pressButton(page, /Skip check-in|Next: add a witness/);
    if (witnessPhone) await page.getByLabel("Witness's mobile number").fill(witnessPhone);
    await pressButton(page, witnessPhone ? 'Next: review' : 'Skip for now');
}

/** Starts on the Submit tab and ends on the review of a draft with one photo. */
export async function openReviewStep(page: Page, ballpark: Ballpark, witnessPhone?: string) {
    await openMediaStep(page, ballpark);
    await addPhotos(page);
    await skipToReview(page, witnessPhone);
}

export async function submitForReview(page: Page) {
    await pressButton(page, 'Submit for review');
    await expect(page.getByRole('heading', { name: 'Submitted' })).toBeVisible();
}

export async function moveDeviceTo(page: Page, { lat, lng }: { lat: number; lng: number }) {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });
}

export async function listSubmissions(api: TestApi, session: Session) {
    return (await api.send<{ items: Submission[] }>(session, 'GET', '/submissions')).items;
}

/** Fails unless the account has exactly one home run. */
export async function getOnlySubmission(api: TestApi, session: Session) {
    const [submission, ...others] = await listSubmissions(api, session);
    if (!submission || others.length > 0) throw new Error(`Expected 1 submission, found ${others.length + (submission ? 1 : 0)}`);
    return submission;
}
