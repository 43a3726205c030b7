import { createRequire } from 'node:module';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../config/config.ts';

const { resolve } = createRequire(import.meta.url);

export const ASSET_DIRECTORY = path.join(SERVER_DIRECTORY, 'assets');

/** The fonts of the web pages, by the file name under which they are served. */
export const BRAND_FONT_PATHS = {
    'barlow-condensed-extrabold-italic.ttf': resolve(
        '@expo-google-fonts/barlow-condensed/800ExtraBold_Italic/BarlowCondensed_800ExtraBold_Italic.ttf'
    ),
    'barlow-condensed-bold.ttf': resolve('@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf'),
    'inter-regular.ttf': resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    'inter-semibold.ttf': resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

/** Fonts for the scripts that Inter lacks, by family. Only the share image needs them; a browser has its own. */
export const FALLBACK_FONT_PATHS = {
    'Noto Sans Arabic': resolve('@expo-google-fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf'),
    'Noto Sans Hebrew': resolve('@expo-google-fonts/noto-sans-hebrew/600SemiBold/NotoSansHebrew_600SemiBold.ttf'),
    'Noto Sans Devanagari': resolve('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf'),
    'Noto Sans Thai': resolve('@expo-google-fonts/noto-sans-thai/600SemiBold/NotoSansThai_600SemiBold.ttf'),
    'Noto Sans SC': resolve('@expo-google-fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf'),
    NanumGothic: resolve('@expo-google-fonts/nanum-gothic/700Bold/NanumGothic_700Bold.ttf'),
};
