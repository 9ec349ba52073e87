import chunk from 'lodash/chunk';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

function FactTile({ fact: { label, value, icon }, isInset }) {
    const styles = useStyles();
    return (
        <View accessible style={[styles.tile, isInset ? styles.inset : styles.raised]}>
            {!isInset && <Icon name={icon} size={18} color="accentText" />}
            <Text variant="subheading" maxFontSizeMultiplier={1.7}>
                {value}
            </Text>
            <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.7}>
                {label}
            </Text>
        </View>
    );
}

/** Stat tiles for the result of getFacts. `isInset` styles them for use inside a card. */
export function FactTiles({ facts, isInset }) {
    const styles = useStyles();
    // An even number wraps in pairs, so that no tile is left alone on a narrow screen.
    const groups = chunk(facts, facts.length % 2 === 0 ? 2 : 1);
    return (
        <Row isWrapping>
            {groups.map(group => (
                <Row key={group[0].key} style={styles.group}>
                    {group.map(fact => (
                        <FactTile key={fact.key} fact={fact} isInset={isInset} />
                    ))}
                </Row>
            ))}
        </Row>
    );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
    group: { flexGrow: 1 },
    tile: { flexGrow: 1, minWidth: 76, alignItems: 'center', paddingHorizontal: spacing.xs },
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
