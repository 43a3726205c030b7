import type { Config } from '../config/config.ts';
import { createDiskStorage } from './diskStorage.ts';
import type { MediaStorage } from './mediaStorage.ts';
import { createS3Storage } from './s3Storage.ts';

export function createStorage(config: Config): MediaStorage {
    const {
        S3_BUCKET: bucket,
        S3_ENDPOINT: endpoint,
        S3_ACCESS_KEY_ID: accessKeyId,
        S3_SECRET_ACCESS_KEY: secretAccessKey,
    } = config;
    return bucket && endpoint && accessKeyId && secretAccessKey
        ? createS3Storage({ bucket, endpoint, region: config.S3_REGION, accessKeyId, secretAccessKey })
        : createDiskStorage(config.MEDIA_DIRECTORY);
}
