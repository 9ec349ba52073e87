import { createTaskQueue } from '../lib/taskQueue';
import { migrateDatabase } from './migrations';
import { runTransaction } from './transaction';

/**
 * Creates the database service: one connection, opened and migrated on first use, behind a queue.
 * An operation receives the raw connection and must not call read or transact itself.
 *
 * @param {() => Promise<object>} openConnection Resolves to an expo-sqlite database.
 */
export function createDatabase(openConnection) {
    const enqueueTask = createTaskQueue();
    let connection = null;
    let isMigrated = false;

    async function getConnection() {
        connection ??= await openConnection();
        if (!isMigrated) {
            await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
            await migrateDatabase(connection);
            isMigrated = true;
        }
        return connection;
    }

    return {
        open: () => enqueueTask(getConnection),
        read: operation => enqueueTask(async () => operation(await getConnection())),
        transact: operation =>
            enqueueTask(async () => runTransaction(await getConnection(), operation)),
    };
}
