import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '../../../adapters';

const LOAD_TIMEOUT_MS = 10_000;

interface ImageryStatus {
    problem: 'offline' | 'timeout' | null;
    recordLoad: () => void;
}

/** The map has no error event, and iOS reports a load even when tiles fail, so being offline always counts as a problem. */
export function useImageryProblem(): ImageryStatus {
    const { connectivity } = useAdapters();
    const [isOnline, setIsOnline] = useState(true);
    const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'timeout'>('loading');
    const recordLoad = useCallback(() => setLoadState('loaded'), []);

    useEffect(() => connectivity.subscribeToOnline(setIsOnline), [connectivity]);

    useEffect(() => {
        if (loadState !== 'loading') return;
        const timer = setTimeout(() => setLoadState('timeout'), LOAD_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [loadState]);

    if (!isOnline) return { problem: 'offline', recordLoad };
    return { problem: loadState === 'timeout' ? 'timeout' : null, recordLoad };
}
