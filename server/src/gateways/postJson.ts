export const GATEWAY_TIMEOUT_MS = 8_000;

interface GatewayRequest {
    url: string;
    headers?: Record<string, string>;
    body: object;
    timeoutMs: number;
}

/** Rejects unless the gateway responds with 2xx within `timeoutMs`. The response body can echo user data and is not read. */
export async function postJson({ url, headers, body, timeoutMs }: GatewayRequest): Promise<void> {
    const response = await fetch(url, {
        method: 'POST',
        headers: { ...headers, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        // Following a 301 or 302 would repeat the request as GET and report its success.
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`Gateway ${new URL(url).host} responded with status ${response.status}`);
}
