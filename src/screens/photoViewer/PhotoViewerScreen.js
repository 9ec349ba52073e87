import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { BackButton } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useVisitQuery } from '../../hooks/queries';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDeletePhoto } from '../../hooks/usePhotos';
import { getPromptTitle } from '../../lib/prompts';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { PhotoPager } from './PhotoPager';

/** Opens above a visit, whose photos are therefore already loaded. */
export function PhotoViewerScreen({ navigation, route: { params } }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const deletePhoto = useDeletePhoto();
    const { photos } = useVisitQuery(params.collegeId).data;
    const [requestedIndex, setIndex] = useState(() =>
        Math.max(
            0,
            photos.findIndex(({ id }) => id === params.photoId),
        ),
    );
    const index = Math.min(requestedIndex, photos.length - 1);
    const isEmpty = photos.length === 0;
    const position = `${index + 1} of ${photos.length}`;
    useAnnouncement(!isEmpty && `Photo ${position}`);

    useEffect(() => {
        if (isEmpty) navigation.goBack();
    }, [isEmpty, navigation]);

    if (isEmpty) return <View style={styles.screen} />;
    return (
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <StatusBar style="light" />
            <PhotoPager photos={photos} index={index} onChangeIndex={setIndex} />
            <Row style={styles.bar}>
                <BackButton variant="viewer" />
                <Text
                    role="heading"
                    variant="subheading"
                    color="onImage"
                    numberOfLines={1}
                    isCompact
                    style={styles.caption}
                >
                    {getPromptTitle(photos[index].promptKey)}
                </Text>
                <IconButton
                    variant="viewer"
                    icon="trash-outline"
                    label="Delete photo"
                    onPress={() => deletePhoto(photos[index])}
                />
            </Row>
            <Row style={styles.bar}>
                <IconButton
                    variant="viewer"
                    icon="arrow-back"
                    label="Previous photo"
                    disabled={index === 0}
                    onPress={() => setIndex(index - 1)}
                />
                <Text variant="bodyStrong" color="onImage" isCompact style={styles.caption}>
                    {position}
                </Text>
                <IconButton
                    variant="viewer"
                    icon="arrow-forward"
                    label="Next photo"
                    disabled={index === photos.length - 1}
                    onPress={() => setIndex(index + 1)}
                />
            </Row>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.viewerBackground },
    bar: {
        justifyContent: 'space-between',
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.lg,
        pointerEvents: 'box-none',
    },
    caption: {
        flexShrink: 1,
        overflow: 'hidden',
        paddingVertical: spacing.xs,
        paddingHorizontal: spacing.md,
        borderRadius: radius.tile,
        backgroundColor: colors.imageOverlay,
    },
}));
