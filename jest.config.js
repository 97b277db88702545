/** Packages that ship ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
    '(@[^/]+/)?[^/]*react-native[^/]*',
    '@exodus',
    '@react-navigation',
    '@reduxjs',
    'dom-serializer',
    'domelementtype',
    'domhandler',
    'domutils',
    'entities',
    'htmlparser2',
    'immer',
    'jose',
    'otpauth',
    'react-redux',
    'standard-navigation',
    'uuid',
];

const sharedConfig = {
    transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

module.exports = {
    // The first test of a file pays for transforming the modules that it loads lazily.
    testTimeout: 120_000,
    // Each test file loads React Native afresh, so a worker's heap grows until the worker is replaced.
    workerIdleMemoryLimit: '1500MB',
    projects: [
        {
            ...sharedConfig,
            displayName: 'app',
            preset: '@react-native/jest-preset',
            resolver: 'react-native-reanimated/jest/resolver',
            setupFiles: ['react-native-gesture-handler/jestSetup'],
            setupFilesAfterEnv: ['<rootDir>/test/support/unmountAfterEach.ts', '<rootDir>/test/support/setUpJest.ts'],
            testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
            testPathIgnorePatterns: ['<rootDir>/test/server/'],
        },
        {
            ...sharedConfig,
            displayName: 'server',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/test/server/**/*.test.ts'],
        },
    ],
};
