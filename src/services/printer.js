import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN_POINTS } from '../lib/pdf/stylesheet';

/** `margins` is read only on iOS; Android takes its margins from CSS. The page is US Letter. */
const PAGE_OPTIONS = {
    // Android would otherwise apply the phone's text size to the document.
    textZoom: 100,
    margins: {
        top: PAGE_MARGIN_POINTS,
        right: PAGE_MARGIN_POINTS,
        bottom: PAGE_MARGIN_POINTS,
        left: PAGE_MARGIN_POINTS,
    },
};

/** Creates the printer service. */
export function createPrinter() {
    return {
        /** The `@page` margin in points that the document must declare; null on iOS. */
        cssPageMargin: Platform.OS === 'ios' ? null : PAGE_MARGIN_POINTS,

        /** Resolves to the title typeface in base64; the print view cannot load local URLs. */
        async readTitleFont() {
            const { localUri } = await Asset.fromModule(Outfit_600SemiBold).downloadAsync();
            return new File(localUri).base64();
        },

        /** Resolves to the URI of a PDF in the cache directory. */
        createPdf: async html => (await printToFileAsync({ html, ...PAGE_OPTIONS })).uri,

        async printHtml(html) {
            try {
                await printAsync({ html, ...PAGE_OPTIONS });
            } catch (error) {
                // iOS rejects with this code when the student closes the print dialog.
                if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
            }
        },
    };
}
