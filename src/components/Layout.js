import { View } from 'react-native';

import { spacing } from '../theme/tokens';

/** Lays children out horizontally, centered vertically. `gap` is a key of spacing. */
export function Row({ gap = 'sm', isWrapping, style, ...props }) {
    const layout = {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing[gap],
        flexWrap: isWrapping ? 'wrap' : 'nowrap',
    };
    return <View style={[layout, style]} {...props} />;
}

/** Lays children out vertically. `isFlexible` makes it fill the free space of its parent. */
export function Column({ gap, isFlexible, style, ...props }) {
    return <View style={[{ gap: spacing[gap] }, isFlexible && { flex: 1 }, style]} {...props} />;
}
