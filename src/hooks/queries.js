import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getVisit, listCollegeSummaries, listCollegesWithEntries } from '../actions/colleges';
import { listPlans } from '../actions/plans';
import { getEntitlement } from '../actions/premium';
import { getReminderPermission } from '../actions/reminders';
import { getSettings } from '../actions/settings';
import { listWishlistItems } from '../actions/wishlist';
import { DEFAULT_SETTINGS } from '../lib/schemas';
import { LOCAL_KEY } from './queryClient';
import { useServices } from './useServices';

const COLLEGE_LISTS_KEY = 'collegeLists';
const SETTINGS_KEY = 'settings';

/** For reading and updating the cached settings directly. */
export const SETTINGS_QUERY_KEY = [LOCAL_KEY, SETTINGS_KEY];

function useLocalQuery(key, read, options) {
    const services = useServices();
    return useQuery({
        queryKey: [LOCAL_KEY, ...key],
        queryFn: () => read(services),
        ...options,
    });
}

/** A covered screen stops refetching, so a write costs the same at any journal size. */
function useScreenQuery(key, read) {
    return useLocalQuery(key, read, { subscribed: useIsFocused() });
}

export function useCollegeSummariesQuery() {
    return useScreenQuery([COLLEGE_LISTS_KEY, 'summaries'], listCollegeSummaries);
}

export function useCollegesWithEntriesQuery() {
    return useScreenQuery([COLLEGE_LISTS_KEY, 'withEntries'], listCollegesWithEntries);
}

/** Follows an autosave, which the open visit already shows and only the lists depend on. */
export function invalidateCollegeLists(queryClient) {
    return queryClient.invalidateQueries({ queryKey: [LOCAL_KEY, COLLEGE_LISTS_KEY] });
}

export function usePlansQuery() {
    return useScreenQuery(['plans'], listPlans);
}

export function useWishlistQuery() {
    return useScreenQuery(['wishlist'], listWishlistItems);
}

export function useReminderPermissionQuery() {
    return useScreenQuery(['reminderPermission'], getReminderPermission);
}

/** Not cached once its screen closes: autosave must always start from the stored entries. */
export function useVisitQuery(collegeId) {
    return useLocalQuery(['visit', collegeId], services => getVisit(services, collegeId), {
        gcTime: 0,
    });
}

export function useSettingsQuery() {
    return useLocalQuery([SETTINGS_KEY], getSettings);
}

export function useSettings() {
    return useSettingsQuery().data ?? DEFAULT_SETTINGS;
}

export function useEntitlementQuery() {
    return useLocalQuery(['entitlement'], getEntitlement);
}

export function useIsPremium() {
    return useEntitlementQuery().data?.isActive ?? false;
}
