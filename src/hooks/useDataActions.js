import { useQueryClient } from '@tanstack/react-query';

import { exportBackup } from '../actions/backupExport';
import {
    commitBackup,
    discardStagedBackup,
    pickBackupFile,
    stageBackup,
} from '../actions/backupImport';
import { countAllRecords, deleteAllData } from '../actions/journalData';
import { InvalidBackupError } from '../lib/errors';
import { invalidateLocalQueries } from './queryClient';
import { useOverlay } from './useOverlay';
import { useServices } from './useServices';
import { useShareExport } from './useShareExport';
import { useTask } from './useTask';

/**
 * Returns the backup, import and delete flows. confirmImport(stagedBackup) and
 * confirmDeletion(counts) show the screen's confirmation sheets and resolve to a boolean.
 */
export function useDataActions({ confirmImport, confirmDeletion }) {
    const services = useServices();
    const queryClient = useQueryClient();
    const runTask = useTask();
    const shareExport = useShareExport();
    const { confirm, runWithProgress, showToast } = useOverlay();

    /** Includes the covered tabs, so that none shows a deleted record when it is next opened. */
    function refetchAllScreens() {
        return invalidateLocalQueries(queryClient, { refetchType: 'all' });
    }

    async function importFile() {
        const uri = await pickBackupFile(services);
        if (!uri) return;

        try {
            const backup = await runWithProgress('Checking your backup', options =>
                stageBackup(services, uri, options),
            );
            if (!(await confirmImport(backup))) return await discardStagedBackup(services);
            await runWithProgress('Restoring your journal', options =>
                commitBackup(services, backup, options),
            );
        } catch (error) {
            if (!(error instanceof InvalidBackupError)) throw error;
            const shouldRetry = await confirm({
                icon: 'alert-circle-outline',
                title: 'Not a valid backup',
                message: `${error.userMessage} Nothing on this phone was changed.`,
                confirmLabel: 'Choose another file',
                cancelLabel: 'Close',
            });
            return shouldRetry ? importFile() : undefined;
        }
        await refetchAllScreens();
        showToast({ tone: 'success', title: 'Backup restored' });
    }

    return {
        exportData: () =>
            runTask('Couldn’t export your data', async () => {
                await shareExport(
                    await runWithProgress('Preparing your backup', options =>
                        exportBackup(services, options),
                    ),
                );
            }),

        importData: () => runTask('Couldn’t import. Your journal is unchanged.', importFile),

        deleteData: () =>
            runTask('Couldn’t delete your data', async () => {
                if (!(await confirmDeletion(await countAllRecords(services)))) return;
                await deleteAllData(services);
                await refetchAllScreens();
                showToast({ tone: 'success', title: 'All data deleted' });
            }),
    };
}
