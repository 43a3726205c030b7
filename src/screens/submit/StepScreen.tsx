import type { ReactElement, ReactNode } from 'react';

import { ActionBar, Banner, Screen } from '../../components/common';
import { getDraftErrorText } from '../../components/submit/draftText';
import { StepHeader } from '../../components/submit/StepHeader';
import { StorageNotice } from '../../components/submit/StorageNotice';
import { useDraftDiscard } from '../../components/submit/useDraftDiscard';
import type { Draft } from '../../state/drafts/draftSchema';
import { closeFlow, type StepProps } from './useDraftFlow';

interface StepScreenProps extends StepProps {
    title: string;
    /** The buttons below the scrolling content. A step without them lays itself out. */
    actions?: ReactNode;
    children: ReactNode;
}

/** The home run under edit was reviewed or deleted meanwhile, so no change to the draft can help. */
const FINAL_CODES = ['home_run_not_editable', 'not_found'];

function RefusalBanner({ draft, code }: { draft: Draft; code: string }): ReactElement {
    const confirmDiscard = useDraftDiscard(draft);
    const action = FINAL_CODES.includes(code) ? { label: 'Discard my changes', onPress: confirmDiscard } : undefined;
    return <Banner fullWidth tone="danger" title="Not sent." message={getDraftErrorText(code)} action={action} />;
}

export function StepScreen({ draft, flow, title, actions, children }: StepScreenProps): ReactElement {
    const header = (
        <>
            <StepHeader step={draft.step} title={title} onBack={flow.goBack} onClose={closeFlow} />
            <StorageNotice />
            {draft.send.status === 'refused' && <RefusalBanner draft={draft} code={draft.send.code} />}
        </>
    );

    return (
        <Screen header={header} scroll={!!actions} footer={actions && <ActionBar>{actions}</ActionBar>}>
            {children}
        </Screen>
    );
}
