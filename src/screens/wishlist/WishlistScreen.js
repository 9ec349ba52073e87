import { TabQueryList } from '../../components/TabContent';
import { AddAction, TabScreen } from '../../components/TabScreen';
import { usePlansQuery, useWishlistQuery } from '../../hooks/queries';
import { useAddFlow } from '../../hooks/useAddFlow';
import { useToday } from '../../hooks/useToday';
import { useWishlistActions } from '../../hooks/useWishlistActions';
import { getPlannedDatesBySchool } from '../../lib/plans';
import { getSchoolKey, pickSchool } from '../../lib/schools';
import { WishlistCard } from './WishlistCard';

export function WishlistScreen() {
    const query = useWishlistQuery();
    const { addWishlistItem, addPlan } = useAddFlow();
    const { removeItem, startJournal } = useWishlistActions();
    const plannedDates = getPlannedDatesBySchool(usePlansQuery().data ?? [], useToday());
    const emptyState = {
        illustration: { setting: 'rural', paletteName: 'spring' },
        title: 'No saved schools yet',
        message: 'Keep the schools you want to see in one place, then plan a visit in a tap.',
        action: { title: 'Find a school', icon: 'search', onPress: addWishlistItem },
    };

    function renderItem({ item }) {
        return (
            <WishlistCard
                item={item}
                plannedDate={plannedDates.get(getSchoolKey(item))}
                onPlanVisit={() => addPlan({ school: pickSchool(item) })}
                onStartJournal={() => startJournal(item)}
                onRemove={() => removeItem(item)}
            />
        );
    }

    return (
        <TabScreen
            title="Wishlist"
            action={
                <AddAction
                    label="Add to Wishlist"
                    limitName="wishlist"
                    count={query.data?.length}
                    onPress={addWishlistItem}
                />
            }
        >
            <TabQueryList query={query} renderItem={renderItem} emptyState={emptyState} />
        </TabScreen>
    );
}
