import type { Page } from '@playwright/test';

import type { Fixtures } from './fixtures';
import { chooseBallpark, openBallparkStep, openSubmitTab } from './submitFlow';

/** Starts a draft for a new account and stops at pin placement. The default ballpark has no home runs, so no suggested plate. */
export async function openPinStep(fixtures: Fixtures & { page: Page }, ballparkQuery = 'Wahconah Park'): Promise<void> {
    await openSubmitTab(fixtures);
    await openBallparkStep(fixtures.page);
    await chooseBallpark(fixtures.page, await fixtures.api.findBallpark(ballparkQuery));
}
