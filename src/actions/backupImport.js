import mapValues from 'lodash/mapValues';

import { createRecordError, MAX_BACKUP_BYTES } from '../lib/backupFormat';
import { createBackupParser } from '../lib/backupParser';
import { assertNotCancelled, InvalidBackupError, UnreadableImageError } from '../lib/errors';
import { getPhotoFileNames, getPhotoPath } from '../lib/photos';
import { assertFreeStorage } from './exportFiles';
import { countAllRecords, finishReplacement, replaceAllRecords } from './journalData';
import { runWithFileLock } from './locks';
import { generatePhotoFileName, removePhotoFiles, writeThumbnail } from './photoFiles';

const STAGING_DIRECTORY = 'documents/import-staging';
const CHUNK_BYTES = 256 * 1024;

function getStagingPath(fileName) {
    return `${STAGING_DIRECTORY}/${fileName}`;
}

/** iOS skips invalid characters when it decodes base64, so the text is checked here. */
function isBase64(text) {
    return text.length > 0 && text.length % 4 === 0 && !/[^A-Za-z0-9+/=]|=[^=]/.test(text);
}

/** Writes one photo and its thumbnail; decoding it for the thumbnail proves it is an image. */
async function stagePhoto(services, { index, data }) {
    if (!isBase64(data)) throw createRecordError('photos', index, 'is not an image');

    const fileName = generatePhotoFileName(services);
    await services.fileStore.writeBase64(getStagingPath(fileName), data);
    await writeThumbnail(services, getStagingPath(fileName)).catch(error => {
        if (!(error instanceof UnreadableImageError)) throw error;
        throw createRecordError('photos', index, 'is not an image', { cause: error });
    });
    return fileName;
}

/** Stages the photos that chunk completes. Its own frame ensures that none outlives the chunk. */
async function stageChunk(services, parser, chunk) {
    const fileNames = [];
    for (const photo of parser.parseChunk(chunk)) fileNames.push(await stagePhoto(services, photo));
    return fileNames;
}

async function streamIntoStaging(services, reader, { signal, onProgress }) {
    if (reader.size > MAX_BACKUP_BYTES) {
        throw new InvalidBackupError(`The file is larger than ${MAX_BACKUP_BYTES / 1e9} GB.`);
    }
    await assertFreeStorage(services, reader.size);

    const parser = createBackupParser();
    const fileNames = [];
    let byteCount = 0;
    while (byteCount < reader.size) {
        const chunk = await reader.readBytes(CHUNK_BYTES);
        if (chunk.length === 0) break;
        fileNames.push(...(await stageChunk(services, parser, chunk)));
        byteCount += chunk.length;
        onProgress?.(byteCount / reader.size);
        assertNotCancelled(signal);
    }

    const { records, settings } = parser.getBackup();
    const photos = records.photos.map((photo, index) => ({ ...photo, fileName: fileNames[index] }));
    return { records: { ...records, photos }, settings };
}

export function discardStagedBackup(services) {
    return runWithFileLock(services, () => services.fileStore.removeDirectory(STAGING_DIRECTORY));
}

/** Resolves to the URI of a temporary copy of the chosen file, or null on cancel. */
export function pickBackupFile({ documentPicker }) {
    return documentPicker.pickFile();
}

/**
 * Validates the file at uri and writes its photos to the staging directory, without changing the
 * journal. Deletes the file. Pass the result to commitBackup, or call discardStagedBackup.
 */
export function stageBackup(services, uri, progressOptions = {}) {
    const { fileStore } = services;
    return runWithFileLock(services, async () => {
        await fileStore.removeDirectory(STAGING_DIRECTORY);
        const reader = await fileStore.openReader(uri);
        try {
            const backup = await streamIntoStaging(services, reader, progressOptions);
            const fileCounts = mapValues(backup.records, 'length');
            return { ...backup, fileCounts, phoneCounts: await countAllRecords(services) };
        } catch (error) {
            await Promise.allSettled([fileStore.removeDirectory(STAGING_DIRECTORY)]);
            throw error;
        } finally {
            reader.close();
            await Promise.allSettled([fileStore.removeUri(uri)]);
        }
    });
}

/** Replaces the journal with a staged backup. When it rejects, the old journal is intact. */
export async function commitBackup(services, { records, settings }, { signal, onProgress } = {}) {
    const { fileStore } = services;
    const fileNames = records.photos.map(photo => photo.fileName);

    await runWithFileLock(services, async () => {
        try {
            for (const [index, name] of fileNames.flatMap(getPhotoFileNames).entries()) {
                await fileStore.moveFile(getStagingPath(name), getPhotoPath(name));
                onProgress?.(index / (fileNames.length * 2));
                assertNotCancelled(signal);
            }
            await replaceAllRecords(services, records, settings);
        } catch (error) {
            await removePhotoFiles(services, fileNames);
            throw error;
        } finally {
            await Promise.allSettled([fileStore.removeDirectory(STAGING_DIRECTORY)]);
        }
    });
    await finishReplacement(services);
}
