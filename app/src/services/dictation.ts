import {Platform} from 'react-native';
import type {SpeechErrorEvent} from '@react-native-voice/voice';
import {holdToTalk, type RecogniserEvents} from './holdToTalk';
import type {Dictation, DictationProblem} from './speechTypes';

/** SpeechRecognizer's ERROR_ constants. */
const ANDROID_PROBLEMS: Record<string, DictationProblem> = {
    6: 'nothingHeard',
    7: 'nothingHeard',
    9: 'permissionDenied',
    12: 'unsupported',
    13: 'languageMissing',
};

/** The Speech framework's error codes, and the two that our patch adds. */
const IOS_PROBLEMS: Record<string, DictationProblem> = {
    102: 'languageMissing',
    201: 'languageMissing',
    1110: 'nothingHeard',
    1700: 'permissionDenied',
    locale_unsupported: 'unsupported',
    on_device_unavailable: 'languageMissing',
};

// Loaded at the first press, so that they cost the launch nothing.
const voice = (): typeof import('@react-native-voice/voice').default => require('@react-native-voice/voice').default;
const audio = (): typeof import('expo-audio') => require('expo-audio');

function problemOf({error}: SpeechErrorEvent): DictationProblem {
    const [code = ''] = (error?.message ?? error?.code ?? '').split('/');
    return (Platform.OS === 'ios' ? IOS_PROBLEMS : ANDROID_PROBLEMS)[code] ?? 'failed';
}

async function mayUseMicrophone(): Promise<boolean> {
    // A request can interrupt the held touch, so it is made only when needed.
    const {granted} = await audio().getRecordingPermissionsAsync();
    return granted || (await audio().requestRecordingPermissionsAsync()).granted;
}

async function prepare(): Promise<DictationProblem | 'ready'> {
    if (Platform.OS === 'ios') {
        // Here isAvailable is the prompt for the speech recognition permission.
        return (await mayUseMicrophone()) && (await voice().isAvailable()) ? 'ready' : 'permissionDenied';
    }
    if (!(await voice().isAvailable())) {
        return 'unsupported';
    }
    return (await mayUseMicrophone()) ? 'ready' : 'permissionDenied';
}

async function open(locale: string, {heard, ended}: RecogniserEvents): Promise<void> {
    const recogniser = voice();
    recogniser.onSpeechError = event => ended(problemOf(event));
    if (Platform.OS === 'ios') {
        // Every partial comes as a result, and the end comes last.
        recogniser.onSpeechResults = ({value}) => heard(value?.[0]);
        recogniser.onSpeechEnd = () => ended();
    } else {
        // The end comes before the one result, which can be empty even after partials.
        recogniser.onSpeechPartialResults = ({value}) => heard(value?.[0]);
        recogniser.onSpeechResults = ({value}) => {
            heard(value?.[0]);
            ended();
        };
    }
    await recogniser.start(locale, {REQUEST_PERMISSIONS_AUTO: false, EXTRA_MAX_RESULTS: 1});
}

export function createDictation(): Dictation {
    return holdToTalk({
        prepare,
        open,
        finish: async () => void (await voice().stop()),
        destroy: async () => void (await voice().destroy()),
    });
}
