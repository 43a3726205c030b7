import { useEffect, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 900;
const easeOut = Easing.out(Easing.cubic);

/** Rises from 0 to 1 after mount, rendering on each frame. Stays 1 when disabled and under Reduce Motion. */
export function useEntranceProgress(isEnabled = true): number {
    const isAnimated = !useReducedMotion() && isEnabled;
    const [progress, setProgress] = useState(0);

    useEffect(() => {
        if (!isAnimated) return;
        const startedAt = Date.now();
        let frameId = requestAnimationFrame(function updateProgress() {
            const fraction = Math.min(1, (Date.now() - startedAt) / DURATION_MS);
            setProgress(easeOut(fraction));
            if (fraction < 1) frameId = requestAnimationFrame(updateProgress);
        });
        return () => cancelAnimationFrame(frameId);
    }, [isAnimated]);

    return isAnimated ? progress : 1;
}
