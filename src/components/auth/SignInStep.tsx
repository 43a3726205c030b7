import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../styles';
import { ActionBar, BackHeader, Screen, Text } from '../common';

interface SignInStepProps {
    title: string;
    message: string;
    onBack?: () => void;
    actions: ReactNode;
    children: ReactNode;
}

/** The layout of each sign-in screen. The navy introduction scrolls, which leaves room for the keyboard on a small phone. */
export function SignInStep({ title, message, onBack, actions, children }: SignInStepProps): ReactElement {
    const styles = useStyles();

    return (
        <Screen scroll header={<BackHeader onBack={onBack} />} footer={<ActionBar>{actions}</ActionBar>}>
            <View style={styles.introduction}>
                <View style={styles.overscroll} />
                <Text role="heading" variant="display" color="onHeader" uppercase>
                    {title}
                </Text>
                <Text color="onHeaderMuted">{message}</Text>
            </View>
            {children}
        </Screen>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    introduction: {
        gap: spacing.xs,
        margin: -spacing.lg,
        marginBottom: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.xl,
        backgroundColor: colors.header,
    },
    // Fills the gap that opens below the header when iOS bounces the scroll view.
    overscroll: { position: 'absolute', top: -600, right: 0, left: 0, height: 600, backgroundColor: colors.header },
}));
