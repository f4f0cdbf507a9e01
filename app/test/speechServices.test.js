import {Platform} from 'react-native';
import {createDictation} from '../src/services/dictation';
import {createReadAloud} from '../src/services/readAloud';
import {microphone} from './fakes/expoAudio';
import {speaker, voiceOf} from './fakes/tts';
import {recogniser} from './fakes/voice';

const QUESTION = 'quantos litros ontem';
const HEARD = {kind: 'text', text: QUESTION};
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
    jest.useFakeTimers();
    [microphone, recogniser, speaker].forEach(fake => fake.reset());
});

afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
});

const ERRORS = {
    android: [
        ['permissionDenied', {code: '9', message: '9/Insufficient permissions'}],
        ['unsupported', {code: '12', message: "12/Didn't understand, please try again."}],
        ['languageMissing', {code: '13', message: "13/Didn't understand, please try again."}],
        ['failed', {code: '3', message: '3/Audio recording error'}],
    ],
    ios: [
        ['unsupported', {code: 'locale_unsupported'}],
        ['languageMissing', {code: 'on_device_unavailable'}],
        ['languageMissing', {code: 'recognition_fail', message: '201/Siri and Dictation are disabled'}],
        ['failed', {code: 'audio', message: 'Session activation failed'}],
    ],
};

describe.each(['android', 'ios'])('dictation on %s', platform => {
    let dictation;

    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', platform);
        recogniser.speech = QUESTION;
        dictation = createDictation();
    });

    afterEach(async () => {
        await settle();
        expect(recogniser).toMatchObject({listening: false, destroyed: true});
        expect(jest.getTimerCount()).toBe(0);
    });

    async function hold(then = () => dictation.stop(), language = 'pt') {
        const outcome = dictation.start(language);
        await settle();
        await then();
        return outcome;
    }

    test('gives the whole question at release, use after use, asking for permission once', async () => {
        expect(await hold()).toEqual(HEARD);
        recogniser.speech = 'how many liters yesterday';
        expect(await hold(undefined, 'en')).toEqual({kind: 'text', text: 'how many liters yesterday'});
        expect(recogniser.starts).toEqual(['pt-BR', 'en-US']);
        expect(microphone.requests).toBe(1);
    });

    test('says when the microphone is open', async () => {
        const seen = [];
        dictation.start('pt', () => seen.push(recogniser.listening));
        await settle();
        dictation.stop();
        expect(seen).toEqual([true]);
    });

    test('reports silence, not the previous question', async () => {
        await hold();
        recogniser.speech = '';
        expect(await hold()).toEqual({kind: 'nothingHeard'});
    });

    test.each([
        ['stop', 'granted', 'nothingHeard'],
        ['stop', 'denied', 'permissionDenied'],
        ['cancel', 'granted', 'cancelled'],
    ])('%s during the prompt, then %s, never opens the microphone', async (action, answer, kind) => {
        let tap;
        microphone.answer = new Promise(resolve => (tap = resolve));
        const outcome = await hold(() => {
            dictation[action]();
            tap(answer);
            return settle();
        });
        expect(outcome).toEqual({kind});
        expect(recogniser.starts).toEqual([]);
    });

    test('does not start when the system refuses recognition', async () => {
        recogniser.available = false;
        expect(await hold()).toEqual({kind: platform === 'ios' ? 'permissionDenied' : 'unsupported'});
        expect(recogniser.starts).toEqual([]);
    });

    test.each(ERRORS[platform])('reports %s for %j', async (kind, error) => {
        recogniser.error = error;
        expect(await hold()).toEqual({kind});
    });

    test('cancelling discards the words', async () => {
        expect(await hold(() => dictation.cancel())).toEqual({kind: 'cancelled'});
    });

    test('a second press cancels the first and is heard', async () => {
        const first = dictation.start('pt');
        await settle();
        expect(await hold()).toEqual(HEARD);
        expect(await first).toEqual({kind: 'cancelled'});
    });

    test('gives the question when the recogniser ends by itself', async () => {
        expect(await hold(() => recogniser.end())).toEqual(HEARD);
    });

    test.each(['emptyResult', 'neverEnds'])('keeps the words and closes, unreleased, despite %s', async quirk => {
        recogniser.quirk = quirk;
        expect(await hold(() => settle(35_000))).toEqual(HEARD);
    });
});

describe('reading aloud', () => {
    let reader;

    beforeEach(() => {
        reader = createReadAloud();
    });

    afterEach(() => {
        expect(speaker.listenedEvents()).toEqual([]);
        expect(speaker.queue).toEqual([]);
    });

    async function readToEnd(language = 'pt', ending = undefined) {
        const outcome = reader.speak('215 litros', language);
        await settle();
        speaker.finish(ending);
        return outcome;
    }

    test.each([
        ['pt', 'pt-br-local'],
        ['en', 'en-us-local'],
    ])('reads %s with an installed offline voice', async (language, voice) => {
        expect(await readToEnd(language)).toBe('finished');
        expect(speaker.spoken).toEqual([{text: '215 litros', voice}]);
    });

    test('takes another accent before a network voice', async () => {
        speaker.voices = speaker.voices.filter(voice => voice.id !== 'pt-br-local');
        await readToEnd();
        expect(speaker.voice).toBe('pt-pt-local');
    });

    test('prefers a natural voice to a robotic one', async () => {
        speaker.voices = ['eloquence.pt-BR.Eddy', 'voice.compact.pt-BR.Luciana'].map(id =>
            voiceOf(`com.apple.${id}`, 'pt-BR'),
        );
        await readToEnd();
        expect(speaker.voice).toMatch(/Luciana/);
    });

    test.each([
        ['no engine', {hasEngine: false}],
        ['only a network voice', {voices: [voiceOf('online', 'pt-BR', {networkConnectionRequired: true})]}],
        ['only another language', {voices: [voiceOf('english', 'en-US')]}],
    ])('says there is no voice with %s', async (_, phone) => {
        Object.assign(speaker, phone);
        expect(await reader.speak('215 litros', 'pt')).toBe('noVoice');
        expect(speaker.spoken).toEqual([]);
    });

    test('a new reading replaces the one in progress, whose late cancellation does not end it', async () => {
        const first = reader.speak('95 litros', 'pt');
        await settle();
        expect(await readToEnd()).toBe('finished');
        expect(await first).toBe('stopped');
    });

    test('stopping while the engine starts says nothing', async () => {
        const outcome = reader.speak('215 litros', 'pt');
        reader.stop();
        await settle();
        expect(await outcome).toBe('stopped');
        expect(speaker.spoken).toEqual([]);
    });

    test('reports an engine that refuses or breaks off', async () => {
        expect(await reader.speak('litros '.repeat(1000), 'pt')).toBe('failed');
        expect(await readToEnd('pt', 'tts-error')).toBe('failed');
    });
});
