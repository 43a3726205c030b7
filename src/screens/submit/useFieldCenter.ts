import { skipToken } from '@reduxjs/toolkit/query';

import { useNearbyPosition } from '../../components/ballparks/useNearbyPosition';
import { normalizeText, type Position, type StateCode } from '../../domain';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchBallparksQuery } from '../../state/api';

const SEARCH_DELAY_MS = 600;

interface FieldCenter extends ReturnType<typeof useNearbyPosition> {
    center: Position | undefined;
}

/** Where the map of a new field opens: at `knownPosition`, else at the phone, else at a ballpark in the typed city. */
export function useFieldCenter(knownPosition: Position | null, city: string, state: StateCode | undefined): FieldCenter {
    const { nearby, locateDevice } = useNearbyPosition();
    const cityText = useDebouncedValue(normalizeText(city), SEARCH_DELAY_MS);
    const position = knownPosition ?? (nearby.status === 'located' ? nearby.position : undefined);
    const { data } = useSearchBallparksQuery(!position && cityText && state ? { q: `${cityText} ${state}` } : skipToken);

    return { center: position ?? data?.items[0], nearby, locateDevice };
}
