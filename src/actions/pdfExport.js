import groupBy from 'lodash/groupBy';

import { toDateString } from '../lib/dates';
import { assertNotCancelled, LimitError } from '../lib/errors';
import { getLimits } from '../lib/limits';
import { buildJournalHtml, MAX_PDF_PHOTOS } from '../lib/pdf/journalDocument';
import { getPhotoPath, getThumbnailName } from '../lib/photos';
import { getExportPath, removeExports } from './exportFiles';
import { readAllRecords } from './journalData';
import { readIsPremium } from './limits';

export async function checkPdfAccess(services) {
    const isPremium = await services.database.read(connection =>
        readIsPremium(services, connection),
    );
    if (!getLimits(isPremium).canExportPdf) throw new LimitError('pdf', isPremium);
}

async function readThumbnails({ fileStore }, photos, { signal, onProgress }) {
    if (photos.length > MAX_PDF_PHOTOS)
        throw new Error(`photo count ${photos.length} exceeds ${MAX_PDF_PHOTOS}`);

    const thumbnails = [];
    for (const [index, photo] of photos.entries()) {
        assertNotCancelled(signal);
        const path = getPhotoPath(getThumbnailName(photo.fileName));
        if ((await fileStore.getSize(path)) > 0)
            thumbnails.push({ ...photo, data: await fileStore.readBase64(path) });
        onProgress?.((index + 1) / photos.length);
    }
    return thumbnails;
}

/**
 * Resolves to `{ html, missingPhotoCount }` for the selection `{ collegeIds, hasPhotos, hasPlans,
 * hasWishlist }`.
 */
export async function buildPdfHtml(services, selection, progressOptions = {}) {
    const { printer, clock } = services;
    await checkPdfAccess(services);

    const records = await readAllRecords(services);
    const collegeIds = new Set(selection.collegeIds);
    const photos = records.photos.filter(
        photo => selection.hasPhotos && collegeIds.has(photo.collegeId),
    );
    const thumbnails = await readThumbnails(services, photos, progressOptions);
    const entriesByCollege = groupBy(records.entries, 'collegeId');
    const photosByCollege = groupBy(thumbnails, 'collegeId');

    const html = buildJournalHtml({
        colleges: records.colleges
            .filter(({ id }) => collegeIds.has(id))
            .map(college => ({
                ...college,
                entries: entriesByCollege[college.id] ?? [],
                photos: photosByCollege[college.id] ?? [],
            })),
        plans: selection.hasPlans ? records.plans : [],
        wishlist: selection.hasWishlist ? records.wishlist : [],
        today: toDateString(clock.now()),
        titleFontBase64: await printer.readTitleFont(),
        cssPageMargin: printer.cssPageMargin,
    });
    return { html, missingPhotoCount: photos.length - thumbnails.length };
}

/** Renders the selection to a named file, and resolves to `{ path, mimeType, missingPhotoCount }`. */
export async function exportPdf(services, selection, progressOptions = {}) {
    const { html, missingPhotoCount } = await buildPdfHtml(services, selection, progressOptions);
    await removeExports(services);
    const path = getExportPath(services, 'journal', 'pdf');
    await services.fileStore.moveFromUri(await services.printer.createPdf(html), path);
    assertNotCancelled(progressOptions.signal);
    return { path, mimeType: 'application/pdf', missingPhotoCount };
}

export function printHtml({ printer }, html) {
    return printer.printHtml(html);
}
