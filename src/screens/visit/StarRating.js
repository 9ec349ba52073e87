import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../lib/format';
import { RATING_LABELS, RATINGS } from '../../lib/prompts';
import { spacing } from '../../theme/tokens';

/** Keyframes run outside JavaScript, so the spring costs no script time per frame. */
const SPRING = {
    animationName: {
        '0%': { transform: [{ scale: 1 }] },
        '30%': { transform: [{ scale: 1.3 }] },
        '65%': { transform: [{ scale: 0.92 }] },
        '100%': { transform: [{ scale: 1 }] },
    },
    animationDuration: 320,
};

const Star = memo(function Star({ value, label, isFilled, isSelected, onSelect }) {
    const { haptics } = useServices();
    const isMotionReduced = useReducedMotion();
    // A rating that was already stored does not spring when the journal opens.
    const [wasPressed, setWasPressed] = useState(false);

    function selectStar() {
        onSelect(value);
        setWasPressed(true);
        haptics.playLightImpact();
    }

    return (
        <Touchable
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={selectStar}
            style={styles.star}
        >
            <Animated.View
                style={isSelected && wasPressed && !isMotionReduced ? SPRING : undefined}
            >
                <Icon
                    name={isFilled ? 'star' : 'star-outline'}
                    size={32}
                    color={isFilled ? 'rating' : 'iconInactive'}
                />
            </Animated.View>
        </Touchable>
    );
});

export function StarRating({ title, rating, onChange }) {
    return (
        <Row style={styles.control}>
            <Row isWrapping style={styles.rating}>
                <View role="radiogroup" aria-label={`${title} rating`} style={styles.stars}>
                    {RATINGS.map(value => (
                        <Star
                            key={value}
                            label={`${title}: ${formatCount(value, 'star')}`}
                            isFilled={value <= rating}
                            isSelected={value === rating}
                            value={value}
                            onSelect={onChange}
                        />
                    ))}
                </View>
                {rating !== null && (
                    <Text variant="captionStrong" color="accentText" style={styles.word}>
                        {RATING_LABELS[rating]}
                    </Text>
                )}
            </Row>
            {rating !== null && (
                <IconButton
                    variant="plain"
                    icon="close-circle-outline"
                    size={20}
                    label={`Clear ${title} rating`}
                    onPress={() => onChange(null)}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    control: { alignItems: 'flex-start', gap: 0, marginLeft: -6, marginRight: -spacing.md },
    rating: { flex: 1, gap: 0 },
    stars: { flexDirection: 'row' },
    star: { alignItems: 'center', justifyContent: 'center' },
    word: { marginLeft: 6 },
});
