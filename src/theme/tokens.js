export const BRAND_COLOR = '#D96C00';

const sharedColors = {
    accentGradient: ['#FFB74D', '#FFD600'],
    onAccent: '#121212',
    /** Controls drawn over a photo or an illustration. */
    imageOverlay: 'rgba(18, 18, 18, 0.62)',
    imageScrim: ['rgba(18, 18, 18, 0.35)', 'rgba(18, 18, 18, 0)'],
    onImage: '#FFFFFF',
    viewerBackground: '#000000',
    viewerControl: 'rgba(51, 51, 51, 0.8)',
    backdrop: 'rgba(0, 0, 0, 0.5)',
    monograms: ['#3D5E96', '#2E6B47', '#B04E36', '#57488F', '#1F6A75', '#96395F'],
};

export const lightTheme = {
    colorScheme: 'light',
    colors: {
        ...sharedColors,
        background: '#F4F6F8',
        surface: '#FFFFFF',
        surfaceMuted: '#F0F2F5',
        tabBar: 'rgba(255, 255, 255, 0.92)',
        backgroundFade: ['rgba(244, 246, 248, 0)', '#F4F6F8'],
        text: '#121212',
        textSecondary: '#555555',
        border: '#E0E0E0',
        iconInactive: '#8C9199',
        accentText: '#A85200',
        accentTint: '#FFF3E0',
        rating: BRAND_COLOR,
        success: '#1B7A3D',
        error: '#C62828',
        errorTint: '#FDECEA',
        chartSeries: [BRAND_COLOR, '#1E6FD9', '#AD1457'],
    },
    shadows: {
        card: '0 2px 8px rgba(18, 18, 18, 0.06)',
        floating: '0 6px 20px rgba(18, 18, 18, 0.16)',
    },
};

export const darkTheme = {
    colorScheme: 'dark',
    colors: {
        ...sharedColors,
        background: '#121212',
        surface: '#1E1E1E',
        surfaceMuted: '#2A2A2A',
        tabBar: 'rgba(30, 30, 30, 0.94)',
        backgroundFade: ['rgba(18, 18, 18, 0)', '#121212'],
        text: '#FFFFFF',
        textSecondary: '#B0B0B0',
        border: '#333333',
        iconInactive: '#777777',
        accentText: '#FFB74D',
        accentTint: '#3A2E1B',
        rating: '#FFB74D',
        success: '#69DB8F',
        error: '#FF8A80',
        errorTint: '#3D2220',
        chartSeries: ['#FFB74D', '#82B1FF', '#F48FB1'],
    },
    shadows: { card: '0 2px 8px rgba(0, 0, 0, 0.2)', floating: '0 6px 20px rgba(0, 0, 0, 0.55)' },
};

/** SVG dash patterns for chartSeries: solid, dashed, dotted. */
export const CHART_DASH_PATTERNS = [undefined, '8 6', '0.5 5'];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { tile: 12, control: 14, card: 16, sheet: 24, round: 999 };

export const MIN_TOUCH_SIZE = 44;

/** The text scale limit of fixed-size elements such as the tab bar, tiles and chart labels. */
export const COMPACT_FONT_SCALE = 1.3;

const BOLD_TITLE_FONT = 'Outfit_700Bold';
const TITLE_FONT = 'Outfit_600SemiBold';

export const typography = {
    display: { fontFamily: BOLD_TITLE_FONT, fontSize: 30, lineHeight: 36 },
    title: { fontFamily: BOLD_TITLE_FONT, fontSize: 22, lineHeight: 28 },
    heading: { fontFamily: TITLE_FONT, fontSize: 18, lineHeight: 23 },
    subheading: { fontFamily: TITLE_FONT, fontSize: 16, lineHeight: 21 },
    input: { fontSize: 16, lineHeight: 22 },
    body: { fontSize: 15, lineHeight: 21 },
    bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
    caption: { fontSize: 13, lineHeight: 18 },
    captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
    footnote: { fontSize: 12, lineHeight: 16 },
    footnoteStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
    tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
};

/** Picks an item deterministically from key, so that a record always gets the same one. */
export function pickByKey(items, key) {
    const hash = [...key].reduce(
        (sum, character) => (sum * 31 + character.codePointAt(0)) % 9973,
        0,
    );
    return items[hash % items.length];
}
