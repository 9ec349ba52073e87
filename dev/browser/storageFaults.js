import { DatabaseVersionError } from '../../src/lib/errors';

/** Returns database with the fault 'full' (writes fail) or 'newer' (it cannot be opened). */
export function injectStorageFault(database, fault) {
    if (fault === 'full')
        return {
            ...database,
            transact: () => Promise.reject(new Error('database or disk is full')),
        };
    if (fault === 'newer')
        return { ...database, open: () => Promise.reject(new DatabaseVersionError(2, 1)) };
    return database;
}
