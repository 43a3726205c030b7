// Per-weight entry points: the package roots would bundle all 18 files of each family.
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { BarlowCondensed_800ExtraBold_Italic } from '@expo-google-fonts/barlow-condensed/800ExtraBold_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { fontFamilies } from './typography';

export const fontAssets = {
    [fontFamilies.regular]: Inter_400Regular,
    [fontFamilies.semiBold]: Inter_600SemiBold,
    [fontFamilies.condensed]: BarlowCondensed_700Bold,
    [fontFamilies.condensedItalic]: BarlowCondensed_800ExtraBold_Italic,
    ...MaterialCommunityIcons.font,
};
