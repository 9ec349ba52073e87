import { useNavigation } from '@react-navigation/native';

import { attachSchool, createCollege } from '../actions/colleges';
import { addWishlistItem } from '../actions/wishlist';
import { openVisitFromTabs, useDuplicateCheck } from './useDuplicateCheck';
import { useOverlay } from './useOverlay';
import { useLimitedAction } from './usePaywall';

/**
 * Returns selectSchool(school), which completes the search flow for its purpose: 'journal',
 * 'wishlist', 'plan', or 'facts' with the collegeId to attach them to.
 */
export function useSchoolSelection({ purpose, collegeId }) {
    const navigation = useNavigation();
    const runAction = useLimitedAction();
    const confirmAddition = useDuplicateCheck();
    const { showToast } = useOverlay();

    const handlers = {
        async journal(school) {
            await confirmAddition(school);
            openVisitFromTabs(navigation, await runAction(createCollege, school));
        },
        async wishlist(school) {
            await confirmAddition(school);
            await runAction(addWishlistItem, school);
            navigation.popToTop();
        },
        async plan(school) {
            navigation.popTo('PlanForm', { school }, { merge: true });
        },
        async facts(school) {
            await confirmAddition(school, { shouldCheckWishlist: false });
            await runAction(attachSchool, collegeId, school);
            navigation.goBack();
            showToast({ tone: 'success', title: 'School facts added' });
        },
    };
    return handlers[purpose];
}
