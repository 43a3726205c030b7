import { configureFonts, DefaultTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { type Colors, darkColors, darkTones, lightColors, lightTones, type ToneColors } from './colors';
import { fontFamilies } from './typography';

export type AppTheme = MD3Theme & { colors: Colors; tones: ToneColors };

const paperFonts = configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 } });

/**
 * Maps the app's tokens onto the Material 3 roles that Paper's components read. Both schemes extend `DefaultTheme`:
 * Paper's Babel plugin cannot rewrite an import of `MD3DarkTheme`, which would bundle every component.
 */
function createTheme(dark: boolean, colors: Colors, tones: ToneColors): AppTheme {
    return {
        ...DefaultTheme,
        dark,
        fonts: paperFonts,
        tones,
        colors: {
            ...DefaultTheme.colors,
            ...colors,
            primary: colors.selected,
            onPrimary: colors.onSelected,
            secondaryContainer: colors.surfaceMuted,
            onSecondaryContainer: colors.text,
            onBackground: colors.text,
            onSurface: colors.text,
            surfaceVariant: colors.surfaceMuted,
            onSurfaceVariant: colors.textMuted,
            surfaceDisabled: colors.skeleton,
            onSurfaceDisabled: colors.textMuted,
            outlineVariant: colors.outline,
            inverseSurface: colors.headerControl,
            inverseOnSurface: colors.onHeader,
            inversePrimary: colors.accent,
            error: colors.danger,
            onError: colors.onDanger,
            elevation: {
                level0: colors.transparent,
                level1: colors.surface,
                level2: colors.surface,
                level3: colors.surface,
                level4: colors.surface,
                level5: colors.surface,
            },
        },
    };
}

export const lightTheme = createTheme(false, lightColors, lightTones);
export const darkTheme = createTheme(true, darkColors, darkTones);

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>();
}
