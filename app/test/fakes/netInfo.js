/** Stands in for NetInfo. With its ping turned off, the real one never calls the internet reachable. */

const listeners = new Set();
const state = () => ({isConnected: radio.connected, isInternetReachable: false});

export const radio = {
    reset() {
        listeners.clear();
        Object.assign(this, {connected: true, mayPing: true, pingedGoogle: false});
    },
    set(connected) {
        this.connected = connected;
        listeners.forEach(listener => listener(state()));
    },
};
radio.reset();

export default {
    configure({reachabilityShouldRun}) {
        listeners.clear();
        radio.mayPing = reachabilityShouldRun();
    },
    addEventListener(listener) {
        radio.pingedGoogle ||= radio.mayPing;
        listeners.add(listener);
        void Promise.resolve().then(() => listener(state()));
        return () => listeners.delete(listener);
    },
};
