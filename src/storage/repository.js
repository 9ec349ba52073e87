import chunk from 'lodash/chunk';
import snakeCase from 'lodash/snakeCase';

/** Keeps a statement below SQLite's limit of 32,766 bound parameters. */
const INSERT_BATCH_SIZE = 500;

/**
 * Creates the queries that every table shares. Records have camelCase fields, and each field has
 * a snake_case column. Only `table`, `fields` and `order` enter SQL text; values are bound.
 */
export function createRepository({ table, fields, order }) {
    const selectList = fields.map(field => `${snakeCase(field)} AS ${field}`).join(', ');
    const columnList = fields.map(snakeCase).join(', ');
    const rowPlaceholder = `(${fields.map(() => '?').join(', ')})`;

    function getColumn(field) {
        if (!fields.includes(field)) throw new Error(`table ${table} has no field "${field}"`);
        return snakeCase(field);
    }

    function buildFilter(filter) {
        const conditions = Object.keys(filter).map(field => `${getColumn(field)} = ?`);
        return conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '';
    }

    /** `filter` maps fields to required values, here and in countRows and deleteRows. */
    function listRows(connection, filter = {}) {
        const sql = `SELECT ${selectList} FROM ${table} ${buildFilter(filter)} ORDER BY ${order}`;
        return connection.getAllAsync(sql, Object.values(filter));
    }

    return {
        selectList,
        order,
        listRows,

        async findRow(connection, filter) {
            const [row = null] = await listRows(connection, filter);
            return row;
        },

        async countRows(connection, filter = {}) {
            const sql = `SELECT count(*) AS rowCount FROM ${table} ${buildFilter(filter)}`;
            const { rowCount } = await connection.getFirstAsync(sql, Object.values(filter));
            return rowCount;
        },

        async insertRows(connection, records) {
            for (const batch of chunk(records, INSERT_BATCH_SIZE)) {
                await connection.runAsync(
                    `INSERT INTO ${table} (${columnList}) VALUES ${batch.map(() => rowPlaceholder).join(', ')}`,
                    batch.flatMap(record => fields.map(field => record[field])),
                );
            }
        },

        async updateRow(connection, id, changes) {
            const assignments = Object.keys(changes).map(field => `${getColumn(field)} = ?`);
            const sql = `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`;
            await connection.runAsync(sql, [...Object.values(changes), id]);
        },

        async deleteRows(connection, filter = {}) {
            await connection.runAsync(
                `DELETE FROM ${table} ${buildFilter(filter)}`,
                Object.values(filter),
            );
        },
    };
}
