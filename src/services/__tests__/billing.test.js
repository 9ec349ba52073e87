import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createBilling } from '../billing';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const PRODUCT_IDS = ['yearly', 'monthly'];
const clock = { now: () => new Date('2027-03-10T12:00:00.000Z') };

const NO_SUBSCRIPTION = { isPremium: false, productId: null, expiresAt: null };
const NETWORK_ERROR = new Error('Network failure');

const MONTHLY_OFFER = {
    productId: 'monthly',
    offerToken: 'monthly-token',
    displayPrice: '$2.99',
    period: 'P1M',
};
const YEARLY_OFFER = {
    productId: 'yearly',
    offerToken: 'yearly-token',
    displayPrice: '$14.99',
    period: 'P1Y',
};

const APP_STORE_EXPIRY = '2027-04-10T12:00:00.000Z';
const ACTIVE_PURCHASE = Platform.select({
    ios: { productId: 'monthly', state: 'purchased', expiresAtMs: Date.parse(APP_STORE_EXPIRY) },
    android: { productId: 'monthly', state: 'purchased' },
});
const ACTIVE_ENTITLEMENT = {
    isPremium: true,
    productId: 'monthly',
    expiresAt: Platform.select({ ios: APP_STORE_EXPIRY, android: '2027-03-17T12:00:00.000Z' }),
};

function createNativeModuleMock() {
    const listeners = new Set();
    return {
        getOffers: jest.fn().mockResolvedValue([MONTHLY_OFFER, YEARLY_OFFER]),
        getPurchases: jest.fn().mockResolvedValue([]),
        purchase: jest
            .fn()
            .mockResolvedValue({ outcome: 'completed', purchases: [ACTIVE_PURCHASE] }),
        ...Platform.select({
            ios: { syncPurchases: jest.fn().mockResolvedValue('completed') },
            android: { packageName: 'com.quadnotes.app' },
        }),
        addListener(eventName, listener) {
            const entry = { eventName, listener };
            listeners.add(entry);
            return { remove: () => listeners.delete(entry) };
        },
        emit(eventName, payload) {
            [...listeners]
                .filter(entry => entry.eventName === eventName)
                .forEach(entry => entry.listener(payload));
        },
    };
}

function createBillingWithModule(nativeModule) {
    requireOptionalNativeModule.mockImplementation(name =>
        name === 'StoreBilling' ? nativeModule : null,
    );
    return createBilling({ productIds: PRODUCT_IDS, clock });
}

let store;
let billing;

beforeEach(() => {
    store = createNativeModuleMock();
    billing = createBillingWithModule(store);
});

describe('getProducts', () => {
    test('returns the products in productIds order', async () => {
        await expect(billing.getProducts()).resolves.toEqual([
            { id: 'yearly', displayPrice: '$14.99', periodUnit: 'year', periodCount: 1 },
            { id: 'monthly', displayPrice: '$2.99', periodUnit: 'month', periodCount: 1 },
        ]);
    });

    test('queries the store for productIds', async () => {
        await billing.getProducts();

        expect(store.getOffers).toHaveBeenCalledWith(PRODUCT_IDS);
    });

    test.each([
        ['P30D', 'day', 30],
        ['P1W', 'week', 1],
        ['P6M', 'month', 6],
    ])('parses period %s', async (period, periodUnit, periodCount) => {
        store.getOffers.mockResolvedValue([{ ...MONTHLY_OFFER, period }]);

        await expect(billing.getProducts()).resolves.toMatchObject([{ periodUnit, periodCount }]);
    });

    test.each(['P1Y6M', null])('omits a product with unsupported period %s', async period => {
        store.getOffers.mockResolvedValue([MONTHLY_OFFER, { ...YEARLY_OFFER, period }]);

        await expect(billing.getProducts()).resolves.toMatchObject([{ id: 'monthly' }]);
    });

    test('rejects when the store lists no product', async () => {
        store.getOffers.mockResolvedValue([]);

        await expect(billing.getProducts()).rejects.toThrow('none of productIds yearly, monthly');
    });

    test('rejects when the store is unreachable', async () => {
        store.getOffers.mockRejectedValue(NETWORK_ERROR);

        await expect(billing.getProducts()).rejects.toBe(NETWORK_ERROR);
    });
});

