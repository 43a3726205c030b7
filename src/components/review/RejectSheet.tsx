import { type ReactElement, useState } from 'react';

import { MAX_NOTE_LENGTH } from '../../domain';
import { Button, Checkbox, ChoiceCards, InlineError, Sheet, TextField } from '../common';

/** `label` is for the reviewer; `text` is what the family reads. */
const PRESETS = [
    {
        label: "Landing pin doesn't match",
        text: "The landing pin doesn't match where the ball came down. Measure without the roll.",
    },
    { label: 'Home plate pin is off', text: "The home plate pin isn't on home plate." },
    { label: "Media doesn't show it", text: "The photos or video don't show this home run." },
    { label: "Media can't be public", text: "The photos or video show something that we can't publish." },
    { label: 'Wrong division or details', text: "The division, date or ballpark doesn't look right." },
    { label: 'Duplicate', text: 'This home run has already been submitted.' },
    { label: 'Something else', text: '' },
];

const OPTIONS = PRESETS.map(({ label, text }) => ({ value: text, label }));
const MAX_NOTE_INPUT_LENGTH = MAX_NOTE_LENGTH - Math.max(...PRESETS.map(({ text }) => text.length)) - 1;

interface RejectSheetProps {
    visible: boolean;
    onClose: () => void;
    onReject: (reason: string, suspendAccount: boolean) => void;
}

/** Keeps its input while closed, so that a failed rejection can be sent again. */
export function RejectSheet({ visible, onClose, onReject }: RejectSheetProps): ReactElement {
    const [presetText, setPresetText] = useState<string | null>(null);
    const [note, setNote] = useState('');
    const [suspendAccount, setSuspendAccount] = useState(false);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const reason = `${presetText ?? ''} ${note.trim()}`.trim();
    const isMissing = wasSubmitted && !reason;

    function submitReason(): void {
        setWasSubmitted(true);
        if (reason) onReject(reason, suspendAccount);
    }

    return (
        <Sheet
            visible={visible}
            title="Why reject it?"
            onClose={onClose}
            footer={
                <>
                    {isMissing && <InlineError message="Choose a reason or write your own." />}
                    <Button variant="dangerFilled" label="Reject home run" onPress={submitReason} />
                </>
            }
        >
            <ChoiceCards label="Reason" hideLabel options={OPTIONS} value={presetText} onChange={setPresetText} />
            <Checkbox label="Also suspend this account" checked={suspendAccount} onChange={setSuspendAccount} />
            <TextField
                label="Note to the family"
                hint={presetText ? `Follows: “${presetText}”` : 'They will read this and can fix and resubmit.'}
                value={note}
                onChangeText={setNote}
                maxLength={MAX_NOTE_INPUT_LENGTH}
                multiline
            />
        </Sheet>
    );
}
