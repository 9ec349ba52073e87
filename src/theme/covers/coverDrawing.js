import { pickByKey } from '../tokens';
import { SCENES } from './scenes';

export const COVER_WIDTH = 400;
export const COVER_HEIGHT = 220;

const SHARED_COLORS = {
    sun: 'rgba(255, 251, 235, 0.8)',
    cloud: 'rgba(255, 255, 255, 0.45)',
    trim: '#FFF4DA',
    window: '#F5E3B8',
};

const PALETTES = {
    sunset: {
        sky: ['#FF9966', '#FFE0A3'],
        distance: '#F2A873',
        wall: '#B5513A',
        wallLight: '#CB6849',
        roof: '#742F23',
        tree: '#356B42',
        treeLight: '#5C8F4E',
        lawn: '#477F48',
        walkway: '#EBCB98',
    },
    noon: {
        sky: ['#6FAEF0', '#D6ECFF'],
        distance: '#9DC0E8',
        wall: '#41639C',
        wallLight: '#5B7FB8',
        roof: '#27406B',
        tree: '#27695A',
        treeLight: '#4A9474',
        lawn: '#387F66',
        walkway: '#DCE3DC',
    },
    spring: {
        sky: ['#8FD3B6', '#F1F6CF'],
        distance: '#A9D3A2',
        wall: '#C9744C',
        wallLight: '#DD8F62',
        roof: '#84452F',
        tree: '#2B6A48',
        treeLight: '#58A063',
        lawn: '#44894F',
        walkway: '#EFE0B4',
    },
    dusk: {
        sky: ['#8E76D6', '#FBC4D4'],
        distance: '#B492D0',
        wall: '#5A4A94',
        wallLight: '#7563B0',
        roof: '#352A63',
        tree: '#324574',
        treeLight: '#52689B',
        lawn: '#41568A',
        walkway: '#C9B6DC',
    },
    autumn: {
        sky: ['#7CC2D4', '#FDEFD0'],
        distance: '#B3C9BC',
        wall: '#9C4340',
        wallLight: '#B75B52',
        roof: '#552B33',
        tree: '#C2571F',
        treeLight: '#E89B35',
        lawn: '#7C8B3E',
        walkway: '#F0D9A8',
    },
};

const PALETTE_NAMES = Object.keys(PALETTES);

export function getPaletteName(collegeId) {
    return pickByKey(PALETTE_NAMES, collegeId);
}

/** Returns the sky gradient and the `{ d, fill }` paths that the app and the PDF both draw. */
export function getCoverDrawing(setting, paletteName) {
    const palette = { ...SHARED_COLORS, ...PALETTES[paletteName] };
    return {
        skyColors: palette.sky,
        paths: SCENES[setting].map(([colorName, ...shapes]) => ({
            d: shapes.join(''),
            fill: palette[colorName],
        })),
    };
}
