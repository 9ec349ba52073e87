import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const TONES = {
    info: { icon: 'information-circle', color: 'accentText' },
    success: { icon: 'checkmark-circle', color: 'success' },
    error: { icon: 'alert-circle', color: 'error' },
};

/** An announced inline message, and the body of a toast. `action` is `{ label, onPress }`. */
export function Notice({ tone = 'info', icon = TONES[tone].icon, title, message, action, style }) {
    const styles = useStyles();
    useAnnouncement([title, message].filter(Boolean).join('. '));

    return (
        <Row role="alert" gap="md" style={[styles.notice, tone === 'error' && styles.error, style]}>
            <Icon name={icon} size={22} color={TONES[tone].color} />
            <Column isFlexible style={styles.text}>
                <Text variant="bodyStrong" isCompact>
                    {title}
                </Text>
                {message && (
                    <Text variant="caption" color="textSecondary" numberOfLines={4} isCompact>
                        {message}
                    </Text>
                )}
            </Column>
            {action && <Button variant="link" title={action.label} onPress={action.onPress} />}
        </Row>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    notice: {
        paddingHorizontal: spacing.lg,
        borderRadius: radius.card,
        backgroundColor: colors.accentTint,
    },
    error: { backgroundColor: colors.errorTint },
    text: { paddingVertical: spacing.md },
}));
