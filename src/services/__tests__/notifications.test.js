import { NativeModules, Platform } from 'react-native';

// Only the native module is replaced, so every call passes through Notifee's own validators.
const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    isChannelBlocked: jest.fn(async () => false),
    createTriggerNotification: jest.fn(async () => {}),
    getTriggerNotifications: async () =>
        nativeModule.createTriggerNotification.mock.calls.map(([notification, trigger]) => ({
            notification,
            trigger,
        })),
    getNotificationSettings: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
};
NativeModules.NotifeeApiModule = nativeModule;

const { AlarmType, default: notifee, EventType } = require('@notifee/react-native');

const { createNotifications } = require('../notifications');

const isAndroid = Platform.OS === 'android';
const eventSpy = jest.spyOn(notifee, 'onForegroundEvent');
const notifications = createNotifications();
const [dispatchEvent] = eventSpy.mock.lastCall;

function buildReminder(overrides) {
    return {
        id: 'plan:1',
        title: 'Campus visit today',
        body: 'Texas A&M <3',
        date: new Date(Date.now() + 60_000),
        ...overrides,
    };
}

beforeEach(() => jest.clearAllMocks());

test('schedules an inexact alarm at the reminder’s instant', async () => {
    const reminder = buildReminder();

    await notifications.scheduleReminder(reminder);

    expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject({
        timestamp: reminder.date.getTime(),
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
});

test('escapes the body only where it is rendered as HTML', async () => {
    await notifications.scheduleReminder(buildReminder());

    expect(nativeModule.createTriggerNotification.mock.lastCall[0].body).toBe(
        isAndroid ? 'Texas A&amp;M &lt;3' : 'Texas A&M <3',
    );
});

test('lists a reminder with the text that it was scheduled with', async () => {
    await notifications.scheduleReminder(buildReminder());

    expect(await notifications.listScheduled()).toEqual([
        { id: 'plan:1', title: 'Campus visit today', body: 'Texas A&M <3' },
    ]);
});

test('rejects a date in the past', async () => {
    await expect(
        notifications.scheduleReminder(buildReminder({ date: new Date(0) })),
    ).rejects.toThrow('must be in the future');
});

test.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
])('maps authorization status %i to %s', async (authorizationStatus, expectedPermission) => {
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });

    expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('ignores an event that is not a press', async () => {
    const listener = jest.fn();
    const unsubscribe = notifications.addPressListener(listener);

    await dispatchEvent({ type: EventType.DELIVERED });
    unsubscribe();

    expect(listener).not.toHaveBeenCalled();
});

test('reports a press that arrived before its listener, once', async () => {
    const listener = jest.fn();
    await dispatchEvent({ type: EventType.PRESS });

    notifications.addPressListener(listener)();
    notifications.addPressListener(listener)();

    expect(listener).toHaveBeenCalledTimes(1);
});

if (isAndroid) {
    test('uses a channel that it has created, and opens the app on a tap', async () => {
        await notifications.scheduleReminder(buildReminder());

        expect(nativeModule.createTriggerNotification.mock.lastCall[0].android).toMatchObject({
            channelId: nativeModule.createChannel.mock.lastCall[0].id,
            pressAction: { id: 'default' },
        });
    });

    test('treats a blocked channel as a denied permission', async () => {
        nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
        nativeModule.isChannelBlocked.mockResolvedValueOnce(true);

        expect(await notifications.getPermission()).toBe('denied');
    });

    test('reports the tap that launched the app', async () => {
        nativeModule.getInitialNotification.mockResolvedValueOnce({ notification: {} });

        await expect(
            new Promise(resolve => notifications.addPressListener(() => resolve('pressed'))),
        ).resolves.toBe('pressed');
    });
}
