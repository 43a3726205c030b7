import type { CardTier } from '../domain';

/** Every color of a card face. A motif uses no other, so that one palette swap turns it grey. */
export interface CardPalette {
    /** Evenly spaced gradient stops of the frame and the title ribbon. */
    foil: readonly string[];
    skyTop: string;
    skyBottom: string;
    glow: string;
    accent: string;
    midground: string;
    silhouette: string;
    /** Text on `foil` and on `ball`. */
    ink: string;
    /** Text on `silhouette`. */
    caption: string;
    ball: string;
    seam: string;
    wood: string;
}

const EARNED_COLORS = { ink: '#0B1F3A', caption: '#F0EDE6', ball: '#FFFDF7', seam: '#D63B32', wood: '#E2B377' };

export const cardPalettes: Record<CardTier, CardPalette> = {
    bronze: {
        ...EARNED_COLORS,
        foil: ['#F6CDA4', '#C98249', '#F0B98B', '#B9703A', '#EBB284'],
        skyTop: '#3A1D4A',
        skyBottom: '#F08A4B',
        glow: '#FFD9A8',
        accent: '#F0603A',
        midground: '#6B2F4A',
        silhouette: '#26132F',
    },
    silver: {
        ...EARNED_COLORS,
        foil: ['#CBD5E3', '#93A2B7', '#EBF0F7', '#8C9BB1', '#C3CEDD'],
        skyTop: '#0B1F3A',
        skyBottom: '#4C9BE0',
        glow: '#E3F2FF',
        accent: '#52B6FF',
        midground: '#1F4C86',
        silhouette: '#0A1A33',
    },
    gold: {
        ...EARNED_COLORS,
        foil: ['#FFF0B8', '#E0A020', '#FFE58F', '#C98A0E', '#FFDD75'],
        skyTop: '#14100A',
        skyBottom: '#E39B12',
        glow: '#FFEDAD',
        accent: '#FF9F1A',
        midground: '#6B430A',
        silhouette: '#171106',
    },
    diamond: {
        ...EARNED_COLORS,
        foil: ['#B5FBFF', '#C9B3FF', '#FFC2EC', '#FFF6C9', '#A8FFDD', '#8FD3FF', '#E2C4FF'],
        skyTop: '#1B0B55',
        skyBottom: '#19C8E0',
        glow: '#D9FDFF',
        accent: '#FF6FD8',
        midground: '#4A2BB0',
        silhouette: '#120838',
    },
};

export const lockedCardPalettes: Record<'light' | 'dark', CardPalette> = {
    light: {
        foil: ['#D9DDE3', '#BCC3CD', '#DDE1E7', '#B6BDC8', '#D5DAE1'],
        skyTop: '#D3D8DF',
        skyBottom: '#EDEFF3',
        glow: '#F7F8FA',
        accent: '#B4BBC6',
        midground: '#C3C9D2',
        silhouette: '#667080',
        ink: '#434C5B',
        caption: '#FFFFFF',
        ball: '#F7F8FA',
        seam: '#A9B1BD',
        wood: '#B4BBC6',
    },
    dark: {
        foil: ['#4B5565', '#39424F', '#4E5868', '#363E4B', '#485262'],
        skyTop: '#1C232E',
        skyBottom: '#353E4C',
        glow: '#5A6575',
        accent: '#465060',
        midground: '#29313D',
        silhouette: '#151B24',
        ink: '#DDE2E9',
        caption: '#B3BCC9',
        ball: '#4B5565',
        seam: '#29313D',
        wood: '#465060',
    },
};

/** Colors that illustrations use besides `fieldColors`. */
export const sceneColors = {
    night: '#0B1F3A',
    dusk: '#1E3F6E',
    steel: '#8FA6C2',
    amber: '#F5A623',
    amberLight: '#FFE19A',
    wood: '#E2B377',
};
