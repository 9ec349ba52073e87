import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { EmptyState } from './EmptyState';

/** A full-screen error for faults that leave no navigator to show. */
export function FatalError({ title, message, onRetry }) {
    const styles = useStyles();
    return (
        <SafeAreaView style={styles.screen}>
            <ScrollView contentContainerStyle={styles.content}>
                <EmptyState
                    icon="alert-circle-outline"
                    title={title}
                    message={message}
                    action={{ title: 'Try again', onPress: onRetry }}
                />
            </ScrollView>
        </SafeAreaView>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flexGrow: 1, padding: spacing.lg },
}));
