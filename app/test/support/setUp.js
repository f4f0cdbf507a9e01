jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
// The navigation library's mock calls the deprecated name, which warns.
jest.mock('remx', () => ({...jest.requireActual('remx'), connect: () => jest.requireActual('remx').observer}));

// These tests read the spec's English wording, whatever this machine's language. The browser tests read the Portuguese.
const {resolvedOptions} = Intl.DateTimeFormat.prototype;
Intl.DateTimeFormat.prototype.resolvedOptions = function () {
    return {...resolvedOptions.call(this), locale: 'en-US'};
};
