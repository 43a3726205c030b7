import { type ReactElement, useState } from 'react';

import { MAX_NOTE_LENGTH, REPORT_REASONS, type ReportReason, type ReportTargetType } from '../../domain';
import { useBlockPlayerMutation, useCreateReportMutation } from '../../state/api';
import { getErrorText } from '../../utils/errorText';
import { Banner, Button, ChoiceCards, InlineError, ListRow, Card, Sheet, TextField } from '../common';

const REASON_TEXTS: Record<ReportReason, { label: string; description: string }> = {
    'wrong distance': { label: 'Wrong distance', description: "The pins don't match where the ball landed." },
    inappropriate: { label: 'Inappropriate', description: "It doesn't belong in an app about children." },
    identity: { label: 'Identity or privacy', description: 'Wrong child, private details or no permission.' },
    other: { label: 'Something else', description: 'Tell us in the note.' },
};
const REASON_OPTIONS = REPORT_REASONS.map((value) => ({ value, ...REASON_TEXTS[value] }));

export interface ReportTarget {
    targetType: ReportTargetType;
    targetId: string;
    /** Completes the title "Report this ...". */
    noun: string;
    /** The player whom the sheet offers to block. */
    player: { id: string; displayName: string };
}

interface ReportSheetProps {
    target: ReportTarget;
    visible: boolean;
    onClose: () => void;
}

/** Keeps the reason and the note while it is mounted, so that closing it by accident loses nothing. */
export function ReportSheet({ target, visible, onClose }: ReportSheetProps): ReactElement {
    const { targetType, targetId, noun, player } = target;
    const [reason, setReason] = useState<ReportReason>();
    const [note, setNote] = useState('');
    const [isReasonMissing, setIsReasonMissing] = useState(false);
    const [createReport, report] = useCreateReportMutation();
    const [blockPlayer, block] = useBlockPlayerMutation();

    function sendReport(): void {
        setIsReasonMissing(!reason);
        if (reason) {
            void createReport({ reportInput: { targetType, targetId, reason, note: note.trim() || undefined } });
        }
    }

    function selectReason(value: ReportReason): void {
        setReason(value);
        setIsReasonMissing(false);
    }

    async function blockAndClose(): Promise<void> {
        const { error } = await blockPlayer({ id: player.id });
        if (!error) {
            onClose();
        }
    }

    const requestError = block.error ?? report.error;
    const errorText = isReasonMissing ? 'Choose a reason.' : requestError && getErrorText(requestError);
    const footer = (
        <>
            {!!errorText && <InlineError message={errorText} />}
            {report.isSuccess ? (
                <Button label="Done" onPress={onClose} />
            ) : (
                <Button label="Send report" busy={report.isLoading} onPress={sendReport} />
            )}
        </>
    );

    return (
        <Sheet visible={visible} title={report.isSuccess ? 'Report sent' : `Report this ${noun}`} onClose={onClose} footer={footer}>
            {report.isSuccess ? (
                <Banner
                    tone="success"
                    title="Thank you."
                    message="A reviewer will take a look. The family won't see who reported it."
                />
            ) : (
                <>
                    <ChoiceCards label="Reason" hideLabel options={REASON_OPTIONS} value={reason} onChange={selectReason} />
                    <TextField label="Note (optional)" multiline maxLength={MAX_NOTE_LENGTH} value={note} onChangeText={setNote} />
                </>
            )}
            <Card flush>
                <ListRow
                    destructive
                    icon="cancel"
                    title={`Block ${player.displayName}`}
                    subtitle="Hides this player for you only. You can undo it."
                    trailing={null}
                    onPress={blockAndClose}
                />
            </Card>
        </Sheet>
    );
}
