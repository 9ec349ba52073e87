import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { Directory, File } from 'expo-file-system';
import initSqlJs from 'sql.js';

import { createFakeScorecardClient } from '../dev/fakeScorecardClient';
import { createFileStore } from '../src/services/fileStore';
import { createDatabase } from '../src/storage/database';
import { createSettingsStore } from '../src/storage/settingsStore';
import { createFakeBilling } from './fakes/fakeBilling';
import { buildJpegBytes, createFakeImageProcessor } from './fakes/fakeImages';
import { createFakeNotifications } from './fakes/fakeNotifications';
import { createFakeSystem } from './fakes/fakeSystem';
import { createSqlJsConnection } from './fakes/sqlJsConnection';
import { createTemporaryDirectory } from './temporaryDirectory';

/** Monday at noon, in the test's time zone. */
export const START_TIME = '2027-03-15T12:00';

const sqlJsPromise = initSqlJs();

/** Wraps each async method of target so that device.beforeCall can fail, delay or count it. */
function interceptCalls(device, target) {
    const intercepted = { ...target };
    for (const [name, method] of Object.entries(target)) {
        if (name === 'getUri') continue;
        intercepted[name] = async (...args) => {
            await device.beforeCall(name, ...args);
            return method.apply(intercepted, args);
        };
    }
    return intercepted;
}

/**
 * A phone: real SQL, real files, and the state of its store and notification center. `launch()`
 * returns the services of a new process, so whatever only an earlier one held in memory is lost.
 */
async function createTestDevice({ clock, databaseBytes } = {}) {
    const { Database } = await sqlJsPromise;
    const keyValues = new Map();
    let sqlDatabase = new Database(databaseBytes);

    const device = {
        now: new Date(START_TIME),
        rootDirectory: createTemporaryDirectory(),
        /** Runs before each storage call with the method's name and arguments. */
        beforeCall: () => {},

        getPath: relativePath => path.join(device.rootDirectory, relativePath),

        /** Returns the relative paths of the files under directory. */
        listFiles(directory) {
            const names = fs.existsSync(device.getPath(directory))
                ? fs.readdirSync(device.getPath(directory), { recursive: true })
                : [];
            return names
                .filter(name => fs.statSync(device.getPath(`${directory}/${name}`)).isFile())
                .sort();
        },

        /** Writes a file as a picker would, and returns its URI. */
        writeCacheFile(contents = buildJpegBytes()) {
            const file = new File(device.getPath('cache'), randomUUID());
            fs.mkdirSync(file.parentDirectory.path, { recursive: true });
            fs.writeFileSync(file.path, contents);
            return file.uri;
        },

        /** Returns the database file as a process death would leave it. */
        exportDatabase() {
            // A savepoint opens a transaction unless one is open, so ROLLBACK is always valid.
            sqlDatabase.exec('SAVEPOINT before_exit; ROLLBACK');
            return sqlDatabase.export();
        },

        launch() {
            sqlDatabase = new Database(device.exportDatabase());
            const connection = interceptCalls(device, createSqlJsConnection(sqlDatabase));
            const rootDirectories = {
                documents: new Directory(device.getPath('documents')),
                cache: new Directory(device.getPath('cache')),
            };
            const keyValueStorage = {
                getItem: key => keyValues.get(key) ?? null,
                setItem: (key, value) => keyValues.set(key, value),
            };
            const pickOnePhoto = async () => ({ isDenied: false, uris: [device.writeCacheFile()] });

            return {
                ...persistentServices,
                database: createDatabase(async () => connection),
                settingsStore: createSettingsStore(interceptCalls(device, keyValueStorage)),
                fileStore: interceptCalls(device, createFileStore(rootDirectories)),
                imageProcessor: interceptCalls(
                    device,
                    createFakeImageProcessor(device.writeCacheFile),
                ),
                imagePicker: {
                    takePhoto: jest.fn(pickOnePhoto),
                    pickPhotos: jest.fn(pickOnePhoto),
                    getPendingUris: jest.fn(async () => []),
                },
                documentPicker: { pickFile: jest.fn(async () => null) },
                printer: {
                    cssPageMargin: 44,
                    readTitleFont: async () => '',
                    createPdf: jest.fn(async html => device.writeCacheFile(html)),
                    printHtml: jest.fn(async () => {}),
                },
                sharing: { shareFile: jest.fn(async () => {}) },
                calendar: { openEventDialog: jest.fn(async () => 'closed') },
                haptics: { playLightImpact: jest.fn() },
                scorecardClient: createFakeScorecardClient(),
                system: createFakeSystem(),
                generateId: randomUUID,
            };
        },
    };

    const deviceClock = clock ?? { now: () => device.now };
    const persistentServices = {
        clock: deviceClock,
        billing: createFakeBilling({ clock: deviceClock }),
        notifications: createFakeNotifications({ clock: deviceClock }),
    };
    return device;
}

export async function launchTestDevice(options) {
    const device = await createTestDevice(options);
    return { device, services: device.launch() };
}

/** Makes every SQL write fail with message until the returned function is called. */
export function failWrites(device, message = 'disk I/O error') {
    device.beforeCall = name => {
        if (name === 'runAsync') throw new Error(message);
    };
    return () => {
        device.beforeCall = () => {};
    };
}
