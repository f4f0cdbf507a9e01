import {act, render} from '@testing-library/react-native';
import {Alert, AppState, BackHandler, Linking} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {ApplicationMock, mockNativeComponents} from 'react-native-navigation/Mock';
import {createServices} from '../../src/services';
import {TIMING} from '../../src/services/timing';
import {startApp} from '../../src/startApp';
import {disk} from '../fakes/asyncStorage';
import Config from '../fakes/config';
import {microphone} from '../fakes/expoAudio';
import {folder} from '../fakes/fs';
import {keystore} from '../fakes/keychain';
import {radio} from '../fakes/netInfo';
import {shareSheet} from '../fakes/share';
import {speaker} from '../fakes/tts';
import {recogniser} from '../fakes/voice';

/** Short waits between tries. Deadlines keep their real length, unless a test shortens them. */
const QUICK = {firstRetry: 40, longestRetry: 300, poll: 100, shareSheet: 50};

/** A phone with nothing installed, which reaches the server over `link`. Its clock starts at `time`, and runs. */
export function createPhone(link, time) {
    const parts = {disk, folder, keystore, radio, shareSheet, microphone, speaker, recogniser};
    Object.values(parts).forEach(part => part.reset());
    Config.API_URL = link.url;

    let running;
    let clockOffset = time - performance.now();
    jest.spyOn(Date, 'now').mockImplementation(() => Math.round(performance.now() + clockOffset));

    function listenersOf(emitter) {
        const listeners = new Set();
        jest.spyOn(emitter, 'addEventListener').mockImplementation((_event, listener) => {
            listeners.add(listener);
            return {remove: () => listeners.delete(listener)};
        });
        return listeners;
    }
    const appStateListeners = listenersOf(AppState);
    const backListeners = listenersOf(BackHandler);
    const setAppState = state => act(() => appStateListeners.forEach(listener => listener(state)));
    jest.spyOn(Alert, 'alert').mockImplementation((title, message, buttons) => {
        phone.alert = {title, message, buttons};
    });
    jest.spyOn(Linking, 'openURL').mockImplementation(async url => phone.dialled.push(url));

    const phone = {
        ...parts,
        /** The system alert on screen: `{title, message, buttons}`. */
        alert: null,
        dialled: [],

        /** Starts the app afresh, killing it first if it runs. */
        launch(timing = {}) {
            phone.kill();
            mockNativeComponents();
            const launches = jest.spyOn(Navigation.events(), 'registerAppLaunchedListener');
            const store = startApp({...createServices(), timing: {...TIMING, ...QUICK, ...timing}});
            running = {store, launches, view: render(<ApplicationMock entryPoint={() => {}} />)};
        },
        kill() {
            running?.store.stop();
            running?.view.unmount();
            running = undefined;
        },
        /** Android: the app is opened again while its JavaScript is still alive. */
        reopen: () => act(() => running.launches.mock.lastCall[0]()),
        background: () => setAppState('background'),
        foreground: () => setAppState('active'),
        /** Android's back button. True if a screen took it. */
        pressBack: () => [...backListeners].reverse().some(listener => listener()),
        answerAlert(label) {
            const {onPress} = phone.alert.buttons.find(button => button.text === label);
            phone.alert = null;
            act(() => void onPress?.());
        },
        setAirplaneMode(on) {
            link.down = on;
            if (on) {
                link.cutAll();
            }
            act(() => radio.set(!on));
        },
        moveClock: ms => void (clockOffset += ms),
        state: () => running.store.getState(),
        /** All that the app keeps on the phone. */
        contents: () => ({storage: [...disk.rows], keystore: [...keystore.items], files: folder.files()}),
    };
    return phone;
}

export const EMPTY_PHONE = {storage: [], keystore: [], files: []};
