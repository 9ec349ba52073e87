import fs from 'node:fs';

import { exportBackup } from '../src/actions/backupExport';
import { commitBackup, stageBackup } from '../src/actions/backupImport';
import { readAllRecords } from '../src/actions/journalData';
import { getSettings, updateSettings } from '../src/actions/settings';
import { addWishlistItem } from '../src/actions/wishlist';
import { getPhotoPath } from '../src/lib/photos';
import { buildSchool, storeCollege, storePhotos, storePlan } from './factories';

/** Stores one record of every kind and two photos, all named after label. */
export async function storeJournal(phone, label = 'Alder') {
    const { services } = phone;
    const collegeId = await storeCollege(services, {
        name: `${label} College`,
        ratings: { dining: 4 },
        notes: { dining: `Café at ${label} 🍝\nSecond line` },
    });
    await storePhotos(phone, collegeId, 1, 'dining');
    await storePhotos(phone, collegeId, 1, null);
    await storePlan(services, { name: `${label} Plan`, startTime: '10:30', note: 'Lot B' });
    await addWishlistItem(services, buildSchool({ name: `${label} Wish` }));
    await updateSettings(services, { compareSelection: [collegeId] });
}

/** Returns everything that a backup must preserve, with photo bytes in place of file names. */
export async function snapshotJournal({ device, services }) {
    const records = await readAllRecords(services);
    const photos = records.photos.map(({ fileName, ...photo }) => ({
        ...photo,
        data: fs.readFileSync(device.getPath(getPhotoPath(fileName)), 'base64'),
    }));
    return { ...records, photos, settings: await getSettings(services) };
}

export async function exportText({ device, services }) {
    return fs.readFileSync(device.getPath((await exportBackup(services)).path), 'utf8');
}

export async function importContents({ device, services }, contents, progressOptions) {
    await commitBackup(
        services,
        await stageBackup(services, device.writeCacheFile(contents), progressOptions),
    );
}
