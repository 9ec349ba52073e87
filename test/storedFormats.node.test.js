/** Every release must open these fixtures. Add a fixture for a new version; never edit one. */
import fs from 'node:fs';
import path from 'node:path';

import { readAllRecords } from '../src/actions/journalData';
import { getEntitlement } from '../src/actions/premium';
import { createSettingsStore } from '../src/storage/settingsStore';
import { importContents, snapshotJournal } from './backupHelpers';
import { launchTestDevice } from './testDevice';

function readFixture(name) {
    return fs.readFileSync(path.join(__dirname, 'fixtures', name));
}

// The three version 1 fixtures hold the same journal.
const { colleges, entries, plans, wishlist, photos, settings } = JSON.parse(
    readFixture('backup-v1.json'),
);

test('a version 1 backup imports whole', async () => {
    const phone = await launchTestDevice();

    await importContents(phone, readFixture('backup-v1.json'));

    expect(await snapshotJournal(phone)).toMatchObject({
        colleges,
        entries,
        plans,
        wishlist,
        photos,
        settings,
    });
});

test('a version 1 database opens whole', async () => {
    const { services } = await launchTestDevice({ databaseBytes: readFixture('database-v1.db') });

    const expectedPhotos = photos.map(({ data, ...photo }) => ({
        ...photo,
        fileName: expect.stringMatching(/^[\w-]+\.jpg$/),
    }));
    expect(await readAllRecords(services)).toMatchObject({
        colleges,
        entries,
        plans,
        wishlist,
        photos: expectedPhotos,
    });
    expect(await getEntitlement(services)).toMatchObject({ isActive: true });
});

test('version 1 settings open whole', async () => {
    const storedValues = { settings: readFixture('settings-v1.json').toString() };

    expect(
        await createSettingsStore({ getItem: async key => storedValues[key] }).getSettings(),
    ).toMatchObject(settings);
});
