const presetOptions = {
    // Without the version, Babel copies its newer helpers into every module.
    enableBabelRuntime: require('@babel/runtime/package.json').version,
    // Keeps classes, which Hermes V1 runs natively. The CLI fails to select this profile (react-native issue 57174).
    unstable_transformProfile: 'hermes-stable',
};

module.exports = {
    presets: [['module:@react-native/babel-preset', presetOptions]],
    // Marks each module with an assignment instead of a call of `Object.defineProperty`.
    assumptions: { enumerableModuleMeta: true },
    // htmlparser2 needs the first plugin. The worklets plugin must be last.
    plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
    // Kysely's index re-exports 200 modules at launch, and none of them reassigns an export.
    overrides: [
        { test: fileName => /kysely.dist.esm.index\.js$/.test(fileName), assumptions: { constantReexports: true } },
    ],
    env: {
        test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
};
