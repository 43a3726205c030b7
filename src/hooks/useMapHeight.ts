import { useWindowDimensions } from 'react-native';

const WINDOW_HEIGHT_RATIO = 0.35;

/** Height of a map at the top of a scrolling screen. It leaves the content below it in view on any phone. */
export function useMapHeight(): number {
    return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
}
