import reactNative from '@react-native/eslint-config/flat';

const TESTS = ['**/test/**', 'bench/**'];
const JEST_GLOBALS = Object.fromEntries(
    ['jest', 'test', 'expect', 'beforeAll', 'beforeEach', 'afterEach', 'afterAll'].map(name => [name, 'readonly']),
);

/** Holds one layer to what it may import. A later entry replaces an earlier one for the same file. */
function forbid(files, group, message) {
    return {files, ignores: TESTS, rules: {'no-restricted-imports': ['error', {patterns: [{group, message}]}]}};
}

const NOT_IN_APP = ['**/server/**', 'node:*'];
const NOT_IN_SERVER = ['**/app/src/**'];

export default [
    {ignores: ['dist', 'coverage', 'app/android', 'app/ios', '**/.expo']},
    ...reactNative,
    {
        languageOptions: {globals: {Buffer: 'readonly', structuredClone: 'readonly', performance: 'readonly'}},
        rules: {'react-native/no-inline-styles': 'error', 'react/react-in-jsx-scope': 'off', 'no-void': 'off'},
    },
    {
        files: ['**/*.js'],
        languageOptions: {parserOptions: {requireConfigFile: false, babelOptions: {parserOpts: {plugins: ['jsx']}}}},
    },
    {files: ['app/test/**'], languageOptions: {globals: JEST_GLOBALS}},
    forbid(['domain/**'], ['**/app/**', '**/server/**', 'node:*', 'react*'], 'The domain is pure.'),
    forbid(['app/src/**'], NOT_IN_APP, 'A phone has neither the server nor Node.'),
    forbid(
        ['app/src/screens/**', 'app/src/components/**'],
        [...NOT_IN_APP, '**/services/**'],
        'Screens reach services through the store.',
    ),
    forbid(
        ['app/src/store/**'],
        [...NOT_IN_APP, '**/screens/**', '**/components/**', 'react-native'],
        'The store knows no screen, and gets native modules as services.',
    ),
    forbid(
        ['app/src/services/**', 'app/src/factories/**'],
        [...NOT_IN_APP, '**/screens/**', '**/components/**', '**/store/**'],
        'Services know neither screens nor the store.',
    ),
    forbid(['server/src/**'], NOT_IN_SERVER, 'The server never imports the app.'),
    forbid(['server/src/routes/**'], [...NOT_IN_SERVER, 'pg'], 'SQL belongs in queries.'),
    forbid(['server/src/queries/**'], [...NOT_IN_SERVER, '**/routes/**', 'express'], 'Queries know no HTTP.'),
];
