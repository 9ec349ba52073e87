import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { PhotoImage } from '../../components/PhotoImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getThumbnailName } from '../../lib/photos';
import { getPromptTitle } from '../../lib/prompts';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';

const TILE_SIZE = 72;

export function getAddPhotoLabel(promptKey) {
    return `Add photo to ${getPromptTitle(promptKey)}`;
}

function MissingThumbnail() {
    const styles = useStyles();
    return (
        <View style={[styles.tile, styles.filled]}>
            <Icon name="image-outline" color="textSecondary" />
            <Text variant="footnote" color="textSecondary" isCompact>
                Missing
            </Text>
        </View>
    );
}

/** A prompt's thumbnails, with an add tile that stays in view. Renders nothing while empty. */
export function PhotoStrip({ promptKey, photos, isAddingPhoto, onAddPhoto }) {
    const styles = useStyles();
    const { colors } = useTheme();
    const navigation = useNavigation();
    const scrollRef = useRef(null);
    const [initialPhotoCount] = useState(photos.length);
    if (photos.length === 0 && !isAddingPhoto) return null;

    function revealAddedPhoto() {
        if (photos.length > initialPhotoCount) scrollRef.current.scrollToEnd();
    }

    return (
        <Row>
            {photos.length > 0 && (
                <ScrollView
                    ref={scrollRef}
                    onContentSizeChange={revealAddedPhoto}
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    style={styles.strip}
                    contentContainerStyle={styles.photos}
                >
                    {photos.map(({ id, collegeId, fileName }, index) => (
                        <Touchable
                            key={id}
                            label={`${getPromptTitle(promptKey)} photo ${index + 1}`}
                            onPress={() =>
                                navigation.navigate('PhotoViewer', { collegeId, photoId: id })
                            }
                        >
                            <PhotoImage
                                fileName={getThumbnailName(fileName)}
                                fallback={<MissingThumbnail />}
                                style={[styles.tile, styles.filled]}
                            />
                        </Touchable>
                    ))}
                </ScrollView>
            )}
            {isAddingPhoto && (
                <ActivityIndicator
                    aria-label="Adding photos"
                    color={colors.rating}
                    style={[styles.tile, styles.filled]}
                />
            )}
            <Touchable
                label={getAddPhotoLabel(promptKey)}
                onPress={() => onAddPhoto(promptKey)}
                style={[styles.tile, styles.add]}
            >
                <Icon name="camera-outline" size={22} color="accentText" />
            </Touchable>
        </Row>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    strip: { flexGrow: 0, flexShrink: 1, borderRadius: radius.tile },
    photos: { gap: spacing.sm },
    tile: {
        width: TILE_SIZE,
        height: TILE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.tile,
    },
    filled: { backgroundColor: colors.surfaceMuted },
    add: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.iconInactive },
}));
