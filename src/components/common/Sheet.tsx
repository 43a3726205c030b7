import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing } from '../../styles';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
    visible: boolean;
    title: string;
    /** Called by the close button, a tap on the backdrop and Android's back button. */
    onClose: () => void;
    /** Pinned below the scrolling children. */
    footer?: ReactNode;
    children: ReactNode;
}

/** A native modal. It covers toasts and confirmations, so close it before showing either. */
export function Sheet({ visible, ...props }: SheetProps): ReactElement {
    return (
        <Modal
            visible={visible}
            aria-label={props.title}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            onRequestClose={props.onClose}
        >
            <SafeAreaProvider>
                <SheetContent {...props} />
            </SafeAreaProvider>
        </Modal>
    );
}

function SheetContent({ title, onClose, footer, children }: Omit<SheetProps, 'visible'>): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isMotionReduced = useReducedMotion();

    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.backdrop}>
            <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
            <Animated.View
                onAccessibilityEscape={onClose}
                style={[
                    styles.sheet,
                    { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom },
                    !isMotionReduced && animations.slideIn,
                ]}
            >
                <View style={styles.header}>
                    <Text role="heading" variant="title" uppercase style={styles.title}>
                        {title}
                    </Text>
                    <IconButton icon="close" label="Close" onPress={onClose} />
                </View>
                <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
                {footer && <View style={styles.footer}>{footer}</View>}
            </Animated.View>
        </KeyboardAvoidingView>
    );
}

const animations = css.create({
    slideIn: {
        animationName: css.keyframes({ from: { transform: [{ translateY: 64 }] }, to: { transform: [{ translateY: 0 }] } }),
        animationDuration: 240,
        animationTimingFunction: 'ease-out',
    },
});

const useStyles = createThemedStyles(({ colors }) => ({
    backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
    sheet: {
        flexShrink: 1,
        backgroundColor: colors.background,
        borderTopWidth: 1,
        borderColor: colors.outline,
        borderTopLeftRadius: radius.xl,
        borderTopRightRadius: radius.xl,
    },
    header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg, paddingTop: spacing.md },
    title: { flex: 1 },
    content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.outline,
    },
}));
