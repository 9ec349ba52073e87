import { createThemedStyles } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '../theme/tokens';
import { AccentGradient } from './AccentGradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
    surface: 'text',
    accent: 'onAccent',
    overlay: 'onImage',
    viewer: 'onImage',
    plain: 'textSecondary',
};

/** `variant` is a key of ICON_COLORS. */
export function IconButton({ icon, size = 22, variant = 'surface', style, ...props }) {
    const styles = useStyles();
    return (
        <Touchable
            style={[styles.button, styles[variant], props.disabled && styles.disabled, style]}
            {...props}
        >
            {variant === 'accent' && <AccentGradient borderRadius={radius.round} />}
            <Icon name={icon} size={size} color={ICON_COLORS[variant]} />
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
    },
    surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
    overlay: { backgroundColor: colors.imageOverlay },
    viewer: { backgroundColor: colors.viewerControl },
    disabled: { opacity: 0.35 },
}));
