import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BallparkList } from '../../../components/ballparks/BallparkList';
import { BallparkSearch } from '../../../components/ballparks/BallparkSearch';
import { Card, ListRow, SectionHeader } from '../../../components/common';
import type { Ballpark } from '../../../state/api';
import { toDraftBallpark } from '../../../state/drafts/draftCreation';
import { chooseBallpark } from '../../../state/drafts/draftEditing';
import { selectDraftContext } from '../../../state/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { spacing } from '../../../styles';
import { StepScreen } from '../StepScreen';
import type { StepProps } from '../useDraftFlow';

interface BallparkSectionProps {
    title: string;
    ballparks: Ballpark[];
    onSelect: (ballpark: Ballpark) => void;
}

function BallparkSection({ title, ballparks, onSelect }: BallparkSectionProps): ReactElement | null {
    if (ballparks.length === 0) return null;
    return (
        <View style={styles.section}>
            <SectionHeader title={title} />
            <BallparkList ballparks={ballparks} onSelect={onSelect} />
        </View>
    );
}

export function BallparkStep({ draft, flow }: StepProps): ReactElement {
    const dispatch = useAppDispatch();
    const chosenBallparks = draft.ballpark ? [draft.ballpark] : [];
    const recentBallparks = useAppSelector(selectDraftContext).recentBallparks.filter(({ id }) => id !== draft.ballpark?.id);
    const savedBallparks = [...chosenBallparks, ...recentBallparks];

    function selectBallpark(ballpark: Ballpark): void {
        Keyboard.dismiss();
        // A saved ballpark may be one that exists only on this phone.
        void dispatch(chooseBallpark(draft, savedBallparks.find(({ id }) => id === ballpark.id) ?? toDraftBallpark(ballpark)));
    }

    const header = savedBallparks.length > 0 && (
        <>
            <BallparkSection title="Your choice" ballparks={chosenBallparks} onSelect={selectBallpark} />
            <BallparkSection title="Recent" ballparks={recentBallparks} onSelect={selectBallpark} />
        </>
    );
    const footer = (
        <Card flush>
            <ListRow
                icon="map-marker-plus-outline"
                title="Add this field"
                subtitle="Not listed, or no signal? Put it on the map."
                onPress={() => router.push(`/drafts/${draft.id}/add-field`)}
            />
        </Card>
    );

    return (
        <StepScreen draft={draft} flow={flow} title="Which ballpark?">
            <BallparkSearch onSelect={selectBallpark} header={header} footer={footer} />
        </StepScreen>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.sm },
});
