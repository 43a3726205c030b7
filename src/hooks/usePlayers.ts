import type { QueryStatus } from '../components/common/QueryView';
import { type OwnPlayer, useListPlayersQuery } from '../state/api';
import { useAppSelector } from '../state/hooks';
import { selectPlayers } from '../state/players/playersSlice';
import { selectAccount } from '../state/session/accountSlice';

/** The account's players as a query result. `currentData` holds the cached list while loading and offline. */
export function usePlayers(): QueryStatus & { currentData: OwnPlayer[] | undefined } {
    const account = useAppSelector(selectAccount);
    const players = useAppSelector(selectPlayers);
    const { error, isError, isFetching, refetch } = useListPlayersQuery(undefined, { skip: !account });

    return { currentData: players ?? undefined, error, isError, isFetching, refetch };
}
