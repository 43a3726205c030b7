import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { createGorushPushSender } from '../src/gateways/pushSender.ts';
import { createHttpSmsGateway } from '../src/gateways/smsGateway.ts';
import { registerDevice } from '../src/services/accounts/devices.service.ts';
import { createSession, findSessionAccount } from '../src/services/accounts/sessions.service.ts';
import { createAccount } from './support/factories.ts';
import { useTestServer } from './support/testServer.ts';

const DATA = { homeRunId: 'id', event: 'approved' };

const server = useTestServer();
let gateway, url, requests, respond, account;

beforeEach(async () => {
    requests = [];
    respond = (response) => response.end('{}');
    gateway = createServer(async (request, response) => {
        requests.push({ method: request.method, path: request.url, headers: request.headers, body: await json(request) });
        respond(response);
    });
    await once(gateway.listen(0, '127.0.0.1'), 'listening');
    url = `http://127.0.0.1:${gateway.address().port}/send`;
    account = await createAccount(server);
});

afterEach(() => gateway.close().closeAllConnections());

async function addDevice(accountId, device) {
    const { sessionId } = await findSessionAccount(server.context, await createSession(server.context, accountId));
    await registerDevice(server.context, sessionId, device);
}

function sendSms(options = {}) {
    return createHttpSmsGateway({ url, token: 'secret', ...options }).send('+15125550142', '123456 is your code');
}

function sendPush(options = {}) {
    const sender = createGorushPushSender({ url, db: server.db, iosBundleIdentifier: 'com.example.bigfly', ...options });
    return sender.send(account.id, 'Title', 'Body', DATA);
}

describe('the SMS gateway', () => {
    test('posts the number and text with the bearer token', async () => {
        await sendSms();
        expect(requests).toMatchObject([
            {
                method: 'POST',
                path: '/send',
                headers: { authorization: 'Bearer secret', 'content-type': 'application/json' },
                body: { to: '+15125550142', body: '123456 is your code' },
            },
        ]);
    });

    test('a refusal reaches the app as sms_failed', async () => {
        respond = (response) => response.writeHead(500).end();
        Object.assign(server.context, { smsGateway: createHttpSmsGateway({ url, token: 'secret' }) });
        const { body } = await server.request().post('/auth/code').send({ phone: '+15125550142' }).expect(503);
        expect(body.code).toBe('sms_failed');
    });
});

describe('the Gorush sender', () => {
    const sharedFields = { title: 'Title', message: 'Body', sound: 'default', priority: 'high', data: DATA };

    test('sends the bundle identifier as the topic for iOS', async () => {
        await addDevice(account.id, { token: 'apns', platform: 'ios' });
        await sendPush();
        expect(requests[0].body).toEqual({
            notifications: [{ ...sharedFields, platform: 1, tokens: ['apns'], topic: 'com.example.bigfly', push_type: 'alert' }],
        });
    });

    test('sends no topic for Android, where it would broadcast', async () => {
        await addDevice(account.id, { token: 'fcm', platform: 'android' });
        await sendPush();
        expect(requests[0].body).toEqual({ notifications: [{ ...sharedFields, platform: 2, tokens: ['fcm'] }] });
    });

    test("reaches every device of the account and no other account's", async () => {
        await addDevice(account.id, { token: 'apns', platform: 'ios' });
        await addDevice(account.id, { token: 'fcm', platform: 'android' });
        await addDevice((await createAccount(server)).id, { token: 'other', platform: 'ios' });
        await sendPush();
        expect(requests[0].body.notifications.flatMap(({ tokens }) => tokens).sort()).toEqual(['apns', 'fcm']);
    });

    test('makes no request for an account without a device', async () => {
        await sendPush();
        expect(requests).toEqual([]);
    });
});

describe.each([
    ['SMS', sendSms],
    ['push', sendPush],
])('a failed %s request', (_name, send) => {
    beforeEach(() => addDevice(account.id, { token: 'apns', platform: 'ios' }));

    test.each([302, 400, 500])('rejects on status %i', async (status) => {
        respond = (response) => response.writeHead(status, { location: '/moved' }).end();
        await expect(send()).rejects.toThrow(`status ${status}`);
    });

    test('rejects when the gateway never responds', async () => {
        respond = () => {};
        await expect(send({ timeoutMs: 50 })).rejects.toMatchObject({ name: 'TimeoutError' });
    });

    test('rejects when the connection drops', async () => {
        respond = (response) => response.destroy();
        await expect(send()).rejects.toThrow('fetch failed');
    });
});
