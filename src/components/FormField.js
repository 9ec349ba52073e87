import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextBox } from './TextBox';
import { Touchable } from './Touchable';

function FormField({ label, isOptional, error, children }) {
    const styles = useStyles();
    useAnnouncement(error && `${label}: ${error}`);

    return (
        <Column gap="xs" style={styles.field}>
            <Row isWrapping style={styles.caption}>
                <Text variant="captionStrong">{label}</Text>
                {isOptional && (
                    <Text variant="caption" color="textSecondary">
                        Optional
                    </Text>
                )}
            </Row>
            {children}
            {error && (
                <Text variant="caption" color="error" style={styles.caption}>
                    {error}
                </Text>
            )}
        </Column>
    );
}

export function TextField({ label, isOptional, error, children, ...props }) {
    return (
        <FormField label={label} isOptional={isOptional} error={error}>
            <TextBox label={label} isInvalid={Boolean(error)} {...props} />
            {children}
        </FormField>
    );
}

/** A field whose value is chosen elsewhere. With onClear, a set value can be removed. */
export function PickerField({
    label,
    icon,
    value,
    placeholder,
    isOptional,
    error,
    onPress,
    onClear,
    children,
}) {
    const styles = useStyles();
    return (
        <FormField label={label} isOptional={isOptional} error={error}>
            <Row style={[styles.box, error && styles.invalid]}>
                <Touchable
                    label={`${label}: ${value ?? placeholder}`}
                    onPress={onPress}
                    style={styles.picker}
                >
                    <Icon name={icon} color="accentText" />
                    <Text
                        variant="input"
                        color={value ? 'text' : 'textSecondary'}
                        style={styles.value}
                    >
                        {value ?? placeholder}
                    </Text>
                </Touchable>
                {value && onClear && (
                    <IconButton
                        variant="plain"
                        icon="close-circle"
                        size={20}
                        label={`Clear ${label.toLowerCase()}`}
                        onPress={onClear}
                    />
                )}
            </Row>
            {children}
        </FormField>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    field: { marginBottom: spacing.xs },
    caption: { marginLeft: spacing.xs },
    box: {
        borderWidth: 1.5,
        borderColor: colors.border,
        borderRadius: radius.control,
        backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.error },
    picker: {
        flex: 1,
        minHeight: 50,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.lg,
    },
    value: { flex: 1 },
}));
