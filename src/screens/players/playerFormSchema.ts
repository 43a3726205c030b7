import { z } from 'zod';

import { DIVISIONS, getBirthYearRange, isValidName, MAX_NAME_LENGTH, normalizeText, STATE_CODES } from '../../domain';
import type { OwnPlayer } from '../../state/api';

function createNameSchema(fieldName: string) {
    return z
        .string()
        .overwrite(normalizeText)
        .min(1, `Enter a ${fieldName}.`)
        .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`)
        .refine(isValidName, 'Use letters only. Spaces, hyphens and apostrophes are fine.');
}

/** The year typed in `text`, or `undefined` when a player cannot have it. A saved year stays valid as the player ages. */
export function parseBirthYear(text: string, currentYear: number, savedYear?: number): number | undefined {
    const { min, max } = getBirthYearRange(currentYear);
    const year = /^\d{4}$/.test(text.trim()) ? Number(text) : NaN;
    return (year >= min && year <= max) || year === savedYear ? year : undefined;
}

const baseSchema = z.object({
    firstName: createNameSchema('first name'),
    lastName: createNameSchema('last name'),
    birthYear: z.string(),
    bornAfterMay1: z.boolean('Choose when the birthday falls.'),
    homeState: z.enum(STATE_CODES, 'Choose a home state.'),
    divisionOverride: z.enum(DIVISIONS).nullable(),
    consentConfirmed: z.boolean().refine(Boolean, 'Confirm this to add the player.'),
});

export type PlayerFormValues = z.infer<typeof baseSchema>;

export function createPlayerFormSchema(currentYear: number, savedYear?: number): typeof baseSchema {
    const { min, max } = getBirthYearRange(currentYear);
    const isValidYear = (text: string): boolean => parseBirthYear(text, currentYear, savedYear) !== undefined;
    return baseSchema.extend({ birthYear: z.string().refine(isValidYear, `Enter a year from ${min} to ${max}.`) });
}

/** Consent is recorded once, when the player is added. */
export function getDefaultValues(player: OwnPlayer | undefined): Partial<PlayerFormValues> {
    return {
        firstName: player?.firstName ?? '',
        lastName: player?.lastName ?? '',
        birthYear: String(player?.birthYear ?? ''),
        bornAfterMay1: player?.bornAfterMay1,
        homeState: player?.homeState,
        divisionOverride: player?.divisionOverride ?? null,
        consentConfirmed: player !== undefined,
    };
}
