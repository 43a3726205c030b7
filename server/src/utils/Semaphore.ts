/** Runs at most `permitCount` tasks at once; the others wait in order of arrival. */
export class Semaphore {
    private readonly waiters: (() => void)[] = [];

    constructor(private permitCount: number) {}

    async run<Result>(task: () => Promise<Result>): Promise<Result> {
        if (this.permitCount > 0) this.permitCount -= 1;
        else await new Promise<void>((resolve) => this.waiters.push(resolve));
        try {
            return await task();
        } finally {
            const resumeWaiter = this.waiters.shift();
            if (resumeWaiter) resumeWaiter();
            else this.permitCount += 1;
        }
    }
}
