import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Whole seconds until a deadline. Reads the clock on each tick, because timers stop in the background. */
export function useCountdown(initialDurationS = 0): [remainingS: number, startCountdown: (durationS: number) => void] {
    const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + initialDurationS * 1000);
    const [remainingS, setRemainingS] = useState(initialDurationS);
    const isRunning = remainingS > 0;

    useEffect(() => {
        if (!isRunning) {
            return;
        }
        const timer = setInterval(() => setRemainingS(Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000))), TICK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [deadlineMs, isRunning]);

    function startCountdown(durationS: number): void {
        setDeadlineMs(Date.now() + durationS * 1000);
        setRemainingS(durationS);
    }

    return [remainingS, startCountdown];
}
