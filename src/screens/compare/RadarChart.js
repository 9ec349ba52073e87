import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Line, Polygon, Text as SvgText } from 'react-native-svg';

import { Card } from '../../components/Card';
import { DIMENSIONS, MAX_RATING, RATINGS } from '../../lib/prompts';
import { getPolygonPoints, getRadarPoint } from '../../lib/radarGeometry';
import { getDimensionScores } from '../../lib/scores';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing, typography } from '../../theme/tokens';
import { AXIS_LABEL_WIDTH, AxisLabel } from './AxisLabel';
import { useSeriesStroke } from './SeriesSwatch';

const MAX_RADIUS = 130;

/** Room around the outer ring for the markers. */
const CANVAS_PADDING = 8;

/** An SVG layer whose origin is the center of the chart. */
function Canvas({ radius, children }) {
    const size = 2 * (radius + CANVAS_PADDING);
    return (
        <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
            {children}
        </Svg>
    );
}

function Grid({ radius }) {
    const { colors } = useTheme();
    const gridStroke = { stroke: colors.iconInactive, strokeOpacity: 0.4 };
    return (
        <Canvas radius={radius}>
            {RATINGS.map(ring => (
                <Polygon
                    key={ring}
                    points={getPolygonPoints(
                        DIMENSIONS.map(() => ring),
                        radius,
                    )}
                    fill="none"
                    {...gridStroke}
                />
            ))}
            {DIMENSIONS.map(({ key }, axisIndex) => {
                const { x, y } = getRadarPoint(axisIndex, MAX_RATING, radius);
                return <Line key={key} x1={0} y1={0} x2={x} y2={y} {...gridStroke} />;
            })}
            {/* Ring labels sit between the two lower axes, where no marker can cover them. */}
            {RATINGS.map(ring => (
                <SvgText
                    key={ring}
                    x={0}
                    y={getRadarPoint(2, ring, radius).y - 3}
                    textAnchor="middle"
                    fontSize={10}
                    fontFamily={typography.heading.fontFamily}
                    fill={colors.textSecondary}
                >
                    {ring}
                </SvgText>
            ))}
        </Canvas>
    );
}

function SeriesLayer({ scores, seriesIndex, radius }) {
    const { colors } = useTheme();
    const stroke = useSeriesStroke(seriesIndex);
    const progress = useSharedValue(0);
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{ scale: 0.4 + 0.6 * progress.get() }],
    }));

    useEffect(() => {
        progress.set(withTiming(1, { duration: 260 }));
    }, [progress]);

    return (
        // Later series are drawn on top with smaller markers, so equal scores stay visible.
        <Animated.View
            testID="radar-series"
            style={[StyleSheet.absoluteFill, { zIndex: seriesIndex }, animatedStyle]}
        >
            <Canvas radius={radius}>
                <Polygon
                    points={getPolygonPoints(scores, radius)}
                    fill={stroke.stroke}
                    fillOpacity={0.13}
                    {...stroke}
                />
                {scores.map((score, axisIndex) => {
                    const { x, y } = getRadarPoint(axisIndex, score ?? 0, radius);
                    return (
                        <Circle
                            key={axisIndex}
                            cx={x}
                            cy={y}
                            r={4.75 - 1.25 * seriesIndex + (score === null ? 2 : 0)}
                            fill={score === null ? colors.surface : stroke.stroke}
                            stroke={stroke.stroke}
                            strokeWidth={1.5}
                        />
                    );
                })}
            </Canvas>
        </Animated.View>
    );
}

/** `series` holds the selected colleges, each with a seriesIndex. The table is its text form. */
export function RadarChart({ series }) {
    const cardWidth = useWindowDimensions().width - 2 * spacing.lg;
    const radius = Math.min(MAX_RADIUS, cardWidth / 2 - AXIS_LABEL_WIDTH);
    const layers = series.map(({ id, seriesIndex, entries }) => ({
        id,
        seriesIndex,
        scores: Object.values(getDimensionScores(entries)),
    }));

    function renderLabel(axisIndex, style) {
        const unratedIndexes = layers
            .filter(layer => layer.scores[axisIndex] === null)
            .map(layer => layer.seriesIndex);
        return (
            <AxisLabel
                title={DIMENSIONS[axisIndex].title}
                unratedIndexes={unratedIndexes}
                style={style}
            />
        );
    }

    const sideLabelStyle = { width: AXIS_LABEL_WIDTH, marginTop: radius * 0.69 - spacing.xs };
    return (
        <Card
            isPadded={false}
            accessible
            role="img"
            aria-label="Radar chart. The table below lists the same scores."
            style={styles.card}
        >
            {renderLabel(0)}
            <View style={styles.middleRow}>
                {renderLabel(4, sideLabelStyle)}
                <View style={styles.canvas}>
                    <Grid radius={radius} />
                    {layers.map(({ id, ...layer }) => (
                        <SeriesLayer key={id} radius={radius} {...layer} />
                    ))}
                </View>
                {renderLabel(1, sideLabelStyle)}
            </View>
            <View style={[styles.bottomRow, { width: radius * 2.6, marginTop: -radius * 0.17 }]}>
                {renderLabel(3, styles.bottomLabel)}
                {renderLabel(2, styles.bottomLabel)}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', paddingVertical: spacing.lg },
    middleRow: { flexDirection: 'row', alignItems: 'flex-start' },
    canvas: { marginHorizontal: -CANVAS_PADDING },
    bottomRow: { flexDirection: 'row' },
    bottomLabel: { flex: 1 },
});
