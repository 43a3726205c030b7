import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, spacing, useIsTextLarge } from '../../styles';
import { ActionBar, BackHeader, Icon, Screen, Text } from '../common';

// Below this window height, or with large text, the large introduction would push the input behind the keyboard.
const MIN_HEIGHT_FOR_INTRODUCTION = 700;

interface SignInStepProps {
    title: string;
    message: string;
    onBack?: () => void;
    actions: ReactNode;
    children: ReactNode;
}

export function SignInStep({ title, message, onBack, actions, children }: SignInStepProps): ReactElement {
    const styles = useStyles();
    const { height } = useWindowDimensions();
    const isCompact = useIsTextLarge() || height < MIN_HEIGHT_FOR_INTRODUCTION;
    const wordmark = (
        <View aria-hidden style={styles.wordmark}>
            <Icon name="baseball" size={22} color="accent" />
            <Text variant="stat" color="onHeader" uppercase>
                Big Fly
            </Text>
        </View>
    );
    const header = isCompact ? <BackHeader title={title} onBack={onBack} /> : <BackHeader actions={wordmark} onBack={onBack} />;

    return (
        <Screen scroll header={header} footer={<ActionBar>{actions}</ActionBar>}>
            {isCompact ? (
                <Text variant="bodySmall" color="textMuted">
                    {message}
                </Text>
            ) : (
                <View style={styles.introduction}>
                    <View style={styles.overscroll} />
                    <Text role="heading" variant="display" color="onHeader" uppercase>
                        {title}
                    </Text>
                    <Text color="onHeaderMuted">{message}</Text>
                </View>
            )}
            {children}
        </Screen>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.xs },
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
