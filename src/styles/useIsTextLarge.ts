import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from './typography';

/** True at system text sizes where side-by-side content must stack and decoration gives way to text. */
export function useIsTextLarge(): boolean {
    return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
