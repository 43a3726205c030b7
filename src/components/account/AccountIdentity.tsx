import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Account } from '../../state/api';
import { COMPACT_FONT_SCALE, createThemedStyles, radius, spacing } from '../../styles';
import { formatPhone } from '../../utils/phone';
import { Icon, Text } from '../common';

export function AccountIdentity({ account }: { account: Account }): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.row}>
            <View style={styles.disc}>
                <Icon name={account.isReviewer ? 'shield-account' : 'account'} size={28} color="accent" />
            </View>
            <View style={styles.text}>
                <Text variant="title" color="onHeader">
                    {formatPhone(account.phone)}
                </Text>
                <Text variant="caption" color="onHeaderMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                    {account.isReviewer ? 'Reviewer account' : 'Only you can see your number'}
                </Text>
            </View>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
    disc: {
        padding: spacing.sm,
        backgroundColor: colors.avatar,
        borderWidth: 2,
        borderColor: colors.accent,
        borderRadius: radius.pill,
    },
    text: { flex: 1 },
}));
