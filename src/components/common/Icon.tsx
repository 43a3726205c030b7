import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import type { ColorValue } from 'react-native';

import { type ColorName, useAppTheme } from '../../styles';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
    /** A resolved color, such as a tone or an artwork color. Overrides `color`. */
    tint?: ColorValue;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 24, color = 'text', tint }: IconProps): ReactElement {
    const { colors } = useAppTheme();
    return <MaterialCommunityIcons name={name} size={size} color={tint ?? colors[color]} aria-hidden />;
}
