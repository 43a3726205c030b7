import type { AppContext } from '../context.ts';
import { accountOperations } from '../schemas/accounts.schemas.ts';
import { toAccount, updateAccount } from '../services/accounts/accounts.service.ts';
import { sendCode, signIn } from '../services/accounts/auth.service.ts';
import { revokeSession } from '../services/accounts/sessions.service.ts';
import { getClientAddress } from '../utils/clientAddress.ts';
import type { ApiRouter } from './apiRouter.ts';

export function registerAccountRoutes(api: ApiRouter, context: AppContext): void {
    api.handle(accountOperations.sendSignInCode, ({ body, request }) =>
        sendCode(context, 'signIn', { ...body, clientAddress: getClientAddress(request) })
    );
    api.handle(accountOperations.verifySignInCode, ({ body, request }) =>
        signIn(context, { ...body, clientAddress: getClientAddress(request) })
    );
    api.handle(accountOperations.signOut, ({ account }) => revokeSession(context, account.sessionId));
    api.handle(accountOperations.getAccount, ({ account }) => toAccount(account));
    api.handle(accountOperations.updateAccount, ({ account, body }) => updateAccount(context, account, body));
}
