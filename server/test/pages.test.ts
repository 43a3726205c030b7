import { describe, expect, test } from 'vitest';

import { createAccount } from './support/factories.ts';
import { useTestServer } from './support/testServer.ts';

const PHONE = '+15125550142';
const FINGERPRINT = 'AB:CD:EF';

const server = useTestServer({
    environment: {
        OPERATOR_NAME: 'Smith & Sons',
        OPERATOR_EMAIL: 'help@bigfly.test',
        APPLE_TEAM_ID: 'TEAM123456',
        IOS_BUNDLE_IDENTIFIER: 'test.bigfly',
        ANDROID_PACKAGE: 'test.bigfly',
        ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
    },
});

function postForm(path, values) {
    return server.request().post(path).type('form').send(values);
}

describe('pages', () => {
    test.each(['/terms', '/privacy', '/child-safety', '/contact'])('%s names the operator', async (path) => {
        await server
            .request()
            .get(path)
            .expect(200, /Smith &amp; Sons[^]*mailto:help@bigfly.test/);
    });

    test.each(['/', '/removal-request', '/delete-account', '/h/unknown'])('%s forbids scripts and indexing', async (path) => {
        const { headers } = await server.request().get(path);
        expect(headers).toMatchObject({
            'content-security-policy': expect.stringMatching(/^default-src 'none'/),
            'x-robots-tag': 'noindex',
        });
    });

    test('every style sheet, image and font that a page refers to is served', async () => {
        const page = await server.request().get('/');
        const theme = await server.request().get('/assets/theme.css');
        const paths = [
            ...page.text.match(/\/assets\/[\w.]+/g),
            ...theme.text.match(/fonts\/[\w.-]+/g).map((font) => `/assets/${font}`),
        ];
        for (const path of paths) await server.request().head(path).expect(200);
    });

    test('a browser gets a page for an unknown address', async () => {
        await server.request().get('/unknown').accept('text/html').expect(404).expect('Content-Type', /html/);
    });
});

describe('app links', () => {
    test('iOS opens shared links in the app', async () => {
        const { body } = await server.request().get('/.well-known/apple-app-site-association').expect(200);
        expect(body.applinks.details).toEqual([
            { appIDs: ['TEAM123456.test.bigfly'], components: expect.arrayContaining([{ '/': '/h/*' }]) },
        ]);
    });

    test('Android can verify the app', async () => {
        const { body } = await server.request().get('/.well-known/assetlinks.json').expect(200);
        expect(body[0].target).toMatchObject({ package_name: 'test.bigfly', sha256_cert_fingerprints: [FINGERPRINT] });
    });
});

describe('removal request', () => {
    const values = { link: '', description: 'Sam R. is my son </textarea>', contact: 'dana@example.com' };
    const escapedDescription = /Sam R. is my son &lt;\/textarea&gt;/;

    test('is stored for reviewers', async () => {
        await postForm('/removal-request', values).expect(200, /We have your request/);
        expect(await server.db.selectFrom('removalRequests').selectAll().execute()).toMatchObject([values]);
    });

    test('starts with the link of the page that led to it', async () => {
        await server
            .request()
            .get('/removal-request')
            .query({ link: '"><h/1' })
            .expect(200, /value="&quot;&gt;&lt;h\/1"/);
    });

    test('keeps what was typed when a field is invalid', async () => {
        await postForm('/removal-request', { ...values, contact: 'dana' })
            .expect(400, escapedDescription)
            .expect(/Enter an email address/);
    });

    test('asks for the required fields when the body is missing', async () => {
        await server
            .request()
            .post('/removal-request')
            .expect(400, /Tell us which child/);
    });

    test('keeps what was typed past the rate limit', async () => {
        for (let index = 0; index < 10; index++) await postForm('/removal-request', values).expect(200);
        await postForm('/removal-request', values)
            .expect(429, escapedDescription)
            .expect(/Too many tries/);
    });
});

describe('account deletion', () => {
    function getLatestCode() {
        return server.context.smsGateway.messages.at(-1).body.match(/\d{6}/)[0];
    }

    async function requestCode() {
        await postForm('/delete-account', { phone: '(512) 555-0142' }).expect(200, /Enter your code/);
        return getLatestCode();
    }

    test('deletes the account with the texted code', async () => {
        const account = await createAccount(server, { phone: PHONE });
        await postForm('/delete-account/confirm', { phone: PHONE, code: await requestCode() }).expect(200, /account is deleted/);
        await server.request(account).get('/account').expect(401);
    });

    test('keeps the account when the code is wrong', async () => {
        const account = await createAccount(server, { phone: PHONE });
        const code = (await requestCode()) === '000000' ? '000001' : '000000';
        await postForm('/delete-account/confirm', { phone: PHONE, code }).expect(400, /code isn’t right/);
        await server.request(account).get('/account').expect(200);
    });

    test('does not accept a sign-in code', async () => {
        await createAccount(server, { phone: PHONE });
        await server.request().post('/auth/code').send({ phone: PHONE }).expect(204);
        await postForm('/delete-account/confirm', { phone: PHONE, code: getLatestCode() }).expect(400);
    });

    test('says that a number has no account only after its code is entered', async () => {
        await postForm('/delete-account/confirm', { phone: PHONE, code: await requestCode() }).expect(
            200,
            /No account uses this number/
        );
    });

    test('keeps an invalid number in its field', async () => {
        await postForm('/delete-account', { phone: '555 0142' })
            .expect(400, /value="555 0142"/)
            .expect(/Include the area code/);
    });
});
