import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from './Text';

export function SectionLabel({ children }) {
    return (
        <Text role="heading" variant="footnoteStrong" color="textSecondary" style={styles.label}>
            {children}
        </Text>
    );
}

const styles = StyleSheet.create({
    label: {
        flexShrink: 1,
        marginTop: spacing.sm,
        marginLeft: spacing.xs,
        letterSpacing: 0.8,
        textTransform: 'uppercase',
    },
});
