import type {ReactNativeTts, TtsError, Voice} from 'react-native-tts';
import {offlineReader} from './offlineReader';
import type {ReadAloud, ReadAloudOutcome} from './speechTypes';

const ENDINGS: Record<string, ReadAloudOutcome> = {
    'tts-finish': 'finished',
    'tts-cancel': 'stopped',
    'tts-error': 'failed',
};

// Loading the module starts the system's speech engine, so that waits for the first tap.
const tts = (): ReactNativeTts => require('react-native-tts').default;

async function offlineVoices(): Promise<Voice[]> {
    try {
        await tts().getInitStatus();
    } catch (error) {
        if ((error as TtsError).code === 'no_engine') {
            return [];
        }
        throw error;
    }
    const voices = await tts().voices();
    return voices
        .filter(voice => !voice.networkConnectionRequired && !voice.notInstalled)
        .sort((a, b) => rankOf(b) - rankOf(a));
}

/** iOS lists its robotic and novelty voices with the same quality as the natural ones. */
function rankOf(voice: Voice): number {
    return /^com\.apple\.(eloquence|speech)\./.test(voice.id) ? 0 : voice.quality;
}

async function say(text: string, voice: Voice, signal: AbortSignal): Promise<ReadAloudOutcome> {
    const engine = tts();
    await engine.setDefaultVoice(voice.id);
    await engine.setIgnoreSilentSwitch('ignore');
    if (signal.aborted) {
        return 'stopped';
    }
    return new Promise((resolve, reject) => {
        // Typed as an id, but really a promise of one.
        const queued = Promise.resolve(engine.speak(text)).catch(reject);
        const subscriptions = Object.entries(ENDINGS).map(([event, outcome]) =>
            engine.addListener(event, async ({utteranceId}) => {
                if (utteranceId === (await queued)) {
                    resolve(outcome);
                }
            }),
        );
        signal.addEventListener('abort', () => {
            subscriptions.forEach(subscription => subscription.remove());
            engine.stop(false).catch(reject);
        });
    });
}

export function createReadAloud(): ReadAloud {
    return offlineReader({offlineVoices, localeOf: voice => voice.language, say});
}
