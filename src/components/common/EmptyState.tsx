import { type ReactElement, type ReactNode, useState } from 'react';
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

/** Fills and centers in its parent, and scrolls when it does not fit. The artwork gives way to keep the action on screen. */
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
    const [viewportHeight, setViewportHeight] = useState(Infinity);
    const [artworkHeight, setArtworkHeight] = useState(0);
    const [textHeight, setTextHeight] = useState(0);
    const hasRoomForArtwork = !action || artworkHeight + textHeight + spacing.lg <= viewportHeight;

    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            contentContainerStyle={styles.container}
        >
            {hasRoomForArtwork && (
                <View
                    aria-hidden
                    onLayout={({ nativeEvent }) => setArtworkHeight(nativeEvent.layout.height)}
                    style={styles.artwork}
                >
                    {artwork}
                    {!artwork && icon && (
                        <View style={styles.disc}>
                            <Icon name={icon} size={44} color="accent" />
                        </View>
                    )}
                </View>
            )}
            <View onLayout={({ nativeEvent }) => setTextHeight(nativeEvent.layout.height)} style={styles.text}>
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
            </View>
        </ScrollView>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: spacing.lg,
    },
    artwork: { paddingBottom: spacing.lg },
    text: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm },
    disc: { padding: spacing.xl, borderRadius: radius.pill, backgroundColor: colors.avatar },
    message: { maxWidth: 320 },
    actions: { width: '100%', maxWidth: 320, gap: spacing.xs, marginTop: spacing.md },
}));
