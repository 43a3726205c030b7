import { useMemo } from 'react';

import { useListBlockedPlayersQuery } from '../state/api';
import { selectBlockedPlayerIds } from '../state/blocks/blockedPlayerIdsSlice';
import { useAppSelector } from '../state/hooks';
import { selectAccount } from '../state/session/accountSlice';

/** The app applies blocks itself, so that public responses are the same for everyone and stay cacheable. */
export function useBlockedPlayerIds(): ReadonlySet<string> {
    const account = useAppSelector(selectAccount);
    const playerIds = useAppSelector(selectBlockedPlayerIds);
    // The slice stores the result of this subscription.
    useListBlockedPlayersQuery(undefined, { skip: !account });

    return useMemo(() => new Set(playerIds), [playerIds]);
}
