import { GATEWAY_TIMEOUT_MS, postJson } from './postJson.ts';

export interface SmsGateway {
    /** Rejects when the gateway does not accept the message. `phone` is E.164. */
    send(phone: string, body: string): Promise<void>;
}

interface HttpSmsOptions {
    url: string;
    token: string;
    timeoutMs?: number;
}

export function createHttpSmsGateway({ url, token, timeoutMs = GATEWAY_TIMEOUT_MS }: HttpSmsOptions): SmsGateway {
    return {
        send: (phone, body) =>
            postJson({ url, headers: { authorization: `Bearer ${token}` }, body: { to: phone, body }, timeoutMs }),
    };
}
