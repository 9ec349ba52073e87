import isEqual from 'lodash/isEqual';

import {
    exportText,
    importContents,
    snapshotJournal,
    storeJournal,
} from '../../../test/backupHelpers';
import { storeCollege } from '../../../test/factories';
import { buildJpegBytes } from '../../../test/fakes/fakeImages';
import { launchTestDevice } from '../../../test/testDevice';
import { CancelledError, InsufficientStorageError } from '../../lib/errors';
import { exportBackup } from '../backupExport';
import { removeTemporaryFiles } from '../launch';
import { removeUnreferencedPhotoFiles } from '../photoFiles';
import { addPhotos } from '../photos';

const FILE_COUNT_PER_JOURNAL = 4;

let backupText;
let newJournal;

beforeAll(async () => {
    const source = await launchTestDevice();
    await storeJournal(source, 'New');
    backupText = await exportText(source);
    newJournal = await snapshotJournal(source);
});

async function launchOldPhone() {
    const phone = await launchTestDevice();
    await storeJournal(phone, 'Old');
    return { phone, oldJournal: await snapshotJournal(phone) };
}

/**
 * Runs operation with a fault at its Nth storage call: 'error' rejects that call, and 'death'
 * never returns from it. Resolves to 'resolved', 'rejected' or 'died', or null with fewer calls.
 */
async function runWithFault(device, faultKind, callNumber, operation) {
    let callCount = 0;
    const outcome = await new Promise(resolve => {
        device.beforeCall = () => {
            callCount += 1;
            if (callCount !== callNumber) return undefined;
            if (faultKind === 'error') throw new Error('ENOSPC: no space left on device');
            resolve('died');
            return new Promise(() => {});
        };
        operation().then(
            () => resolve('resolved'),
            () => resolve('rejected'),
        );
    });
    device.beforeCall = () => {};
    return callCount >= callNumber ? outcome : null;
}

async function relaunch(device) {
    const services = device.launch();
    await removeTemporaryFiles(services);
    await removeUnreferencedPhotoFiles(services);
    return { device, services };
}

/** Injects the fault at each storage call in turn, and returns the distinct results. */
async function collectResults(faultKind, operation) {
    const results = new Set();
    for (let callNumber = 1; ; callNumber += 1) {
        const { phone, oldJournal } = await launchOldPhone();
        const outcome = await runWithFault(phone.device, faultKind, callNumber, () =>
            operation(phone),
        );
        if (!outcome) return [...results].sort();

        const journal = await snapshotJournal(await relaunch(phone.device));
        const [version = 'mixed'] =
            Object.entries({ old: oldJournal, new: newJournal }).find(([, expected]) =>
                isEqual(journal, expected),
            ) ?? [];
        const fileCount =
            phone.device.listFiles('documents').length +
            phone.device.listFiles('cache/exports').length;
        results.add(
            `${outcome} ${version}${fileCount === FILE_COUNT_PER_JOURNAL ? '' : ' with leftover files'}`,
        );
    }
}

test('after a full disk at any step of an import, it has either failed whole or succeeded whole', async () => {
    expect(await collectResults('error', phone => importContents(phone, backupText))).toEqual([
        'rejected old',
        'resolved new',
    ]);
});

test('after a process death at any step of an import, the journal is all old or all new', async () => {
    expect(await collectResults('death', phone => importContents(phone, backupText))).toEqual([
        'died new',
        'died old',
    ]);
});

test.each([
    ['error', 'rejected old'],
    ['death', 'died old'],
])(
    'a fault of kind "%s" at any step of an export leaves the journal as it was',
    async (faultKind, expectedResult) => {
        expect(await collectResults(faultKind, phone => exportBackup(phone.services))).toEqual([
            expectedResult,
        ]);
    },
);

test('an import cancelled at 15% changes nothing and leaves no file', async () => {
    const source = await launchTestDevice();
    const largePhotoUris = Array.from({ length: 10 }, () =>
        source.device.writeCacheFile(Buffer.concat([buildJpegBytes(), Buffer.alloc(100_000)])),
    );
    await addPhotos(
        source.services,
        { collegeId: await storeCollege(source.services), promptKey: null },
        largePhotoUris,
    );
    const { phone, oldJournal } = await launchOldPhone();
    const controller = new AbortController();

    const result = importContents(phone, await exportText(source), {
        signal: controller.signal,
        onProgress: fraction => fraction >= 0.15 && controller.abort(),
    });

    await expect(result).rejects.toThrow(CancelledError);
    expect(await snapshotJournal(phone)).toEqual(oldJournal);
    expect(phone.device.listFiles('.')).toHaveLength(FILE_COUNT_PER_JOURNAL);
});

test('a cancelled export leaves no file', async () => {
    const { phone } = await launchOldPhone();
    const controller = new AbortController();

    const result = exportBackup(phone.services, {
        signal: controller.signal,
        onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toThrow(CancelledError);
    expect(phone.device.listFiles('cache')).toEqual([]);
});

test('an export that cannot fit is refused before it writes', async () => {
    const { phone } = await launchOldPhone();
    phone.services.fileStore.getAvailableBytes = async () => 100;

    await expect(exportBackup(phone.services)).rejects.toThrow(InsufficientStorageError);
});
