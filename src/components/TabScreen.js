import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsPremium } from '../hooks/queries';
import { getLimits } from '../lib/limits';
import { createThemedStyles } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Pill } from './Pill';
import { Text } from './Text';

/** A + button, preceded by "2 of 3" while a limit applies. */
export function AddAction({ label, limitName, count, onPress }) {
    const styles = useStyles();
    const limit = getLimits(useIsPremium())[limitName];
    return (
        <>
            {count > 0 && limit !== Infinity && (
                <Pill text={`${count} of ${limit}`} isCompact style={styles.usage} />
            )}
            <IconButton variant="accent" icon="add" size={26} label={label} onPress={onPress} />
        </>
    );
}

/** The frame of a tab: the wordmark, a title and an optional action, above the content. */
export function TabScreen({ title, action, children }) {
    const styles = useStyles();
    return (
        <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
            <Row style={styles.header}>
                <Column isFlexible>
                    <Text aria-hidden variant="heading" allowFontScaling={false}>
                        Quad
                        <Text variant="heading" color="accentText" allowFontScaling={false}>
                            notes
                        </Text>
                    </Text>
                    <Text role="heading" variant="display" isCompact>
                        {title}
                    </Text>
                </Column>
                {action}
            </Row>
            {children}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    header: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
    usage: { backgroundColor: colors.surface },
}));
