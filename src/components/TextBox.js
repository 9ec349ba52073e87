import { useState } from 'react';
import { TextInput } from 'react-native';

import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing, typography } from '../theme/tokens';

/** The themed text input. `isInset` styles it for use inside a card. A multiline box grows. */
export function TextBox({ label, isInset, isInvalid, multiline, onBlur, style, ...props }) {
    const styles = useStyles();
    const { colors, colorScheme } = useTheme();
    const [isFocused, setIsFocused] = useState(false);

    return (
        <TextInput
            aria-label={label}
            multiline={multiline}
            // The screen scrolls instead, so that it can keep the caret above the keyboard.
            scrollEnabled={multiline ? false : undefined}
            textAlignVertical={multiline ? 'top' : 'center'}
            maxFontSizeMultiplier={2}
            keyboardAppearance={colorScheme}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.rating}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
                setIsFocused(false);
                onBlur?.();
            }}
            style={[
                styles.input,
                multiline && styles.multiline,
                isInset && styles.inset,
                isFocused && styles.focused,
                isInvalid && styles.invalid,
                style,
            ]}
            {...props}
        />
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    input: {
        minHeight: 52,
        paddingHorizontal: spacing.lg,
        borderWidth: 1.5,
        borderColor: colors.border,
        borderRadius: radius.control,
        backgroundColor: colors.surface,
        color: colors.text,
        fontSize: typography.input.fontSize,
    },
    multiline: { paddingTop: 10, paddingBottom: 10, lineHeight: typography.input.lineHeight },
    inset: {
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: spacing.md,
        borderColor: colors.surfaceMuted,
        backgroundColor: colors.surfaceMuted,
    },
    focused: { borderColor: colors.rating },
    invalid: { borderColor: colors.error },
}));
