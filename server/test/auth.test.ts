import { describe, expect, test } from 'vitest';

import { createAccount } from './support/factories.ts';
import { useTestServer } from './support/testServer.ts';

const PHONE = '+15125550142';
const MINUTE_MS = 60_000;

const server = useTestServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });

function postCodeRequest(phone = PHONE, clientAddress = '192.0.2.1') {
    return server.request().post('/auth/code').set('X-Forwarded-For', clientAddress).send({ phone });
}

async function requestCode(phone = PHONE) {
    await postCodeRequest(phone).expect(204);
    return server.context.smsGateway.messages.at(-1).body.match(/\d{6}/)[0];
}

function verifyCode(code, phone = PHONE) {
    return server.request().post('/auth/verify').set('X-Forwarded-For', '192.0.2.1').send({ phone, code });
}

function getWrongCode(code) {
    return code === '000000' ? '000001' : '000000';
}

async function failFiveTimes(code) {
    for (let attempt = 0; attempt < 4; attempt++) await verifyCode(getWrongCode(code)).expect(401);
    return verifyCode(getWrongCode(code));
}

function getNumberedPhone(index) {
    return `+1512556${1000 + index}`;
}

describe('requesting a code', () => {
    test.each(['(512) 555-0142', '512.555.0142', '1 512 555 0142', ' +1 (512) 555–0142 ', '\u202a+1 512 555 0142\u202c'])(
        'texts %j as E.164',
        async (input) => {
            await requestCode(input);
            expect(server.context.smsGateway.messages[0].phone).toBe(PHONE);
        }
    );

    test('rejects an incomplete number', async () => {
        expect((await postCodeRequest('555-0142')).body.code).toBe('phone_invalid');
    });

    test('rejects a +1 number outside the allowed regions', async () => {
        expect((await postCodeRequest('+13459491234')).body.code).toBe('phone_region_unsupported');
    });

    test('reports a gateway failure as 503', async () => {
        server.context.smsGateway.send = () => Promise.reject(new Error('Gateway offline'));
        expect((await postCodeRequest()).body).toMatchObject({ status: 503, code: 'sms_failed' });
    });

    test('refuses a sixth unused code for one number', async () => {
        for (let index = 0; index < 5; index++) await postCodeRequest(PHONE, `192.0.2.${index}`).expect(204);
        expect((await postCodeRequest()).body.code).toBe('rate_limited');
    });

    test('refuses a 61st unused code from one IPv6 network', async () => {
        for (let index = 0; index < 60; index++) await postCodeRequest(getNumberedPhone(index), `2001:db8::${index}`).expect(204);
        expect((await postCodeRequest(PHONE, '2001:db8::ffff')).body.code).toBe('rate_limited');
    });

    test('lets 70 people sign in from one address', async () => {
        for (let index = 0; index < 70; index++) {
            const phone = getNumberedPhone(index);
            expect((await verifyCode(await requestCode(phone), phone)).status).toBe(200);
        }
    });
});

describe('verifying a code', () => {
    test('returns a token for an unregistered account', async () => {
        const { body } = await verifyCode(await requestCode());
        const response = await server.request(body).get('/account');
        expect(response.body).toMatchObject({ phone: PHONE, role: null, isRegistered: false, isReviewer: false });
    });

    test('returns the existing account of a number', async () => {
        const account = await createAccount(server, { phone: PHONE });
        expect((await verifyCode(await requestCode())).body.account.id).toBe(account.id);
    });

    test('accepts a code once', async () => {
        const code = await requestCode();
        await verifyCode(code).expect(200);
        expect((await verifyCode(code)).body.code).toBe('code_expired');
    });

    test('rejects a code after 10 minutes', async () => {
        const code = await requestCode();
        server.advanceTime(10 * MINUTE_MS);
        expect((await verifyCode(code)).body.code).toBe('code_expired');
    });

    test('announces the cooldown with the fifth failure', async () => {
        const response = await failFiveTimes(await requestCode());
        expect(response.body).toMatchObject({ status: 401, code: 'code_incorrect', retryAfterS: 60 });
    });

    test('answers the correct code with 429 during the cooldown', async () => {
        server.setTime(Date.now());
        const code = await requestCode();
        await failFiveTimes(code);
        const response = await verifyCode(code);
        expect([response.status, response.get('Retry-After')]).toEqual([429, '60']);
    });

    test('sends no code during the cooldown', async () => {
        await failFiveTimes(await requestCode());
        expect((await postCodeRequest()).body.code).toBe('too_many_attempts');
    });

    test('rejects the failed code after the cooldown', async () => {
        const code = await requestCode();
        await failFiveTimes(code);
        server.advanceTime(MINUTE_MS);
        expect((await verifyCode(code)).body.code).toBe('code_expired');
    });

    test('accepts a new code after the cooldown', async () => {
        await failFiveTimes(await requestCode());
        server.advanceTime(MINUTE_MS);
        expect((await verifyCode(await requestCode())).status).toBe(200);
    });

    test('compares five of fifty concurrent wrong codes', async () => {
        const wrongCode = getWrongCode(await requestCode());
        const responses = await Promise.all(Array.from({ length: 50 }, () => verifyCode(wrongCode)));
        expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
    });

    test('refuses a suspended account', async () => {
        await createAccount(server, { phone: PHONE });
        await server.db.updateTable('accounts').set({ suspendedAt: new Date() }).execute();
        expect((await verifyCode(await requestCode())).body.code).toBe('account_suspended');
    });
});

describe('sessions', () => {
    test('are stored without their token', async () => {
        const { token } = await createAccount(server);
        expect(JSON.stringify(await server.db.selectFrom('sessions').selectAll().execute())).not.toContain(token);
    });

    test('end at sign-out', async () => {
        const account = await createAccount(server);
        await server.request(account).delete('/auth/session').expect(204);
        expect((await server.request(account).get('/account')).status).toBe(401);
    });

    test('expire after a year', async () => {
        const account = await createAccount(server);
        server.advanceTime(365 * 24 * 60 * MINUTE_MS);
        expect((await server.request(account).get('/account')).status).toBe(401);
    });
});
