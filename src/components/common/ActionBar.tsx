import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../styles';

/** Holds a screen's main action within reach of the thumb, clear of the home indicator. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
    bar: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
        backgroundColor: colors.surface,
        borderTopWidth: 1,
        borderTopColor: colors.outline,
    },
}));
