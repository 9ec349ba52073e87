import { Text as NativeText } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { COMPACT_FONT_SCALE, typography } from '../theme/tokens';

const CENTERED = { textAlign: 'center' };

/** Like the system's own styles, large text grows less, so that long words still fit a line. */
function getMaxFontScale(variant, isCompact) {
    if (isCompact) return COMPACT_FONT_SCALE;
    return typography[variant].fontSize >= typography.heading.fontSize ? 1.6 : 2;
}

/**
 * `variant` is a key of typography and `color` a key of the theme's colors. `isCompact` limits
 * text scaling, for elements whose size is fixed.
 */
export function Text({ variant = 'body', color = 'text', isCentered, isCompact, style, ...props }) {
    const { colors } = useTheme();
    return (
        <NativeText
            maxFontSizeMultiplier={getMaxFontScale(variant, isCompact)}
            style={[typography[variant], { color: colors[color] }, isCentered && CENTERED, style]}
            {...props}
        />
    );
}
