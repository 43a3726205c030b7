import { z } from 'zod';

import type { Operations } from './operation.ts';

const deviceInputSchema = z
    .object({
        token: z
            .string()
            .regex(/^[!-~]{1,1000}$/)
            .meta({ description: 'The APNs or FCM token' }),
        platform: z.enum(['ios', 'android']),
    })
    .meta({ id: 'DeviceInput' });

export type DeviceInput = z.infer<typeof deviceInputSchema>;

export const deviceOperations = {
    registerDevice: {
        method: 'post',
        path: '/devices',
        summary: 'Attach a push token to this session',
        tags: ['devices'],
        access: 'member',
        body: deviceInputSchema,
    },
} satisfies Operations;
