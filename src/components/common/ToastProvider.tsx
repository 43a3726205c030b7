import { createContext, type ReactElement, type ReactNode, use, useCallback, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';

// Clears an action bar that sits on the tab bar.
const BOTTOM_OFFSET = 124;
const DURATION_MS = 4000;
const LONG_DURATION_MS = 7000;

interface ToastOptions {
    tone?: 'success' | 'danger';
    action?: { label: string; onPress: () => void };
}

type ShowToast = (message: string, options?: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
    const [toast, setToast] = useState<ToastOptions & { id: number; message: string; isVisible: boolean }>();
    useAnnouncement(toast?.isVisible ? toast.message : undefined);

    const showToast = useCallback<ShowToast>((message, options) => {
        setToast((previous) => ({ ...options, message, id: (previous?.id ?? 0) + 1, isVisible: true }));
    }, []);
    const hideToast = useCallback(() => setToast((current) => current && { ...current, isVisible: false }), []);
    const isError = toast?.tone === 'danger';

    return (
        <ToastContext value={showToast}>
            {children}
            {toast && (
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[StyleSheet.absoluteFill, toast.action ? styles.interactive : styles.inert]}
                >
                    <Snackbar
                        key={toast.id}
                        visible={toast.isVisible}
                        action={toast.action}
                        duration={isError || toast.action ? LONG_DURATION_MS : DURATION_MS}
                        onDismiss={hideToast}
                        wrapperStyle={styles.wrapper}
                        style={styles.toast}
                    >
                        <View style={styles.content}>
                            <Icon
                                name={isError ? 'alert-circle' : 'check-circle'}
                                size={20}
                                color={isError ? 'accent' : 'onHeaderVerified'}
                            />
                            <Text variant="bodySmall" color="onHeader" style={styles.message}>
                                {toast.message}
                            </Text>
                        </View>
                    </Snackbar>
                </KeyboardAvoidingView>
            )}
        </ToastContext>
    );
}

export function useToast(): ShowToast {
    const showToast = use(ToastContext);
    if (!showToast) {
        throw new Error('useToast requires a ToastProvider ancestor');
    }
    return showToast;
}

const styles = StyleSheet.create({
    interactive: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
    inert: { justifyContent: 'flex-end', pointerEvents: 'none' },
    wrapper: { position: 'relative', marginBottom: BOTTOM_OFFSET },
    toast: { marginHorizontal: spacing.lg, borderRadius: radius.md },
    content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    message: { flex: 1 },
});
