import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';

import { ApiError } from '../errors.ts';
import { assertSizeWithinLimit, detectFormat, FORMAT_HEADER_BYTES, type MediaFormat } from './formats.ts';

/** The most that boundaries and part headers are expected to add to the size of the file. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MULTER_LIMITS = { files: 1, fields: 4, fieldSize: 1024 };

function getDeclaredFileSize(request: Request): number {
    return Number(request.headers['content-length'] ?? 0) - MULTIPART_OVERHEAD_BYTES;
}

/** Refuses a request that is too large for any format before its body is read. */
export function assertContentLengthWithinLimit(request: Request): void {
    assertSizeWithinLimit('video', getDeclaredFileSize(request));
}

async function writeValidatedFile(source: Readable, outputPath: string, declaredSize: number): Promise<MediaFormat> {
    let format: MediaFormat | undefined;
    let header = Buffer.alloc(0);
    let byteCount = 0;

    async function* validateChunks(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
        for await (const chunk of chunks) {
            byteCount += chunk.length;
            if (!format) header = Buffer.concat([header, chunk]);
            if (header.length >= FORMAT_HEADER_BYTES) format ??= await detectFormat(header);
            if (format) assertSizeWithinLimit(format, Math.max(byteCount, declaredSize));
            yield chunk;
        }
    }

    await pipeline(source, validateChunks, createWriteStream(outputPath));
    if (byteCount === 0) throw new ApiError('media_missing', 'file is empty');
    return format ?? detectFormat(header);
}

function toReceiveError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    if (error instanceof Error && 'syscall' in error && (error.syscall === 'open' || error.syscall === 'write')) {
        return new ApiError('service_unavailable', 'the temporary directory is not writable', { cause: error });
    }
    return new ApiError('invalid_request', 'body must be complete multipart/form-data with one part named "file"', {
        cause: error,
    });
}

/** Streams the part named `file` to `outputPath` and returns the format of its bytes. The caller removes the file. */
export function receiveFile(request: Request, response: Response, outputPath: string): Promise<MediaFormat> {
    return new Promise<MediaFormat>((resolve, reject) => {
        // multer learns of an abort only from events, and would wait forever for a request that has already ended.
        if (request.readableAborted) throw new Error('The client closed the connection before its body was read');
        let pendingWrite: Promise<MediaFormat> | undefined;
        const storage: StorageEngine = {
            _handleFile(_request, file, callback) {
                pendingWrite = writeValidatedFile(file.stream, outputPath, getDeclaredFileSize(request));
                pendingWrite.then(() => callback(null, {}), callback);
                // multer reports an error only after the rest of the body has arrived.
                pendingWrite.catch(reject);
            },
            _removeFile: (_request, _file, callback) => callback(null),
        };
        multer({ storage, limits: MULTER_LIMITS }).single('file')(request, response, (error: unknown) => {
            // A refused file aborts its stream, so the error of the write is the cause and takes precedence over multer's.
            if (pendingWrite) pendingWrite.then((format) => (error ? reject(error) : resolve(format)), reject);
            else reject(error ?? new ApiError('media_missing', 'body has no multipart part named "file"'));
        });
    }).catch((error: unknown) => {
        throw toReceiveError(error);
    });
}
