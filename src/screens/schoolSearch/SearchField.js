import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TextBox } from '../../components/TextBox';
import { MAX_NAME_LENGTH } from '../../lib/schemas';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

export function SearchField({ value, isLoading, onChangeText }) {
    const { colors } = useTheme();
    return (
        <View style={styles.field}>
            <TextBox
                label="Search colleges"
                placeholder="Search by name"
                autoFocus
                autoCorrect={false}
                enterKeyHint="search"
                maxLength={MAX_NAME_LENGTH}
                value={value}
                onChangeText={onChangeText}
                style={styles.input}
            />
            <View style={styles.icon}>
                {isLoading ? (
                    <ActivityIndicator aria-label="Searching" color={colors.rating} />
                ) : (
                    <Icon name="search" color="textSecondary" />
                )}
            </View>
            {value !== '' && (
                <IconButton
                    variant="plain"
                    icon="close-circle"
                    size={20}
                    label="Clear search"
                    onPress={() => onChangeText('')}
                    style={styles.clear}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { justifyContent: 'center' },
    input: { paddingLeft: MIN_TOUCH_SIZE, paddingRight: MIN_TOUCH_SIZE },
    icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
    clear: { position: 'absolute', right: spacing.xs },
});
