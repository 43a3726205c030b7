import { describe, expect, test } from 'vitest';

import { useTestServer } from './support/testServer.ts';

const server = useTestServer();

describe('errors', () => {
    test('an unknown route gives problem details', async () => {
        const response = await server.request().get('/missing');
        expect([response.type, response.body.code]).toEqual(['application/problem+json', 'not_found']);
    });

    test('an invalid parameter is named with its value', async () => {
        expect((await server.request().get('/leaderboard?division=15U')).body.detail).toContain('query.division = "15U"');
    });

    test('malformed JSON gives 400', async () => {
        expect((await server.request().post('/auth/code').type('json').send('{"phone":')).body.code).toBe('invalid_request');
    });

    test('a missing body gives 400', async () => {
        expect((await server.request().post('/auth/code')).body.code).toBe('invalid_request');
    });

    test('a body over 32 kB gives 413', async () => {
        const response = await server
            .request()
            .post('/auth/code')
            .send({ phone: '1'.repeat(40_000) });
        expect(response.body.code).toBe('body_too_large');
    });

    test('a malformed id gives 404', async () => {
        expect((await server.request().get('/homeruns/not-an-id')).status).toBe(404);
    });

    test('an altered cursor gives 400', async () => {
        expect((await server.request().get('/leaderboard?cursor=abc')).body.code).toBe('invalid_cursor');
    });
});

describe('operation', () => {
    test('the request id of a response identifies its log line', async () => {
        const response = await server.request().get('/health/live');
        const entries = server.logLines.map((line) => JSON.parse(line));
        expect(entries).toContainEqual(
            expect.objectContaining({ requestId: response.get('X-Request-Id'), route: '/health/live', status: 200 })
        );
    });

    test('readiness succeeds while the database answers', async () => {
        expect((await server.request().get('/health/ready')).status).toBe(200);
    });

    test('statements have a timeout', async () => {
        expect((await server.context.pool.query('SHOW statement_timeout')).rows).toEqual([{ statement_timeout: '15s' }]);
    });

    test('X-Forwarded-For does not evade a rate limit when no proxy is trusted', async () => {
        function postCodeRequest(index) {
            return server
                .request()
                .post('/auth/code')
                .set('X-Forwarded-For', `192.0.2.${index}`)
                .send({ phone: `+1512556${1000 + index}` });
        }
        for (let index = 0; index < 60; index++) await postCodeRequest(index).expect(204);
        expect((await postCodeRequest(60)).status).toBe(429);
    });
});
