const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const DEVICE_LIBRARIES = {
    regex: '^(@notifee/|@react-native-async-storage/|@react-native-community/|expo$|expo-(asset|calendar|crypto|document-picker|file-system|haptics|image-manipulator|image-picker|print|sharing|splash-screen|sqlite|system-ui))',
    message: 'Import device libraries only in src/services.',
};
const UI_LIBRARIES = {
    regex: '^(react|@react|expo|@expo|@gorhom|@shopify|@tanstack)',
    message: 'This layer must not depend on React or a native module.',
};
const BARREL_IMPORTS = {
    regex: '^(lodash|date-fns|@expo/vector-icons|@expo-google-fonts/outfit)$',
    message: 'Import by subpath so that only the used files are bundled.',
};

const ZOD_ROOT = {
    regex: '^zod$',
    message: 'Import zod/v3: the root entry bundles every locale, which Metro cannot remove.',
};

const UI_LAYERS = ['navigation', 'screens', 'components', 'hooks'];
const DATA_LAYERS = ['actions', 'storage', 'services'];

function restrictImports(files, forbiddenDirectories, forbiddenLibraries) {
    const directories = {
        regex: `^[./]+(${[...forbiddenDirectories, 'dev', 'test'].join('|')})/`,
        message: 'Imports point one way: screens → hooks → actions → storage → lib.',
    };
    const patterns = [directories, BARREL_IMPORTS, ZOD_ROOT, ...forbiddenLibraries];
    return {
        files,
        ignores: ['**/__tests__/**'],
        rules: { 'no-restricted-imports': ['error', { patterns }] },
    };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_PROPERTIES = [
    ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({ property })),
    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({
        object: 'Intl',
        property,
    })),
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'Promise', property: 'withResolvers' },
    { object: 'StyleSheet', property: 'absoluteFillObject' },
    { property: 'throwIfAborted' },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

const COLOR_LITERAL = {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
    message: 'Define colors in src/theme.',
};
const WEB_BRANCH = {
    selector: "BinaryExpression > Literal[value='web']",
    message: 'Browser behavior belongs in dev/.',
};

module.exports = [
    { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', 'coverage/'] },
    ...expoConfig,
    prettierConfig,
    {
        files: ['src/**', 'App.js', 'index.js'],
        ignores: ['**/__tests__/**'],
        rules: {
            'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
            'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'document', 'window', 'crypto'],
            'no-restricted-syntax': ['error', COLOR_LITERAL, WEB_BRANCH],
        },
    },
    { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', WEB_BRANCH] } },
    restrictImports(['index.js'], [], []),
    restrictImports(['App.js'], DATA_LAYERS, [DEVICE_LIBRARIES]),
    restrictImports(['src/navigation/**', 'src/screens/**'], DATA_LAYERS, [DEVICE_LIBRARIES]),
    restrictImports(['src/components/**'], ['screens', ...DATA_LAYERS], [DEVICE_LIBRARIES]),
    restrictImports(
        ['src/hooks/**'],
        ['screens', 'components', 'storage', 'services'],
        [DEVICE_LIBRARIES],
    ),
    restrictImports(['src/actions/**'], [...UI_LAYERS, 'services'], [UI_LIBRARIES]),
    restrictImports(['src/storage/**'], [...UI_LAYERS, 'actions', 'services'], [UI_LIBRARIES]),
    restrictImports(['src/services/**'], [...UI_LAYERS, 'actions'], []),
    restrictImports(['src/theme/**'], [...UI_LAYERS, ...DATA_LAYERS], [DEVICE_LIBRARIES]),
    restrictImports(['src/lib/**'], [...UI_LAYERS, ...DATA_LAYERS], [UI_LIBRARIES]),
    {
        files: [
            '**/__tests__/**',
            'test/**',
            'e2e/**',
            'benchmarks/**',
            'scripts/**',
            '**/*.config.js',
        ],
        languageOptions: { globals: { ...globals.node, ...globals.jest, setTimeZone: 'readonly' } },
    },
    { files: ['dev/public/**'], languageOptions: { globals: globals.serviceworker } },
];
