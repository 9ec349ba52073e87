import { StyleSheet, View } from 'react-native';

import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatCount, formatPercent, formatScore, joinDetails } from '../../lib/format';
import { countEngagedColleges, getInsights } from '../../lib/insights';
import { getPromptTitle, MAX_RATING } from '../../lib/prompts';
import { spacing } from '../../theme/tokens';

function HighlightCard({ icon, label, promptKey, detail }) {
    const title = getPromptTitle(promptKey);
    return (
        <Card
            accessible
            role="group"
            aria-label={`${label}: ${title}, ${detail}`}
            style={styles.highlight}
        >
            <Row gap="xs">
                <Icon name={icon} size={16} color="accentText" />
                <Text variant="captionStrong" color="accentText" isCompact>
                    {label}
                </Text>
            </Row>
            <Text variant="heading" isCompact>
                {title}
            </Text>
            <Text variant="caption" color="textSecondary" isCompact>
                {detail}
            </Text>
        </Card>
    );
}

function StatisticRow({ statistic: { promptKey, averageRating, ratingCount, noteRate }, labels }) {
    return (
        <View accessible style={styles.statistic}>
            <Row>
                <Row isWrapping style={styles.flexible}>
                    <Text variant="bodyStrong" style={styles.title}>
                        {getPromptTitle(promptKey)}
                    </Text>
                    {labels.map(label => (
                        <Pill key={label} variant="accent" text={label} />
                    ))}
                </Row>
                <Text variant="heading">{formatScore(averageRating)}</Text>
            </Row>
            <Row isWrapping>
                <ProgressBar fraction={(averageRating ?? 0) / MAX_RATING} style={styles.bar} />
                <Text variant="caption" color="textSecondary" style={styles.counts}>
                    {joinDetails(
                        formatCount(ratingCount, 'rating'),
                        `${formatPercent(noteRate)} noted`,
                    )}
                </Text>
            </Row>
        </View>
    );
}

function getHighlights(
    { promptStatistics, mostEngagedPromptKey, lowestRatedPromptKey },
    entries,
    collegeCount,
) {
    const engagedCount = countEngagedColleges(entries, mostEngagedPromptKey);
    const lowest = promptStatistics.find(({ promptKey }) => promptKey === lowestRatedPromptKey);
    return [
        {
            icon: 'heart',
            label: 'Cares most',
            promptKey: mostEngagedPromptKey,
            detail: `At ${engagedCount} of ${collegeCount} visits`,
        },
        lowest && {
            icon: 'trending-down',
            label: 'Toughest on',
            promptKey: lowest.promptKey,
            detail: `${formatScore(lowest.averageRating)} on average`,
        },
    ].filter(Boolean);
}

function InsightDetails({ insights, highlights }) {
    return (
        <>
            <Row gap="md" isWrapping style={styles.highlights}>
                {highlights.map(highlight => (
                    <HighlightCard key={highlight.label} {...highlight} />
                ))}
            </Row>
            <ListCard>
                {insights.promptStatistics.map(statistic => (
                    <StatisticRow
                        key={statistic.promptKey}
                        statistic={statistic}
                        labels={highlights
                            .filter(({ promptKey }) => promptKey === statistic.promptKey)
                            .map(({ label }) => label)}
                    />
                ))}
            </ListCard>
        </>
    );
}

export function Insights({ entries, collegeCount }) {
    const insights = getInsights(entries, collegeCount);
    return (
        <>
            <Column style={styles.heading}>
                <Text role="heading" variant="title">
                    What You Look For
                </Text>
                <Text variant="caption" color="textSecondary">
                    Across your {formatCount(collegeCount, 'visit')}
                </Text>
            </Column>
            {insights ? (
                <InsightDetails
                    insights={insights}
                    highlights={getHighlights(insights, entries, collegeCount)}
                />
            ) : (
                <Card>
                    <EmptyState
                        icon="analytics-outline"
                        title="Rate one more college to see patterns"
                        message="Two visits are enough to show what you care about most."
                    />
                </Card>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    heading: { marginTop: spacing.md },
    highlights: { alignItems: 'stretch' },
    highlight: { flexGrow: 1, flexBasis: 150, gap: spacing.xs },
    statistic: { gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
    flexible: { flex: 1, rowGap: 2 },
    title: { flexShrink: 1 },
    bar: { flexGrow: 1, flexBasis: 80 },
    counts: { minWidth: 156, textAlign: 'right' },
});
