import {holdToTalk} from './holdToTalk';
import type {Dictation, DictationProblem} from './speechTypes';

/** The part of the Web Speech API that TypeScript's DOM library lacks. */
interface Recognition {
    lang: string;
    continuous: boolean;
    interimResults: boolean;
    processLocally: boolean;
    onresult(event: {results: SpeechRecognitionResultList}): void;
    onerror(event: {error: string}): void;
    onend(): void;
    start(): void;
    stop(): void;
    abort(): void;
}

declare const SpeechRecognition: {
    new (): Recognition;
    prototype: object;
    available(options: {langs: string[]; processLocally: true}): Promise<string>;
};

const PROBLEMS: Record<string, DictationProblem> = {
    'no-speech': 'nothingHeard',
    'not-allowed': 'permissionDenied',
    'service-not-allowed': 'unsupported',
    'language-not-supported': 'languageMissing',
};

async function askForMicrophone(): Promise<DictationProblem | 'ready'> {
    try {
        const stream = await navigator.mediaDevices.getUserMedia({audio: true});
        stream.getTracks().forEach(track => track.stop());
        return 'ready';
    } catch (error) {
        return (error as Error).name === 'NotAllowedError' ? 'permissionDenied' : 'failed';
    }
}

async function prepare(locale: string): Promise<DictationProblem | 'ready'> {
    const permission = await navigator.permissions.query({name: 'microphone'});
    if (permission.state === 'denied') {
        return 'permissionDenied';
    }
    // A browser that does not know processLocally would ignore it and upload the audio.
    if (typeof SpeechRecognition === 'undefined' || !('processLocally' in SpeechRecognition.prototype)) {
        return 'unsupported';
    }
    const availability = await SpeechRecognition.available({langs: [locale], processLocally: true});
    if (availability !== 'available') {
        return availability === 'unavailable' ? 'unsupported' : 'languageMissing';
    }
    return permission.state === 'granted' ? 'ready' : askForMicrophone();
}

export function createDictation(): Dictation {
    let recognition: Recognition | undefined;
    return holdToTalk({
        prepare,
        async open(locale, {heard, ended}) {
            recognition = new SpeechRecognition();
            recognition.processLocally = true;
            recognition.lang = locale;
            recognition.continuous = true;
            recognition.interimResults = true;
            recognition.onresult = ({results}) => heard(Array.from(results, result => result[0]?.transcript).join(''));
            recognition.onerror = ({error}) => ended(PROBLEMS[error] ?? 'failed');
            recognition.onend = () => ended();
            recognition.start();
        },
        finish: async () => recognition?.stop(),
        async destroy() {
            recognition?.abort();
            recognition = undefined;
        },
    });
}
