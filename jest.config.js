const UNTRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    '@?expo',
    '@notifee',
    '@shopify/flash-list',
    'standard-navigation',
];

/** Tests of code that does not depend on React Native; they run once, without a preset. */
const NODE_TESTS = ['src/(lib|storage|actions|theme)/.*\\.test\\.js$', '\\.node\\.test\\.js$'];

const sharedConfig = {
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testEnvironment: '<rootDir>/test/setup/timeZoneEnvironment.js',
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

const nodeProject = {
    ...sharedConfig,
    displayName: 'node',
    testRegex: NODE_TESTS,
    setupFilesAfterEnv: ['<rootDir>/test/setup/deviceSetup.js'],
};

function createPlatformProject(platform) {
    return {
        ...sharedConfig,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['**/*.test.js'],
        testPathIgnorePatterns: NODE_TESTS,
        testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: [
            '<rootDir>/test/setup/deviceSetup.js',
            '<rootDir>/test/setup/uiSetup.js',
        ],
    };
}

module.exports = {
    testTimeout: 120_000,
    projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
};
