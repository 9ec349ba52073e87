import { toDateString } from '../lib/dates';
import { InsufficientStorageError } from '../lib/errors';

const EXPORT_DIRECTORY = 'cache/exports';

/** Returns a path such as `cache/exports/Quadnotes-backup-2027-03-15.json`. */
export function getExportPath({ clock }, label, extension) {
    return `${EXPORT_DIRECTORY}/Quadnotes-${label}-${toDateString(clock.now())}.${extension}`;
}

/** Runs at launch and before an export: a share target may read the file after the sheet closes. */
export function removeExports({ fileStore }) {
    return fileStore.removeDirectory(EXPORT_DIRECTORY);
}

export function shareExport({ fileStore, sharing }, { path, mimeType }) {
    return sharing.shareFile(fileStore.getUri(path), { mimeType, title: path.split('/').pop() });
}

export async function assertFreeStorage({ fileStore }, requiredBytes) {
    const availableBytes = await fileStore.getAvailableBytes();
    if (requiredBytes > availableBytes)
        throw new InsufficientStorageError(requiredBytes, availableBytes);
}
