import { storeCollege } from '../../../test/factories';
import { launchTestDevice } from '../../../test/testDevice';
import { listCollegeSummaries } from '../../actions/colleges';
import { DatabaseVersionError } from '../../lib/errors';
import { collegeRepository } from '../collegeRepository';

let device;
let services;

beforeEach(async () => {
    ({ device, services } = await launchTestDevice());
    await storeCollege(services, { ratings: { dining: 4, cost: 2 } });
});

function executeSql(sql) {
    return services.database.transact(connection => connection.execAsync(sql));
}

test.each([
    ['a rating of 6', 'UPDATE prompt_entries SET rating = 6'],
    ['a fractional rating', 'UPDATE prompt_entries SET rating = 2.5'],
    ['an unknown prompt', "UPDATE prompt_entries SET prompt_key = 'parking' WHERE rating = 4"],
    ['two entries for one prompt', "UPDATE prompt_entries SET prompt_key = 'dining'"],
    ['an entry without its college', "UPDATE prompt_entries SET college_id = 'absent'"],
    ['a note of 10,001 characters', `UPDATE prompt_entries SET note = '${'x'.repeat(10_001)}'`],
    ['an empty name', "UPDATE colleges SET name = ''"],
    ['a lowercase state', "UPDATE colleges SET state = 'vt'"],
    ['an admission rate above 1', 'UPDATE colleges SET admission_rate = 1.1'],
    ['a timestamp as the visit date', "UPDATE colleges SET visit_date = '2027-03-15T00:00'"],
])('the schema rejects %s', async (_, sql) => {
    await expect(executeSql(sql)).rejects.toThrow(/constraint failed/);
});

test('a failed transaction is rolled back, and a concurrent one is not', async () => {
    const failingTransaction = services.database.transact(async connection => {
        await collegeRepository.deleteRows(connection);
        throw new Error('operation failed');
    });

    await Promise.allSettled([failingTransaction, storeCollege(services)]);

    expect(await listCollegeSummaries(services)).toHaveLength(2);
});

test('reports a full disk rather than the failed ROLLBACK that follows it', async () => {
    const transaction = services.database.transact(async connection => {
        await connection.execAsync('ROLLBACK');
        throw new Error('database or disk is full');
    });

    await expect(transaction).rejects.toThrow('database or disk is full');
});

test('reports a full disk that fails the COMMIT', async () => {
    device.beforeCall = (name, sql) => {
        if (sql === 'COMMIT') throw new Error('database or disk is full');
        if (sql === 'ROLLBACK') throw new Error('cannot rollback - no transaction is active');
    };

    await expect(storeCollege(services)).rejects.toThrow('database or disk is full');
});

test('refuses a database of a newer version and leaves it unchanged', async () => {
    await executeSql('PRAGMA user_version = 99');
    const expectedBytes = device.exportDatabase();

    await expect(device.launch().database.open()).rejects.toThrow(DatabaseVersionError);

    // The first 100 bytes are SQLite's header, which holds the journal mode.
    expect(device.exportDatabase().subarray(100)).toEqual(expectedBytes.subarray(100));
});

test('stores SQL syntax in a name as text', async () => {
    const name = "Bobby'); DROP TABLE colleges; --";

    const id = await storeCollege(services, { name });

    expect(
        await services.database.read(connection => collegeRepository.findRow(connection, { id })),
    ).toMatchObject({ name });
});
