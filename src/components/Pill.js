import { createThemedStyles } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const CONTENT_COLORS = { muted: 'textSecondary', accent: 'accentText', overlay: 'onImage' };

/** A small static label. `variant` is a key of CONTENT_COLORS. */
export function Pill({ text, icon, variant = 'muted', isCompact, style }) {
    const styles = useStyles();
    const color = CONTENT_COLORS[variant];
    return (
        <Row gap="xs" style={[styles.pill, styles[variant], style]}>
            {icon && <Icon name={icon} size={13} color={color} />}
            <Text variant="footnoteStrong" color={color} isCompact={isCompact} style={styles.text}>
                {text}
            </Text>
        </Row>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    pill: {
        maxWidth: '100%',
        paddingVertical: spacing.xs,
        paddingHorizontal: 10,
        borderRadius: radius.tile,
    },
    muted: { backgroundColor: colors.surfaceMuted },
    accent: { backgroundColor: colors.accentTint },
    overlay: { backgroundColor: colors.imageOverlay },
    text: { flexShrink: 1 },
}));
