import { useNavigation } from '@react-navigation/native';

import { checkCapacity } from '../actions/limits';
import { useLimitedAction } from './usePaywall';
import { useTask } from './useTask';

/** Returns the functions behind the + buttons. At a free limit each opens the paywall first. */
export function useAddFlow() {
    const navigation = useNavigation();
    const runAction = useLimitedAction();
    const runTask = useTask();

    function openWithinLimit(limitName, screenName, params) {
        return runTask('Couldn’t open that', async () => {
            await runAction(checkCapacity, limitName);
            navigation.navigate(screenName, params);
        });
    }

    return {
        addCollege: () => openWithinLimit('colleges', 'SchoolSearch', { purpose: 'journal' }),
        addWishlistItem: () => openWithinLimit('wishlist', 'SchoolSearch', { purpose: 'wishlist' }),
        /** initialValues may hold a `school` and a `date`. */
        addPlan: (initialValues = {}) => openWithinLimit('plans', 'PlanForm', initialValues),
    };
}
