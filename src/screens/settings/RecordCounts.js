import { View } from 'react-native';

import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatNumber } from '../../lib/format';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';

const SECTION_TITLES = {
    colleges: 'Colleges',
    entries: 'Ratings and notes',
    photos: 'Photos',
    plans: 'Planned visits',
    wishlist: 'Wishlist',
};

/** A table of record counts. `columns` maps each column's title to its counts by section. */
export function RecordCounts({ columns }) {
    const styles = useStyles();
    const columnEntries = Object.entries(columns);

    return (
        <View style={styles.table}>
            <Row aria-hidden style={styles.header}>
                {columnEntries.map(([title]) => (
                    <Text
                        key={title}
                        variant="footnoteStrong"
                        color="textSecondary"
                        isCompact
                        style={styles.count}
                    >
                        {title}
                    </Text>
                ))}
            </Row>
            {Object.entries(SECTION_TITLES).map(([section, sectionTitle]) => (
                <Row
                    key={section}
                    accessible
                    role="group"
                    aria-label={`${sectionTitle}: ${columnEntries.map(([title, counts]) => `${title} ${counts[section]}`).join(', ')}`}
                >
                    <Text isCompact style={styles.title}>
                        {sectionTitle}
                    </Text>
                    {columnEntries.map(([title, counts]) => (
                        <Text key={title} variant="subheading" isCompact style={styles.count}>
                            {formatNumber(counts[section])}
                        </Text>
                    ))}
                </Row>
            ))}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    table: {
        gap: spacing.sm,
        marginBottom: spacing.sm,
        padding: spacing.lg,
        borderRadius: radius.card,
        backgroundColor: colors.surfaceMuted,
    },
    header: { justifyContent: 'flex-end' },
    title: { flex: 1 },
    count: { width: 70, textAlign: 'right' },
}));
