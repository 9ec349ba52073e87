import { View } from 'react-native';

import { createThemedStyles } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Stat tiles of `{ label, value, icon }`. `isInset` styles them for use inside a card. */
export function FactTiles({ facts, isInset }) {
    const styles = useStyles();
    return (
        <Row isWrapping style={styles.row}>
            {facts.map(({ label, value, icon }) => (
                <View
                    key={label}
                    accessible
                    style={[styles.tile, isInset ? styles.inset : styles.raised]}
                >
                    {!isInset && <Icon name={icon} size={18} color="accentText" />}
                    <Text variant="subheading">{value}</Text>
                    <Text variant="footnote" color="textSecondary">
                        {label}
                    </Text>
                </View>
            ))}
        </Row>
    );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
    row: { alignItems: 'stretch' },
    tile: { flexGrow: 1, minWidth: 78, alignItems: 'center', paddingHorizontal: spacing.xs },
    inset: {
        paddingVertical: spacing.sm,
        borderRadius: radius.tile,
        backgroundColor: colors.surfaceMuted,
    },
    raised: {
        gap: 2,
        paddingVertical: spacing.md,
        borderRadius: radius.card,
        backgroundColor: colors.surface,
        boxShadow: shadows.card,
    },
}));
