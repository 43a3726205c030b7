import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../styles';
import { Icon, type IconName, Text } from '../common';

const DISC_SIZE = 56;

function Requirement({ icon, label, isMet }: { icon: IconName; label: string; isMet: boolean }): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.item}>
            <View style={[styles.disc, isMet && styles.metDisc]}>
                <Icon name={icon} size={28} color={isMet ? 'onAccent' : 'onHeader'} />
            </View>
            <Text variant="overline" color="onHeader" uppercase align="center" maxFontSizeMultiplier={1}>
                {label}
            </Text>
        </View>
    );
}

/** Check-in plus witness equals Verified, with the parts that the draft already has in amber. */
export function VerifiedSteps({ hasCheckIn, hasWitness }: { hasCheckIn: boolean; hasWitness: boolean }): ReactElement {
    const styles = useStyles();

    return (
        <View accessible role="img" aria-label="A check-in plus a witness earns the Verified badge" style={styles.panel}>
            <Requirement icon={hasCheckIn ? 'map-marker-check' : 'map-marker-outline'} label="Check-in" isMet={hasCheckIn} />
            <View style={styles.operator}>
                <Icon name="plus" size={20} color="onHeaderMuted" />
            </View>
            <Requirement icon={hasWitness ? 'account-eye' : 'account-eye-outline'} label="Witness" isMet={hasWitness} />
            <View style={styles.operator}>
                <Icon name="equal" size={20} color="onHeaderMuted" />
            </View>
            <View style={styles.item}>
                <Icon name="check-decagram" size={DISC_SIZE} color="onHeaderVerified" />
                <Text variant="overline" color="onHeaderVerified" uppercase align="center" maxFontSizeMultiplier={1}>
                    Verified
                </Text>
            </View>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors, dark }) => ({
    panel: {
        flexDirection: 'row',
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.lg,
        borderRadius: radius.lg,
        backgroundColor: dark ? colors.headerPanel : colors.header,
    },
    item: { flex: 1, alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
    operator: { height: DISC_SIZE, justifyContent: 'center' },
    disc: {
        width: DISC_SIZE,
        height: DISC_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: colors.headerControl,
    },
    metDisc: { backgroundColor: colors.accent },
}));
