import { createContext, type ReactElement, type ReactNode, use, useCallback, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, radius, spacing } from '../../styles';
import { Button } from './Button';
import { Text } from './Text';

const MAX_DIALOG_WIDTH = 380;

interface ConfirmOptions {
    title: string;
    /** For a destructive action, names what is lost. */
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

// Paper's Modal is an ordinary view. iOS cannot present a native modal while a sheet is still closing.
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
    const styles = useStyles();
    const { width, height } = useWindowDimensions();
    const dialogSize = { width: Math.min(MAX_DIALOG_WIDTH, width - 2 * spacing.xl), maxHeight: height * 0.85 };
    const [request, setRequest] = useState<ConfirmOptions & { resolve: (isConfirmed: boolean) => void }>();
    const [isVisible, setIsVisible] = useState(false);
    useAnnouncement(isVisible ? request?.title : undefined);

    const confirm = useCallback<Confirm>((options) => {
        Keyboard.dismiss();
        setIsVisible(true);
        return new Promise((resolve) => setRequest({ ...options, resolve }));
    }, []);

    function settleRequest(isConfirmed: boolean): void {
        setIsVisible(false);
        request?.resolve(isConfirmed);
    }

    return (
        <ConfirmContext value={confirm}>
            {/* Fabric would flatten this view while the dialog is closed, and reattach every native screen on each change. */}
            <View
                collapsable={false}
                importantForAccessibility={isVisible ? 'no-hide-descendants' : 'auto'}
                style={StyleSheet.absoluteFill}
            >
                {children}
            </View>
            {request && (
                <Modal
                    visible={isVisible}
                    onDismiss={() => settleRequest(false)}
                    contentContainerStyle={[styles.dialog, dialogSize]}
                >
                    <View role="alertdialog" aria-label={request.title} style={styles.content}>
                        <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.text}>
                            <Text role="heading" variant="heading">
                                {request.title}
                            </Text>
                            <Text color="textMuted">{request.message}</Text>
                        </ScrollView>
                        <Button
                            label={request.confirmLabel}
                            variant={request.destructive ? 'dangerFilled' : 'primary'}
                            onPress={() => settleRequest(true)}
                        />
                        <Button label={request.cancelLabel ?? 'Cancel'} variant="secondary" onPress={() => settleRequest(false)} />
                    </View>
                </Modal>
            )}
        </ConfirmContext>
    );
}

/** Returns a function that opens the dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
    const confirm = use(ConfirmContext);
    if (!confirm) {
        throw new Error('useConfirm requires a ConfirmProvider ancestor');
    }
    return confirm;
}

const useStyles = createThemedStyles(({ colors }) => ({
    dialog: {
        alignSelf: 'center',
        backgroundColor: colors.surface,
        borderRadius: radius.xl,
    },
    content: { flexShrink: 1, gap: spacing.sm, padding: spacing.xl },
    text: { gap: spacing.sm, paddingBottom: spacing.md },
}));
