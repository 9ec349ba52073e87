import { DEFAULT_SETTINGS } from '../lib/schemas';
import { collegeRepository } from '../storage/collegeRepository';
import { entryRepository } from '../storage/entryRepository';
import { photoRepository } from '../storage/photoRepository';
import { planRepository } from '../storage/planRepository';
import { wishlistRepository } from '../storage/wishlistRepository';
import { removeExports } from './exportFiles';
import { removeUnreferencedPhotoFiles } from './photoFiles';
import { syncReminders } from './reminders';
import { applyPendingSettings, stageSettings } from './settings';

/** Every table of the journal, with parents before the rows that reference them. */
const REPOSITORIES = Object.entries({
    colleges: collegeRepository,
    entries: entryRepository,
    photos: photoRepository,
    plans: planRepository,
    wishlist: wishlistRepository,
});

function mapRepositories({ database }, operation) {
    return database.read(async connection => {
        const results = {};
        for (const [section, repository] of REPOSITORIES) {
            results[section] = await operation(repository, connection);
        }
        return results;
    });
}

/** Returns a consistent snapshot: `{ colleges, entries, photos, plans, wishlist }`. */
export function readAllRecords(services) {
    return mapRepositories(services, (repository, connection) => repository.listRows(connection));
}

export function countAllRecords(services) {
    return mapRepositories(services, (repository, connection) => repository.countRows(connection));
}

/** Replaces every record in one transaction. An absent section of `records` is emptied. */
export function replaceAllRecords({ database }, records, settings) {
    return database.transact(async connection => {
        for (const [section, repository] of REPOSITORIES) {
            await repository.deleteRows(connection);
            await repository.insertRows(connection, records[section] ?? []);
        }
        await stageSettings(connection, settings);
    });
}

/** Follows replaceAllRecords. Never rejects: the next launch repeats each step. */
export async function finishReplacement(services) {
    await Promise.allSettled([
        applyPendingSettings(services),
        removeUnreferencedPhotoFiles(services),
    ]);
    await syncReminders(services);
}

/** Deletes every record and file. The entitlement, reminder times and appearance remain. */
export async function deleteAllData(services) {
    const { compareSelection, compareSeriesIndexes } = DEFAULT_SETTINGS;
    await replaceAllRecords(services, {}, { compareSelection, compareSeriesIndexes });
    await Promise.allSettled([finishReplacement(services), removeExports(services)]);
}
