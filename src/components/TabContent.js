import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';
import { EmptyState } from './EmptyState';
import { QueryPlaceholder } from './QueryPlaceholder';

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

export function TabScrollView({ children }) {
    const scrollRef = useRef(null);
    useScrollToTop(scrollRef);
    return (
        <ScrollView ref={scrollRef} contentContainerStyle={[styles.content, useContentPadding()]}>
            {children}
        </ScrollView>
    );
}

function ItemSeparator() {
    return <View style={styles.separator} />;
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

/** A TabList of query's data, or its loading, error or empty state (the props of EmptyState). */
export function TabQueryList({ query, emptyState, renderItem }) {
    if (query.isSuccess && query.data.length > 0)
        return <TabList data={query.data} renderItem={renderItem} />;
    return (
        <TabScrollView>
            {query.isSuccess ? <EmptyState {...emptyState} /> : <QueryPlaceholder query={query} />}
        </TabScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.md },
    separator: { height: spacing.md },
});
