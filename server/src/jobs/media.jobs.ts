import { z } from 'zod';

import { deleteStaleTemporaryDirectories } from '../media/temporaryDirectory.ts';
import { CONVERSION_JOB, convertMedia } from '../services/media/mediaConversion.service.ts';
import { deleteUnreferencedFiles, FILE_CLEANUP_JOB } from '../services/media/mediaFiles.service.ts';
import { expireUnattachedUploads } from '../services/media/uploads.service.ts';
import type { Job } from './job.ts';

const payloadSchema = z.object({ mediaId: z.uuid() });

export const mediaJobs: Job[] = [
    {
        name: CONVERSION_JOB,
        run: (context, payload, signal) => convertMedia(context, payloadSchema.parse(payload).mediaId, signal),
    },
    { name: FILE_CLEANUP_JOB, run: (context, payload) => deleteUnreferencedFiles(context, payloadSchema.parse(payload).mediaId) },
    { name: 'expireUnattachedUploads', schedule: '23 * * * *', run: expireUnattachedUploads },
    { name: 'deleteStaleTemporaryDirectories', schedule: '29 * * * *', run: deleteStaleTemporaryDirectories },
];
