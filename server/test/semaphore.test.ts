import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { Semaphore } from '../src/utils/Semaphore.ts';

test('no more tasks run at once than there are permits', async () => {
    const semaphore = new Semaphore(2);
    let runningCount = 0;
    async function readRunningCount() {
        runningCount += 1;
        await setImmediate();
        return runningCount--;
    }
    const runningCounts = await Promise.all(Array.from({ length: 6 }, () => semaphore.run(readRunningCount)));
    expect(Math.max(...runningCounts)).toBe(2);
});

test('a failed task returns its permit', async () => {
    const semaphore = new Semaphore(1);
    await expect(semaphore.run(() => Promise.reject(new Error('Task failed')))).rejects.toThrow();
    expect(await semaphore.run(async () => 'result')).toBe('result');
});
