import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Device} from './types';

export function createDevice(): Device {
    // Left on, the library pings a Google host. With it off, only `isConnected` means anything.
    NetInfo.configure({reachabilityShouldRun: () => false});
    return {
        now: () => Date.now(),
        watchConnection: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
        watchForeground(listener) {
            const subscription = AppState.addEventListener('change', state => listener(state !== 'background'));
            return () => subscription.remove();
        },
    };
}
