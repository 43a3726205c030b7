// Artwork looks the same in both color schemes, so these are constants and not theme values.

export const fieldColors = {
    foulGround: '#27502F',
    grass: '#468849',
    grassStripe: '#3D7A42',
    dirt: '#B98755',
    warningTrack: '#A9744A',
    chalk: '#F0EDE6',
    ring: 'rgba(240, 237, 230, 0.55)',
    gridLine: 'rgba(240, 237, 230, 0.16)',
    flightLine: '#F5A623',
    halo: 'rgba(245, 166, 35, 0.3)',
    pin: '#FFFFFF',
    pinOutline: '#0B1F3A',
    stitch: '#C62828',
    sky: '#829AB1',
};

const NAVY_FACE = { face: '#0B1F3A', ray: '#22334E', emblem: '#132240', ink: '#0B1F3A' };

/** `light`, `base` and `dark` are the stops of the foil gradient; `ink` is text on the foil. */
export const cardFinishes = {
    bronze: { ...NAVY_FACE, light: '#F0B98A', base: '#C47F4A', dark: '#8A4F24' },
    silver: { ...NAVY_FACE, light: '#F4F7FB', base: '#C3CDDA', dark: '#8493A8' },
    gold: { ...NAVY_FACE, light: '#FFE49A', base: '#F0B93A', dark: '#C4850C' },
    diamond: { ...NAVY_FACE, light: '#E6FDFF', base: '#8FE0F5', dark: '#8C8CF0' },
    locked: {
        face: '#E5E7EB',
        ray: '#F1F2F4',
        emblem: '#F3F4F6',
        ink: '#4B5563',
        light: '#E5E7EB',
        base: '#C4C9D1',
        dark: '#9CA3AF',
    },
};

export const cardBackColors = {
    border: '#7C8AA0',
    paper: '#F0EDE6',
    ink: '#0B1F3A',
    mutedInk: '#4B5563',
    track: '#C9C6BF',
};

export const medalColors = {
    gold: '#F5A623',
    silver: '#CBD5E1',
    bronze: '#DFA06B',
    ink: '#0B1F3A',
};
