import type { ReactElement } from 'react';

import { useAdapters } from '../../../adapters';
import { Banner, Button, IconText, Text, useConfirm } from '../../../components/common';
import { getDraftErrorText } from '../../../components/submit/draftText';
import { MediaSources } from '../../../components/submit/MediaSources';
import { UploadList } from '../../../components/submit/UploadList';
import { MAX_PHOTO_COUNT, MAX_VIDEO_DURATION_S } from '../../../domain';
import { getPickOptions, removeMedia, restartUpload } from '../../../state/drafts/draftMedia';
import { hasFailedUpload } from '../../../state/drafts/draftRules';
import type { DraftMedia } from '../../../state/drafts/draftSchema';
import { useAppDispatch } from '../../../state/hooks';
import { StepScreen } from '../StepScreen';
import type { StepProps } from '../useDraftFlow';
import { type PickProblem, useMediaPicking } from './useMediaPicking';

function PickProblemBanner({ problem }: { problem: PickProblem }): ReactElement {
    const { system } = useAdapters();

    if (problem.type === 'rejected') return <Banner tone="warning" title="Not added." message={getDraftErrorText(problem.code)} />;
    if (problem.type === 'failed')
        return <Banner tone="warning" title="That didn't work." message="Try again, or choose from Files." />;
    return (
        <Banner
            tone="warning"
            title={problem.source === 'library' ? 'Photo access is off.' : 'Camera access is off.'}
            message="Allow it in Settings, or choose from Files."
            action={{ label: 'Open Settings', onPress: system.openSettings }}
        />
    );
}

function getGuidance(media: DraftMedia[]): string {
    if (hasFailedUpload({ media })) return 'Retry or remove the failed upload to continue.';
    if (media.some(({ upload }) => upload.status !== 'ready')) return "No need to wait. We'll keep uploading while you finish.";
    return `Add up to ${MAX_PHOTO_COUNT} photos, or one video of up to ${MAX_VIDEO_DURATION_S} seconds.`;
}

export function MediaStep({ draft, flow }: StepProps): ReactElement {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const { isPicking, problem, pickMedia } = useMediaPicking(draft.id);
    const pickOptions = getPickOptions(draft.media);
    const isComplete = draft.media.length > 0 && !hasFailedUpload(draft);

    // The camera does not save to the library, so the draft can hold the only copy.
    async function confirmRemoval(item: DraftMedia): Promise<void> {
        const isConfirmed = await confirm({
            title: `Remove this ${item.kind}?`,
            message: "If you took it in Big Fly, it isn't saved anywhere else.",
            confirmLabel: 'Remove',
            destructive: true,
        });
        if (isConfirmed) await dispatch(removeMedia(draft.id, item));
    }

    const nextButton = <Button label={flow.nextLabel} busy={isPicking} disabled={!isComplete} onPress={flow.goNext} />;
    return (
        <StepScreen draft={draft} flow={flow} title="Show the swing" actions={nextButton}>
            <Text color="textMuted">{getGuidance(draft.media)}</Text>
            {problem && <PickProblemBanner problem={problem} />}
            {draft.media.length > 0 && (
                <UploadList
                    media={draft.media}
                    onRetry={(item) => dispatch(restartUpload(draft.id, item))}
                    onRemove={confirmRemoval}
                />
            )}
            {pickOptions && (
                <MediaSources
                    allowsVideo={pickOptions.kinds.includes('video')}
                    isBusy={isPicking}
                    onSelect={(source) => pickMedia(source, pickOptions)}
                />
            )}
            <IconText icon="shield-check-outline">We remove location data, and nothing is public until it is reviewed.</IconText>
        </StepScreen>
    );
}
