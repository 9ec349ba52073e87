import './preview.css';

import { Dimensions } from 'react-native';

import { createClock } from '../../src/services/clock';
import { createStorageServices } from '../../src/services/storageServices';
import { createFakeNotifications } from '../../test/fakes/fakeNotifications';
import { createRemoteServices } from '../remoteServices';
import { createBrowserFileStore } from './fileStore';
import { createBrowserImageProcessor } from './imageProcessor';
import { createBrowserCalendar, createBrowserPrinter, createBrowserSharing } from './outputs';
import { createBrowserDocumentPicker, createBrowserImagePicker } from './pickers';
import { seedJournal } from './seedJournal';
import { injectStorageFault } from './storageFaults';
import { createBrowserSystem } from './system';
import { BrowserTimePicker } from './TimePicker';

/** Real SQLite and settings, with fakes for the rest. docs/development.md lists the URL parameters. */
export async function createBrowserServices() {
    const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
    Dimensions.get('window').fontScale = Number(parameters.fontScale ?? 1);
    const clock = createClock();
    const services = {
        ...createStorageServices(),
        calendar: createBrowserCalendar(),
        clock,
        documentPicker: createBrowserDocumentPicker(),
        fileStore: await createBrowserFileStore(),
        haptics: { playLightImpact() {} },
        imagePicker: createBrowserImagePicker({ isCameraDenied: parameters.camera === 'denied' }),
        imageProcessor: createBrowserImageProcessor(),
        notifications: createFakeNotifications({
            clock,
            permission: parameters.notifications ?? 'granted',
        }),
        printer: createBrowserPrinter(),
        sharing: createBrowserSharing(),
        system: createBrowserSystem(),
        TimePicker: BrowserTimePicker,
    };
    await seedJournal(services, parameters);

    return {
        ...services,
        ...(await createRemoteServices(services, parameters)),
        database: injectStorageFault(services.database, parameters.storage),
    };
}
