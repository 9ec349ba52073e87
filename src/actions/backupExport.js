import { BACKUP_FOOTER, serializeBackupHeader, serializeBackupPhoto } from '../lib/backupFormat';
import { assertNotCancelled } from '../lib/errors';
import { getPhotoPath } from '../lib/photos';
import { assertFreeStorage, getExportPath, removeExports } from './exportFiles';
import { readAllRecords } from './journalData';
import { runWithFileLock } from './locks';

const BASE64_EXPANSION = 4 / 3;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

async function findStoredPhotos({ fileStore }, photos) {
    const storedPhotos = [];
    let byteCount = 0;
    for (const photo of photos) {
        const size = await fileStore.getSize(getPhotoPath(photo.fileName));
        if (size > 0) storedPhotos.push(photo);
        byteCount += size;
    }
    return { storedPhotos, byteCount };
}

async function writeBackup(services, path, { signal, onProgress }) {
    const { fileStore, settingsStore, clock } = services;
    const records = await readAllRecords(services);
    const header = serializeBackupHeader(records, await settingsStore.getSettings(), clock.now());
    const { storedPhotos, byteCount } = await findStoredPhotos(services, records.photos);
    // On iOS an append to a full disk raises an Objective-C exception instead of an error.
    await assertFreeStorage(
        services,
        header.length * MAX_UTF8_BYTES_PER_CODE_UNIT + byteCount * BASE64_EXPANSION,
    );

    await fileStore.appendText(path, header);
    for (const [index, photo] of storedPhotos.entries()) {
        assertNotCancelled(signal);
        const data = await fileStore.readBase64(getPhotoPath(photo.fileName));
        await fileStore.appendText(path, serializeBackupPhoto(photo, data, index === 0));
        onProgress?.((index + 1) / storedPhotos.length);
    }
    await fileStore.appendText(path, BACKUP_FOOTER);
    assertNotCancelled(signal);
    return records.photos.length - storedPhotos.length;
}

/**
 * Writes the backup one photo at a time, and resolves to `{ path, mimeType, missingPhotoCount }`.
 * A failed or cancelled export leaves no file.
 */
export function exportBackup(services, progressOptions = {}) {
    return runWithFileLock(services, async () => {
        await removeExports(services);
        const path = getExportPath(services, 'backup', 'json');
        try {
            const missingPhotoCount = await writeBackup(services, path, progressOptions);
            return { path, mimeType: 'application/json', missingPhotoCount };
        } catch (error) {
            await Promise.allSettled([removeExports(services)]);
            throw error;
        }
    });
}
