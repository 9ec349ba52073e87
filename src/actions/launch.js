import { discardStagedBackup } from './backupImport';
import { removeExports } from './exportFiles';
import { runWithFileLock } from './locks';

/** Opens and migrates the database, and resolves to true. A failure never resets it. */
export async function openDatabase({ database }) {
    await database.open();
    return true;
}

/** Removes what an earlier export or interrupted import left behind. */
export function removeTemporaryFiles(services) {
    return Promise.allSettled([
        discardStagedBackup(services),
        runWithFileLock(services, () => removeExports(services)),
    ]);
}
