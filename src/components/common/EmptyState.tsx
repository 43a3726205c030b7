import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../styles';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
    artwork?: ReactNode;
    /** Drawn on a navy disc when there is no `artwork`. */
    icon?: IconName;
    title: string;
    /** Set when the title contains a name. */
    preserveCase?: boolean;
    message?: string;
    action?: ButtonProps;
    secondaryAction?: ButtonProps;
}

/** Fills and centers in its parent, and scrolls when it does not fit. */
export function EmptyState({
    artwork,
    icon,
    title,
    preserveCase,
    message,
    action,
    secondaryAction,
}: EmptyStateProps): ReactElement {
    const styles = useStyles();

    return (
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} contentContainerStyle={styles.container}>
            <View aria-hidden style={styles.artwork}>
                {artwork}
                {!artwork && icon && (
                    <View style={styles.disc}>
                        <Icon name={icon} size={44} color="accent" />
                    </View>
                )}
            </View>
            <Text role="heading" variant="heading" align="center" uppercase={!preserveCase}>
                {title}
            </Text>
            {!!message && (
                <Text color="textMuted" align="center" style={styles.message}>
                    {message}
                </Text>
            )}
            <View style={styles.actions}>
                {action && <Button {...action} />}
                {secondaryAction && <Button variant="text" {...secondaryAction} />}
            </View>
        </ScrollView>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.lg,
    },
    artwork: { marginBottom: spacing.md },
    disc: { padding: spacing.xl, borderRadius: radius.pill, backgroundColor: colors.avatar },
    message: { maxWidth: 340 },
    actions: { width: '100%', maxWidth: 340, gap: spacing.xs, marginTop: spacing.md },
}));
