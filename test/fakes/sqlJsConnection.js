/** Wraps a sql.js database in the part of expo-sqlite's interface that the app uses. */
export function createSqlJsConnection(sqlDatabase) {
    function selectRows(sql, parameters = []) {
        const statement = sqlDatabase.prepare(
            sql,
            parameters.map(value => value ?? null),
        );
        try {
            const rows = [];
            while (statement.step()) rows.push(statement.getAsObject());
            return rows;
        } finally {
            statement.free();
        }
    }

    return {
        execAsync: async sql => void sqlDatabase.exec(sql),
        runAsync: async (sql, parameters) => void selectRows(sql, parameters),
        getAllAsync: async (sql, parameters) => selectRows(sql, parameters),
        getFirstAsync: async (sql, parameters) => selectRows(sql, parameters)[0] ?? null,
    };
}
