import sum from 'lodash/sum';
import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { PROMPTS } from '../../lib/prompts';

/** The scroll offset at which the hero gives way to the compact bar. */
const COMPACT_OFFSET = 96;

/** A card is active once its top is within this distance of the bar. */
const ACTIVE_DISTANCE = 80;

/**
 * Tracks which card is under the bar, and scrolls to a card. Section 0 is the header, and section
 * N + 1 is prompt N. Offsets are sums of heights, because a section moves when one above it grows.
 */
export function usePromptScroll() {
    const scrollRef = useRef(null);
    const sectionHeightsRef = useRef([]);
    const isMotionReduced = useReducedMotion();
    const [barHeight, setBarHeight] = useState(0);
    const [isCompact, setIsCompact] = useState(false);
    const [activeIndex, setActiveIndex] = useState(0);

    function getPromptOffset(index) {
        return sum(sectionHeightsRef.current.slice(0, index + 1)) - barHeight;
    }

    function onScroll({ nativeEvent: { contentOffset } }) {
        const passedCount = PROMPTS.filter(
            (_, index) => getPromptOffset(index) <= contentOffset.y + ACTIVE_DISTANCE,
        ).length;
        setIsCompact(contentOffset.y > COMPACT_OFFSET);
        setActiveIndex(Math.max(0, passedCount - 1));
    }

    return {
        scrollRef,
        barHeight,
        position: { isCompact, activeIndex },
        onScroll,
        setBarHeight,
        setSectionHeight(index, event) {
            sectionHeightsRef.current[index] = event.nativeEvent.layout.height;
        },
        scrollToPrompt(index) {
            scrollRef.current.scrollTo({ y: getPromptOffset(index), animated: !isMotionReduced });
        },
    };
}
