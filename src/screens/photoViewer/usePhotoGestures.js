import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
    clampOffset,
    DOUBLE_TAP_ZOOM,
    getFittedSize,
    getSwipeTargetIndex,
    getZoomedOffset,
    MAX_ZOOM,
} from '../../lib/photoGestures';

const NO_ZOOM = { scale: 1, x: 0, y: 0 };

/** Swipe, pinch and double tap. A drag turns the page at rest, and moves the photo when zoomed. */
export function usePhotoGestures({ photo, index, photoCount, viewport, onChangeIndex }) {
    const { width, height } = viewport;
    const fittedSize = getFittedSize(photo, viewport);
    const pagerOffset = useSharedValue(-index * width);
    const zoom = useSharedValue(NO_ZOOM);

    useEffect(() => {
        pagerOffset.set(withTiming(-index * width));
        zoom.set(NO_ZOOM);
    }, [photo.id, index, width, pagerOffset, zoom]);

    function clampZoom(scale, x, y) {
        'worklet';
        return {
            scale,
            x: clampOffset(x, fittedSize.width * scale, width),
            y: clampOffset(y, fittedSize.height * scale, height),
        };
    }

    function getZoomAround(targetScale, focalX, focalY) {
        'worklet';
        const { scale, x, y } = zoom.get();
        const nextScale = Math.min(MAX_ZOOM, Math.max(1, targetScale));
        return clampZoom(
            nextScale,
            getZoomedOffset(x, focalX - width / 2, nextScale / scale),
            getZoomedOffset(y, focalY - height / 2, nextScale / scale),
        );
    }

    const pan = Gesture.Pan()
        .maxPointers(1)
        .onChange(event => {
            const { scale, x, y } = zoom.get();
            if (scale > 1) zoom.set(clampZoom(scale, x + event.changeX, y + event.changeY));
            else pagerOffset.set(-index * width + event.translationX);
        })
        .onEnd((event, isCompleted) => {
            const isSwipe = isCompleted && zoom.get().scale === 1;
            const targetIndex = isSwipe
                ? getSwipeTargetIndex(event, width, index, photoCount)
                : index;
            pagerOffset.set(withTiming(-targetIndex * width));
            scheduleOnRN(onChangeIndex, targetIndex);
        });

    const pinch = Gesture.Pinch().onChange(event => {
        zoom.set(getZoomAround(zoom.get().scale * event.scaleChange, event.focalX, event.focalY));
    });

    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(20)
        .onEnd(event => {
            zoom.set(
                withTiming(
                    getZoomAround(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_ZOOM, event.x, event.y),
                ),
            );
        });

    return {
        gesture: Gesture.Simultaneous(pan, pinch, doubleTap),
        pagerStyle: useAnimatedStyle(() => ({ transform: [{ translateX: pagerOffset.get() }] })),
        zoomStyle: useAnimatedStyle(() => {
            const { scale, x, y } = zoom.get();
            return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
        }),
    };
}
