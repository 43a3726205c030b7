import { z } from 'zod';

import { ACCOUNT_ROLES, SIGN_IN_CODE_LENGTH } from '../domain/index.ts';
import { idSchema, phoneInputSchema } from './common.schemas.ts';
import type { Operations } from './operation.ts';

const roleSchema = z.enum(ACCOUNT_ROLES).meta({ id: 'AccountRole' });

const accountSchema = z
    .object({
        id: idSchema,
        phone: z.string(),
        role: z.union([roleSchema, z.null()]),
        adultConfirmed: z.boolean(),
        termsAccepted: z.boolean(),
        isRegistered: z.boolean().meta({ description: 'Role, age confirmation and terms are all present' }),
        isReviewer: z.boolean(),
        pushEnabled: z.boolean(),
    })
    .meta({ id: 'Account' });

const accountUpdateSchema = z
    .object({ role: roleSchema, adultConfirmed: z.literal(true), termsAccepted: z.literal(true), pushEnabled: z.boolean() })
    .partial()
    .meta({ id: 'AccountUpdate' });

const signInCodeSchema = z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

export type Account = z.infer<typeof accountSchema>;
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

export const accountOperations = {
    sendSignInCode: {
        method: 'post',
        path: '/auth/code',
        summary: 'Text a sign-in code',
        tags: ['auth'],
        access: 'public',
        body: z.object({ phone: phoneInputSchema }),
    },
    verifySignInCode: {
        method: 'post',
        path: '/auth/verify',
        summary: 'Exchange a sign-in code for a session token',
        tags: ['auth'],
        access: 'public',
        body: z.object({ phone: phoneInputSchema, code: signInCodeSchema }),
        response: z.object({ token: z.string(), account: accountSchema }),
    },
    signOut: {
        method: 'delete',
        path: '/auth/session',
        summary: 'Revoke this session and its push token',
        tags: ['auth'],
        access: 'signedIn',
    },
    getAccount: {
        method: 'get',
        path: '/account',
        summary: 'Get the signed-in account',
        tags: ['account'],
        access: 'signedIn',
        response: accountSchema,
    },
    updateAccount: {
        method: 'patch',
        path: '/account',
        summary: 'Complete registration or change settings',
        tags: ['account'],
        access: 'signedIn',
        body: accountUpdateSchema,
        response: accountSchema,
    },
    deleteAccount: {
        method: 'delete',
        path: '/account',
        summary: 'Delete the account with all of its content',
        tags: ['auth'],
        access: 'signedIn',
    },
} satisfies Operations;
