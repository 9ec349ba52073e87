import { useTheme } from '../../src/theme/ThemeProvider';
import { radius, spacing, typography } from '../../src/theme/tokens';

export function BrowserTimePicker({ value, onChange }) {
    const { colors } = useTheme();
    const style = {
        ...typography.display,
        lineHeight: 'normal',
        marginBottom: spacing.md,
        padding: spacing.md,
        border: 0,
        borderRadius: radius.control,
        background: colors.surfaceMuted,
        color: colors.text,
    };
    return (
        <input
            type="time"
            aria-label="Time"
            defaultValue={value}
            onChange={({ target }) => target.value && onChange(target.value)}
            style={style}
        />
    );
}
