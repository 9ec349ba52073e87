import { resolveEntitlement, resolvePurchaseResult } from '../storeEntitlement';

const PRODUCT_IDS = ['yearly', 'monthly'];
const NOW = new Date('2027-03-10T12:00:00.000Z');
const PAST_MS = Date.parse('2027-03-08T12:00:00.000Z');
const FUTURE = '2027-03-25T12:00:00.000Z';
const FUTURE_MS = Date.parse(FUTURE);
const NO_SUBSCRIPTION = { isPremium: false, productId: null, expiresAt: null };

function buildPurchase(overrides) {
    return { productId: 'monthly', state: 'purchased', ...overrides };
}

describe('resolveEntitlement', () => {
    const resolvePurchases = (...purchases) => resolveEntitlement(purchases, PRODUCT_IDS, NOW);

    test('returns no subscription for an empty list', () => {
        expect(resolvePurchases()).toEqual(NO_SUBSCRIPTION);
    });

    test('grants premium until the end of the paid period', () => {
        expect(resolvePurchases(buildPurchase({ expiresAtMs: FUTURE_MS }))).toEqual({
            isPremium: true,
            productId: 'monthly',
            expiresAt: FUTURE,
        });
    });

    test('grants 7 days when the store reports no expiry', () => {
        expect(resolvePurchases(buildPurchase()).expiresAt).toBe('2027-03-17T12:00:00.000Z');
    });

    test('grants premium until the end of billing grace', () => {
        const purchase = buildPurchase({ expiresAtMs: PAST_MS, graceExpiresAtMs: FUTURE_MS });

        expect(resolvePurchases(purchase).expiresAt).toBe(FUTURE);
    });

    test('grants 24 hours for a listed expired purchase with no grace date', () => {
        const purchase = buildPurchase({ expiresAtMs: PAST_MS });

        expect(resolvePurchases(purchase).expiresAt).toBe('2027-03-11T12:00:00.000Z');
    });

    test('returns no subscription at the instant billing grace ends', () => {
        const purchase = buildPurchase({ expiresAtMs: PAST_MS, graceExpiresAtMs: NOW.getTime() });

        expect(resolvePurchases(purchase)).toEqual(NO_SUBSCRIPTION);
    });

    test.each(['pending', 'revoked', 'unverified', 'unspecified'])('ignores state %s', state => {
        const purchase = buildPurchase({ state, expiresAtMs: FUTURE_MS });

        expect(resolvePurchases(purchase)).toEqual(NO_SUBSCRIPTION);
    });

    test('ignores a product outside productIds', () => {
        expect(resolvePurchases(buildPurchase({ productId: 'other' }))).toEqual(NO_SUBSCRIPTION);
    });

    test('selects the purchase whose access ends last', () => {
        const earlier = buildPurchase({ expiresAtMs: FUTURE_MS });
        const later = buildPurchase({ productId: 'yearly', expiresAtMs: FUTURE_MS + 1 });

        expect(resolvePurchases(earlier, later).productId).toBe('yearly');
    });
});

describe('resolvePurchaseResult', () => {
    const resolvePurchases = (...purchases) => resolvePurchaseResult(purchases, PRODUCT_IDS, NOW);

    test('returns purchased with the entitlement', () => {
        expect(resolvePurchases(buildPurchase({ expiresAtMs: FUTURE_MS }))).toEqual({
            status: 'purchased',
            entitlement: { isPremium: true, productId: 'monthly', expiresAt: FUTURE },
        });
    });

    test('returns pending for a pending purchase', () => {
        const purchase = buildPurchase({ state: 'pending' });

        expect(resolvePurchases(purchase)).toEqual({ status: 'pending' });
    });

    test.each([
        ['an unverified transaction', { state: 'unverified' }],
        ['an expired transaction', { expiresAtMs: PAST_MS }],
        ['a pending purchase outside productIds', { productId: 'other', state: 'pending' }],
    ])('returns failed for %s', (_description, overrides) => {
        expect(resolvePurchases(buildPurchase(overrides))).toEqual({ status: 'failed' });
    });
});
