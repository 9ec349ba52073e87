import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { resolveEntitlement, resolvePurchaseResult } from '../lib/storeEntitlement';

/** @typedef {import('../lib/storeEntitlement').Entitlement} Entitlement */

/**
 * @typedef {object} Product
 * @property {string} id
 * @property {string} displayPrice Localized by the store.
 * @property {'day' | 'week' | 'month' | 'year'} periodUnit
 * @property {number} periodCount
 */

/**
 * @typedef {{ status: 'purchased', entitlement: Entitlement }
 *     | { status: 'pending' | 'cancelled' | 'failed' }} PurchaseResult
 * @typedef {{ status: 'completed', entitlement: Entitlement }
 *     | { status: 'cancelled' }} RestoreResult
 */

/**
 * The store is unavailable when it is unreachable or the native module is missing.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Product[]>} getProducts Resolves in `productIds` order. Rejects when
 *     the store is unavailable or offers none of the products.
 * @property {(productId: string) => Promise<PurchaseResult>} purchase Rejects only when the store
 *     is unavailable. A call made during a purchase shares that purchase's result.
 * @property {() => Promise<RestoreResult>} restore Can prompt for sign-in, so only a user action
 *     calls it. Rejects when the store is unavailable.
 * @property {() => Promise<Entitlement>} getEntitlement Rejects when the query fails.
 * @property {(listener: () => void) => () => void} addChangeListener Calls `listener` when the
 *     store reports a change. Returns the unsubscribe function.
 * @property {(productId: string | null) => string} getManagementUrl Returns the store's
 *     subscription management link.
 */

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

const ISO_PERIOD_PATTERN = /^P(\d+)([DWMY])$/;
const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** Returns the regular-price offer. The paywall states no trial or discount terms. */
function findBaseOffer(offers, productId) {
    return offers.find(
        offer =>
            offer.productId === productId &&
            !offer.offerId &&
            ISO_PERIOD_PATTERN.test(offer.period),
    );
}

function convertOfferToProduct({ productId, displayPrice, period }) {
    const [, count, designator] = ISO_PERIOD_PATTERN.exec(period);
    return {
        id: productId,
        displayPrice,
        periodUnit: PERIOD_UNITS[designator],
        periodCount: Number(count),
    };
}

/**
 * Creates the adapter over `modules/store-billing`; see docs/billing.md.
 *
 * @param {{ productIds: string[], clock: { now: () => Date } }} options
 * @returns {Billing}
 */
export function createBilling({ productIds, clock }) {
    const nativeModule = requireOptionalNativeModule('StoreBilling');
    let activePurchase = null;

    function getStore() {
        if (!nativeModule) {
            throw new Error('The StoreBilling native module is not linked');
        }
        return nativeModule;
    }

    async function getBaseOffers() {
        const offers = await getStore().getOffers(productIds);
        const baseOffers = productIds.map(id => findBaseOffer(offers, id)).filter(Boolean);
        if (baseOffers.length === 0) {
            throw new Error(`The store offers none of productIds ${productIds.join(', ')}`);
        }
        return baseOffers;
    }

    async function getProducts() {
        const baseOffers = await getBaseOffers();
        return baseOffers.map(convertOfferToProduct);
    }

    async function getEntitlement() {
        const purchases = await getStore().getPurchases();
        return resolveEntitlement(purchases, productIds, clock.now());
    }

    async function purchaseOffer({ offerToken }) {
        const { outcome, purchases } = await getStore().purchase(offerToken);
        switch (outcome) {
            case 'completed':
                return resolvePurchaseResult(purchases, productIds, clock.now());
            case 'alreadyOwned': {
                const ownedPurchases = await getStore().getPurchases();
                return resolvePurchaseResult(ownedPurchases, productIds, clock.now());
            }
            case 'pending':
            case 'cancelled':
                return { status: outcome };
            case 'unavailable':
                throw new Error('The store became unavailable during the purchase');
            default:
                return { status: 'failed' };
        }
    }

    async function purchaseProduct(productId) {
        // Google Play would bill a second product in addition to the active one.
        const entitlement = await getEntitlement();
        if (entitlement.isPremium) {
            return { status: 'purchased', entitlement };
        }
        const offer = findBaseOffer(await getBaseOffers(), productId);
        return offer ? purchaseOffer(offer) : { status: 'failed' };
    }

    function purchase(productId) {
        activePurchase ??= purchaseProduct(productId).finally(() => {
            activePurchase = null;
        });
        return activePurchase;
    }

    async function restore() {
        // Google Play has no sync step: its purchase query is the restore.
        const outcome = Platform.OS === 'ios' ? await getStore().syncPurchases() : 'completed';
        if (outcome === 'cancelled') {
            return { status: 'cancelled' };
        }
        if (outcome !== 'completed') {
            throw new Error(`syncPurchases ended with outcome ${outcome}`);
        }
        return { status: 'completed', entitlement: await getEntitlement() };
    }

    function addChangeListener(listener) {
        const subscription = nativeModule?.addListener('onPurchasesChanged', () => listener());
        return () => subscription?.remove();
    }

    function getManagementUrl(productId) {
        if (Platform.OS === 'ios') {
            return APP_STORE_SUBSCRIPTIONS_URL;
        }
        if (!productId || !nativeModule) {
            return PLAY_SUBSCRIPTIONS_URL;
        }
        const sku = encodeURIComponent(productId);
        return `${PLAY_SUBSCRIPTIONS_URL}?sku=${sku}&package=${nativeModule.packageName}`;
    }

    return { getProducts, purchase, restore, getEntitlement, addChangeListener, getManagementUrl };
}
