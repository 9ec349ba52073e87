import fs from 'node:fs';

import { File } from 'expo-file-system';
import set from 'lodash/set';

import {
    exportText,
    importContents,
    snapshotJournal,
    storeJournal,
} from '../../../test/backupHelpers';
import { launchTestDevice } from '../../../test/testDevice';
import { InsufficientStorageError, InvalidBackupError } from '../../lib/errors';
import { stageBackup } from '../backupImport';

const ABSENT_ID = '00000000-0000-4000-8000-000000000000';

let phone;
let validText;

beforeEach(async () => {
    phone = await launchTestDevice();
    await storeJournal(phone, 'First');
    await storeJournal(phone, 'Second');
    validText = await exportText(phone);
});

function setValue(path, value) {
    return text => {
        const backup = JSON.parse(text);
        return JSON.stringify(
            set(backup, path, typeof value === 'function' ? value(backup) : value),
        );
    };
}

test.each([
    ['an empty file', () => '', 'The file is empty.'],
    ['an empty object', () => '{}', 'not made by Export My Data'],
    ['a JSON array', () => '[[1]]', 'not made by Export My Data'],
    ['half a backup', text => text.slice(0, text.length / 2), 'cut short'],
    ['a backup without its last brace', text => text.trimEnd().slice(0, -1), 'cut short'],
    ['trailing text', text => `${text} extra`, 'damaged'],
    ['a PDF', () => '%PDF-1.7', 'not JSON text'],
    ['Latin-1 text', text => Buffer.from(text, 'latin1'), 'UTF-8'],
    ['another format', setValue('format', 'other'), 'not made by Export My Data'],
    ['a newer version', setValue('version', 2), 'version 2 backup'],
    ['no version', setValue('version', undefined), 'version is missing'],
    ['no colleges section', setValue('colleges', undefined), 'list of colleges is missing'],
    ['an object as a section', setValue('wishlist', {}), 'list of wishlist is missing'],
    ['no settings', setValue('settings', undefined), 'settings entry is not a record'],
    [
        'a reminder time of 25:00',
        setValue('settings.morningReminderTime', '25:00'),
        'invalid morningReminderTime: "25:00"',
    ],
    ['a rating of 6', setValue('entries.0.rating', 6), 'Journal entry 1 has an invalid rating: 6.'],
    ['a note of 10,001 characters', setValue('entries.0.note', 'x'.repeat(10_001)), 'invalid note'],
    [
        'February 30',
        setValue('colleges.1.visitDate', '2027-02-30'),
        'College 2 has an invalid visitDate',
    ],
    ['a college without a name', setValue('colleges.0.name', undefined), 'College 1 has no name.'],
    [
        'a timestamp without a zone',
        setValue('plans.0.createdAt', '2027-03-15T12:00:00'),
        'invalid createdAt',
    ],
    ['a null record', setValue('plans.0', null), 'Planned visit 1 is not a record.'],
    [
        'a duplicate id',
        setValue('photos.1.id', backup => backup.photos[0].id),
        'Photo 2 has a duplicate id.',
    ],
    [
        'two entries for one prompt',
        setValue('entries.1.collegeId', backup => backup.entries[0].collegeId),
        'repeats a prompt',
    ],
    [
        'a dangling entry',
        setValue('entries.0.collegeId', ABSENT_ID),
        'college that is not in the file',
    ],
    [
        'a dangling plan',
        setValue('plans.0.collegeId', ABSENT_ID),
        'college that is not in the file',
    ],
    [
        'a path as a photo id',
        setValue('photos.0.id', '../../quadnotes.db'),
        'Photo 1 has an invalid id',
    ],
    [
        'text as photo data',
        setValue('photos.2.data', btoa('not an image')),
        'Photo 3 is not an image.',
    ],
    [
        'damaged base64',
        setValue('photos.0.data', backup => `${backup.photos[0].data}!!!!`),
        'Photo 1 is not an image.',
    ],
    ['a 21 MB record', setValue('photos.0.data', 'A'.repeat(21_000_000)), 'larger than 20 MB'],
    ['unbounded nesting', () => '['.repeat(1_000_000), 'nested more than 64 levels'],
])('%s is refused with its cause and changes nothing', async (_, damage, expectedCause) => {
    const expectedJournal = await snapshotJournal(phone);
    const expectedFiles = phone.device.listFiles('documents');

    const error = await importContents(phone, damage(validText)).catch(reason => reason);

    expect(error).toBeInstanceOf(InvalidBackupError);
    expect(error.userMessage).toContain(expectedCause);
    expect(await snapshotJournal(phone)).toEqual(expectedJournal);
    expect(phone.device.listFiles('documents')).toEqual(expectedFiles);
});

test('a file over 4 GB is refused by its size', async () => {
    const uri = phone.device.writeCacheFile(validText);
    fs.truncateSync(new File(uri).path, 4_000_000_001);

    await expect(stageBackup(phone.services, uri)).rejects.toThrow('larger than 4 GB');
});

test('a file larger than the free storage is refused', async () => {
    phone.services.fileStore.getAvailableBytes = async () => 100;

    await expect(importContents(phone, validText)).rejects.toThrow(InsufficientStorageError);
});
