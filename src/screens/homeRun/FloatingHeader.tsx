import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '../../components/common';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing } from '../../styles';
import { navigateBack } from '../../utils/navigateBack';

export const FLOATING_HEADER_HEIGHT = MIN_TOUCH_TARGET + 2 * spacing.sm;

interface FloatingHeaderProps {
    title: string;
    /** Over the map, only the buttons show. Once it has scrolled away, they sit on a bar with the title. */
    isOpaque: boolean;
    action: ReactNode;
}

export function FloatingHeader({ title, isOpaque, action }: FloatingHeaderProps): ReactElement {
    const styles = useStyles();

    return (
        <View style={[styles.header, isOpaque ? styles.opaque : styles.transparent]}>
            <IconButton variant="overlay" icon="arrow-left" label="Back" onPress={navigateBack} />
            {isOpaque && (
                <Text variant="title" color="onHeader" numberOfLines={1} style={styles.title}>
                    {title}
                </Text>
            )}
            {action}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    header: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        zIndex: 1,
        height: FLOATING_HEADER_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: spacing.md,
    },
    opaque: { backgroundColor: colors.header },
    transparent: { pointerEvents: 'box-none' },
    title: { flex: 1 },
}));
