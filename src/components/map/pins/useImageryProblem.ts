import { useCallback, useEffect, useState } from 'react';

import { useAppSelector } from '../../../state/hooks';
import { selectIsOnline } from '../../../state/network/networkSlice';

const LOAD_TIMEOUT_MS = 10_000;

interface ImageryStatus {
    problem: 'offline' | 'timeout' | null;
    recordLoad: () => void;
}

/** The map has no error event, and iOS reports a load even when tiles fail, so being offline always counts as a problem. */
export function useImageryProblem(): ImageryStatus {
    const isOnline = useAppSelector(selectIsOnline);
    const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'timeout'>('loading');
    const recordLoad = useCallback(() => setLoadState('loaded'), []);

    useEffect(() => {
        if (loadState !== 'loading') return;
        const timer = setTimeout(() => setLoadState('timeout'), LOAD_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [loadState]);

    if (!isOnline) return { problem: 'offline', recordLoad };
    return { problem: loadState === 'timeout' ? 'timeout' : null, recordLoad };
}
