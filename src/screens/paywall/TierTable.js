import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '../../components/Card';
import { Text } from '../../components/Text';
import { getLimits } from '../../lib/limits';
import { spacing } from '../../theme/tokens';

const FEATURES = [
    { title: 'Colleges', key: 'colleges' },
    { title: 'Planned visits', key: 'plans' },
    { title: 'Wishlist saves', key: 'wishlist' },
    { title: 'Photos per college', key: 'photos' },
    { title: 'PDF export', key: 'canExportPdf' },
];

function formatLimit(limit) {
    if (typeof limit === 'boolean') return limit ? 'Yes' : 'No';
    return limit === Infinity ? 'Unlimited' : String(limit);
}

function TableRow({ title, free, premium, isHeader, ...props }) {
    return (
        <View style={styles.row} {...props}>
            <Text isCompact style={styles.title}>
                {title}
            </Text>
            <Text
                variant={isHeader ? 'captionStrong' : 'body'}
                color="textSecondary"
                isCentered
                isCompact
                style={styles.free}
            >
                {free}
            </Text>
            <Text
                variant={isHeader ? 'captionStrong' : 'bodyStrong'}
                color="accentText"
                isCentered
                isCompact
                style={styles.premium}
            >
                {premium}
            </Text>
        </View>
    );
}

export function TierTable() {
    return (
        <Card isPadded={false} style={styles.card}>
            <TableRow aria-hidden isHeader free="Free" premium="Premium" />
            {FEATURES.map(({ title, key }) => {
                const free = formatLimit(getLimits(false)[key]);
                const premium = formatLimit(getLimits(true)[key]);
                return (
                    <Fragment key={key}>
                        <Divider />
                        <TableRow
                            accessible
                            role="group"
                            aria-label={`${title}: free ${free}, Premium ${premium}`}
                            title={title}
                            free={free}
                            premium={premium}
                        />
                    </Fragment>
                );
            })}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
    title: { flex: 1 },
    free: { width: 44 },
    premium: { width: 96, marginRight: -spacing.sm },
});
