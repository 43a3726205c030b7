import { createHash, createHmac } from 'node:crypto';

/** For random tokens, which cannot be guessed from their hash. */
export function hashToken(token: string): string {
    return createHash('sha256').update(token).digest('base64url');
}

/** For guessable values such as phone numbers. `purpose` makes the digests of different uses unrelated. */
export function computeHmac(secret: string, purpose: string, value: string): string {
    return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
