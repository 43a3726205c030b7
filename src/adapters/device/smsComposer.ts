import * as Sms from 'expo-sms';

import { catchFailure } from '../catchFailure';
import type { SmsComposer } from '../types';

export const smsComposer: SmsComposer = {
    composeText: (phone, body) =>
        catchFailure(async () => {
            if (!(await Sms.isAvailableAsync())) return { status: 'unavailable' };
            const { result } = await Sms.sendSMSAsync([phone], body);
            return { status: result === 'cancelled' ? 'cancelled' : 'opened' };
        }),
};
