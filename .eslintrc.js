const { readdirSync } = require('node:fs');

/** Each directory may import only those after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'sync', 'store', 'storage', 'utils'];
const BASE_DIRECTORIES = ['theme', 'constants', 'types'];
const ISOLATED_DIRECTORIES = ['native', 'contentScripts'];

/** A directory of the store may import only those before it. Those in one list may not import each other. */
const STORE_LAYERS = [
    'core',
    'notice',
    'settings',
    'records',
    'ui',
    'selection',
    'spaces',
    'tabs',
    'pages',
    'searchEngines',
    'browsing',
    'splitGroups',
    'sidebar',
    'permissions',
    'popups',
    'downloads',
    'prompts',
    ['archive', 'bookmarks', 'history', 'links', 'logins', 'pageTools', 'syncStatus'],
    ['backup', 'browserImport'],
    'app',
];

/** These packages need a device. */
const NATIVE_PACKAGES = [
    '@op-engineering/op-sqlite',
    '@react-native-async-storage/async-storage',
    '@react-native-clipboard/clipboard',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-file-access',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-permissions',
    'react-native-share',
    'react-native-view-shot',
    'react-native-webview',
].map(name => ({ name, message: 'Only src/native may import this package; use the service.' }));

const ROOT_IMPORTS = [
    { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.', allowTypeImports: true },
    { name: 'date-fns', message: 'Import date-fns/<function>.' },
    { name: 'whatwg-url', message: 'Use src/utils/url/url.ts.' },
];

const toSourcePaths = directories => directories.map(directory => `./src/${directory}`);

/** `RootState` comes from the root reducer; `core/types.ts` imports it as a type, which is the one exception. */
function createStoreZone(directory) {
    const layerIndex = STORE_LAYERS.findIndex(
        layer => layer === directory || (Array.isArray(layer) && layer.includes(directory)),
    );
    if (layerIndex === -1) {
        throw new Error(`src/store/${directory} is missing from STORE_LAYERS`);
    }
    const allowedDirectories = [...STORE_LAYERS.slice(0, layerIndex).flat(), directory];
    return { target: `./src/store/${directory}`, from: './src/store', except: allowedDirectories };
}

const importZones = [
    ...readdirSync(`${__dirname}/src/store`)
        .filter(name => !name.startsWith('.'))
        .map(createStoreZone),
    ...LAYERS.slice(1).map((layer, index) => ({
        target: `./src/${layer}`,
        from: toSourcePaths(LAYERS.slice(0, index + 1)),
    })),
    { target: toSourcePaths(BASE_DIRECTORIES), from: toSourcePaths(LAYERS) },
    { target: toSourcePaths(ISOLATED_DIRECTORIES), from: toSourcePaths([...LAYERS.slice(0, -1), 'theme']) },
    {
        target: ['./App.tsx', ...toSourcePaths([...LAYERS, ...BASE_DIRECTORIES])],
        from: toSourcePaths(ISOLATED_DIRECTORIES),
    },
    { target: ['./index.js', './App.tsx', './src', './server'], from: ['./dev', './test', './bench'] },
    { target: './src', from: './server' },
];

module.exports = {
    root: true,
    extends: ['@react-native', 'plugin:import/typescript'],
    plugins: ['import'],
    ignorePatterns: ['/src/generated/', '/ios/', '/android/'],
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
        'no-console': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-duplicates': 'error',
        'import/no-restricted-paths': ['error', { zones: importZones }],
        'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
    overrides: [
        {
            files: ['*.ts', '*.tsx', '*.mts'],
            parser: '@typescript-eslint/parser',
            plugins: ['@typescript-eslint'],
            rules: {
                '@typescript-eslint/consistent-type-imports': 'error',
                '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
                '@typescript-eslint/no-explicit-any': 'error',
            },
        },
        {
            files: ['App.tsx', 'src/**/*.{ts,tsx}'],
            excludedFiles: ['src/contentScripts/**'],
            rules: {
                'no-restricted-globals': [
                    'error',
                    { name: 'URL', message: "React Native's URL misparses hosts; use src/utils/url/url.ts." },
                ],
                '@typescript-eslint/no-restricted-imports': ['error', { paths: [...ROOT_IMPORTS, ...NATIVE_PACKAGES] }],
            },
        },
        {
            files: ['src/native/**/*.{ts,tsx}'],
            rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: ROOT_IMPORTS }] },
        },
        {
            files: ['src/utils/log.ts', 'bench/**', 'dev/**', 'scripts/**', 'server/**'],
            rules: { 'no-console': 'off' },
        },
        {
            files: ['test/**'],
            env: { jest: true },
            rules: { '@typescript-eslint/explicit-function-return-type': 'off', 'no-script-url': 'off' },
        },
    ],
};
