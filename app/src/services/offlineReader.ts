import {SPEECH_LOCALES} from './speechLocales';
import type {ReadAloud, ReadAloudOutcome, SpeechLanguage} from './speechTypes';

/** A platform's text-to-speech engine. */
export interface Synthesiser<Voice> {
    /** The installed voices that need no network, best first. */
    offlineVoices(): Promise<Voice[]>;
    localeOf(voice: Voice): string;
    /** Must not begin, and must fall silent, once the signal aborts. It aborts after every reading. */
    say(text: string, voice: Voice, signal: AbortSignal): Promise<ReadAloudOutcome>;
}

/** Reads one text at a time. A network voice would send the producer's figures to its vendor, so none is used. */
export function offlineReader<Voice>(synthesiser: Synthesiser<Voice>): ReadAloud {
    let current: AbortController | undefined;

    async function read(text: string, language: SpeechLanguage, signal: AbortSignal): Promise<ReadAloudOutcome> {
        const voices = await synthesiser.offlineVoices();
        const voiceFor = (tag: string): Voice | undefined =>
            voices.find(each => `${synthesiser.localeOf(each).replace(/_/g, '-')}-`.startsWith(`${tag}-`));
        const voice = voiceFor(SPEECH_LOCALES[language]) ?? voiceFor(language);
        if (signal.aborted) {
            return 'stopped';
        }
        return voice ? synthesiser.say(text, voice, signal) : 'noVoice';
    }

    return {
        speak(text, language) {
            current?.abort();
            const reading = new AbortController();
            current = reading;
            return new Promise<ReadAloudOutcome>(resolve => {
                reading.signal.addEventListener('abort', () => resolve('stopped'));
                read(text, language, reading.signal).then(resolve, () => resolve('failed'));
            }).finally(() => reading.abort());
        },
        stop: () => current?.abort(),
    };
}
