export interface SmsGateway {
    /** Rejects when the gateway does not accept the message. `phone` is E.164. */
    send(phone: string, body: string): Promise<void>;
}

const SMS_TIMEOUT_MS = 8_000;

export function createHttpSmsGateway({ url, token }: { url: string; token: string }): SmsGateway {
    return {
        async send(phone, body) {
            const response = await fetch(url, {
                method: 'POST',
                headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
                body: JSON.stringify({ to: phone, body }),
                signal: AbortSignal.timeout(SMS_TIMEOUT_MS),
            });
            await response.body?.cancel();
            if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
        },
    };
}
