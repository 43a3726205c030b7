import type { Database } from '../database/database.ts';

export interface PushSender {
    /** Sends to every device of the account. Rejects when the gateway does not accept the message. */
    send(accountId: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}

const PUSH_TIMEOUT_MS = 8_000;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };

export function createGorushPushSender({ url, db }: { url: string; db: Database }): PushSender {
    return {
        async send(accountId, title, body, data) {
            const devices = await db
                .selectFrom('devices')
                .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
                .select(['token', 'platform'])
                .where('accountId', '=', accountId)
                .execute();
            if (devices.length === 0) return;
            const notifications = devices.map(({ token, platform }) => ({
                tokens: [token],
                platform: GORUSH_PLATFORMS[platform],
                title,
                message: body,
                data,
            }));
            const response = await fetch(url, {
                method: 'POST',
                headers: { 'content-type': 'application/json' },
                body: JSON.stringify({ notifications }),
                signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
            });
            await response.body?.cancel();
            if (!response.ok) throw new Error(`Push gateway responded with status ${response.status}`);
        },
    };
}
