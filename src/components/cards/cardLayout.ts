/** Size of a card's SVG coordinate system. */
export const CARD_WIDTH = 200;
export const CARD_HEIGHT = 280;

export function getCardHeight(width: number): number {
    return (width * CARD_HEIGHT) / CARD_WIDTH;
}
