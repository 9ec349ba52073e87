import { useNavigation } from '@react-navigation/native';

import {
    removeWishlistItem,
    restoreWishlistItem,
    startJournalFromWishlist,
} from '../actions/wishlist';
import { useDuplicateCheck } from './useDuplicateCheck';
import { useOverlay } from './useOverlay';
import { useLimitedAction } from './usePaywall';
import { useTask } from './useTask';

export function useWishlistActions() {
    const navigation = useNavigation();
    const runAction = useLimitedAction();
    const runTask = useTask();
    const confirmAddition = useDuplicateCheck();
    const { showToast } = useOverlay();

    function restoreItem(item) {
        return runTask('Couldn’t restore the school', () => runAction(restoreWishlistItem, item));
    }

    return {
        removeItem: item =>
            runTask('Couldn’t remove the school', async () => {
                await runAction(removeWishlistItem, item.id);
                showToast({
                    title: 'Removed from your wishlist',
                    message: item.name,
                    action: { label: 'Undo', onPress: () => restoreItem(item) },
                });
            }),

        startJournal: item =>
            runTask('Couldn’t start the journal', async () => {
                await confirmAddition(item, { shouldCheckWishlist: false });
                navigation.navigate('Visit', {
                    collegeId: await runAction(startJournalFromWishlist, item.id),
                });
            }),
    };
}
