import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';

/** Fits "Campus" at the largest text scale that the label allows. */
export const AXIS_LABEL_WIDTH = 66;

/** An axis title, over a hollow marker and "n/a" for each series in unratedIndexes. */
export function AxisLabel({ title, unratedIndexes, style }) {
    const { colors } = useTheme();
    return (
        <View style={[styles.label, style]}>
            <Text variant="footnoteStrong" color="textSecondary" isCentered isCompact>
                {title}
            </Text>
            {unratedIndexes.map(seriesIndex => (
                <Row key={seriesIndex} gap="xs">
                    <View
                        style={[styles.marker, { borderColor: colors.chartSeries[seriesIndex] }]}
                    />
                    <Text variant="footnote" color="textSecondary" isCompact>
                        n/a
                    </Text>
                </Row>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    label: { alignItems: 'center' },
    marker: { width: 10, height: 10, borderWidth: 2, borderRadius: radius.round },
});
