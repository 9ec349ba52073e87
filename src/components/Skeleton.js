import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withRepeat,
    withSequence,
    withTiming,
    ReduceMotion,
} from 'react-native-reanimated';

import { createThemedStyles } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Card } from './Card';
import { Column, Row } from './Layout';

/** A load that finishes sooner than this never shows the skeleton. */
const APPEAR_DELAY_MS = 150;

export function Skeleton() {
    const styles = useStyles();
    const opacity = useSharedValue(0);
    const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        const pulse = withRepeat(withTiming(0.55, { duration: 700 }), -1, true);
        opacity.set(
            withDelay(APPEAR_DELAY_MS, withSequence(withTiming(1), pulse), ReduceMotion.Never),
        );
    }, [opacity]);

    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label="Loading"
            style={[styles.list, animatedStyle]}
        >
            {[0, 1, 2].map(index => (
                <Card key={index}>
                    <Row gap="md">
                        <View style={[styles.block, styles.tile]} />
                        <Column gap="sm" isFlexible>
                            <View style={[styles.block, styles.longLine]} />
                            <View style={[styles.block, styles.shortLine]} />
                        </Column>
                    </Row>
                </Card>
            ))}
        </Animated.View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    list: { gap: spacing.md },
    block: { borderRadius: radius.tile, backgroundColor: colors.surfaceMuted },
    tile: { width: 56, height: 56 },
    longLine: { width: '80%', height: 16 },
    shortLine: { width: '50%', height: 12 },
}));
