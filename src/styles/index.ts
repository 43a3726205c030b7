export * from './artwork';
export type { ColorName, Tone } from './colors';
export * from './createThemedStyles';
export * from './illustrations';
export * from './layout';
export * from './theme';
export * from './typography';
export * from './useIsTextLarge';
