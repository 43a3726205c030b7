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

export const cardBackColors = {
    paper: '#F0EDE6',
    ink: '#0B1F3A',
    mutedInk: '#4B5563',
    track: '#C9C6BF',
    earned: '#146C36',
};

export const medalColors = {
    gold: '#F5A623',
    silver: '#CBD5E1',
    bronze: '#DFA06B',
    ink: '#0B1F3A',
};
