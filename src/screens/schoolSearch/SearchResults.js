import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { SchoolHeading } from '../../components/SchoolHeading';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Monogram } from '../../components/Tile';
import { Touchable } from '../../components/Touchable';
import { formatCount, formatPercent } from '../../lib/format';
import { formatLocationAndSetting } from '../../lib/schools';
import { MIN_QUERY_LENGTH } from '../../lib/schoolSearch';
import { spacing } from '../../theme/tokens';

function SchoolRow({ school, onPress }) {
    const facts = [
        school.enrollment !== null && formatCount(school.enrollment, 'undergrad'),
        school.admissionRate !== null && `${formatPercent(school.admissionRate)} accepted`,
    ].filter(Boolean);

    return (
        <Touchable
            label={[school.name, formatLocationAndSetting(school), ...facts].join(', ')}
            onPress={onPress}
            style={styles.row}
        >
            <Monogram name={school.name} />
            <SchoolHeading school={school}>
                <Row isWrapping style={styles.facts}>
                    {facts.map(fact => (
                        <Pill key={fact} text={fact} />
                    ))}
                </Row>
            </SchoolHeading>
        </Touchable>
    );
}

function getEmptyStateProps(status, canAddManually, retrySearch) {
    if (status === 'idle') {
        return {
            icon: 'school-outline',
            title: 'Find your college',
            message: `Type at least ${MIN_QUERY_LENGTH} letters of its name to see its size, cost and acceptance rate.`,
        };
    }
    if (status === 'noMatches') {
        return {
            icon: 'search-outline',
            title: 'No matches',
            message: 'Check the spelling, or try the school’s full name.',
        };
    }
    return {
        icon: 'cloud-offline-outline',
        title: canAddManually ? 'Search unavailable — add manually' : 'Search unavailable',
        message: 'Everything else in Quadnotes works without a signal.',
        action: { title: 'Try again', variant: 'tinted', icon: 'refresh', onPress: retrySearch },
    };
}

export function SearchResults({ status, schools, canAddManually, retrySearch, onSelect }) {
    if (status === 'loading') return <Skeleton />;
    if (status !== 'results') {
        // The wrapper keeps the message at the top, above the keyboard.
        return (
            <View>
                <EmptyState {...getEmptyStateProps(status, canAddManually, retrySearch)} />
            </View>
        );
    }

    return (
        <>
            <ListCard>
                {schools.map(school => (
                    <SchoolRow
                        key={school.scorecardId}
                        school={school}
                        onPress={() => onSelect(school)}
                    />
                ))}
            </ListCard>
            <Text variant="footnote" color="textSecondary" isCentered>
                U.S. Department of Education College Scorecard
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
    facts: { gap: 6, marginTop: spacing.xs },
});
