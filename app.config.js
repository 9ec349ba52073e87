const { version } = require('./package.json');

const APPLICATION_ID = 'com.quadnotes.app';

const REQUIRED_PRODUCTION_VARIABLES = [
    'EXPO_PUBLIC_SCORECARD_API_KEY',
    'EXPO_PUBLIC_PRIVACY_POLICY_URL',
    'EXPO_PUBLIC_TERMS_URL',
];

if (process.env.EAS_BUILD_PROFILE === 'production') {
    const missingVariables = REQUIRED_PRODUCTION_VARIABLES.filter(name => !process.env[name]);
    if (missingVariables.length > 0)
        throw new Error(`EAS_BUILD_PROFILE=production requires ${missingVariables.join(', ')}`);
}

const CALENDAR_PURPOSE =
    'Quadnotes adds a planned campus visit to your calendar when you ask it to.';

/** Permissions that a library or the template declares and the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
    'ACCESS_NOTIFICATION_POLICY',
    'READ_CALENDAR',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
    'USE_EXACT_ALARM',
    'WRITE_CALENDAR',
].map(name => `android.permission.${name}`);

module.exports = {
    name: 'Quadnotes',
    slug: 'quadnotes',
    scheme: 'quadnotes',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: APPLICATION_ID,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APPLICATION_ID,
        allowBackup: false,
        blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: '#FFC629',
        },
    },
    plugins: [
        [
            'expo-splash-screen',
            {
                image: './assets/splash-icon.png',
                imageWidth: 160,
                backgroundColor: '#F4F6F8',
                dark: { backgroundColor: '#121212' },
            },
        ],
        [
            'expo-image-picker',
            {
                cameraPermission:
                    'Quadnotes uses the camera so you can add photos to a campus visit.',
                photosPermission: 'Quadnotes adds the photos you choose to a campus visit.',
                microphonePermission: false,
            },
        ],
        [
            'expo-calendar',
            {
                calendarPermission: CALENDAR_PURPOSE,
                writeOnlyCalendarPermission: CALENDAR_PURPOSE,
                writeOnlyAccess: true,
                remindersPermission: false,
            },
        ],
        // Notifee's core library resolves only from this directory inside its package.
        [
            'expo-build-properties',
            {
                android: {
                    extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
                },
            },
        ],
        './plugins/withNotificationIcon',
    ],
};
