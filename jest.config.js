// Workers inherit TZ at spawn; assigning it inside a test has no effect.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    '@?expo',
    '@notifee',
    '@shopify/flash-list',
    'standard-navigation',
];

const PLATFORM_INDEPENDENT_TESTS = ['<rootDir>/src/(lib|storage|actions|theme)/', '\\.node\\.test'];

function createProject(platform, testPathIgnorePatterns) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
        testMatch: ['**/*.test.js'],
        testPathIgnorePatterns,
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/setup/jestSetup.js'],
        transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    };
}

module.exports = {
    testTimeout: 60_000,
    projects: [createProject('ios', []), createProject('android', PLATFORM_INDEPENDENT_TESTS)],
};
