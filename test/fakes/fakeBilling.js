import { addDays } from 'date-fns/addDays';

import { PRODUCT_IDS } from '../../src/config';

const PRODUCTS = [
    { id: PRODUCT_IDS[0], displayPrice: '$14.99', periodUnit: 'year', periodCount: 1 },
    { id: PRODUCT_IDS[1], displayPrice: '$2.99', periodUnit: 'month', periodCount: 1 },
];

const NO_SUBSCRIPTION = { isPremium: false, productId: null, expiresAt: null };

const PURCHASE_STATUSES = { refuse: 'failed', cancel: 'cancelled', pending: 'pending' };

export const FAKE_SUBSCRIPTION_DAYS = 30;

/**
 * A Billing that grants every purchase. `mode` may be set to 'refuse', 'cancel', 'pending',
 * 'unavailable' (every call rejects), 'slow' (no call settles) or 'purchasing' (no purchase does).
 */
export function createFakeBilling({ clock, mode }) {
    const listeners = new Set();
    let entitlement = NO_SUBSCRIPTION;

    function setEntitlement(nextEntitlement) {
        entitlement = nextEntitlement;
        listeners.forEach(listener => listener());
    }

    async function callStore(getResult) {
        if (billing.mode === 'unavailable') throw new Error('fake store is in mode "unavailable"');
        return billing.mode === 'slow' ? new Promise(() => {}) : getResult();
    }

    const billing = {
        mode,
        getProducts: () => callStore(() => PRODUCTS),
        getEntitlement: () => callStore(() => entitlement),
        restore: () => callStore(() => ({ status: 'completed', entitlement })),
        purchase: productId =>
            callStore(() => {
                if (billing.mode === 'purchasing') return new Promise(() => {});
                if (billing.mode in PURCHASE_STATUSES)
                    return { status: PURCHASE_STATUSES[billing.mode] };
                billing.grantSubscription(productId);
                return { status: 'purchased', entitlement };
            }),
        getManagementUrl: () => 'https://apps.apple.com/account/subscriptions',
        addChangeListener(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        grantSubscription(productId = PRODUCT_IDS[0]) {
            const expiresAt = addDays(clock.now(), FAKE_SUBSCRIPTION_DAYS).toISOString();
            setEntitlement({ isPremium: true, productId, expiresAt });
        },
        expireSubscription: () => setEntitlement(NO_SUBSCRIPTION),
    };
    return billing;
}
