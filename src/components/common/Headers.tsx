import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, MIN_TOUCH_TARGET, spacing } from '../../styles';
import { navigateBack } from '../../utils/navigateBack';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
    /** Controls at the end of the title row. */
    actions?: ReactNode;
    /** Rendered below the title row, on the navy background. */
    children?: ReactNode;
}

function HeaderFrame({ title, actions, children }: HeaderProps & { title: ReactNode }): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
            <View style={styles.titleRow}>
                {title}
                {actions && <View style={styles.actions}>{actions}</View>}
            </View>
            {children && <View style={styles.accessory}>{children}</View>}
        </View>
    );
}

export function TabHeader({ title, ...props }: HeaderProps & { title: string }): ReactElement {
    const styles = useStyles();
    const heading = (
        <Text role="heading" variant="display" color="onHeader" uppercase numberOfLines={1} style={styles.title}>
            {title}
        </Text>
    );

    return <HeaderFrame title={heading} {...props} />;
}

interface BackHeaderProps extends HeaderProps {
    title?: string;
    /** Set when the title contains a name. */
    preserveCase?: boolean;
    backIcon?: IconName;
    backLabel?: string;
    onBack?: () => void;
}

export function BackHeader(props: BackHeaderProps): ReactElement {
    const { title, preserveCase, backIcon = 'arrow-left', backLabel = 'Back', onBack = navigateBack, ...frameProps } = props;
    const styles = useStyles();
    const heading = (
        <>
            <IconButton variant="header" icon={backIcon} label={backLabel} onPress={onBack} style={styles.back} />
            <View style={styles.title}>
                {!!title && (
                    <Text role="heading" variant="title" color="onHeader" uppercase={!preserveCase} numberOfLines={2}>
                        {title}
                    </Text>
                )}
            </View>
        </>
    );

    return <HeaderFrame title={heading} {...frameProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
    header: { backgroundColor: colors.header, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    titleRow: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
    // Negative margins align the glyphs, not their touch targets, with the screen padding.
    back: { marginLeft: -spacing.md },
    actions: { flexDirection: 'row', alignItems: 'center', marginLeft: spacing.sm, marginRight: -spacing.xs },
    accessory: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));
