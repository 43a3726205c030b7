import type { ComponentProps, ReactElement } from 'react';

import { getErrorCodeText } from '../../utils/errorText';
import { parsePhone } from '../../utils/phone';
import { TextField } from '../common';

const MAX_PHONE_LENGTH = 40;

/** The text of the first rule that the typed number violates. `ownPhone` is E.164. */
export function getWitnessPhoneError(text: string, ownPhone: string | undefined): string | undefined {
    const phone = parsePhone(text);
    if (!phone) return getErrorCodeText('phone_invalid');
    return phone === ownPhone ? getErrorCodeText('witness_is_owner') : undefined;
}

// Autofill is off, because the system would offer the account holder's own number.
export function WitnessPhoneField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactElement {
    return (
        <TextField
            label="Witness's mobile number"
            icon="cellphone"
            placeholder="(202) 555-0123"
            keyboardType="phone-pad"
            autoComplete="off"
            maxLength={MAX_PHONE_LENGTH}
            {...props}
        />
    );
}
