import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { IconTile } from './Tile';
import { Touchable } from './Touchable';

const CHEVRON = <Icon name="chevron-forward" size={18} color="iconInactive" />;

/** A tappable row with an icon tile or `leading` element, a title, and an optional value. */
export function ListRow({
    icon,
    leading,
    title,
    detail,
    value,
    accessory = CHEVRON,
    isDestructive,
    style,
    ...props
}) {
    return (
        <Touchable
            label={[title, detail, value].filter(Boolean).join(', ')}
            style={[styles.row, style]}
            {...props}
        >
            {icon ? <IconTile icon={icon} isDestructive={isDestructive} /> : leading}
            <Column isFlexible>
                <Row isWrapping style={styles.titleRow}>
                    <Text
                        variant="bodyStrong"
                        color={isDestructive ? 'error' : 'text'}

                        style={styles.title}
                    >
                        {title}
                    </Text>
                    {value && <Text color="textSecondary">{value}</Text>}
                </Row>
                {detail && (
                    <Text variant="caption" color="textSecondary">
                        {detail}
                    </Text>
                )}
            </Column>
            {accessory}
        </Touchable>
    );
}

export function SelectionMark({ isSelected }) {
    return (
        <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'rating' : 'iconInactive'}
        />
    );
}

/** A ListRow that shows and toggles a selection; `role` may be 'radio'. */
export function CheckRow({ isChecked, role = 'checkbox', ...props }) {
    return (
        <ListRow
            role={role}
            aria-checked={isChecked}
            accessory={<SelectionMark isSelected={isChecked} />}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: 10,
        paddingHorizontal: spacing.lg,
    },
    titleRow: { justifyContent: 'space-between', rowGap: 0 },
    title: { flexShrink: 1 },
});
