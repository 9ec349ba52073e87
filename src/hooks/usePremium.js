import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import {
    listProducts,
    openSubscriptionManagement,
    purchasePremium,
    restorePremium,
} from '../actions/premium';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useTask } from './useTask';

/** The notice for each result of purchasePremium and restorePremium. */
const RESULT_NOTICES = {
    pending: {
        tone: 'info',
        icon: 'hourglass-outline',
        title: 'Waiting for approval',
        message:
            'A parent or the store needs to approve this purchase. Premium unlocks as soon as they do.',
    },
    cancelled: { tone: 'info', title: 'Purchase cancelled', message: 'You weren’t charged.' },
    failed: {
        tone: 'error',
        title: 'The purchase didn’t go through',
        message: 'Check the payment method in your store account and try again.',
    },
    unavailable: {
        tone: 'error',
        icon: 'cloud-offline-outline',
        title: 'Store unavailable',
        message: 'Check your connection and try again.',
    },
    nothingToRestore: {
        tone: 'info',
        title: 'Nothing to restore',
        message: 'This store account has no active Premium subscription.',
    },
    restored: { tone: 'success', title: 'Premium restored' },
};

export const STORE_UNAVAILABLE_NOTICE = RESULT_NOTICES.unavailable;

export function useProductsQuery() {
    const services = useServices();
    return useQuery({ queryKey: ['products'], queryFn: () => listProducts(services), gcTime: 0 });
}

/**
 * Returns the store operations and `pendingOperation` ('purchase', 'restore' or null). Each
 * operation ends with onNotice(notice), where notice is undefined when there is nothing to say.
 */
export function usePremiumActions(onNotice) {
    const runAction = useAction();
    const runTask = useTask();
    const [pendingOperation, setPendingOperation] = useState(null);

    function runStoreOperation(operationName, action, ...args) {
        return runTask('Couldn’t save your subscription', async () => {
            setPendingOperation(operationName);
            try {
                onNotice(RESULT_NOTICES[await runAction(action, ...args)]);
            } finally {
                setPendingOperation(null);
            }
        });
    }

    return {
        pendingOperation,
        purchase: productId => runStoreOperation('purchase', purchasePremium, productId),
        restorePurchases: () => runStoreOperation('restore', restorePremium),
        manageSubscription: () =>
            runTask('Couldn’t open the store', () => runAction(openSubscriptionManagement)),
    };
}
