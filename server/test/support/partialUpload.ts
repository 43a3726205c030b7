import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';

const BOUNDARY = 'test-boundary';
const PART_HEADER = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n`;
const PART_TRAILER = `\r\n--${BOUNDARY}--\r\n`;

/** Starts `POST /media` on a loopback port and sends `firstBytes`. Without `fileSize`, the body is chunked. */
export function startUpload(
    port: number,
    account: { token: string },
    firstBytes: Buffer,
    { fileSize, idempotencyKey }: { fileSize?: number; idempotencyKey?: string } = {}
) {
    const headers = {
        authorization: `Bearer ${account.token}`,
        'content-type': `multipart/form-data; boundary=${BOUNDARY}`,
        ...(fileSize && { 'content-length': PART_HEADER.length + fileSize + PART_TRAILER.length }),
        ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
    };
    const request = createRequest({ host: '127.0.0.1', port, method: 'POST', path: '/media', headers });
    const outcome = once(request, 'response').then(
        async ([response]) => ({ status: response.statusCode, body: await json(response) }),
        (error) => ({ error })
    );
    // A reset after the response has arrived does not change the outcome.
    request.on('error', () => {});
    request.write(PART_HEADER);
    request.write(firstBytes);
    return {
        /** `{ status, body }`, or `{ error }` when the connection ended first. */
        outcome,
        finish: (lastBytes: Buffer) => request.end(Buffer.concat([lastBytes, Buffer.from(PART_TRAILER)])),
        abort: () => request.destroy(),
    };
}
