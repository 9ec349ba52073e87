import { Text as NativeText } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { COMPACT_FONT_SCALE, typography } from '../theme/tokens';

const CENTERED = { textAlign: 'center' };

/**
 * `variant` is a key of typography and `color` a key of the theme's colors. `isCompact` limits
 * text scaling, for elements whose size is fixed.
 */
export function Text({ variant = 'body', color = 'text', isCentered, isCompact, style, ...props }) {
    const { colors } = useTheme();
    return (
        <NativeText
            maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : 2}
            style={[typography[variant], { color: colors[color] }, isCentered && CENTERED, style]}
            {...props}
        />
    );
}
