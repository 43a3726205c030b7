import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../adapters';
import type { DraftMedia } from '../../state/drafts/draftSchema';
import { createThemedStyles, radius } from '../../styles';
import { Icon } from '../common';
import { MediaThumbnail } from '../media/MediaThumbnail';

function LocalPhoto({ fileName }: { fileName: string }): ReactElement {
    const { fileStore } = useAdapters();
    const [uri, setUri] = useState<string | null>(null);

    useEffect(() => {
        void fileStore.getFileUri(fileName).then(setUri);
    }, [fileName, fileStore]);

    return <Image source={uri} accessibilityLabel="" cachePolicy="memory" contentFit="cover" style={StyleSheet.absoluteFill} />;
}

/** A photo comes from the phone, so that it shows offline. A video has a poster only once the server has made one. */
export function DraftThumbnail({ item, size }: { item: DraftMedia | undefined; size: number }): ReactElement {
    const styles = useStyles();
    const dimensions = { width: size, height: size };
    const photoName = item?.kind === 'photo' ? item.file?.name : undefined;

    if (!photoName && item?.upload.status === 'ready') {
        return <MediaThumbnail media={{ id: item.upload.mediaId, kind: item.kind }} style={dimensions} />;
    }
    const mediaIcon = item?.kind === 'video' ? 'video' : 'image';
    return (
        <View aria-hidden style={[styles.frame, dimensions]}>
            <Icon name={item ? mediaIcon : 'baseball'} size={size / 2} color="accent" />
            {!!photoName && <LocalPhoto key={photoName} fileName={photoName} />}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radius.md,
        backgroundColor: colors.avatar,
    },
}));