describe('purchase', () => {
    test('returns the entitlement of a completed purchase', async () => {
        await expect(billing.purchase('monthly')).resolves.toEqual({
            status: 'purchased',
            entitlement: ACTIVE_ENTITLEMENT,
        });
    });

    test('buys the base offer when the store also lists a trial', async () => {
        store.getOffers.mockResolvedValue([
            { ...MONTHLY_OFFER, offerId: 'trial', offerToken: 'trial-token' },
            { ...MONTHLY_OFFER, offerId: null },
        ]);

        await billing.purchase('monthly');

        expect(store.purchase).toHaveBeenCalledWith('monthly-token');
    });

    test.each(['pending', 'cancelled', 'failed'])('returns outcome %s', async outcome => {
        store.purchase.mockResolvedValue({ outcome });

        await expect(billing.purchase('monthly')).resolves.toEqual({ status: outcome });
    });

    test('returns pending when the flow completes with payment outstanding', async () => {
        const purchases = [{ productId: 'monthly', state: 'pending' }];
        store.purchase.mockResolvedValue({ outcome: 'completed', purchases });

        await expect(billing.purchase('monthly')).resolves.toEqual({ status: 'pending' });
    });

    test('queries again when the store reports the product as already owned', async () => {
        store.getPurchases.mockResolvedValueOnce([]).mockResolvedValueOnce([ACTIVE_PURCHASE]);
        store.purchase.mockResolvedValue({ outcome: 'alreadyOwned', purchases: [] });

        await expect(billing.purchase('monthly')).resolves.toEqual({
            status: 'purchased',
            entitlement: ACTIVE_ENTITLEMENT,
        });
    });

    test('returns failed when an already owned product is not listed', async () => {
        store.purchase.mockResolvedValue({ outcome: 'alreadyOwned', purchases: [] });

        await expect(billing.purchase('monthly')).resolves.toEqual({ status: 'failed' });
    });

    test('returns the active subscription instead of selling a second one', async () => {
        store.getPurchases.mockResolvedValue([ACTIVE_PURCHASE]);

        const result = await billing.purchase('yearly');

        expect(result).toEqual({ status: 'purchased', entitlement: ACTIVE_ENTITLEMENT });
        expect(store.purchase).not.toHaveBeenCalled();
    });

    test('returns failed for a product that the store does not offer', async () => {
        store.getOffers.mockResolvedValue([MONTHLY_OFFER]);

        await expect(billing.purchase('yearly')).resolves.toEqual({ status: 'failed' });
    });

    test('rejects when the store becomes unavailable', async () => {
        store.purchase.mockResolvedValue({ outcome: 'unavailable' });

        await expect(billing.purchase('monthly')).rejects.toThrow('unavailable');
    });

    test('starts one purchase for concurrent calls', async () => {
        await Promise.all([billing.purchase('monthly'), billing.purchase('monthly')]);

        expect(store.purchase).toHaveBeenCalledTimes(1);
    });

    test('starts a new purchase after a rejection', async () => {
        store.getOffers.mockRejectedValueOnce(NETWORK_ERROR);
        await expect(billing.purchase('monthly')).rejects.toBe(NETWORK_ERROR);

        await expect(billing.purchase('monthly')).resolves.toMatchObject({ status: 'purchased' });
    });
});

