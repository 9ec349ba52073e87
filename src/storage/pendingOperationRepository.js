/** Holds the input of an operation that the next launch must finish after a process death. */
export const pendingOperationRepository = {
    async getPayload(connection, name) {
        const row = await connection.getFirstAsync(
            'SELECT payload FROM pending_operations WHERE name = ?',
            [name],
        );
        return row ? JSON.parse(row.payload) : null;
    },

    async setPayload(connection, name, payload) {
        await connection.runAsync(
            `INSERT INTO pending_operations (name, payload) VALUES (?, ?)
            ON CONFLICT (name) DO UPDATE SET payload = excluded.payload`,
            [name, JSON.stringify(payload)],
        );
    },

    async deletePayload(connection, name) {
        await connection.runAsync('DELETE FROM pending_operations WHERE name = ?', [name]);
    },
};
