import { settingsSchema } from '../lib/schemas';
import { createTaskQueue } from '../lib/taskQueue';

const STORAGE_KEY = 'settings';

/**
 * Creates the settings service: one JSON value, with defaults for absent keys.
 *
 * @param {{ getItem: Function, setItem: Function }} keyValueStorage The AsyncStorage interface.
 */
export function createSettingsStore(keyValueStorage) {
    const enqueueTask = createTaskQueue();

    async function readSettings() {
        return settingsSchema.parse(JSON.parse(await keyValueStorage.getItem(STORAGE_KEY)) ?? {});
    }

    return {
        getSettings: () => enqueueTask(readSettings),
        updateSettings: changes =>
            enqueueTask(async () => {
                const settings = settingsSchema.parse({ ...(await readSettings()), ...changes });
                await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
            }),
    };
}
