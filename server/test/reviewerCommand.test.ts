import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { createAccount, createReviewer } from './support/factories.ts';
import { createPublicContent, isPublic, listDecisions, resolveCase, sendReports } from './support/moderation.ts';
import { useTestServer } from './support/testServer.ts';

const PHONE = '+15125550142';

const server = useTestServer();

async function runCommand(...commandArguments) {
    const env = { ...process.env, DATABASE_URL: server.context.config.DATABASE_URL };
    const { stdout } = await promisify(execFile)(process.execPath, ['--import=tsx', 'src/cli/reviewer.ts', ...commandArguments], {
        env,
    });
    return stdout.trim();
}

test('grant opens the queue to an existing session, for a number typed without quotes', async () => {
    const account = await createAccount(server, { phone: PHONE });
    expect(await runCommand('grant', '512', '555-0142')).toBe(`${PHONE} is now a reviewer`);
    await server.request(account).get('/review/homeruns').expect(200);
});

test('revoke closes the queue to an existing session', async () => {
    const account = await createAccount(server, { phone: PHONE, isReviewer: true });
    await runCommand('revoke', PHONE);
    await server.request(account).get('/review/homeruns').expect(403);
});

test('unsuspend lifts the suspension and logs it', async () => {
    const account = await createAccount(server, { phone: PHONE });
    await server.db.updateTable('accounts').set({ suspendedAt: new Date() }).execute();
    expect(await runCommand('unsuspend', PHONE)).toBe(`${PHONE} is no longer suspended`);
    expect(await listDecisions(server)).toMatchObject([{ action: 'unsuspend', accountId: account.id }]);
});

test('restore makes a home run that a reviewer hid public again', async () => {
    const { targets, homeRun } = await createPublicContent(server);
    await sendReports(server, targets.homeRun, 1);
    await resolveCase(server, await createReviewer(server), targets.homeRun, 'hide');
    await runCommand('restore', homeRun.id);
    expect(await isPublic(server, targets.homeRun)).toBe(true);
});

test('list prints only reviewers', async () => {
    await createAccount(server);
    await createAccount(server, { phone: PHONE, isReviewer: true });
    expect(await runCommand('list')).toBe(PHONE);
});

test.each([
    [['grant', PHONE], `No account has phone ${PHONE}`],
    [['grant', '555'], 'phone "555" is not a valid phone number'],
    [['restore', 'abc'], 'ID "abc" is not a home run'],
    [['promote', PHONE], 'Usage:'],
])('%j fails with its cause', async (commandArguments, expectedMessage) => {
    await expect(runCommand(...commandArguments)).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining(expectedMessage),
    });
});
