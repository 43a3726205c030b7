import type { CardDefinition } from '../../../domain';
import type { CardPalette } from '../../../styles';

/** A motif draws the scene of a card face in the area x 0 to 200, y 0 to 230. */
export interface MotifProps {
    card: CardDefinition;
    /** Zero-based index of the card among those of its metric. A higher level draws a richer scene. */
    level: number;
    palette: CardPalette;
}
