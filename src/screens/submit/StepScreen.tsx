import type { ReactElement, ReactNode } from 'react';

import { ActionBar, Banner, Screen } from '../../components/common';
import { getDraftErrorText } from '../../components/submit/draftText';
import { StepHeader } from '../../components/submit/StepHeader';
import { StorageNotice } from '../../components/submit/StorageNotice';
import { closeFlow, type StepProps } from './useDraftFlow';

interface StepScreenProps extends StepProps {
    title: string;
    /** The buttons below the scrolling content. A step without them lays itself out. */
    actions?: ReactNode;
    children: ReactNode;
}

export function StepScreen({ draft, flow, title, actions, children }: StepScreenProps): ReactElement {
    const header = (
        <>
            <StepHeader step={draft.step} title={title} onBack={flow.goBack} onClose={closeFlow} />
            <StorageNotice />
            {draft.send.status === 'refused' && (
                <Banner fullWidth tone="danger" title="Not sent." message={getDraftErrorText(draft.send.code)} />
            )}
        </>
    );

    return (
        <Screen header={header} scroll={!!actions} footer={actions && <ActionBar>{actions}</ActionBar>}>
            {children}
        </Screen>
    );
}
