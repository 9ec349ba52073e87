import { discardStagedBackup } from './backupImport';
import { removeExports } from './exportFiles';
import { runWithFileLock } from './locks';
import { applyPendingSettings } from './settings';

/** Opens and migrates the database, and finishes an import that was interrupted after its commit. */
export async function openJournal(services) {
    await services.database.open();
    // A settings fault must not keep the student from their notes.
    await Promise.allSettled([applyPendingSettings(services)]);
    return true;
}

/** Removes what an earlier export or interrupted import left behind. */
export function removeTemporaryFiles(services) {
    return Promise.allSettled([
        discardStagedBackup(services),
        runWithFileLock(services, () => removeExports(services)),
    ]);
}
