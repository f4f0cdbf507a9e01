/** Stands in for the patched @react-native-voice/voice, with each platform's own order of events. */
import {Platform} from 'react-native';

// As in the library, the handlers are captured by the first start and kept until destroy.
let handlers = null;

function emit(name, event = {}) {
    handlers?.[name]?.(event);
}

export const recogniser = {
    reset() {
        handlers = null;
        Object.assign(this, {
            /** Android: there is an on-device recogniser. iOS: speech recognition is authorised. */
            available: true,
            /** What the user says while the microphone is open. */
            speech: '',
            /** The platform's error object, reported as an event after a start that succeeded. */
            error: null,
            /** 'emptyResult' (Android) or 'neverEnds'. */
            quirk: null,
            listening: false,
            destroyed: true,
            /** The locale of each start. */
            starts: [],
        });
    },

    /** Ends as on release, or as the recogniser does by itself at a long silence. */
    end() {
        this.listening = false;
        if (this.quirk === 'neverEnds') {
            return;
        }
        if (!this.speech) {
            const silence = {
                ios: {code: 'recognition_fail', message: '1110/No speech detected'},
                android: {code: '7', message: '7/No match'},
            };
            emit('onSpeechError', {error: silence[Platform.OS]});
        } else if (Platform.OS === 'ios') {
            emit('onSpeechResults', {value: [this.speech]});
            emit('onSpeechEnd');
        } else {
            emit('onSpeechEnd');
            emit('onSpeechResults', {value: this.quirk === 'emptyResult' ? [] : [this.speech]});
            emit('onSpeechError', {error: {code: '5', message: '5/Client side error'}});
        }
    },
};
recogniser.reset();

function reportPartials() {
    const words = recogniser.speech.split(' ');
    words.forEach((_, index) => {
        const event = {value: [words.slice(0, index + 1).join(' ')]};
        if (Platform.OS === 'ios') {
            emit('onSpeechResults', event);
        }
        emit('onSpeechPartialResults', event);
    });
}

export default {
    isAvailable: async () => recogniser.available,

    // Listens whatever the permission is, as Android's automatic request does.
    async start(locale) {
        handlers ??= {...this};
        recogniser.starts.push(locale);
        recogniser.destroyed = false;
        recogniser.listening = !recogniser.error;
        await Promise.resolve();
        if (recogniser.error) {
            emit('onSpeechError', {error: recogniser.error});
        } else {
            reportPartials();
        }
    },

    async stop() {
        await Promise.resolve();
        if (recogniser.listening) {
            recogniser.end();
        }
    },

    async destroy() {
        await Promise.resolve();
        handlers = null;
        recogniser.listening = false;
        recogniser.destroyed = true;
    },
};
