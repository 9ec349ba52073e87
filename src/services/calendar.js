import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** Only iOS 16 needs permission for the dialog; on iOS 17 the request would ask for full access. */
function isPermissionRequired() {
    return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
}

/** Creates the calendar service. */
export function createCalendar() {
    return {
        /** Resolves to 'saved', 'closed' or 'denied'. Android never reports 'saved'. */
        async openEventDialog(event) {
            if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted)
                return 'denied';
            const { action } = await createEventInCalendarAsync(event);
            return action === 'saved' ? 'saved' : 'closed';
        },
    };
}
