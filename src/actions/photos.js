import { getPhotoPath, PHOTO_ENCODING } from '../lib/photos';
import { pendingOperationRepository } from '../storage/pendingOperationRepository';
import { photoRepository } from '../storage/photoRepository';
import { assertCapacity, checkCapacity } from './limits';
import { runWithFileLock } from './locks';
import { generatePhotoFileName, removePhotoFiles, writeJpeg, writeThumbnail } from './photoFiles';

const PENDING_PICK = 'photoPick';

async function addPhoto(services, { collegeId, promptKey }, sourceUri) {
    const { database, fileStore } = services;
    const fileName = generatePhotoFileName(services);
    try {
        const path = getPhotoPath(fileName);
        const { width, height } = await writeJpeg(services, sourceUri, path, PHOTO_ENCODING);
        await writeThumbnail(services, path);

        const createdAt = services.clock.now().toISOString();
        const photo = {
            id: services.generateId(),
            collegeId,
            promptKey,
            fileName,
            width,
            height,
            createdAt,
        };
        await database.transact(async connection => {
            await assertCapacity(services, connection, 'photos', { collegeId });
            await photoRepository.insertRows(connection, [photo]);
        });
    } catch (error) {
        await removePhotoFiles(services, [fileName]);
        throw error;
    }
    // The picker's cached copy still has its location metadata, and is no longer needed.
    await Promise.allSettled([fileStore.removeUri(sourceUri)]);
}

/**
 * Adds the images at sourceUris to target (`{ collegeId, promptKey }`), one at a time because each
 * is decoded at full size. Resolves to the `{ uri, error }` of each image that was not added.
 */
export function addPhotos(services, target, sourceUris) {
    return runWithFileLock(services, async () => {
        const failures = [];
        for (const uri of sourceUris) {
            await addPhoto(services, target, uri).catch(error => failures.push({ uri, error }));
        }
        return failures;
    });
}

/** Opens the 'camera' or 'library' source for target, and resolves to the picker's result. */
export async function pickPhotos(services, target, source) {
    const { database, imagePicker } = services;
    const remainingCount = await checkCapacity(services, 'photos', { collegeId: target.collegeId });
    await database.transact(connection =>
        pendingOperationRepository.setPayload(connection, PENDING_PICK, target),
    );
    return source === 'camera' ? imagePicker.takePhoto() : imagePicker.pickPhotos(remainingCount);
}

/** Adds a picker result that Android delivered after it ended the app; null when there is none. */
export async function recoverPickedPhotos(services) {
    const uris = await services.imagePicker.getPendingUris();
    if (uris.length === 0) return null;

    const target = await services.database.read(connection =>
        pendingOperationRepository.getPayload(connection, PENDING_PICK),
    );
    return target && { target, failures: await addPhotos(services, target, uris) };
}

export async function deletePhoto(services, photo) {
    await services.database.transact(connection =>
        photoRepository.deleteRows(connection, { id: photo.id }),
    );
    await removePhotoFiles(services, [photo.fileName]);
}
