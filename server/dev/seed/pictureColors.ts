export interface Lighting {
    sky: [top: string, middle: string, horizon: string];
    cloud: string;
    farTrees: string;
    nearTrees: string;
    fence: string;
    grass: string;
    grassStripe: string;
    dirt: string;
    areLightsOn: boolean;
}

export const LIGHTINGS: Lighting[] = [
    {
        sky: ['#2F7FD6', '#74B6F0', '#DDF0FF'],
        cloud: '#FFFFFF',
        farTrees: '#6FA58A',
        nearTrees: '#37744C',
        fence: '#17493A',
        grass: '#55A24C',
        grassStripe: '#489342',
        dirt: '#CF9660',
        areLightsOn: false,
    },
    {
        sky: ['#3B3F8F', '#E8707A', '#FFCF70'],
        cloud: '#FFD9B0',
        farTrees: '#9A5F78',
        nearTrees: '#4A3D55',
        fence: '#1F2F3F',
        grass: '#5F8A3C',
        grassStripe: '#527B36',
        dirt: '#C97F4A',
        areLightsOn: true,
    },
    {
        sky: ['#050D22', '#10285A', '#2E5590'],
        cloud: '#3A5C94',
        farTrees: '#17325A',
        nearTrees: '#0B1D36',
        fence: '#123A5C',
        grass: '#3C8E49',
        grassStripe: '#327D40',
        dirt: '#B87D4C',
        areLightsOn: true,
    },
    {
        sky: ['#4E9CC4', '#B5DDE0', '#FFF0C2'],
        cloud: '#FFFBEA',
        farTrees: '#D9AE72',
        nearTrees: '#B5622F',
        fence: '#1D3B63',
        grass: '#74A846',
        grassStripe: '#67993E',
        dirt: '#D29C63',
        areLightsOn: false,
    },
];

export const PICTURE_COLORS = {
    chalk: '#FFFDF5',
    ballShade: '#B9BDC9',
    stitch: '#C62828',
    amber: '#F5A623',
    lamp: '#FFF6D6',
    steel: '#1B2738',
    shadow: '#06140A',
};
