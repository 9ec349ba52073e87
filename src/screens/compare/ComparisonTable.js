import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getComparisonRows } from '../../lib/comparison';
import { formatScore } from '../../lib/format';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { SeriesSwatch } from './SeriesSwatch';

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

/** The radar's legend and its text alternative. */
export function ComparisonTable({ series }) {
    const styles = useStyles();
    const navigation = useNavigation();

    return (
        <Card isPadded={false} style={styles.card}>
            <View style={[styles.row, styles.header]}>
                <View style={styles.rowTitle} />
                {series.map(({ id, label, seriesIndex }) => (
                    <Touchable
                        key={id}
                        label={`Open ${label}`}
                        onPress={() => navigation.navigate('Visit', { collegeId: id })}
                        style={styles.column}
                    >
                        <SeriesSwatch seriesIndex={seriesIndex} />
                        <Text
                            variant="footnoteStrong"
                            isCentered
                            numberOfLines={4}
                            allowFontScaling={false}
                        >
                            {label}
                        </Text>
                    </Touchable>
                ))}
            </View>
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
    card: { paddingVertical: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
    header: { alignItems: 'flex-start', paddingTop: spacing.md },
    rowTitle: { minWidth: 84, maxWidth: 96, flex: 1 },
    column: { flex: 1, alignItems: 'center', gap: spacing.xs },
    score: { paddingVertical: 2, paddingHorizontal: 10, borderRadius: radius.tile },
    highest: { backgroundColor: colors.accentTint },
}));
