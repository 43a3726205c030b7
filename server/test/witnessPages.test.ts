import { expect, test } from 'vitest';

import { createAccount, createBallpark, createPendingHomeRun, createPlayer } from './support/factories.ts';
import { useTestServer } from './support/testServer.ts';

const LINK_TTL_MS = 72 * 60 * 60 * 1000;

const server = useTestServer();

async function createLink() {
    const account = await createAccount(server);
    const ballpark = await createBallpark(server, { name: '<b>A&M</b>' });
    const homeRun = await createPendingHomeRun(server, await createPlayer(server, account), ballpark);
    const { body } = await server.request(account).post(`/homeruns/${homeRun.id}/witness-requests`).send({ phone: '5125550199' });
    return { pagePath: `/w/${body.token}`, confirmPath: `/witness/${body.token}/confirm` };
}

test.each(['Sam R.', 'Saturday, June 6, 2026', '&lt;b&gt;A&amp;M&lt;/b&gt;', '220'])('the page shows %s', async (expectedText) => {
    const { pagePath } = await createLink();
    expect((await server.request().get(pagePath).expect(200)).text).toContain(expectedText);
});

test('the preview tags hold no details of the child', async () => {
    const { pagePath } = await createLink();
    const [head] = (await server.request().get(pagePath).expect(200)).text.split('</head>');
    expect(head).not.toMatch(/Sam|A&amp;M|220|June/);
});

test('opening the page leaves the link usable', async () => {
    const { pagePath, confirmPath } = await createLink();
    await server.request().get(pagePath).expect(200);
    await server.request().get(confirmPath).expect(302).expect('Location', pagePath);
    await server
        .request()
        .post(confirmPath)
        .expect(200, /Thank you/);
});

test('a used link shows a notice', async () => {
    const { pagePath, confirmPath } = await createLink();
    await server.request().post(confirmPath).expect(200);
    await server
        .request()
        .get(pagePath)
        .expect(410, /already used/);
});

test('a second tap on Confirm shows a notice', async () => {
    const { confirmPath } = await createLink();
    await server.request().post(confirmPath).expect(200);
    await server
        .request()
        .post(confirmPath)
        .accept('text/html')
        .expect(410, /already used/)
        .expect('Content-Type', /html/);
});

test('a client that asks for JSON gets problem details', async () => {
    const { confirmPath } = await createLink();
    await server.request().post(confirmPath).accept('json').expect(204);
    const response = await server.request().post(confirmPath).accept('json').expect(410);
    expect(response.body.code).toBe('witness_link_used');
});

test('an expired link shows a notice', async () => {
    const { pagePath } = await createLink();
    server.advanceTime(LINK_TTL_MS + 1000);
    await server
        .request()
        .get(pagePath)
        .expect(410, /has expired/);
});

test('an unknown link shows a notice', async () => {
    await server
        .request()
        .get('/w/unknown')
        .expect(404, /can’t find that page/);
});
