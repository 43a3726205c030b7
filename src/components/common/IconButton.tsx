import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, DISABLED_OPACITY, MIN_TOUCH_TARGET, radius } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    /** `header` is for navy surfaces; `overlay` floats over a map or a photo. */
    variant?: 'plain' | 'header' | 'overlay';
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, variant = 'plain', disabled, style }: IconButtonProps): ReactElement {
    const styles = useStyles();

    return (
        <Touchable
            label={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={[styles.button, variant === 'overlay' && styles.overlay, disabled && styles.disabled, style]}
        >
            <Icon name={icon} color={variant === 'plain' ? 'text' : 'onHeader'} />
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    button: {
        width: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
    },
    overlay: { backgroundColor: colors.overlay },
    disabled: { opacity: DISABLED_OPACITY },
}));
