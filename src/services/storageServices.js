import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from '../storage/database';
import { createSettingsStore } from '../storage/settingsStore';

const DATABASE_NAME = 'quadnotes.db';

/** Creates the `database`, `settingsStore` and `generateId` services. */
export function createStorageServices() {
    return {
        database: createDatabase(() => openDatabaseAsync(DATABASE_NAME)),
        settingsStore: createSettingsStore(AsyncStorage),
        generateId: randomUUID,
    };
}
