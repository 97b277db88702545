module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // htmlparser2 needs the first plugin. The worklets plugin must be last.
    plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
    env: {
        test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
};
