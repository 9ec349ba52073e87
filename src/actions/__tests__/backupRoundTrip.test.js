import fs from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';
import isPlainObject from 'lodash/isPlainObject';

import {
    exportText,
    importContents,
    snapshotJournal,
    storeJournal,
} from '../../../test/backupHelpers';
import {
    grantPremium,
    storeCollege,
    storeColleges,
    storePhotos,
    storePlan,
} from '../../../test/factories';
import { launchTestDevice } from '../../../test/testDevice';
import { createBackupParser } from '../../lib/backupParser';
import { PROMPT_KEYS } from '../../lib/prompts';
import { exportBackup } from '../backupExport';
import { countAllRecords, readAllRecords } from '../journalData';
import { getEntitlement } from '../premium';

let source;
let target;

beforeEach(async () => {
    source = await launchTestDevice();
    target = await launchTestDevice();
});

function reverseKeys(key, value) {
    return isPlainObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('30 photos keep their bytes, prompts and order under another documents directory', async () => {
    for (const id of await storeColleges(source.services, 3)) {
        await storePhotos(source, id, 6, 'verdict');
        await storePhotos(source, id, 4, null);
    }

    await importContents(target, await exportText(source));

    const { photos } = await snapshotJournal(target);
    expect(photos).toHaveLength(30);
    expect(photos).toEqual((await snapshotJournal(source)).photos);
});

test('an import rebuilds the thumbnails and deletes the old files', async () => {
    await storeJournal(source);
    await storeJournal(target, 'Old');

    await importContents(target, await exportText(source));

    const { photos } = await readAllRecords(target.services);
    const expectedFiles = photos.flatMap(({ fileName }) => [
        fileName,
        fileName.replace('.jpg', '.thumb.jpg'),
    ]);
    expect(target.device.listFiles('documents')).toEqual(
        expectedFiles.map(name => `photos/${name}`).sort(),
    );
});

test('generated journals in any script survive a round trip', async () => {
    const textArbitrary = fc.string({
        unit: fc.oneof(
            fc.string({ unit: 'grapheme', maxLength: 1 }),
            fc.constantFrom('\n', '"', '\\', '\uFEFF', '👩‍🎓', '大学', 'جامعة'),
        ),
        maxLength: 40,
    });
    const promptKeyArbitrary = fc.constantFrom(...PROMPT_KEYS);
    const collegeArbitrary = fc.record({
        name: textArbitrary.map(text => `C${text}`.slice(0, 60).toWellFormed()),
        admissionRate: fc.option(fc.double({ min: 0.0001, max: 1, noNaN: true })),
        ratings: fc.dictionary(promptKeyArbitrary, fc.integer({ min: 1, max: 5 })),
        notes: fc.dictionary(promptKeyArbitrary, textArbitrary),
    });

    await fc.assert(
        fc.asyncProperty(
            fc.array(collegeArbitrary, { maxLength: 3 }),
            fc.nat(2),
            async (colleges, photoCount) => {
                const phone = await launchTestDevice();
                for (const college of colleges)
                    await storePhotos(
                        phone,
                        await storeCollege(phone.services, college),
                        photoCount,
                    );

                await importContents(target, await exportText(phone));

                expect(await snapshotJournal(target)).toEqual(await snapshotJournal(phone));
            },
        ),
        { seed: 20270315, numRuns: 60 },
    );
});

test('emoji survive a file that is read one byte at a time', async () => {
    await storeJournal(source);
    const parser = createBackupParser();

    for (const byte of Buffer.from(await exportText(source)))
        parser.parseChunk(Uint8Array.of(byte));

    expect(parser.getBackup().records.entries[0].note).toBe('Café at Alder 🍝\nSecond line');
});

test.each([
    ['a byte order mark', text => `\uFEFF${text}`],
    [
        'indentation and CRLF',
        text => `${JSON.stringify(JSON.parse(text), null, '\t')}\n`.replaceAll('\n', '\r\n'),
    ],
    ['timestamps in another offset', text => text.replaceAll('T19:00:00.000Z', ' 14:00:00-05:00')],
    ['reversed key order', text => JSON.stringify(JSON.parse(text, reverseKeys))],
    [
        'unknown keys',
        text =>
            text
                .replace('{', '{"extra":{"colleges":[1]},')
                .replaceAll('{"id"', '{"tag":[null],"id"'),
    ],
    [
        'escaped slashes and non-ASCII text',
        text =>
            text
                .replaceAll('/', '\\/')
                .replace(
                    /[^\0-\x7f]/g,
                    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
                ),
    ],
])('a backup re-saved with %s imports identically', async (_, resave) => {
    await storeJournal(source);

    await importContents(target, resave(await exportText(source)));

    expect(await snapshotJournal(target)).toEqual(await snapshotJournal(source));
});

test('a backup starts with its format and version and ends with the photos', async () => {
    await storeJournal(source);

    expect(Object.keys(JSON.parse(await exportText(source)))).toEqual([
        'format',
        'version',
        'exportedAt',
        'settings',
        'colleges',
        'entries',
        'plans',
        'wishlist',
        'photos',
    ]);
});

test('a backup holds no entitlement, notification id or file path', async () => {
    await grantPremium(source.services);
    await storeJournal(source);

    expect(await exportText(source)).not.toMatch(/premium|notification|fileName|\.jpg/i);
});

test('a backup over the free limits imports in full and cannot grant premium', async () => {
    await grantPremium(source.services);
    await storeColleges(source.services, 5);
    const entitlement = await getEntitlement(source.services);

    await importContents(
        target,
        JSON.stringify({ ...JSON.parse(await exportText(source)), entitlement }),
    );

    expect(await countAllRecords(target.services)).toMatchObject({ colleges: 5 });
    expect(await getEntitlement(target.services)).toMatchObject({ isActive: false });
});

test('an import cancels the old plan’s reminders and schedules the new plan’s', async () => {
    const planB = await storePlan(source.services, { name: 'B' });
    await storePlan(target.services, { name: 'A' });

    await importContents(target, await exportText(source));

    expect(await target.services.notifications.listScheduled()).toMatchObject([
        { planId: planB.id },
        { planId: planB.id },
    ]);
});

test('a photo whose file is missing is counted and skipped', async () => {
    await storeJournal(source);
    const [{ fileName }] = (await readAllRecords(source.services)).photos;
    fs.rmSync(source.device.getPath(path.join('documents/photos', fileName)));

    expect(await exportBackup(source.services)).toMatchObject({ missingPhotoCount: 1 });
    expect(JSON.parse(await exportText(source)).photos).toHaveLength(1);
});
