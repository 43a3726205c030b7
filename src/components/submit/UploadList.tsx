import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DraftMedia, UploadState } from '../../state/drafts/draftSchema';
import { selectProgress } from '../../state/drafts/draftsSlice';
import { useAppSelector } from '../../state/hooks';
import { selectIsOnline } from '../../state/network/networkSlice';
import { createThemedStyles, radius, spacing } from '../../styles';
import { Button, Card, Divider, IconButton, InlineError, Text, Touchable } from '../common';
import { MediaViewer } from '../media/MediaViewer';
import { getDraftErrorText } from './draftText';
import { DraftThumbnail } from './DraftThumbnail';
import { StatusLine } from './StatusLine';

const THUMBNAIL_SIZE = 64;

interface UploadActions {
    onRetry?: (item: DraftMedia) => void;
    onRemove?: (item: DraftMedia) => void;
}

function getProgressText(upload: UploadState, percent: number): string {
    if (upload.status === 'compressing') return `Making it smaller, ${percent}%`;
    if (upload.status === 'processing') return 'Getting it ready';
    if (upload.status === 'uploading' && upload.failureCount > 0) return `Trying again, ${percent}%`;
    return percent > 0 ? `Uploading, ${percent}%` : 'Waiting to upload';
}

function UploadStatus({ item: { id, upload }, name }: { item: DraftMedia; name: string }): ReactElement {
    const themedStyles = useStyles();
    const isOnline = useAppSelector(selectIsOnline);
    const fraction = useAppSelector((state) => selectProgress(state, id));
    const percent = upload.status === 'processing' ? 100 : Math.round(fraction * 100);

    if (upload.status === 'ready') return <StatusLine icon="check-circle" color="verified" text="Uploaded" />;
    if (upload.status === 'failed') return <InlineError message={getDraftErrorText(upload.code)} />;
    if (!isOnline && upload.status !== 'compressing') return <StatusLine icon="cloud-off-outline" text="Waiting for signal" />;
    return (
        <>
            <Text variant="caption" color="textMuted">
                {getProgressText(upload, percent)}
            </Text>
            <View
                accessible
                role="progressbar"
                aria-label={name}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                style={themedStyles.track}
            >
                <View style={[themedStyles.fill, { width: `${percent}%` }]} />
            </View>
        </>
    );
}

function UploadRow({ item, name, onRetry, onRemove }: UploadActions & { item: DraftMedia; name: string }): ReactElement {
    const [isViewing, setIsViewing] = useState(false);
    const { upload, kind } = item;
    const showsFailureActions = upload.status === 'failed' && onRetry && onRemove;

    return (
        <View style={styles.item}>
            <View style={styles.row}>
                <Touchable label={`View ${name}`} disabled={upload.status !== 'ready'} onPress={() => setIsViewing(true)}>
                    <DraftThumbnail item={item} size={THUMBNAIL_SIZE} />
                </Touchable>
                <View style={styles.details}>
                    <Text variant="bodyStrong">{upload.status === 'failed' ? `${name} didn't upload` : name}</Text>
                    <UploadStatus item={item} name={name} />
                </View>
                {onRemove && !showsFailureActions && (
                    <IconButton icon="close" label={`Remove ${name}`} onPress={() => onRemove(item)} />
                )}
            </View>
            {showsFailureActions && (
                <View style={styles.row}>
                    <Button
                        variant="secondary"
                        icon="refresh"
                        label="Retry"
                        accessibilityLabel={`Retry ${name}`}
                        onPress={() => onRetry(item)}
                        style={styles.action}
                    />
                    <Button
                        variant="danger"
                        label="Remove"
                        accessibilityLabel={`Remove ${name}`}
                        onPress={() => onRemove(item)}
                        style={styles.action}
                    />
                </View>
            )}
            {isViewing && upload.status === 'ready' && (
                <MediaViewer items={[{ id: upload.mediaId, kind }]} initialIndex={0} onClose={() => setIsViewing(false)} />
            )}
        </View>
    );
}

export function UploadList({ media, ...actions }: UploadActions & { media: DraftMedia[] }): ReactElement {
    return (
        <Card flush>
            {media.map((item, index) => (
                <Fragment key={item.id}>
                    {index > 0 && <Divider />}
                    <UploadRow item={item} name={item.kind === 'video' ? 'Video' : `Photo ${index + 1}`} {...actions} />
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    item: { gap: spacing.md, padding: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    details: { flex: 1, gap: spacing.xs },
    action: { flex: 1 },
});

const useStyles = createThemedStyles(({ colors }) => ({
    track: { height: 6, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.skeleton },
    fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.selected },
}));
