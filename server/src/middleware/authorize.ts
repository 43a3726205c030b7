import type { Request } from 'express';

import type { AppContext } from '../context.ts';
import { ApiError } from '../errors.ts';
import type { Access } from '../schemas/operation.ts';
import { isRegistered } from '../services/accounts/accounts.service.ts';
import { findSessionAccount, type SessionAccount } from '../services/accounts/sessions.service.ts';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Returns the caller's account, or null for a guest. Throws 401 or 403 when `access` excludes the caller. */
export async function authorizeRequest(context: AppContext, request: Request, access: Access): Promise<SessionAccount | null> {
    if (access === 'public') return null;
    const token = BEARER_PATTERN.exec(request.get('authorization') ?? '')?.[1];
    const account = token === undefined ? undefined : await findSessionAccount(context, token);
    if (access === 'optional') return account ?? null;

    if (!account) throw new ApiError('unauthenticated', 'The Authorization header must hold the bearer token of an active session');
    if (access === 'signedIn') return account;
    if (access === 'reviewer' && !account.isReviewer) throw new ApiError('forbidden', 'The reviewer role is required');
    if (!isRegistered(account)) {
        throw new ApiError('registration_incomplete', 'Set role, adultConfirmed and termsAccepted with PATCH /account first');
    }
    return account;
}
