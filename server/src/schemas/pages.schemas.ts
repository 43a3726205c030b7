import { z } from 'zod';

import { normalizeText, SIGN_IN_CODE_LENGTH } from '../domain/index.ts';
import { idParamsSchema } from './common.schemas.ts';
import type { Operations } from './operation.ts';

export const pageOperations = {
    confirmWitness: {
        method: 'post',
        path: '/witness/:token/confirm',
        summary: 'Confirm a home run as its witness; succeeds once, then 410',
        tags: ['pages'],
        access: 'public',
        params: z.object({ token: z.string().max(100) }),
        responseContentType: 'text/html',
    },
    getShareImage: {
        method: 'get',
        path: '/h/:id/image.jpg',
        summary: 'Get the 1200x630 share image of a public home run',
        tags: ['pages'],
        access: 'public',
        params: idParamsSchema,
        responseContentType: 'image/jpeg',
    },
} satisfies Operations;

const REMOVAL_FORM_LIMITS = { link: 500, description: 2000, contact: 200 };

const MIN_PHONE_DIGIT_COUNT = 10;

/** Form text as one line. Its messages are read by the person who filled in the form. */
function createFormTextSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .overwrite((text) => normalizeText(text.replace(/\p{Cc}/gu, ' ')))
        .max(maxLength, `Shorten this to ${maxLength} characters or fewer.`);
}

function isContactDetail(text: string): boolean {
    return /\S@\S+\.\S/.test(text) || text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
}

export const removalFormSchema = z.object({
    link: createFormTextSchema(REMOVAL_FORM_LIMITS.link),
    description: createFormTextSchema(REMOVAL_FORM_LIMITS.description).min(1, 'Tell us which child this is about.'),
    contact: createFormTextSchema(REMOVAL_FORM_LIMITS.contact).refine(
        isContactDetail,
        'Enter an email address, or a phone number with its area code.'
    ),
});

export const deletionPhoneFormSchema = z.object({ phone: createFormTextSchema(40).min(1, 'Enter your phone number.') });

export const deletionCodeFormSchema = deletionPhoneFormSchema.extend({
    code: z
        .string()
        .overwrite((text) => text.replace(/\D/g, ''))
        .length(SIGN_IN_CODE_LENGTH, `Enter the ${SIGN_IN_CODE_LENGTH} digits from the text.`),
});
