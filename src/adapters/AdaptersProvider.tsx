import { createContext, type ReactElement, type ReactNode, useContext } from 'react';

import type { Adapters } from './types';

const AdaptersContext = createContext<Adapters | null>(null);

export function AdaptersProvider({ adapters, children }: { adapters: Adapters; children: ReactNode }): ReactElement {
    return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
    const adapters = useContext(AdaptersContext);
    if (!adapters) throw new Error('useAdapters must be called inside AdaptersProvider');
    return adapters;
}
