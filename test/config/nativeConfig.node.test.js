import { execFileSync } from 'node:child_process';

function introspectConfig(variables) {
    const output = execFileSync(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
        {
            env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', ...variables },
            stdio: 'pipe',
        },
    );
    return JSON.parse(output);
}

let infoPlist;
let manifest;

beforeAll(() => {
    const { ios, android } = introspectConfig()._internal.modResults;
    ({ infoPlist } = ios);
    ({ manifest } = android.manifest);
});

function listAndroidPermissions(isRemoved) {
    return manifest['uses-permission']
        .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
        .sort();
}

test('iOS has a purpose string in the app’s words for each permission that it uses', () => {
    const purposes = Object.fromEntries(
        Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
    );

    expect(purposes).toEqual({
        NSCalendarsUsageDescription: expect.stringMatching(/^Quadnotes /),
        NSCalendarsWriteOnlyAccessUsageDescription: expect.stringMatching(/^Quadnotes /),
        NSCameraUsageDescription: expect.stringMatching(/^Quadnotes /),
        NSPhotoLibraryUsageDescription: expect.stringMatching(/^Quadnotes /),
        // The development client adds this one, and removes it from release builds.
        NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
});

test('the Android app itself adds only the permissions that it uses', () => {
    expect(listAndroidPermissions(false)).toEqual([
        'INTERNET',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
    ]);
});

test('no library can add microphone, calendar or exact-alarm access on Android', () => {
    expect(listAndroidPermissions(true)).toEqual(
        expect.arrayContaining([
            'RECORD_AUDIO',
            'READ_CALENDAR',
            'WRITE_CALENDAR',
            'SCHEDULE_EXACT_ALARM',
            'USE_EXACT_ALARM',
        ]),
    );
});

test('Android’s cloud backup is off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('a production build without a Scorecard key fails at configuration', () => {
    expect(() => introspectConfig({ EAS_BUILD_PROFILE: 'production' })).toThrow(
        'EXPO_PUBLIC_SCORECARD_API_KEY',
    );
});
