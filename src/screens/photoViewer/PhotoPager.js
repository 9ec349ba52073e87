import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { PhotoImage } from '../../components/PhotoImage';
import { Text } from '../../components/Text';
import { getPromptTitle } from '../../lib/prompts';
import { spacing } from '../../theme/tokens';
import { usePhotoGestures } from './usePhotoGestures';

function MissingPhoto() {
    return (
        <View style={styles.missing}>
            <Icon name="image-outline" size={48} color="onImage" />
            <Text variant="heading" color="onImage" isCentered>
                This photo’s file is missing
            </Text>
            <Text color="onImage" isCentered>
                Your ratings and notes are not affected.
            </Text>
        </View>
    );
}

/** Shows photos[index]. Only it and its two neighbors are mounted, which bounds memory. */
export function PhotoPager({ photos, index, onChangeIndex }) {
    const viewport = useWindowDimensions();
    const { gesture, pagerStyle, zoomStyle } = usePhotoGestures({
        photo: photos[index],
        index,
        photoCount: photos.length,
        viewport,
        onChangeIndex,
    });

    function renderPage(photo, pageIndex) {
        if (Math.abs(pageIndex - index) > 1) return null;
        return (
            <View
                key={photo.id}
                aria-hidden={pageIndex !== index}
                style={[styles.page, { left: pageIndex * viewport.width }]}
            >
                {/* The zoom is 1 whenever a neighbor is visible, so the pages can share it. */}
                <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
                    <PhotoImage
                        fileName={photo.fileName}
                        label={`${getPromptTitle(photo.promptKey)} photo`}
                        contentFit="contain"
                        isZoomable
                        fallback={<MissingPhoto />}
                        style={StyleSheet.absoluteFill}
                    />
                </Animated.View>
            </View>
        );
    }

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.viewport}>
                <Animated.View style={[StyleSheet.absoluteFill, pagerStyle]}>
                    {photos.map(renderPage)}
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
    page: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
    missing: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: spacing.xl,
    },
});
