/**
 * Runs operation(connection) in a transaction and resolves to its result. expo-sqlite's own helper
 * discards that result, and after a full disk it reports its failed ROLLBACK instead of the cause.
 */
export async function runTransaction(connection, operation) {
    await connection.execAsync('BEGIN');
    try {
        const result = await operation(connection);
        await connection.execAsync('COMMIT');
        return result;
    } catch (error) {
        // SQLite has already rolled back after some errors, and then ROLLBACK itself fails.
        await Promise.allSettled([connection.execAsync('ROLLBACK')]);
        throw error;
    }
}
