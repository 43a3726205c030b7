import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, type ScrollView, type ScrollViewProps, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../styles';
import { FormScrollView } from './FormScrollView';

interface ScreenProps {
    header?: ReactNode;
    /** Pinned below the content and above the keyboard; usually an `ActionBar`. */
    footer?: ReactNode;
    /** Wraps the children in a scroll view with the screen padding and a 16 pt gap. */
    scroll?: boolean;
    scrollRef?: Ref<ScrollView>;
    refreshControl?: ScrollViewProps['refreshControl'];
    contentStyle?: StyleProp<ViewStyle>;
    children: ReactNode;
}

export function Screen({
    header,
    footer,
    scroll = false,
    scrollRef,
    refreshControl,
    contentStyle,
    children,
}: ScreenProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);

    // Android draws edge to edge and does not resize the window, so both platforms need the padding behavior.
    // The keyboard covers the bottom inset, which the negative offset takes back.
    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
            {header}
            {scroll ? (
                <FormScrollView
                    ref={scrollRef}

                    refreshControl={refreshControl}
                    contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentStyle]}
                >
                    {children}
                </FormScrollView>
            ) : (
                <View style={[styles.content, contentStyle]}>{children}</View>
            )}
            {footer}
        </KeyboardAvoidingView>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flex: 1 },
    scrollContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
}));
