import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionBar, Banner, Button } from '../../components/common';
import type { OwnPlayer } from '../../state/api';
import { spacing } from '../../styles';
import { formatCount } from '../../utils/format';
import type { LoadedPlayer } from './PlayerLoader';
import { ProfileHero } from './ProfileHero';
import { CardsSection } from './ProfileSections';

function getExplanation({ firstName, isHidden, pendingCount }: OwnPlayer): string {
    if (isHidden) {
        return `${firstName}'s profile was reported and is hidden from others.`;
    }
    const pendingText = pendingCount > 0 ? ` ${formatCount(pendingCount, 'home run is', 'home runs are')} in review.` : '';
    return `${firstName}'s profile goes public, and the first card unlocks, when a home run is approved.${pendingText}`;
}

/** What the owner sees of a player who has no public profile. */
export function PrivateProfile({ player, ownPlayer }: { player: LoadedPlayer; ownPlayer: OwnPlayer }): ReactElement {
    return (
        <>
            <ScrollView bounces={false}>
                <ProfileHero player={player} />
                <View style={styles.sections}>
                    <Banner
                        tone={ownPlayer.isHidden ? 'warning' : 'neutral'}
                        icon="lock-outline"
                        title="Only you can see this."
                        message={getExplanation(ownPlayer)}
                        action={{ label: 'See submissions', onPress: () => router.push(`/submissions?playerId=${player.id}`) }}
                    />
                    {!ownPlayer.isHidden && <CardsSection player={player} />}
                </View>
            </ScrollView>
            <ActionBar>
                <Button icon="plus" label="Submit a home run" onPress={() => router.dismissTo('/submit')} />
            </ActionBar>
        </>
    );
}

const styles = StyleSheet.create({
    sections: { gap: spacing.sm, padding: spacing.lg },
});
