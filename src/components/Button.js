import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { AccentGradient } from './AccentGradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
    primary: 'onAccent',
    tinted: 'accentText',
    neutral: 'text',
    destructive: 'error',
    link: 'accentText',
};

/** `variant` is a key of CONTENT_COLORS. `label` overrides the accessibility label. */
export function Button({
    title,
    label = title,
    icon,
    variant = 'primary',
    isBusy,
    isDisabled,
    style,
    onPress,
}) {
    const styles = useStyles();
    const { colors } = useTheme();
    const color = CONTENT_COLORS[variant];

    return (
        <Touchable
            label={label}
            aria-busy={isBusy}
            disabled={isBusy || isDisabled}
            onPress={onPress}
            style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
        >
            {variant === 'primary' && <AccentGradient borderRadius={radius.control} />}
            {isBusy ? (
                <ActivityIndicator aria-hidden color={colors[color]} />
            ) : (
                icon && <Icon name={icon} size={19} color={color} />
            )}
            <Text
                variant="subheading"
                color={color}
                isCompact={variant === 'link'}
                isCentered
                style={styles.title}
            >
                {title}
            </Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radius.control,
    },
    primary: { minHeight: 52, paddingHorizontal: spacing.xl },
    tinted: { backgroundColor: colors.accentTint },
    neutral: { minHeight: 52, backgroundColor: colors.surfaceMuted },
    destructive: { minHeight: 52, backgroundColor: colors.errorTint },
    link: { paddingHorizontal: spacing.xs },
    disabled: { opacity: 0.45 },
    title: { flexShrink: 1 },
}));
