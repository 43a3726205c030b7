import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { BrowserContext, CDPSession, Page } from '@playwright/test';

import { expect, type Fixtures, test } from '../support/fixtures';
import { applyFontScale } from './fontScale';
import { DEFAULT_VARIANT, SCREENSHOT_DIRECTORY, VARIANTS } from './variants';

// Layout callbacks and fades take a few frames after a resize, and expose no event to wait for.
const SETTLE_DELAY_MS = 400;

interface SceneContext extends Fixtures {
    page: Page;
    context: BrowserContext;
    /** Captures an intermediate state under its own name. */
    capture: (name: string) => Promise<void>;
}

async function applyVariant(page: Page, devTools: CDPSession, variant: (typeof VARIANTS)[number]) {
    const { colorScheme, viewport, insets, fontScale } = variant;
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await applyFontScale(page, fontScale);
    if (fontScale !== 1) {
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await applyFontScale(page, fontScale);
    }
}

// react-native-web removes the dialog role from a modal that another one covers, but leaves its `aria-modal`.
function isCoveredModalViolation(ruleId: string, html: string) {
    return ruleId === 'aria-allowed-attr' && /^<div(?![^>]* role=)[^>]* aria-modal=/.test(html);
}

async function findSeriousViolations(page: Page) {
    const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes
                .filter(({ html }) => !isCoveredModalViolation(id, html))
                .map((node) => `${id}: ${node.failureSummary} ${node.html}`)
        );
}

async function captureVariants(page: Page, devTools: CDPSession, name: string) {
    for (const variant of VARIANTS) {
        await applyVariant(page, devTools, variant);
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.${variant.name}.png`) });
        if (variant.viewport === DEFAULT_VARIANT.viewport && variant.fontScale === 1) {
            expect.soft(await findSeriousViolations(page), `axe violations in ${name}.${variant.name}`).toEqual([]);
        }
    }
    await applyVariant(page, devTools, DEFAULT_VARIANT);
}

/** Runs `arrange`, then captures the page in every variant and checks it with axe in both color schemes. */
export function scene(name: string, arrange: (context: SceneContext) => Promise<unknown>) {
    test(name, async ({ page, context, api, openSignedIn }) => {
        const devTools = await context.newCDPSession(page);
        const capture = (captureName: string) => captureVariants(page, devTools, captureName);

        await applyVariant(page, devTools, DEFAULT_VARIANT);
        await arrange({ page, context, api, openSignedIn, capture });
        await capture(name);
    });
}
