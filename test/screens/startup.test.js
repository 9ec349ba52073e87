import { screen } from '@testing-library/react-native';

import { storeCollege, storePhotos } from '../factories';
import { press, renderApp, startPhone } from '../renderApp';

let phone;
let collegeId;

beforeEach(async () => {
    phone = await startPhone();
    collegeId = await storeCollege(phone.services);
});

afterEach(() => jest.restoreAllMocks());

function failCalls(shouldFail) {
    phone.device.beforeCall = (name, argument) => {
        if (shouldFail(name, String(argument))) throw new Error('disk I/O error');
    };
}

test('a database that fails to open shows an error, and Try again finds the journal whole', async () => {
    const services = phone.device.launch();
    failCalls(name => name === 'execAsync');
    await renderApp({ services });
    expect(screen.getByText('Couldn’t open your journal')).toBeOnTheScreen();
    expect(services.system.hideSplashScreen).toHaveBeenCalled();

    failCalls(() => false);
    await press('Try again');

    expect(await screen.findByText('Alder Grove College')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
    await phone.services.database.transact(connection =>
        connection.execAsync('PRAGMA user_version = 99'),
    );

    await renderApp({ services: phone.device.launch() });

    expect(screen.getByText(/newer version of Quadnotes/)).toBeOnTheScreen();
});

test('unreadable settings do not keep the journal closed', async () => {
    failCalls(name => name === 'getItem');

    await renderApp(phone);

    expect(screen.getByText('Alder Grove College')).toBeOnTheScreen();
});

test('a failed list query shows an error rather than an empty journal', async () => {
    failCalls((name, sql) => sql.includes('FROM colleges'));

    await renderApp(phone);

    expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen();
});

test('a rendering error shows a way to recover', async () => {
    await storePhotos(phone, collegeId, 1);
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const uriSpy = jest.spyOn(phone.services.fileStore, 'getUri').mockImplementation(() => {
        throw new Error('invalid path');
    });
    await renderApp(phone);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    uriSpy.mockRestore();
    await press('Try again');

    expect(screen.getByText('Alder Grove College')).toBeOnTheScreen();
});
