import { Image } from 'expo-image';
import { useState } from 'react';

import { usePhotoUri } from '../hooks/usePhotos';

/** Shows a stored photo, or `fallback` when its file is missing or unreadable. */
export function PhotoImage({
    fileName,
    fallback,
    contentFit = 'cover',
    label = '',
    isZoomable,
    style,
}) {
    const uri = usePhotoUri(fileName);
    const [failedUri, setFailedUri] = useState(null);
    if (failedUri === uri) return fallback;

    return (
        <Image
            testID="photo-image"
            source={{ uri }}
            accessible={label !== ''}
            accessibilityLabel={label}
            recyclingKey={fileName}
            // A disk cache would keep a copy of a deleted photo.
            cachePolicy="memory"
            contentFit={contentFit}
            allowDownscaling={!isZoomable}
            onError={() => setFailedUri(uri)}
            style={style}
        />
    );
}
