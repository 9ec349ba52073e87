import { SelectionMark } from '../../components/ListRow';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatPeriod, getProductTitle } from '../../lib/products';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';

export function ProductOption({ product, isSelected, isDisabled, onPress }) {
    const styles = useStyles();
    const title = getProductTitle(product);
    const price = `${product.displayPrice} / ${formatPeriod(product)}`;

    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            label={`${title}, ${price}`}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.option, isSelected && styles.selected]}
        >
            <Row style={styles.heading}>
                <Text variant="caption" color="textSecondary">
                    {title}
                </Text>
                <SelectionMark isSelected={isSelected} />
            </Row>
            <Text variant="heading">{price}</Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
    option: {
        flexGrow: 1,
        minWidth: '45%',
        maxWidth: '100%',
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.md,
        borderWidth: 2,
        borderColor: colors.surface,
        borderRadius: radius.card,
        backgroundColor: colors.surface,
        boxShadow: shadows.card,
    },
    selected: { borderColor: colors.rating },
    heading: { justifyContent: 'space-between' },
}));
