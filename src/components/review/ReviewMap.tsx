import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ReviewItem } from '../../state/api';
import { spacing } from '../../styles';
import { IconButton } from '../common';
import { FieldMap } from '../map/FieldMap';
import { getPinPositions, MapModal } from './MapModal';

const WINDOW_HEIGHT_RATIO = 0.24;

export function useReviewMapHeight(): number {
    return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
}

/** The next home run's map is mounted invisibly, so that its imagery has loaded when its turn comes. */
export function ReviewMap({ homeRun, nextHomeRun }: { homeRun: ReviewItem; nextHomeRun: ReviewItem | undefined }): ReactElement {
    const height = useReviewMapHeight();
    const [isExpanded, setIsExpanded] = useState(false);

    return (
        <View style={{ height }}>
            {(nextHomeRun ? [homeRun, nextHomeRun] : [homeRun]).map((item) => (
                <View
                    key={item.id}
                    // Fabric would flatten this view when it turns visible, which reattaches the map and reloads its imagery.
                    collapsable={false}
                    aria-hidden={item !== homeRun}
                    style={[StyleSheet.absoluteFill, item !== homeRun && styles.hidden]}
                >
                    <FieldMap {...getPinPositions(item)} style={styles.map} />
                </View>
            ))}
            <IconButton
                variant="overlay"
                icon="arrow-expand"
                label="Open the map"
                onPress={() => setIsExpanded(true)}
                style={styles.button}
            />
            {isExpanded && <MapModal homeRun={homeRun} onClose={() => setIsExpanded(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    map: { flex: 1 },
    hidden: { opacity: 0 },
    button: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
