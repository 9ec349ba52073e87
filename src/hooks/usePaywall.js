import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getEntitlement } from '../actions/premium';
import { CancelledError, LimitError } from '../lib/errors';
import { useAction } from './useAction';
import { useServices } from './useServices';

/** Returns requestPremium(limitName), which resolves to the premium state once the paywall closes. */
export function usePaywall() {
    const navigation = useNavigation();
    const services = useServices();

    return useCallback(
        async limitName => {
            await new Promise(resolve => {
                const unsubscribe = navigation.addListener('focus', () => {
                    unsubscribe();
                    resolve();
                });
                navigation.navigate('Paywall', { limitName });
            });
            return (await getEntitlement(services)).isActive;
        },
        [navigation, services],
    );
}

/**
 * Like useAction, but a LimitError opens the paywall. After a purchase the action runs again;
 * otherwise the call rejects with a CancelledError.
 */
export function useLimitedAction() {
    const runAction = useAction();
    const requestPremium = usePaywall();

    return useCallback(
        async (action, ...args) => {
            try {
                return await runAction(action, ...args);
            } catch (error) {
                if (!(error instanceof LimitError)) throw error;
                if (!(await requestPremium(error.limitName))) throw new CancelledError();
                return runAction(action, ...args);
            }
        },
        [runAction, requestPremium],
    );
}
