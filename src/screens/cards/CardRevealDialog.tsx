import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getFirstName } from '../../components/cards/playerName';
import { FACE_DOWN_DURATION_MS, RevealedCard } from '../../components/cards/RevealedCard';
import { Button, IconButton, Text } from '../../components/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COMPACT_FONT_SCALE, createThemedStyles, spacing } from '../../styles';
import type { RevealStep } from './revealSequence';

interface CardRevealDialogProps {
    sequence: readonly RevealStep[];
    /** Receives the player whose collection the user chose to open, if any. */
    onClose: (playerId?: string) => void;
}

// Paper's Modal and not the native one: iOS cannot present a native modal while another is open.
export function CardRevealDialog({ sequence, onClose }: CardRevealDialogProps): ReactElement | null {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const [stepIndex, setStepIndex] = useState(0);
    const step = sequence[Math.min(stepIndex, sequence.length - 1)];
    useAnnouncement(step && `${step.displayName} earned ${step.card.title}. ${step.card.requirement}`);

    if (!step) {
        return null;
    }
    const { card, displayName, playerId } = step;
    const isLastStep = step === sequence.at(-1);

    return (
        <Portal>
            <Modal visible onDismiss={() => onClose()} style={styles.modal} contentContainerStyle={styles.surface}>
                <View
                    role="dialog"
                    aria-label="New card"
                    style={[styles.dialog, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
                >
                    <ScrollView bounces={false} contentContainerStyle={styles.content}>
                        <View style={styles.caption}>
                            <Text variant="overline" color="accent" uppercase maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                                {sequence.length > 1
                                    ? `New card · ${sequence.indexOf(step) + 1} of ${sequence.length}`
                                    : 'New card'}
                            </Text>
                            <Text role="heading" variant="display" color="onHeader" align="center">
                                {`${getFirstName(displayName)} earned it!`}
                            </Text>
                        </View>
                        <RevealedCard
                            key={playerId + card.id}
                            card={card}
                            width={Math.min(width * 0.62, height * 0.31)}
                            playerName={displayName}
                        />
                        <Animated.View key={stepIndex} entering={FadeIn.delay(FACE_DOWN_DURATION_MS)} style={styles.caption}>
                            <Text variant="title" color="onHeader" align="center" uppercase>
                                {`${card.title} · ${card.tier}`}
                            </Text>
                            <Text color="onHeaderMuted" align="center">
                                {card.requirement}
                            </Text>
                        </Animated.View>
                    </ScrollView>
                    <IconButton
                        variant="header"
                        icon="close"
                        label="Close"
                        onPress={() => onClose()}
                        style={[styles.close, { top: insets.top + spacing.sm }]}
                    />
                    <Button
                        label={isLastStep ? 'See the collection' : 'Next card'}
                        onPress={() => (isLastStep ? onClose(playerId) : setStepIndex(stepIndex + 1))}
                        style={styles.action}
                    />
                </View>
            </Modal>
        </Portal>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    modal: { marginTop: 0, marginBottom: 0 },
    surface: { flex: 1, backgroundColor: colors.header },
    dialog: { flex: 1 },
    content: {
        flexGrow: 1,
        justifyContent: 'space-evenly',
        gap: spacing.lg,
        padding: spacing.xl,
        paddingBottom: 0,
        overflow: 'hidden',
    },
    caption: { zIndex: 1, alignItems: 'center', gap: spacing.xs },
    close: { position: 'absolute', right: spacing.sm },
    action: { margin: spacing.lg },
}));
