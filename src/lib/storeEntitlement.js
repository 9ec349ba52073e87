/**
 * @typedef {object} Entitlement
 * @property {boolean} isPremium
 * @property {string | null} productId
 * @property {string | null} expiresAt ISO timestamp. It can be a cache expiry, so it is never
 *     displayed as a renewal date.
 */

/**
 * @typedef {object} StorePurchase
 * @property {string} productId
 * @property {'purchased' | 'pending' | 'revoked' | 'unverified' | 'unspecified'} state
 * @property {number} [expiresAtMs] End of the paid period. App Store only.
 * @property {number} [graceExpiresAtMs] End of the billing grace period. App Store only.
 */

const DAY_MS = 24 * 60 * 60 * 1000;

/** Google Play reports no expiry, so each successful query grants this much offline access. */
const UNKNOWN_EXPIRY_TTL_MS = 7 * DAY_MS;

/** The App Store lists an expired transaction during billing grace, whose end may be unreadable. */
const UNKNOWN_GRACE_TTL_MS = DAY_MS;

function getAccessExpiryMs({ expiresAtMs, graceExpiresAtMs }, nowMs) {
    if (expiresAtMs === undefined) {
        return nowMs + UNKNOWN_EXPIRY_TTL_MS;
    }
    if (expiresAtMs > nowMs) {
        return expiresAtMs;
    }
    return graceExpiresAtMs ?? nowMs + UNKNOWN_GRACE_TTL_MS;
}

function filterPurchases(purchases, productIds, state) {
    return purchases.filter(
        purchase => purchase.state === state && productIds.includes(purchase.productId),
    );
}

/**
 * Returns the entitlement granted by the purchase whose access ends last.
 *
 * @param {StorePurchase[]} purchases The purchases that the store lists as current.
 * @param {string[]} productIds
 * @param {Date} now
 * @returns {Entitlement}
 */
export function resolveEntitlement(purchases, productIds, now) {
    const nowMs = now.getTime();
    const [latestGrant] = filterPurchases(purchases, productIds, 'purchased')
        .map(purchase => ({
            productId: purchase.productId,
            expiryMs: getAccessExpiryMs(purchase, nowMs),
        }))
        .filter(grant => grant.expiryMs > nowMs)
        .sort((first, second) => second.expiryMs - first.expiryMs);

    if (!latestGrant) {
        return { isPremium: false, productId: null, expiresAt: null };
    }
    return {
        isPremium: true,
        productId: latestGrant.productId,
        expiresAt: new Date(latestGrant.expiryMs).toISOString(),
    };
}

/**
 * Returns the result of a purchase attempt after which the store reported `purchases`.
 *
 * @param {StorePurchase[]} purchases
 * @param {string[]} productIds
 * @param {Date} now
 * @returns {{ status: 'purchased', entitlement: Entitlement } | { status: 'pending' | 'failed' }}
 */
export function resolvePurchaseResult(purchases, productIds, now) {
    // StoreKit can answer a purchase with an old unfinished transaction, which is not in grace.
    const unexpiredPurchases = purchases.filter(
        ({ expiresAtMs }) => expiresAtMs === undefined || expiresAtMs > now.getTime(),
    );
    const entitlement = resolveEntitlement(unexpiredPurchases, productIds, now);
    if (entitlement.isPremium) {
        return { status: 'purchased', entitlement };
    }
    const isPending = filterPurchases(purchases, productIds, 'pending').length > 0;
    return { status: isPending ? 'pending' : 'failed' };
}
