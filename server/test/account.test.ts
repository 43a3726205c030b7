import { expect, test } from 'vitest';

import { findOrCreateAccount } from '../src/services/accounts/accounts.service.ts';
import { createSession } from '../src/services/accounts/sessions.service.ts';
import { createAccount } from './support/factories.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();

async function createUnregisteredAccount() {
    const account = await findOrCreateAccount(server.db, '+15125550142');
    return { token: await createSession(server.context, account.id) };
}

test('an account without accepted terms cannot use member operations', async () => {
    const account = await createUnregisteredAccount();
    await server.request(account).patch('/account').send({ role: 'coach', adultConfirmed: true }).expect(200);
    expect((await server.request(account).get('/players')).body.code).toBe('registration_incomplete');
});

test('role, age confirmation and terms complete the registration', async () => {
    const account = await createUnregisteredAccount();
    const response = await server
        .request(account)
        .patch('/account')
        .send({ role: 'coach', adultConfirmed: true, termsAccepted: true });
    expect(response.body).toMatchObject({ role: 'coach', isRegistered: true });
});

test('changing one setting keeps the others', async () => {
    const response = await server
        .request(await createAccount(server))
        .patch('/account')
        .send({ pushEnabled: false });
    expect(response.body).toMatchObject({ pushEnabled: false, role: 'parent', isRegistered: true });
});

test('an account cannot make itself a reviewer', async () => {
    const response = await server
        .request(await createAccount(server))
        .patch('/account')
        .send({ isReviewer: true });
    expect(response.body.isReviewer).toBe(false);
});
