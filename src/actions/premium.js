import isEqual from 'lodash/isEqual';

import { isEntitlementActive } from '../lib/limits';
import { entitlementRepository } from '../storage/entitlementRepository';

/** Returns the stored entitlement, with `isActive` evaluated at the current time. */
export async function getEntitlement({ database, clock }) {
    const entitlement = await database.read(entitlementRepository.getEntitlement);
    return { ...entitlement, isActive: isEntitlementActive(entitlement, clock.now()) };
}

function writeEntitlement({ clock }, connection, entitlement) {
    const lastCheckedAt = clock.now().toISOString();
    return entitlementRepository.setEntitlement(connection, { ...entitlement, lastCheckedAt });
}

/** Stores the store's current answer. A failed query changes nothing and does not reject. */
export async function refreshEntitlement(services) {
    const { database, billing } = services;
    const previousEntitlement = await database.read(entitlementRepository.getEntitlement);
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (!entitlement) return;

    await database.transact(async connection => {
        // A slow "no subscription" answer must not undo a purchase stored while it was pending.
        const isOutdated = !isEqual(
            previousEntitlement,
            await entitlementRepository.getEntitlement(connection),
        );
        if (entitlement.isPremium || !isOutdated)
            await writeEntitlement(services, connection, entitlement);
    });
}

export function listProducts({ billing }) {
    return billing.getProducts();
}

/** Resolves to 'purchased', 'pending', 'cancelled', 'failed' or 'unavailable'. */
export async function purchasePremium(services, productId) {
    const { status, entitlement } = await services.billing
        .purchase(productId)
        .catch(() => ({ status: 'unavailable' }));
    if (status === 'purchased') {
        await services.database.transact(connection =>
            writeEntitlement(services, connection, entitlement),
        );
    }
    return status;
}

/** Resolves to 'restored', 'nothingToRestore', 'restoreCancelled' or 'unavailable'. */
export async function restorePremium(services) {
    const result = await services.billing.restore().catch(() => null);
    if (!result) return 'unavailable';
    if (result.status === 'cancelled') return 'restoreCancelled';

    await services.database.transact(connection =>
        writeEntitlement(services, connection, result.entitlement),
    );
    return isEntitlementActive(result.entitlement, services.clock.now())
        ? 'restored'
        : 'nothingToRestore';
}

export async function openSubscriptionManagement(services) {
    const { productId } = await getEntitlement(services);
    await services.system.openUrl(services.billing.getManagementUrl(productId));
}
