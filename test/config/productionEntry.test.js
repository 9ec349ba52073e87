import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';
import initSqlJs from 'sql.js';

import { createSqlJsConnection } from '../fakes/sqlJsConnection';
import { flushUpdates, openTab, press } from '../renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

let RootComponent;

beforeAll(async () => {
    const { Database } = await initSqlJs();
    openDatabaseAsync.mockResolvedValue(createSqlJsConnection(new Database()));
    notifee.getInitialNotification.mockResolvedValue(null);
    const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index');
    RootComponent = registerSpy.mock.calls.find(([name]) => name === 'main')[1]();
});

beforeEach(async () => {
    jest.useFakeTimers();
    render(<RootComponent />);
    await flushUpdates();
    await flushUpdates();
});

test('the production entry mounts with the real adapters', async () => {
    expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
});

test('without the billing module the store is unavailable', async () => {
    await openTab('Settings');
    await press(/^Free plan/);

    expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
});
