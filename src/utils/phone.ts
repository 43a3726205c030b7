import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const DEFAULT_REGION = 'US';

/** The E.164 form of a number as people type or paste it, or `undefined` when it is not a valid number. */
export function parsePhone(text: string): string | undefined {
    const phone = parsePhoneNumberFromString(text, DEFAULT_REGION);
    return phone?.isValid() ? phone.number : undefined;
}

/** "(202) 555-0102" for a US number, the international form for another, and `text` itself when it is not valid. */
export function formatPhone(text: string): string {
    const phone = parsePhoneNumberFromString(text, DEFAULT_REGION);
    if (!phone?.isValid()) {
        return text;
    }
    return phone.country === DEFAULT_REGION ? phone.formatNational() : phone.formatInternational();
}
