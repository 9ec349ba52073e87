import { pendingOperationRepository } from '../storage/pendingOperationRepository';
import { createLock } from './locks';
import { syncReminders } from './reminders';

const PENDING_SETTINGS = 'settingsReplacement';

const runWithSettingsLock = createLock();

/**
 * Records settings in the caller's transaction. They live outside SQLite, so this record is what
 * keeps them atomic with an import: applyPendingSettings copies them out, now or at next launch.
 */
export function stageSettings(connection, settings) {
    return pendingOperationRepository.setPayload(connection, PENDING_SETTINGS, settings);
}

export function applyPendingSettings(services) {
    const { database, settingsStore } = services;
    return runWithSettingsLock(services, async () => {
        const settings = await database.read(connection =>
            pendingOperationRepository.getPayload(connection, PENDING_SETTINGS),
        );
        if (!settings) return;
        await settingsStore.updateSettings(settings);
        await database.transact(connection =>
            pendingOperationRepository.deletePayload(connection, PENDING_SETTINGS),
        );
    });
}

export async function getSettings(services) {
    // If this fails, the settings stay pending and the stored ones are still usable.
    await Promise.allSettled([applyPendingSettings(services)]);
    return services.settingsStore.getSettings();
}

export async function updateSettings(services, changes) {
    // Otherwise settings left pending by a failed write would later overwrite these changes.
    await applyPendingSettings(services);
    await services.settingsStore.updateSettings(changes);
}

/** Stores a reminder time, and resolves to false when rescheduling failed. */
export async function updateReminderTime(services, settingName, time) {
    await updateSettings(services, { [settingName]: time });
    return syncReminders(services);
}
