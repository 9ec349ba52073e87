import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, Divider } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getComparisonRows } from '../../lib/comparison';
import { formatScore } from '../../lib/format';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { SeriesSwatch } from './SeriesSwatch';

const ROW_TITLE_WIDTH = 90;

/** The screen's and the card's padding, and the row titles. */
const NON_COLUMN_WIDTH = 3 * spacing.lg + spacing.xs + ROW_TITLE_WIDTH;

/** Fits a word such as "Northwestern" at the default text size. */
const MIN_NAME_WIDTH = 76;

function describeRow({ title, cells }, series) {
    const values = cells.map(
        ({ score, isHighest }, index) =>
            `${series[index].label} ${formatScore(score, 'not rated')}${isHighest ? ', highest' : ''}`,
    );
    return `${title}: ${values.join('; ')}`;
}

function ScoreCell({ score, isHighest }) {
    const styles = useStyles();
    const color = score === null ? 'textSecondary' : 'text';
    return (
        <View style={styles.column}>
            <View style={[styles.score, isHighest && styles.highest]}>
                <Text variant="subheading" color={isHighest ? 'accentText' : color} isCompact>
                    {formatScore(score, 'n/a')}
                </Text>
            </View>
        </View>
    );
}

function CollegeLink({ college, style, ...textProps }) {
    const navigation = useNavigation();
    return (
        <Touchable
            label={`Open ${college.label}`}
            onPress={() => navigation.navigate('Visit', { collegeId: college.id })}
            style={style}
        >
            <SeriesSwatch seriesIndex={college.seriesIndex} />
            <Text {...textProps} style={useStyles().name}>
                {college.label}
            </Text>
        </Touchable>
    );
}

/** Names head their columns where they fit, and are listed above the table where they do not. */
function Legend({ series }) {
    const styles = useStyles();
    const { width, fontScale } = useWindowDimensions();
    const isStacked = (width - NON_COLUMN_WIDTH) / series.length < MIN_NAME_WIDTH * fontScale;

    return (
        <>
            {isStacked &&
                series.map(college => (
                    <CollegeLink
                        key={college.id}
                        college={college}
                        variant="captionStrong"
                        numberOfLines={2}
                        style={styles.legendRow}
                    />
                ))}
            <View style={[styles.row, styles.header]}>
                <View style={styles.rowTitle} />
                {series.map(college =>
                    isStacked ? (
                        <View key={college.id} style={styles.column}>
                            <SeriesSwatch seriesIndex={college.seriesIndex} />
                        </View>
                    ) : (
                        <CollegeLink
                            key={college.id}
                            college={college}
                            variant="footnoteStrong"
                            isCentered
                            isCompact
                            numberOfLines={4}
                            style={styles.column}
                        />
                    ),
                )}
            </View>
        </>
    );
}

/** The radar's legend and its text alternative. */
export function ComparisonTable({ series }) {
    const styles = useStyles();

    return (
        <Card isPadded={false} style={styles.card}>
            <Legend series={series} />
            {getComparisonRows(series).map(row => (
                <Fragment key={row.title}>
                    <Divider />
                    <View
                        accessible
                        role="group"
                        aria-label={describeRow(row, series)}
                        style={styles.row}
                    >
                        <Text variant="captionStrong" isCompact style={styles.rowTitle}>
                            {row.title}
                        </Text>
                        {row.cells.map((cell, index) => (
                            <ScoreCell key={series[index].id} {...cell} />
                        ))}
                    </View>
                </Fragment>
            ))}
        </Card>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
    row: {
        marginRight: -spacing.md,
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: spacing.sm,
    },
    header: { alignItems: 'flex-start', paddingTop: spacing.md },
    legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    name: { flexShrink: 1 },
    rowTitle: { width: ROW_TITLE_WIDTH },
    column: { flex: 1, alignItems: 'center', gap: spacing.xs },
    score: { paddingVertical: 2, paddingHorizontal: 10, borderRadius: radius.tile },
    highest: { backgroundColor: colors.accentTint },
}));
