import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ActionBar, Button, Icon, Touchable } from '../../components/common';
import { useShareHomeRun } from '../../hooks/useShareHomeRun';
import { createThemedStyles, radius, spacing, useAppTheme } from '../../styles';

export function ShareBar({ homeRunId }: { homeRunId: string }): ReactElement {
    const styles = useStyles();
    const { colors } = useAppTheme();
    const { shareHomeRun, pendingFormat } = useShareHomeRun();
    const isSharingImage = pendingFormat === 'image';

    return (
        <ActionBar>
            <View style={styles.row}>
                <Button
                    icon="export-variant"
                    label="Share this home run"
                    busy={pendingFormat === 'link'}
                    onPress={() => shareHomeRun(homeRunId)}
                    style={styles.linkButton}
                />
                <Touchable
                    label="Share as a picture"
                    aria-busy={isSharingImage}
                    disabled={isSharingImage}
                    onPress={() => shareHomeRun(homeRunId, 'image')}
                    style={styles.imageButton}
                >
                    {isSharingImage ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon name="image-move" />}
                </Touchable>
            </View>
        </ActionBar>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    row: { flexDirection: 'row', gap: spacing.sm },
    linkButton: { flex: 1 },
    imageButton: {
        width: 52,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.lg,
    },
}));
