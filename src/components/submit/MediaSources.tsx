import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, DISABLED_OPACITY, radius, spacing } from '../../styles';
import { Icon, type IconName, Text, Touchable } from '../common';

export type MediaSource = 'photoCamera' | 'videoCamera' | 'library' | 'files';

const SOURCES: { source: MediaSource; label: string; icon: IconName }[] = [
    { source: 'library', label: 'Photo library', icon: 'image-multiple' },
    { source: 'files', label: 'Files', icon: 'folder' },
    { source: 'photoCamera', label: 'Take a photo', icon: 'camera' },
    { source: 'videoCamera', label: 'Record a video', icon: 'video' },
];

interface MediaSourcesProps {
    allowsVideo: boolean;
    isBusy: boolean;
    onSelect: (source: MediaSource) => void;
}

export function MediaSources({ allowsVideo, isBusy, onSelect }: MediaSourcesProps): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.grid}>
            {SOURCES.map(({ source, label, icon }) => {
                const isDisabled = isBusy || (source === 'videoCamera' && !allowsVideo);
                return (
                    <Touchable
                        key={source}
                        label={label}
                        disabled={isDisabled}
                        onPress={() => onSelect(source)}
                        style={[styles.tile, isDisabled && styles.disabled]}
                    >
                        <View style={styles.disc}>
                            <Icon name={icon} color="accent" />
                        </View>
                        <Text variant="label" align="center">
                            {label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    tile: {
        flexGrow: 1,
        flexBasis: '40%',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.lg,
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.lg,
    },
    disc: { padding: spacing.md, borderRadius: radius.pill, backgroundColor: colors.avatar },
    disabled: { opacity: DISABLED_OPACITY },
}));
