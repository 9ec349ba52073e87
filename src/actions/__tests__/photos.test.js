import fs from 'node:fs';

import { File } from 'expo-file-system';

import { storeCollege, storePhotos } from '../../../test/factories';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory';
import { failWrites, launchTestDevice } from '../../../test/testDevice';
import { LimitError, UnreadableImageError } from '../../lib/errors';
import { getPhotoPath } from '../../lib/photos';
import { getVisit } from '../colleges';
import { removeUnreferencedPhotoFiles } from '../photoFiles';
import { addPhotos, pickPhotos } from '../photos';

let phone;
let device;
let services;
let target;

beforeEach(async () => {
    phone = await launchTestDevice();
    ({ device, services } = phone);
    target = { collegeId: await storeCollege(services), promptKey: 'dining' };
});

async function isFirstPhotoReadable(currentServices) {
    const [{ fileName }] = (await getVisit(currentServices, target.collegeId)).photos;
    return new File(currentServices.fileStore.getUri(getPhotoPath(fileName))).exists;
}

test('a photo survives the loss of the picker’s source file', async () => {
    await storePhotos(phone, target.collegeId, 1);

    fs.rmSync(device.getPath('cache'), { recursive: true });

    expect(await isFirstPhotoReadable(device.launch())).toBe(true);
});

test('a photo survives a move of the documents directory', async () => {
    await storePhotos(phone, target.collegeId, 1);

    const movedDirectory = createTemporaryDirectory();
    fs.renameSync(device.rootDirectory, movedDirectory);
    device.rootDirectory = movedDirectory;

    expect(await isFirstPhotoReadable(device.launch())).toBe(true);
});

test('adding a photo leaves no copy in the cache', async () => {
    await storePhotos(phone, target.collegeId, 1);

    expect(device.listFiles('cache')).toEqual([]);
});

test('an unreadable image does not stop the others', async () => {
    const uris = [device.writeCacheFile('not an image'), device.writeCacheFile()];

    const failures = await addPhotos(services, target, uris);

    expect(failures).toEqual([{ uri: uris[0], error: expect.any(UnreadableImageError) }]);
    expect((await getVisit(services, target.collegeId)).photos).toHaveLength(1);
});

test('a failed insert leaves no file, and keeps the source for a retry', async () => {
    failWrites(device);

    const [{ uri }] = await storePhotos(phone, target.collegeId, 1);

    expect(device.listFiles('documents')).toEqual([]);
    expect(new File(uri).exists).toBe(true);
});

test('the limit is enforced on insert when the picker returns too many', async () => {
    const failures = await storePhotos(phone, target.collegeId, 11);

    expect(failures.map(failure => failure.error)).toEqual([expect.any(LimitError)]);
});

test('the library is limited to the remaining count', async () => {
    await storePhotos(phone, target.collegeId, 7);

    await pickPhotos(services, target, 'library');

    expect(services.imagePicker.pickPhotos).toHaveBeenCalledWith(3);
});

test('the cleanup removes only unreferenced files', async () => {
    await storePhotos(phone, target.collegeId, 1);
    const expectedFiles = device.listFiles('documents');
    fs.writeFileSync(device.getPath(getPhotoPath('orphan.jpg')), '');

    await removeUnreferencedPhotoFiles(services);

    expect(device.listFiles('documents')).toEqual(expectedFiles);
});

test('the cleanup waits for a photo whose row is not written yet', async () => {
    const cleanups = [];
    device.beforeCall = name =>
        name === 'encodeJpeg' && void cleanups.push(removeUnreferencedPhotoFiles(services));

    await storePhotos(phone, target.collegeId, 1);
    await Promise.all(cleanups);

    expect(device.listFiles('documents')).toHaveLength(2);
});
