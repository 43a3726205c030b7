import type { Page } from '@playwright/test';

import type { DeviceLog, DeviceSettings } from '../../dev/adapters/deviceControl';

/** Configures the fake adapters on the current page and on every later load. */
export async function configureDevice(page: Page, settings: Partial<DeviceSettings>): Promise<void> {
    const applySettings = (values: Partial<DeviceSettings>): void => {
        window.deviceSettings = { ...window.deviceSettings, ...values };
    };
    await page.addInitScript(applySettings, settings);
    await page.evaluate(applySettings, settings);
}

export function getDeviceLog(page: Page): Promise<DeviceLog> {
    return page.evaluate(() => window.deviceLog);
}

export async function tapNotification(page: Page, data: object): Promise<void> {
    await page.evaluate((detail) => window.dispatchEvent(new CustomEvent('notificationtap', { detail })), data);
}
