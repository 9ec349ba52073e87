import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsPremium } from '../hooks/queries';
import { getLimits } from '../lib/limits';
import { createThemedStyles } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Pill } from './Pill';
import { Text } from './Text';

export const TAB_BAR_HEIGHT = 62;

/** Returns the distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset() {
    // The inset on iOS is taller than the home indicator; on Android it can be a row of buttons.
    const gap = Platform.OS === 'ios' ? -spacing.sm : spacing.xs;
    return Math.max(useSafeAreaInsets().bottom + gap, spacing.md);
}

function useContentPadding() {
    return {
        paddingTop: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingBottom: useTabBarOffset() + TAB_BAR_HEIGHT + spacing.lg,
    };
}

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

export function TabScrollView({ children }) {
    const styles = useStyles();
    const scrollRef = useRef(null);
    useScrollToTop(scrollRef);
    return (
        <ScrollView ref={scrollRef} contentContainerStyle={[styles.content, useContentPadding()]}>
            {children}
        </ScrollView>
    );
}

function ItemSeparator() {
    return <View style={useStyles().separator} />;
}

/** A virtualized list of items that each have an `id`. */
export function TabList(props) {
    const listRef = useRef(null);
    useScrollToTop(listRef);
    return (
        <FlashList
            ref={listRef}
            keyExtractor={item => item.id}
            ItemSeparatorComponent={ItemSeparator}
            contentContainerStyle={useContentPadding()}
            // Otherwise an item added at the top would be inserted above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            {...props}
        />
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    header: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
    usage: { backgroundColor: colors.surface },
    content: { flexGrow: 1, gap: spacing.md },
    separator: { height: spacing.md },
}));
