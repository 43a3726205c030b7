import { z } from 'zod';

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
