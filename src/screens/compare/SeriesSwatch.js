import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';
import { CHART_DASH_PATTERNS } from '../../theme/tokens';

/** Returns the SVG stroke props of a series, which differ in both color and dash pattern. */
export function useSeriesStroke(seriesIndex) {
    return {
        stroke: useTheme().colors.chartSeries[seriesIndex],
        strokeDasharray: CHART_DASH_PATTERNS[seriesIndex],
        // The solid line is wider, so that it shows around the others when scores are equal.
        strokeWidth: seriesIndex === 0 ? 3.5 : 2.25,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
    };
}

export function SeriesSwatch({ seriesIndex }) {
    return (
        <Svg width={22} height={8} style={{ flexShrink: 0 }}>
            <Line
                x1={2}
                y1={4}
                x2={20}
                y2={4}
                {...useSeriesStroke(seriesIndex)}
                strokeWidth={3.5}
            />
        </Svg>
    );
}
