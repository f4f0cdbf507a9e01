const FAKES = {
    '@dr.pogodin/react-native-fs': 'fs',
    '@react-native-async-storage/async-storage': 'asyncStorage',
    '@react-native-community/netinfo': 'netInfo',
    '@react-native-voice/voice': 'voice',
    'expo-audio': 'expoAudio',
    'react-native-config': 'config',
    'react-native-keychain': 'keychain',
    'react-native-share': 'share',
    'react-native-tts': 'tts',
};

module.exports = {
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/test', '<rootDir>/src'],
    moduleNameMapper: Object.fromEntries(
        Object.entries(FAKES).map(([library, fake]) => [`^${library}$`, `<rootDir>/test/fakes/${fake}.js`]),
    ),
    // Named, so that it also reaches the domain, outside this folder.
    transform: {'^.+\\.(m?js|ts|tsx)$': ['babel-jest', {configFile: require.resolve('./babel.config.js')}]},
    transformIgnorePatterns: ['node_modules/(?!(@?react-native|@rneui|react-redux|@reduxjs|immer|@brazilian-utils))'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUp.js'],
    testTimeout: 120_000,
};
