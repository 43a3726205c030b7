import { expect, test, vi } from 'vitest';

import { parseEnvironment, productionConfigSchema } from '../src/config/config.ts';
import { migrateDatabase } from '../src/database/migrate.ts';

const ENVIRONMENT = {
    DATABASE_URL: 'postgres://localhost/bigfly',
    PUBLIC_URL: 'https://bigfly.test/',
    HMAC_SECRET: 'test-secret-test-secret-test-secret',
    TRUSTED_PROXY_COUNT: '1',
    OPERATOR_EMAIL: 'help@bigfly.test',
    SMS_GATEWAY_URL: 'https://sms.test/send',
    SMS_GATEWAY_TOKEN: 'token',
    PUSH_GATEWAY_URL: 'https://push.test/api/push',
};

function parseConfig(overrides = {}) {
    return parseEnvironment(productionConfigSchema, { ...ENVIRONMENT, ...overrides });
}

test.each(Object.keys(ENVIRONMENT))('production refuses to start without %s', (name) => {
    expect(() => parseConfig({ [name]: '' })).toThrow(name);
});

test('a gateway URL with credentials is refused', () => {
    expect(() => parseConfig({ PUSH_GATEWAY_URL: 'https://user:secret@push.test/api/push' })).toThrow('PUSH_GATEWAY_URL');
});

test('a bucket requires its credentials', () => {
    expect(() => parseConfig({ S3_BUCKET: 'media' })).toThrow('S3_ACCESS_KEY_ID');
});

test('PUBLIC_URL loses its trailing slash', () => {
    expect(parseConfig().PUBLIC_URL).toBe('https://bigfly.test');
});

test('a relative path resolves against the directory of the npm command', () => {
    vi.stubEnv('INIT_CWD', '/srv/bigfly');
    expect(parseConfig({ MAP_TILE_DIRECTORY: '../tiles' }).MAP_TILE_DIRECTORY).toBe('/srv/tiles');
    vi.unstubAllEnvs();
});

test('an unreachable database is reported by address, without its password', async () => {
    const error = await migrateDatabase('postgres://bigfly:hunter2@127.0.0.1:1/bigfly').catch((error) => error);
    expect(error.message).toMatch(/127\.0\.0\.1:1 .*DATABASE_URL/s);
    expect(error.message).not.toContain('hunter2');
});
