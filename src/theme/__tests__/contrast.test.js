import { darkTheme, lightTheme } from '../tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['background', 'surface', 'surfaceMuted', 'accentTint', 'errorTint'];

/** The WCAG relative luminance of a #RRGGBB color. */
function getLuminance(color) {
    const [red, green, blue] = color
        .match(/\w\w/g)
        .map(hex => parseInt(hex, 16) / 255)
        .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
    const [darker, lighter] = colors.map(getLuminance).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
}

describe.each([lightTheme, darkTheme])('the $colorScheme theme', ({ colors }) => {
    const textPairs = [
        ...['text', 'textSecondary', 'accentText', 'error', 'success'].flatMap(name =>
            SURFACES.map(surface => [name, colors[surface]]),
        ),
        ...colors.accentGradient.map(color => ['onAccent', color]),
        ...colors.monograms.map(color => ['onImage', color]),
    ];

    test.each(textPairs)('%s is readable on %s', (name, background) => {
        expect(getContrast(colors[name], background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test.each([colors.rating, colors.iconInactive, ...colors.chartSeries])(
        'the graphic color %s is visible on a card',
        color => {
            expect(getContrast(color, colors.surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
        },
    );
});
