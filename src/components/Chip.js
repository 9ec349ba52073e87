import { createThemedStyles } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { AccentGradient } from './AccentGradient';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tappable capsule. `isActive` fills it with the accent; `outlineColor` marks a chart series. */
export function Chip({
    title,
    label = title,
    leading,
    trailing,
    isActive,
    outlineColor,
    ...props
}) {
    const styles = useStyles();
    return (
        <Touchable label={label} style={styles.target} {...props}>
            <Row
                style={[
                    styles.chip,
                    isActive && styles.active,
                    outlineColor && { borderColor: outlineColor },
                ]}
            >
                {isActive && <AccentGradient borderRadius={radius.round} />}
                {leading}
                <Text
                    variant="captionStrong"
                    color={isActive ? 'onAccent' : 'text'}
                    numberOfLines={1}
                    ellipsizeMode="middle"
                    isCompact
                    style={styles.title}
                >
                    {title}
                </Text>
                {trailing}
            </Row>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    target: { maxWidth: 280, justifyContent: 'center' },
    chip: {
        minHeight: 36,
        gap: 6,
        paddingHorizontal: spacing.md + 2,
        borderWidth: 1.5,
        borderColor: colors.border,
        borderRadius: radius.round,
        backgroundColor: colors.surface,
    },
    active: { borderColor: colors.background },
    title: { flexShrink: 1, fontSize: 14 },
}));
