import notifee, {
    AlarmType,
    AndroidImportance,
    AuthorizationStatus,
    EventType,
    TriggerType,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import { Platform } from 'react-native';

import { BRAND_COLOR } from '../theme/tokens';

const CHANNEL = {
    id: 'visit-reminders',
    name: 'Visit reminders',
    importance: AndroidImportance.HIGH,
};

function toPermission({ authorizationStatus }) {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Notifee renders the title and body as HTML on Android. */
function toDisplayText(text) {
    return Platform.OS === 'android' ? escape(text) : text;
}

/**
 * Creates the notification service. A permission is 'granted', 'denied' or 'undetermined'; Android
 * reports 'denied' before the first request. Call it once, from the entry file: Notifee accepts
 * one background handler, and it must be registered before any component mounts.
 */
export function createNotifications() {
    const pressListeners = new Set();
    // The tap that launched the app arrives before any screen is listening.
    let hasUnreportedPress = false;

    function reportPress() {
        hasUnreportedPress = pressListeners.size === 0;
        pressListeners.forEach(listener => listener());
    }

    async function dispatchEvent({ type }) {
        if (type === EventType.PRESS) reportPress();
    }

    notifee.onBackgroundEvent(dispatchEvent);
    notifee.onForegroundEvent(dispatchEvent);

    return {
        async getPermission() {
            const permission = toPermission(await notifee.getNotificationSettings());
            const isChannelBlocked =
                Platform.OS === 'android' && (await notifee.isChannelBlocked(CHANNEL.id));
            return isChannelBlocked ? 'denied' : permission;
        },

        requestPermission: async () => toPermission(await notifee.requestPermission()),

        /** Resolves to the `{ id, title, body }` that each pending reminder was scheduled with. */
        async listScheduled() {
            const triggers = await notifee.getTriggerNotifications();
            return triggers.map(({ notification: { id, data } }) => ({
                id,
                title: data?.title,
                body: data?.body,
            }));
        },

        /** Rejects when date is not in the future. */
        async scheduleReminder({ id, title, body, date }) {
            await notifee.createChannel(CHANNEL);
            await notifee.createTriggerNotification(
                {
                    id,
                    title: toDisplayText(title),
                    body: toDisplayText(body),
                    data: { title, body },
                    android: {
                        channelId: CHANNEL.id,
                        smallIcon: 'notification_icon',
                        color: BRAND_COLOR,
                        pressAction: { id: 'default' },
                    },
                    ios: { sound: 'default' },
                },
                {
                    type: TriggerType.TIMESTAMP,
                    timestamp: date.getTime(),
                    // The exact alarm types schedule nothing, silently, without a special permission.
                    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
                },
            );
        },

        cancelReminder: id => notifee.cancelTriggerNotification(id),

        /** Calls listener on each tap, including the one that launched the app. */
        addPressListener(listener) {
            pressListeners.add(listener);
            if (hasUnreportedPress) reportPress();
            if (Platform.OS === 'android')
                notifee.getInitialNotification().then(initial => initial && reportPress());
            return () => pressListeners.delete(listener);
        },
    };
}
