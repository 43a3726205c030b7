import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { DistanceHero } from '../../components/artwork/DistanceHero';
import { ActionBar, BackHeader, Button, Distance, Screen, Text } from '../../components/common';
import { formatOccasion } from '../../components/submit/draftText';
import { StorageNotice } from '../../components/submit/StorageNotice';
import { startFollowUpDraft } from '../../state/drafts/draftCreation';
import { getDraftDistanceFt } from '../../state/drafts/draftRules';
import type { Draft } from '../../state/drafts/draftSchema';
import { useAppDispatch } from '../../state/hooks';
import { closeFlow } from './useDraftFlow';
import { useDraftPlayer } from './useDraftPlayer';

interface OutcomeScreenProps {
    draft: Draft;
    title: string;
    /** Shown above the distance. */
    badge?: ReactNode;
    /** Replaces the default buttons, "Add another" and the link to My Submissions. */
    actions?: ReactNode;
    children: ReactNode;
}

/** The layout of the submitted screen, the same before and after the server accepts. */
export function OutcomeScreen({ draft, title, badge, actions, children }: OutcomeScreenProps): ReactElement {
    const dispatch = useAppDispatch();
    const player = useDraftPlayer(draft);
    const distanceFt = getDraftDistanceFt(draft) ?? 0;
    const isRevision = draft.original !== null;

    const header = (
        <>
            <BackHeader title={title} backIcon="close" backLabel="Close" onBack={closeFlow} />
            <StorageNotice />
        </>
    );
    const defaultActions = isRevision ? (
        <Button label="Done" onPress={closeFlow} />
    ) : (
        <>
            <Button label="See my submissions" onPress={() => router.dismissTo('/submissions')} />
            <Button
                variant="text"
                icon="plus"
                label="Add another"
                onPress={() => router.replace(`/drafts/${dispatch(startFollowUpDraft(draft))}`)}
            />
        </>
    );

    return (
        <Screen header={header} footer={<ActionBar>{actions ?? defaultActions}</ActionBar>} scroll>
            <DistanceHero distanceFt={distanceFt}>
                {badge}
                <Distance feet={distanceFt} size="xl" color="accent" />
                {player && <Text variant="bodyStrong" color="onHeader">{`${player.displayName} · ${player.division}`}</Text>}
                <Text variant="caption" color="onHeaderMuted">
                    {formatOccasion(draft)}
                </Text>
            </DistanceHero>
            {children}
        </Screen>
    );
}
