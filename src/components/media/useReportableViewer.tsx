import { type ReactNode, useState } from 'react';

import { useOwnPlayer } from '../../hooks/useOwnPlayer';
import { useAppSelector } from '../../state/hooks';
import { selectAccount } from '../../state/session/accountSlice';
import { IconButton } from '../common';
import type { ReportTarget } from '../safety/ReportSheet';
import { useReportSheet } from '../safety/useReportSheet';
import { MediaViewer, type ViewerItem } from './MediaViewer';

interface ReportableViewerOptions<Item> {
    items: readonly Item[];
    player: ReportTarget['player'];
    renderFooter?: (item: Item, closeViewer: () => void) => ReactNode;
}

interface ReportableViewer<Item> {
    openViewer: (index: number) => void;
    /** Renders nothing for the account's own player. */
    renderReportButton: (item: Item) => ReactNode;
    /** The viewer and the report sheet. Render it anywhere in the screen. */
    modals: ReactNode;
}

/** The full-screen viewer for a player's public media, with a report button on each item. */
export function useReportableViewer<Item extends ViewerItem>(options: ReportableViewerOptions<Item>): ReportableViewer<Item> {
    const { items, player, renderFooter } = options;
    const isSignedIn = useAppSelector(selectAccount) !== null;
    const canReport = useOwnPlayer(player.id) === undefined;
    const { openReport, reportSheet } = useReportSheet();
    const [initialIndex, setInitialIndex] = useState<number | null>(null);
    const closeViewer = (): void => setInitialIndex(null);

    function reportItem({ id, kind }: Item): void {
        // The sign-in screen would open beneath the viewer.
        if (!isSignedIn) closeViewer();
        openReport({ targetType: 'media', targetId: id, noun: kind, player });
    }

    const renderReportButton = (item: Item): ReactNode =>
        canReport && (
            <IconButton variant="overlay" icon="flag-outline" label={`Report this ${item.kind}`} onPress={() => reportItem(item)} />
        );

    const viewer = initialIndex !== null && (
        <MediaViewer
            items={items}
            initialIndex={initialIndex}
            onClose={closeViewer}
            renderAction={renderReportButton}
            renderFooter={(item) => renderFooter?.(item, closeViewer)}
        >
            {reportSheet}
        </MediaViewer>
    );

    return { openViewer: setInitialIndex, renderReportButton, modals: viewer || reportSheet };
}
