export const IMAGE_WIDTH = 1200;
export const IMAGE_HEIGHT = 630;
export const MAP_WIDTH = 500;
export const MAP_LEFT = IMAGE_WIDTH - MAP_WIDTH;

/** The same values as the app's theme and assets/theme.css. */
export const COLORS = {
    navy: '#0B1F3A',
    amber: '#F5A623',
    amberMuted: '#C68A28',
    chalk: '#F0EDE6',
    muted: '#9FB3C8',
    pin: '#FFFFFF',
    foulGround: '#27502F',
    grass: '#468849',
    grassStripe: '#3D7A42',
    dirt: '#B98755',
};
