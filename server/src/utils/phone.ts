import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';

import { ApiError } from '../errors.ts';

/** Parses E.164 or a US number in any common spelling. `number` of the result is E.164. */
export function parsePhone(input: string): PhoneNumber {
    const phoneNumber = parsePhoneNumberFromString(input, 'US');
    if (!phoneNumber?.isValid()) throw new ApiError('phone_invalid', `phone "${input}" is not a valid phone number`);
    return phoneNumber;
}