describe('restore', () => {
    test('returns the entitlement that the store lists', async () => {
        store.getPurchases.mockResolvedValue([ACTIVE_PURCHASE]);

        await expect(billing.restore()).resolves.toEqual({
            status: 'completed',
            entitlement: ACTIVE_ENTITLEMENT,
        });
    });

    test('completes with no subscription when there is nothing to restore', async () => {
        await expect(billing.restore()).resolves.toEqual({
            status: 'completed',
            entitlement: NO_SUBSCRIPTION,
        });
    });

    test('rejects when the query fails', async () => {
        store.getPurchases.mockRejectedValue(NETWORK_ERROR);

        await expect(billing.restore()).rejects.toBe(NETWORK_ERROR);
    });

    if (Platform.OS === 'ios') {
        test('includes a purchase that the sync downloads', async () => {
            store.syncPurchases.mockImplementation(async () => {
                store.getPurchases.mockResolvedValue([ACTIVE_PURCHASE]);
                return 'completed';
            });

            const { entitlement } = await billing.restore();

            expect(entitlement).toEqual(ACTIVE_ENTITLEMENT);
        });

        test('returns cancelled when the user dismisses the sign-in prompt', async () => {
            store.syncPurchases.mockResolvedValue('cancelled');

            await expect(billing.restore()).resolves.toEqual({ status: 'cancelled' });
        });

        test.each(['unavailable', 'failed'])('rejects on sync outcome %s', async outcome => {
            store.syncPurchases.mockResolvedValue(outcome);

            await expect(billing.restore()).rejects.toThrow(`outcome ${outcome}`);
        });
    }
});

describe('getEntitlement', () => {
    test('returns premium for an active purchase', async () => {
        store.getPurchases.mockResolvedValue([ACTIVE_PURCHASE]);

        await expect(billing.getEntitlement()).resolves.toEqual(ACTIVE_ENTITLEMENT);
    });

    test('returns no subscription for a successful empty query', async () => {
        await expect(billing.getEntitlement()).resolves.toEqual(NO_SUBSCRIPTION);
    });

    test('rejects when the query fails', async () => {
        store.getPurchases.mockRejectedValue(NETWORK_ERROR);

        await expect(billing.getEntitlement()).rejects.toBe(NETWORK_ERROR);
    });
});

describe('addChangeListener', () => {
    test('calls the listener without arguments', () => {
        const listener = jest.fn();
        billing.addChangeListener(listener);

        store.emit('onPurchasesChanged', {});

        expect(listener.mock.calls).toEqual([[]]);
    });

    test('stops calling the listener after unsubscribe', () => {
        const listener = jest.fn();
        const unsubscribe = billing.addChangeListener(listener);

        unsubscribe();
        store.emit('onPurchasesChanged', {});

        expect(listener).not.toHaveBeenCalled();
    });
});

const SUBSCRIPTION_LIST_URL = Platform.select({
    ios: 'https://apps.apple.com/account/subscriptions',
    android: 'https://play.google.com/store/account/subscriptions',
});

describe('getManagementUrl', () => {
    test('links to the subscription list when productId is null', () => {
        expect(billing.getManagementUrl(null)).toBe(SUBSCRIPTION_LIST_URL);
    });

    test('links to the product only on Google Play', () => {
        const expectedUrl = Platform.select({
            ios: SUBSCRIPTION_LIST_URL,
            android: `${SUBSCRIPTION_LIST_URL}?sku=monthly&package=com.quadnotes.app`,
        });

        expect(billing.getManagementUrl('monthly')).toBe(expectedUrl);
    });
});

describe('without the native module', () => {
    beforeEach(() => {
        billing = createBillingWithModule(null);
    });

    test.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
        '%s rejects',
        async name => {
            await expect(billing[name]('monthly')).rejects.toThrow('not linked');
        },
    );

    test('addChangeListener returns a callable unsubscribe function', () => {
        const unsubscribe = billing.addChangeListener(jest.fn());

        expect(unsubscribe).not.toThrow();
    });

    test('getManagementUrl links to the subscription list', () => {
        expect(billing.getManagementUrl('monthly')).toBe(SUBSCRIPTION_LIST_URL);
    });
});
