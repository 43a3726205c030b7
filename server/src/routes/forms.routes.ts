import type { Router } from 'express';

import type { AppContext } from '../context.ts';
import { createFormHandlers } from '../pages/forms.ts';
import { type Notice, renderPage } from '../pages/renderPage.ts';
import { deletionCodeFormSchema, deletionPhoneFormSchema, removalFormSchema } from '../schemas/pages.schemas.ts';
import { findAccountByPhone } from '../services/accounts/accounts.service.ts';
import { redeemCode, sendCode } from '../services/accounts/auth.service.ts';
import { HOUR_S, type RateLimit } from '../services/rateLimits.service.ts';
import { deleteAccount } from '../services/safety/deletion.service.ts';
import { createRemovalRequest } from '../services/safety/removalRequests.service.ts';
import { parsePhone } from '../utils/phone.ts';

const REMOVAL_REQUESTS_PER_ADDRESS: RateLimit = { name: 'removalRequestsPerAddress', points: 10, durationS: HOUR_S };
const DELETION_STEPS_PER_ADDRESS: RateLimit = { name: 'deletionStepsPerAddress', points: 60, durationS: HOUR_S };

const NOTICES = {
    removalRequested: {
        icon: 'check',
        title: 'We have your request',
        message: 'It goes to the top of our reviewers’ list. If we need to know more, we’ll use the contact details you gave us.',
    },
    accountDeleted: {
        icon: 'check',
        title: 'Your account is deleted',
        message:
            'Your players and home runs are no longer shown, and you’re signed out everywhere. We erase the rest within 30 days.',
    },
    accountNotFound: {
        icon: 'ball',
        title: 'No account uses this number',
        message: 'There’s nothing to delete. If you signed up with another number, start again with that one.',
    },
} satisfies Record<string, Notice>;

function registerRemovalForm(router: Router, context: AppContext): void {
    router.get('/removal-request', ({ query: { link } }, response) =>
        renderPage(context, response, 'removalRequest', { values: { link: typeof link === 'string' ? link : '' } })
    );
    router.post(
        '/removal-request',
        createFormHandlers(context, {
            view: 'removalRequest',
            schema: removalFormSchema,
            rateLimit: REMOVAL_REQUESTS_PER_ADDRESS,
            async submit(values) {
                await createRemovalRequest(context, values);
                return { view: 'notice', data: NOTICES.removalRequested };
            },
        })
    );
}

function registerDeletionForms(router: Router, context: AppContext): void {
    router.get('/delete-account', (_request, response) => renderPage(context, response, 'deletionPhone'));
    router.post(
        '/delete-account',
        createFormHandlers(context, {
            view: 'deletionPhone',
            schema: deletionPhoneFormSchema,
            rateLimit: DELETION_STEPS_PER_ADDRESS,
            // The code is sent whether or not an account exists, so that the page reveals nothing about a number.
            async submit({ phone }, clientAddress) {
                await sendCode(context, 'deleteAccount', { phone, clientAddress });
                return { view: 'deletionCode', data: { values: { phone: parsePhone(phone).formatInternational() } } };
            },
        })
    );
    router.get('/delete-account/confirm', (_request, response) => response.redirect('/delete-account'));
    router.post(
        '/delete-account/confirm',
        createFormHandlers(context, {
            view: 'deletionCode',
            schema: deletionCodeFormSchema,
            rateLimit: DELETION_STEPS_PER_ADDRESS,
            async submit(values, clientAddress) {
                const phone = await redeemCode(context, 'deleteAccount', { ...values, clientAddress });
                const account = await findAccountByPhone(context.db, phone);
                if (account) await deleteAccount(context, account.id);
                return { view: 'notice', data: account ? NOTICES.accountDeleted : NOTICES.accountNotFound };
            },
        })
    );
}

export function registerFormRoutes(router: Router, context: AppContext): void {
    registerRemovalForm(router, context);
    registerDeletionForms(router, context);
}
