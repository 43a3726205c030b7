import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { type CollectionCard, createCollection } from '../../components/cards/cardCollection';
import { BackHeader, QueryPlaceholder, Screen } from '../../components/common';
import type { QueryStatus } from '../../components/common/QueryView';
import { isUnavailableError, UnavailableState } from '../../components/homeRun/UnavailableState';
import { BlockedState } from '../../components/safety/BlockedState';
import type { Division, StateCode } from '../../domain';
import { useBlockedPlayerIds } from '../../hooks/useBlockedPlayerIds';
import { usePlayers } from '../../hooks/usePlayers';
import { type OwnPlayer, type PlayerProfile, useGetPlayerProfileQuery } from '../../state/api';

export interface LoadedPlayer {
    id: string;
    displayName: string;
    division: Division;
    state: StateCode;
    collection: CollectionCard[];
    /** Absent while the player has no public profile, which only the owner can open. */
    profile?: PlayerProfile;
    /** Present for the owner. */
    ownPlayer?: OwnPlayer;
    query: QueryStatus;
}

interface PlayerLoaderProps {
    /** The header title while there is no player to show. */
    title?: string;
    skeleton: ReactNode;
    children: (player: LoadedPlayer) => ReactElement;
}

/** Loads the player of the current route, and renders the loading, error, blocked and unavailable screens. */
export function PlayerLoader({ title, skeleton, children }: PlayerLoaderProps): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = useGetPlayerProfileQuery({ id }, { refetchOnMountOrArgChange: true });
    const ownPlayers = usePlayers();
    const isBlocked = useBlockedPlayerIds().has(id);

    const isUnavailable = isUnavailableError(query.error);
    const profile = isUnavailable ? undefined : query.currentData;
    const ownPlayer = ownPlayers.currentData?.find((player) => player.id === id);
    const collection = useMemo(() => createCollection(profile?.cards ?? []), [profile]);

    if (!isBlocked && profile) {
        const { displayName, division, state } = profile;
        return children({ id, displayName, division, state, collection, profile, ownPlayer, query });
    }
    if (ownPlayer && (isUnavailable || (query.isError && ownPlayer.homeRunCount === 0))) {
        const { displayName, division, homeState } = ownPlayer;
        return children({ id, displayName, division, state: homeState, collection, ownPlayer, query });
    }

    function renderState(): ReactElement {
        if (isBlocked) {
            return <BlockedState playerId={id} />;
        }
        if (!isUnavailable) {
            return <QueryPlaceholder query={query} skeleton={skeleton} />;
        }
        // Until the account's players arrive, this may still be one of them.
        const isOwnershipUnknown = ownPlayers.isFetching && !ownPlayers.currentData;
        return isOwnershipUnknown ? (
            <QueryPlaceholder query={ownPlayers} skeleton={skeleton} />
        ) : (
            <UnavailableState noun="profile" />
        );
    }

    return <Screen header={<BackHeader title={title} />}>{renderState()}</Screen>;
}
