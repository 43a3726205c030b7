import { Fragment, type ReactElement } from 'react';

import { STATE_NAMES } from '../../domain';
import type { Ballpark, BallparkSummary } from '../../state/api';
import { COMPACT_FONT_SCALE } from '../../styles';
import { formatMiles } from '../../utils/format';
import { Card, Divider, ListRow, Text } from '../common';

/** "Sulphur, Louisiana", or the state alone when the city is unknown. */
export function formatLocality({ city, state }: BallparkSummary): string {
    return city ? `${city}, ${STATE_NAMES[state]}` : STATE_NAMES[state];
}

interface BallparkListProps {
    ballparks: readonly (Ballpark & { distanceM?: number | null })[];
    onSelect: (ballpark: Ballpark) => void;
}

export function BallparkList({ ballparks, onSelect }: BallparkListProps): ReactElement {
    return (
        <Card flush>
            {ballparks.map(({ distanceM, ...ballpark }, index) => {
                const miles = typeof distanceM === 'number' ? formatMiles(distanceM) : undefined;
                return (
                    <Fragment key={ballpark.id}>
                        {index > 0 && <Divider />}
                        <ListRow
                            icon="baseball-diamond-outline"
                            title={ballpark.name}
                            subtitle={formatLocality(ballpark)}
                            label={`${ballpark.name}, ${formatLocality(ballpark)}${miles ? `, ${miles} away` : ''}`}
                            trailing={
                                miles && (
                                    <Text variant="label" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                                        {miles}
                                    </Text>
                                )
                            }
                            onPress={() => onSelect(ballpark)}
                        />
                    </Fragment>
                );
            })}
        </Card>
    );
}
