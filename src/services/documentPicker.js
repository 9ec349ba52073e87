import { getDocumentAsync } from 'expo-document-picker';

/** Creates the document picker service. */
export function createDocumentPicker() {
    return {
        /** Resolves to the URI of a cache copy of the chosen file, or null on cancel. */
        async pickFile() {
            // Android providers often label JSON as application/octet-stream, so no type is excluded.
            const result = await getDocumentAsync({
                type: '*/*',
                copyToCacheDirectory: true,
                base64: false,
            });
            return result.canceled ? null : result.assets[0].uri;
        },
    };
}
