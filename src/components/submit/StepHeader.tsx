import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { DRAFT_STEPS, type DraftStep } from '../../state/drafts/draftSchema';
import { COMPACT_FONT_SCALE, createThemedStyles, radius, spacing } from '../../styles';
import { BackHeader, IconButton, Text } from '../common';

interface StepHeaderProps {
    step: DraftStep;
    title: string;
    onBack: () => void;
    onClose: () => void;
}

export function StepHeader({ step, title, onBack, onClose }: StepHeaderProps): ReactElement {
    const styles = useStyles();
    const stepIndex = DRAFT_STEPS.indexOf(step);
    const stepText = `Step ${stepIndex + 1} of ${DRAFT_STEPS.length}`;
    useAnnouncement(`${stepText}. ${title}`);

    return (
        <BackHeader
            title={title}
            onBack={onBack}
            actions={<IconButton variant="header" icon="close" label="Save and close" onPress={onClose} style={styles.close} />}
        >
            <View style={styles.progress}>
                {DRAFT_STEPS.map((name, index) => (
                    <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
                ))}
                <Text variant="caption" color="onHeaderMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.count}>
                    {stepText}
                </Text>
            </View>
        </BackHeader>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    close: { marginRight: -spacing.sm },
    progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: -spacing.sm },
    segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.headerControl },
    reached: { backgroundColor: colors.accent },
    count: { marginLeft: spacing.sm, fontVariant: ['tabular-nums'] },
}));
