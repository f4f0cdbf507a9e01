/** Stands in for the patched react-native-tts: speech queues up, and the default voice needs the network. */
import {EventEmitter} from 'events';

const events = new EventEmitter();
let lastId = 0;

export function voiceOf(id, language, traits = {}) {
    return {id, name: id, language, quality: 300, networkConnectionRequired: false, notInstalled: false, ...traits};
}

export const speaker = {
    reset() {
        events.removeAllListeners();
        Object.assign(this, {
            hasEngine: true,
            ready: false,
            voices: [
                voiceOf('pt-br-network', 'pt-BR', {quality: 500, networkConnectionRequired: true}),
                voiceOf('pt-br-absent', 'pt-BR', {quality: 400, notInstalled: true}),
                voiceOf('pt-pt-local', 'pt-PT'),
                voiceOf('pt-br-local', 'pt-BR'),
                voiceOf('en-us-local', 'en-US'),
            ],
            voice: 'pt-br-network',
            /** Every {text, voice} ever asked for. */
            spoken: [],
            /** The utterance being read, then those waiting. */
            queue: [],
        });
    },

    /** Ends the utterance being read. */
    finish(event = 'tts-finish') {
        events.emit(event, {utteranceId: this.queue.shift().utteranceId});
    },

    listenedEvents: () => events.eventNames(),
};
speaker.reset();

function refuseUnless(condition, code) {
    if (!condition) {
        throw Object.assign(new Error(code), {code});
    }
}

export default {
    async getInitStatus() {
        refuseUnless(speaker.hasEngine, 'no_engine');
        speaker.ready = true;
    },

    async voices() {
        refuseUnless(speaker.ready, 'not_ready');
        return [...speaker.voices];
    },

    async setDefaultVoice(id) {
        refuseUnless(speaker.voices.map(voice => voice.id).includes(id), 'not_found');
        speaker.voice = id;
    },

    setIgnoreSilentSwitch: async () => true,

    async speak(text) {
        refuseUnless(speaker.ready, 'not_ready');
        refuseUnless(text.length <= 4000, 'invalid_request');
        const utteranceId = String(++lastId);
        speaker.spoken.push({text, voice: speaker.voice});
        speaker.queue.push({text, utteranceId});
        return utteranceId;
    },

    // The cancellations arrive late, when the next utterance may have begun.
    async stop() {
        for (const {utteranceId} of speaker.queue.splice(0)) {
            setTimeout(() => events.emit('tts-cancel', {utteranceId}), 0);
        }
        return true;
    },

    addListener(name, handler) {
        events.on(name, handler);
        return {remove: () => events.off(name, handler)};
    },

    removeEventListener() {
        throw new TypeError('this.removeListener is not a function');
    },
};
