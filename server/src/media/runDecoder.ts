import { execFile, type ExecFileException } from 'node:child_process';
import { constants, setPriority } from 'node:os';

import { ApiError } from '../errors.ts';

/** The exit code of ffmpeg after it has handled SIGINT or SIGTERM. */
const INTERRUPTED_EXIT_CODE = 255;
const MAX_OUTPUT_BYTES = 8 * 1024 * 1024;

interface DecoderOptions {
    timeoutMs: number;
    isLowPriority?: boolean;
    signal?: AbortSignal;
}

/** False for a failure that a retry can fix: a missing executable, a shutdown, or a full disk. */
function isInputError(error: ExecFileException, stderr: string): boolean {
    const isTimeout = error.killed === true;
    if (isTimeout || error.code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') return true;
    return typeof error.code === 'number' && error.code !== INTERRUPTED_EXIT_CODE && !stderr.includes('No space left on device');
}

/** Runs a program that decodes an uploaded file. Rejects with `media_corrupt` when the file is the cause of its failure. */
export function runDecoder(
    command: string,
    args: string[],
    { timeoutMs, isLowPriority = false, signal }: DecoderOptions
): Promise<{ stdout: string; stderr: string }> {
    return new Promise((resolve, reject) => {
        const options = { timeout: timeoutMs, signal, killSignal: 'SIGKILL', maxBuffer: MAX_OUTPUT_BYTES } as const;
        const child = execFile(command, args, options, (error, stdout, stderr) => {
            if (!error) resolve({ stdout, stderr });
            else if (isInputError(error, stderr)) reject(new ApiError('media_corrupt', 'file cannot be decoded', { cause: error }));
            else reject(error);
        });
        if (isLowPriority && child.pid !== undefined) setPriority(child.pid, constants.priority.PRIORITY_LOW);
    });
}
