import type { Database } from '../database/database.ts';
import { listDevices } from '../services/accounts/devices.service.ts';
import { GATEWAY_TIMEOUT_MS, postJson } from './postJson.ts';

export interface PushSender {
    /** Sends to every device of the account. Rejects when the gateway does not accept the message. */
    send(accountId: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}

interface GorushOptions {
    /** The full URL of the push endpoint, by default `/api/push` on the Gorush host. */
    url: string;
    db: Database;
    /** APNs requires it as the topic when Gorush authenticates with a `.p8` key. */
    iosBundleIdentifier?: string;
    timeoutMs?: number;
}

export function createGorushPushSender({
    url,
    db,
    iosBundleIdentifier,
    timeoutMs = GATEWAY_TIMEOUT_MS,
}: GorushOptions): PushSender {
    const platformFields = {
        ios: { platform: 1, topic: iosBundleIdentifier, push_type: 'alert' },
        // For Android, `topic` would also broadcast the message to the FCM topic of that name.
        android: { platform: 2 },
    };
    return {
        async send(accountId, title, body, data) {
            const devices = await listDevices(db, accountId);
            if (devices.length === 0) return;
            const notifications = devices.map(({ token, platform }) => ({
                ...platformFields[platform],
                tokens: [token],
                title,
                message: body,
                sound: 'default',
                priority: 'high',
                data,
            }));
            await postJson({ url, body: { notifications }, timeoutMs });
        },
    };
}
