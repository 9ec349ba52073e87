import { CommonActions, useNavigation } from '@react-navigation/native';

import { findDuplicates } from '../actions/colleges';
import { CancelledError } from '../lib/errors';
import { useOverlay } from './useOverlay';
import { useServices } from './useServices';

/** Opens a visit directly above the tabs, so that Back does not return to a finished search. */
export function openVisitFromTabs(navigation, collegeId) {
    const [tabsRoute] = (navigation.getParent() ?? navigation).getState().routes;
    navigation.dispatch(
        CommonActions.reset({
            index: 1,
            routes: [tabsRoute, { name: 'Visit', params: { collegeId } }],
        }),
    );
}

/**
 * Returns confirmAddition(school, options), which warns when the school is already saved. It
 * rejects with a CancelledError unless the school is new or the student chooses Add anyway.
 */
export function useDuplicateCheck() {
    const navigation = useNavigation();
    const services = useServices();
    const { chooseOption } = useOverlay();

    return async (school, { shouldCheckWishlist = true } = {}) => {
        const { college, wishlistItem } = await findDuplicates(services, school);
        if (!college && !(wishlistItem && shouldCheckWishlist)) return;

        const choice = await chooseOption({
            title: college ? 'Already in your journal' : 'Already on your wishlist',
            message: school.name,
            options: [
                {
                    value: 'open',
                    label: college ? 'Open journal' : 'Open wishlist',
                    icon: 'open-outline',
                },
                { value: 'add', label: 'Add anyway', icon: 'add' },
            ],
        });
        if (choice === 'add') return;

        if (choice === 'open' && college) openVisitFromTabs(navigation, college.id);
        if (choice === 'open' && !college) navigation.popTo('Tabs', { screen: 'Wishlist' });
        throw new CancelledError();
    };
}
