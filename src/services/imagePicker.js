import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

function getUris(result) {
    return result?.assets?.map(asset => asset.uri) ?? [];
}

/**
 * Creates the image picker service. takePhoto and pickPhotos resolve to `{ isDenied, uris }`, with
 * no uris on cancel. Each URI is a copy in the cache directory.
 */
export function createImagePicker() {
    return {
        async takePhoto() {
            const { granted } = await ImagePicker.requestCameraPermissionsAsync();
            if (!granted) return { isDenied: true, uris: [] };
            try {
                return {
                    isDenied: false,
                    uris: getUris(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
                };
            } catch (error) {
                // Android 9 and older also ask for storage access here.
                if (error.code === 'ERR_USER_REJECTED_PERMISSIONS')
                    return { isDenied: true, uris: [] };
                throw error;
            }
        },

        /** The system library picker needs no permission. maxCount must be positive. */
        async pickPhotos(maxCount) {
            const result = await ImagePicker.launchImageLibraryAsync({
                ...PICKER_OPTIONS,
                allowsMultipleSelection: maxCount > 1,
                selectionLimit: maxCount,
                orderedSelection: true,
            });
            return { isDenied: false, uris: getUris(result) };
        },

        /** Resolves once to a result that arrived after Android destroyed the activity. */
        async getPendingUris() {
            return getUris(await ImagePicker.getPendingResultAsync());
        },
    };
}
