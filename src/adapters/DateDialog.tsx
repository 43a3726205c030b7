import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Dialog, Portal } from 'react-native-paper';

import { radius, spacing } from '../styles';

interface DateDialogProps {
    onConfirm: () => void;
    onDismiss: () => void;
    children: ReactNode;
}

/** The modal around a calendar that has no dialog of its own. */
export function DateDialog({ onConfirm, onDismiss, children }: DateDialogProps): ReactElement {
    return (
        <Portal>
            <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
                {/* Dialog overwrites the style of its first child. */}
                <View>{children}</View>
                <Dialog.Actions>
                    <Button onPress={onDismiss} contentStyle={styles.button}>
                        Cancel
                    </Button>
                    <Button onPress={onConfirm} contentStyle={styles.button}>
                        Done
                    </Button>
                </Dialog.Actions>
            </Dialog>
        </Portal>
    );
}

const styles = StyleSheet.create({
    dialog: { alignSelf: 'center', marginHorizontal: 0, borderRadius: radius.lg },
    button: { padding: spacing.xs },
});
