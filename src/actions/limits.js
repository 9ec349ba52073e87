import { LimitError } from '../lib/errors';
import { getRemainingCount, isEntitlementActive } from '../lib/limits';
import { collegeRepository } from '../storage/collegeRepository';
import { entitlementRepository } from '../storage/entitlementRepository';
import { photoRepository } from '../storage/photoRepository';
import { planRepository } from '../storage/planRepository';
import { wishlistRepository } from '../storage/wishlistRepository';

const LIMITED_REPOSITORIES = {
    colleges: collegeRepository,
    plans: planRepository,
    wishlist: wishlistRepository,
    photos: photoRepository,
};

export async function readIsPremium(services, connection) {
    const entitlement = await entitlementRepository.getEntitlement(connection);
    return isEntitlementActive(entitlement, services.clock.now());
}

/**
 * Returns the number of rows that can still be added, or throws a LimitError when it is 0.
 * Call it inside the transaction of the insert. `filter` selects the counted rows.
 */
export async function assertCapacity(services, connection, limitName, filter) {
    const isPremium = await readIsPremium(services, connection);
    const rowCount = await LIMITED_REPOSITORIES[limitName].countRows(connection, filter);
    const remainingCount = getRemainingCount(limitName, rowCount, isPremium);
    if (remainingCount === 0) throw new LimitError(limitName, isPremium);
    return remainingCount;
}

/** Runs assertCapacity ahead of a form or picker, so that no input is wasted. */
export function checkCapacity(services, limitName, filter) {
    return services.database.read(connection =>
        assertCapacity(services, connection, limitName, filter),
    );
}
