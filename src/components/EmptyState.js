import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';
import { IconTile } from './Tile';

/** Shows `illustration` (Illustration props) or `icon`, a message, and `action` (Button props). */
export function EmptyState({ illustration, icon, title, message, action, children }) {
    return (
        <View style={styles.container}>
            {illustration ? (
                <Illustration {...illustration} style={styles.illustration} />
            ) : (
                <IconTile icon={icon} size={64} />
            )}
            <Text role="heading" variant="title" isCentered style={styles.title}>
                {title}
            </Text>
            <Text color="textSecondary" isCentered style={styles.message}>
                {message}
            </Text>
            {action && <Button {...action} style={styles.action} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingVertical: spacing.lg,
        paddingHorizontal: spacing.sm,
    },
    illustration: { width: '82%', maxWidth: 300, aspectRatio: 1.75, borderRadius: radius.sheet },
    title: { marginTop: spacing.md },
    message: { maxWidth: 320 },
    action: { marginTop: spacing.md },
});
