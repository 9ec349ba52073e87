const FREE_LIMITS = { colleges: 3, plans: 3, wishlist: 10, photos: 10, canExportPdf: false };

const PREMIUM_LIMITS = {
    colleges: Infinity,
    plans: Infinity,
    wishlist: Infinity,
    photos: 25,
    canExportPdf: true,
};

/** Returns the limits of a tier; `photos` is per college. */
export function getLimits(isPremium) {
    return isPremium ? PREMIUM_LIMITS : FREE_LIMITS;
}

/** Returns the number of records that can still be added; 0 when count exceeds the limit. */
export function getRemainingCount(limitName, count, isPremium) {
    return Math.max(0, getLimits(isPremium)[limitName] - count);
}

export function isEntitlementActive({ isPremium, expiresAt }, now) {
    return isPremium && expiresAt !== null && new Date(expiresAt) > now;
}
