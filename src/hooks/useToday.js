import { useEffect, useState } from 'react';

import { shiftDate, toDateString, toLocalDateTime } from '../lib/dates';
import { useAppStateListener } from './useAppStateListener';
import { useServices } from './useServices';

/** Returns the local date, updated at midnight and on return to the foreground. */
export function useToday() {
    const { clock } = useServices();
    const [today, setToday] = useState(() => toDateString(clock.now()));

    useAppStateListener(() => setToday(toDateString(clock.now())));

    useEffect(() => {
        let timeoutId;
        function scheduleUpdate() {
            const now = clock.now();
            const nextMidnight = toLocalDateTime(shiftDate(toDateString(now), 1));
            timeoutId = setTimeout(() => {
                setToday(toDateString(clock.now()));
                scheduleUpdate();
            }, nextMidnight - now);
        }
        scheduleUpdate();
        return () => clearTimeout(timeoutId);
    }, [clock, today]);

    return today;
}
