import { shareAsync } from 'expo-sharing';

/** Creates the sharing service. shareFile resolves the same way on success and on cancel. */
export function createSharing() {
    return {
        shareFile: (uri, { mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
    };
}
