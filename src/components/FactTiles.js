import chunk from 'lodash/chunk';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Fits "Out-of-state" at the default text size. */
const MIN_TILE_WIDTH = 74;
const MAX_FONT_SCALE = 1.6;

function FactTile({ fact: { label, value, icon }, isInset }) {
    const styles = useStyles();
    return (
        <View accessible style={[styles.tile, isInset ? styles.inset : styles.raised]}>
            {!isInset && <Icon name={icon} size={18} color="accentText" />}
            <Text variant="subheading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {value}
            </Text>
            <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {label}
            </Text>
        </View>
    );
}

/** Stat tiles for the result of getFacts: one row, or pairs. `isInset` is for use inside a card. */
export function FactTiles({ facts, isInset }) {
    const { width, fontScale } = useWindowDimensions();
    const padding = (isInset ? 4 : 2) * spacing.lg;
    const tileWidth = (width - padding + spacing.sm) / facts.length - spacing.sm;
    const fitsOneRow = tileWidth >= MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

    return (
        <Column gap="sm">
            {chunk(facts, fitsOneRow ? facts.length : 2).map(rowFacts => (
                <Row key={rowFacts[0].key}>
                    {rowFacts.map(fact => (
                        <FactTile key={fact.key} fact={fact} isInset={isInset} />
                    ))}
                </Row>
            ))}
        </Column>
    );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
    tile: { flex: 1, alignItems: 'center' },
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
