import { type ReactNode, useState } from 'react';

import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { ReportSheet, type ReportTarget } from './ReportSheet';

interface ReportSheetControls {
    /** Opens the sheet, after sign-in for a guest. */
    openReport: (target: ReportTarget) => void;
    /** Render it anywhere in the screen. */
    reportSheet: ReactNode;
}

export function useReportSheet(): ReportSheetControls {
    const requireSignIn = useRequireSignIn();
    const [target, setTarget] = useState<ReportTarget>();
    const [isVisible, setIsVisible] = useState(false);

    function openReport(newTarget: ReportTarget): void {
        requireSignIn(() => {
            setTarget(newTarget);
            setIsVisible(true);
        });
    }

    return {
        openReport,
        reportSheet: target && (
            <ReportSheet key={target.targetId} target={target} visible={isVisible} onClose={() => setIsVisible(false)} />
        ),
    };
}
