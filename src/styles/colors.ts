const NAVY = '#0B1F3A';
const AMBER = '#F5A623';
const CHALK = '#F0EDE6';
const WHITE = '#FFFFFF';

/** Identical in both schemes: the navy "scoreboard" surfaces and the primary action. */
const brandColors = {
    header: NAVY,
    headerPanel: '#132240',
    headerControl: '#22334E',
    onHeader: CHALK,
    onHeaderMuted: '#9FB3C8',
    onHeaderVerified: '#4ADE80',
    /** As text, only on a navy surface. */
    accent: AMBER,
    onAccent: NAVY,
    avatar: '#243B53',
    /** Behind a control that floats over a map or a photo. */
    overlay: 'rgba(11, 31, 58, 0.88)',
    backdrop: 'rgba(4, 10, 20, 0.6)',
    mediaBackground: '#000000',
    onMedia: WHITE,
    transparent: 'transparent',
};

export const lightColors = {
    ...brandColors,
    background: '#F5F7FA',
    surface: WHITE,
    surfaceMuted: '#EBEFF4',
    text: '#111827',
    textMuted: '#566173',
    outline: '#E5E7EB',
    /** Border of an input: 3:1 against the surface. */
    outlineStrong: '#858F9F',
    selected: NAVY,
    onSelected: WHITE,
    skeleton: '#E2E7EE',
    verified: '#15803D',
    danger: '#B91C1C',
    onDanger: WHITE,
    warning: '#B45309',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
    ...brandColors,
    background: '#0A1628',
    surface: '#132240',
    surfaceMuted: '#1C2E4F',
    text: CHALK,
    textMuted: '#9FB3C8',
    outline: '#2A3A55',
    outlineStrong: '#66799A',
    selected: AMBER,
    onSelected: NAVY,
    skeleton: '#22334E',
    verified: '#4ADE80',
    danger: '#FCA5A5',
    onDanger: '#450A0A',
    warning: '#FBBF24',
};

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';
export type ToneColors = Record<Tone, { background: string; foreground: string }>;

export const lightTones: ToneColors = {
    neutral: { background: '#D9E2EC', foreground: NAVY },
    success: { background: '#DCFCE7', foreground: '#166534' },
    warning: { background: '#FEF3C7', foreground: '#92400E' },
    danger: { background: '#FEE2E2', foreground: '#B91C1C' },
};

export const darkTones: ToneColors = {
    neutral: { background: '#2A3A55', foreground: CHALK },
    success: { background: '#123D2B', foreground: '#86EFAC' },
    warning: { background: '#43320F', foreground: '#FDE68A' },
    danger: { background: '#4C1D24', foreground: '#FECACA' },
};
