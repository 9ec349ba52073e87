import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Asset } from 'expo-asset';

import { PAGE_MARGIN_POINTS } from '../../src/lib/pdf/stylesheet';
import { encodeBase64, fetchBlob } from './fileStore';

function downloadFile(href, download) {
    Object.assign(document.createElement('a'), { href, download }).click();
}

function createTextUrl(text, type) {
    return URL.createObjectURL(new Blob([text], { type }));
}

/** A page cannot render a PDF, so the "PDF" is its HTML, which the browser's Print saves as one. */
export function createBrowserPrinter() {
    return {
        cssPageMargin: PAGE_MARGIN_POINTS,
        readTitleFont: async () =>
            encodeBase64(await fetchBlob(Asset.fromModule(Outfit_600SemiBold).uri)),
        createPdf: async html => createTextUrl(html, 'text/html'),
        printHtml: async html => void window.open(createTextUrl(html, 'text/html')),
    };
}

export function createBrowserSharing() {
    return {
        shareFile: async (uri, { title }) => downloadFile(uri, title.replace(/\.pdf$/, '.html')),
    };
}

/** Downloads the event's fields, as the phone's dialog would receive them. */
export function createBrowserCalendar() {
    return {
        async openEventDialog(event) {
            downloadFile(
                createTextUrl(JSON.stringify(event, null, 4), 'application/json'),
                'calendar-event.json',
            );
            return 'closed';
        },
    };
}
