import { Platform } from 'react-native';

import { buildPlan } from '../../../test/factories';
import { buildCalendarEvent } from '../../lib/plans';
import { createCalendar } from '../calendar';

// Only the native module is replaced, so the library's own argument conversion runs.
jest.mock('expo-modules-core', () => {
    const core = jest.requireActual('expo-modules-core');
    const calendarModule = {};
    return {
        ...core,
        requireNativeModule: name =>
            name === 'ExpoCalendar' ? calendarModule : core.requireNativeModule(name),
    };
});

const nativeModule = require('expo-modules-core').requireNativeModule('ExpoCalendar');

const openDialog = () =>
    createCalendar().openEventDialog(buildCalendarEvent(buildPlan({ startTime: '10:30' })));

function setOsVersion(version) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
    nativeModule.createEventInCalendarAsync = jest.fn(async () => ({ action: 'done' }));
    nativeModule.requestCalendarPermissionsAsync = jest.fn(async () => ({ granted: false }));
    setOsVersion(Platform.OS === 'ios' ? '17.0' : 16);
});

test('passes full timestamps and no time zone', async () => {
    await openDialog();

    expect(nativeModule.createEventInCalendarAsync).toHaveBeenCalledWith({
        title: 'Campus visit: Alder Grove College',
        location: 'Alder Grove College, Alder Grove, VT',
        notes: '',
        allDay: false,
        startDate: '2027-03-18T17:30:00.000Z',
        endDate: '2027-03-18T19:30:00.000Z',
    });
});

test('requests no permission on Android or iOS 17', async () => {
    await openDialog();

    expect(nativeModule.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
    ['saved', 'saved'],
    ['canceled', 'closed'],
    ['done', 'closed'],
])('maps the dialog action %s to %s', async (action, expectedResult) => {
    nativeModule.createEventInCalendarAsync.mockResolvedValue({ action });

    expect(await openDialog()).toBe(expectedResult);
});

if (Platform.OS === 'ios') {
    test('reports a denied permission on iOS 16', async () => {
        setOsVersion('16.4');

        expect(await openDialog()).toBe('denied');
    });
}
