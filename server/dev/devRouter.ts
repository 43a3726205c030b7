import cors from 'cors';
import express, { Router } from 'express';
import helmet from 'helmet';
import { z } from 'zod';

import type { AppContext } from '../src/context.ts';
import { toAccount } from '../src/services/accounts/accounts.service.ts';
import { createSession } from '../src/services/accounts/sessions.service.ts';
import type { FakePushSender, FakeSmsGateway } from './fakeGateways.ts';
import { createRegisteredAccount } from './testAccounts.ts';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const sessionRequestSchema = z.object({ phone: z.e164(), isReviewer: z.boolean().optional() });

/** Lets the browser preview call the API from its own origin, and exposes what the fake gateways sent. */
export function createDevRouter(context: AppContext & { smsGateway: FakeSmsGateway; pushSender: FakePushSender }): Router {
    const router = Router();
    router.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: ['Retry-After'], maxAge: 600 }));
    router.use(helmet.crossOriginResourcePolicy({ policy: 'cross-origin' }));

    router.get('/dev/sms', (_request, response) => {
        response.json({ items: context.smsGateway.messages });
    });
    router.get('/dev/push', (_request, response) => {
        response.json({ items: context.pushSender.messages });
    });
    // Browser tests that are not about sign-in start from a session.
    router.post('/dev/sessions', express.json(), async (request, response) => {
        const account = await createRegisteredAccount(context.db, sessionRequestSchema.parse(request.body));
        response.json({ token: await createSession(context, account.id), account: toAccount(account) });
    });
    return router;
}
