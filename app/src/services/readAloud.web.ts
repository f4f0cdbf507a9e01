import {offlineReader} from './offlineReader';
import type {ReadAloud, ReadAloudOutcome} from './speechTypes';

const VOICE_LIST_MS = 1_500;

async function offlineVoices(): Promise<SpeechSynthesisVoice[]> {
    if (speechSynthesis.getVoices().length === 0) {
        // The list fills after the first call; a browser with no voices may never announce it.
        await new Promise<void>(resolve => {
            speechSynthesis.addEventListener('voiceschanged', () => resolve(), {once: true});
            setTimeout(resolve, VOICE_LIST_MS);
        });
    }
    return speechSynthesis.getVoices().filter(voice => voice.localService);
}

function say(text: string, voice: SpeechSynthesisVoice, signal: AbortSignal): Promise<ReadAloudOutcome> {
    return new Promise(resolve => {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.voice = voice;
        utterance.lang = voice.lang;
        utterance.onend = () => resolve('finished');
        utterance.onerror = () => resolve('failed');
        signal.addEventListener('abort', () => speechSynthesis.cancel());
        speechSynthesis.speak(utterance);
    });
}

export function createReadAloud(): ReadAloud {
    return offlineReader({offlineVoices, localeOf: voice => voice.lang, say});
}
