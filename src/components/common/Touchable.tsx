import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY } from '../../styles';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
    /** Accessible name. */
    label: string;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

/** Base of every control: requires a label, defaults to the button role and dims while pressed. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactElement {
    return <Pressable role="button" aria-label={label} {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({
    pressed: { opacity: PRESSED_OPACITY },
});
