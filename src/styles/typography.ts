import type { TextStyle } from 'react-native';

/** Each weight is its own family, so styles set `fontFamily` and never `fontWeight`. */
export const fontFamilies = {
    regular: 'Inter_400Regular',
    semiBold: 'Inter_600SemiBold',
    condensed: 'BarlowCondensed_700Bold',
    condensedItalic: 'BarlowCondensed_800ExtraBold_Italic',
} as const;

export const typography = {
    display: { fontFamily: fontFamilies.condensedItalic, fontSize: 32, lineHeight: 38 },
    stat: { fontFamily: fontFamilies.condensedItalic, fontSize: 26, lineHeight: 32 },
    heading: { fontFamily: fontFamilies.condensed, fontSize: 28, lineHeight: 34, letterSpacing: 0.3 },
    title: { fontFamily: fontFamilies.condensed, fontSize: 22, lineHeight: 27, letterSpacing: 0.3 },
    overline: { fontFamily: fontFamilies.condensed, fontSize: 16, lineHeight: 20, letterSpacing: 0.8 },
    body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
    bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
    bodySmall: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
    label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Cap on the system font scale for text that is already large or sits in a bar of fixed size. */
export const COMPACT_FONT_SCALE = 1.3;

/** Cap for buttons, pills and pinned strips, whose wrapped labels would crowd out the content. */
export const CONTROL_FONT_SCALE = 1.5;
