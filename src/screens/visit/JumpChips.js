import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { PROMPTS } from '../../lib/prompts';
import { spacing } from '../../theme/tokens';

/** The space kept before the active chip, so that the previous one stays in reach. */
const LEADING_SPACE = 110;

function JumpChip({ prompt, autosave, isActive, ...props }) {
    const isRated = useStore(autosave, state => state.entries[prompt.key].rating !== null);
    return (
        <Chip
            title={prompt.shortTitle}
            label={`Jump to ${prompt.title}${isRated ? ', rated' : ''}`}
            isActive={isActive}
            leading={
                isRated && (
                    <Icon name="checkmark" size={15} color={isActive ? 'onAccent' : 'rating'} />
                )
            }
            {...props}
        />
    );
}

export function JumpChips({ autosave, activeIndex, onSelect }) {
    const scrollRef = useRef(null);
    const isMotionReduced = useReducedMotion();
    const [chipOffsets, setChipOffsets] = useState({});
    const activeOffset = chipOffsets[activeIndex] ?? 0;

    useEffect(() => {
        scrollRef.current.scrollTo({
            x: Math.max(0, activeOffset - LEADING_SPACE),
            animated: !isMotionReduced,
        });
    }, [activeOffset, isMotionReduced]);

    return (
        <ScrollView
            ref={scrollRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.chips}
        >
            {PROMPTS.map((prompt, index) => (
                <JumpChip
                    key={prompt.key}
                    prompt={prompt}
                    autosave={autosave}
                    isActive={index === activeIndex}
                    onLayout={({ nativeEvent: { layout } }) =>
                        setChipOffsets(offsets => ({ ...offsets, [index]: layout.x }))
                    }
                    onPress={() => onSelect(index)}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
