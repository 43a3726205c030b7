import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius } from '../../styles';
import { formatInitials } from '../../utils/format';
import { Text } from './Text';

interface AvatarProps {
    /** A display name, such as "Sam R." */
    name: string;
    size?: number;
    ring?: boolean;
}

export function Avatar({ name, size = 48, ring = false }: AvatarProps): ReactElement {
    const styles = useStyles();

    return (
        <View aria-hidden style={[styles.avatar, ring && styles.ring, { width: size, height: size }]}>
            <Text
                variant="stat"
                color="accent"
                allowFontScaling={false}
                style={{ fontSize: size * 0.44, lineHeight: size * 0.56, paddingHorizontal: 2 }}
            >
                {formatInitials(name)}
            </Text>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.avatar },
    ring: { borderWidth: 2, borderColor: colors.accent },
}));
