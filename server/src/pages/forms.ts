import express, { type RequestHandler } from 'express';
import type { z } from 'zod';

import type { AppContext } from '../context.ts';
import type { ApiError, ErrorCode } from '../errors.ts';
import { consumeRateLimit, type RateLimit } from '../services/rateLimits.service.ts';
import { getClientAddress } from '../utils/clientAddress.ts';
import { getRetryText, prepareErrorResponse } from './errorPages.ts';
import { renderPage } from './renderPage.ts';

const MAX_FORM_SIZE = '64kb';

/** Messages by field name. The key `form` holds a message about the whole form. */
type FormErrors = Record<string, string>;

const FORM_ERRORS: Partial<Record<ErrorCode, FormErrors>> = {
    phone_invalid: { phone: 'That doesn’t look like a phone number. Include the area code.' },
    phone_region_unsupported: { phone: 'We can’t text numbers in that country.' },
    code_incorrect: { code: 'That code isn’t right. Check the text and try again.' },
    code_expired: { code: 'That code no longer works. Ask for a new one below.' },
    sms_failed: { form: 'We couldn’t send the text. Try again in a minute.' },
};

function getFormErrors(error: ApiError): FormErrors {
    if (error.retryAfterS !== undefined && error.status < 500) return { form: `Too many tries. ${getRetryText(error)}` };
    return FORM_ERRORS[error.code] ?? { form: 'Something went wrong on our side. Try again in a minute.' };
}

interface FormDefinition<Schema extends z.ZodObject> {
    view: string;
    /** Its messages are shown beside the fields. */
    schema: Schema;
    /** Counts valid submissions per client address. */
    rateLimit: RateLimit;
    /** Performs the action and names the page to show next. */
    submit(values: z.output<Schema>, clientAddress: string): Promise<{ view: string; data: object }>;
}

/** Handles a form's POST. On any error it shows the form again with what was typed. */
export function createFormHandlers<Schema extends z.ZodObject>(
    context: AppContext,
    form: FormDefinition<Schema>
): RequestHandler[] {
    const handleSubmission: RequestHandler = async (request, response) => {
        const values = Object.fromEntries(Object.keys(form.schema.shape).map((name) => [name, String(request.body?.[name] ?? '')]));
        const result = form.schema.safeParse(values);
        if (!result.success) {
            const errors = Object.fromEntries(result.error.issues.map(({ path, message }) => [path[0], message]));
            renderPage(context, response.status(400), form.view, { values, errors });
            return;
        }
        try {
            const clientAddress = getClientAddress(request);
            await consumeRateLimit(context, form.rateLimit, clientAddress);
            const { view, data } = await form.submit(result.data, clientAddress);
            renderPage(context, response, view, data);
        } catch (error) {
            const errors = getFormErrors(prepareErrorResponse(context, response, error));
            renderPage(context, response, form.view, { values, errors });
        }
    };
    return [express.urlencoded({ limit: MAX_FORM_SIZE }), handleSubmission];
}
