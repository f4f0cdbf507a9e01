import {fireEvent} from '@testing-library/react-native';
import {AccessibilityInfo, Linking, Platform} from 'react-native';
import {assistantText} from '../src/locales/assistant';
import {MAX_MESSAGES} from '../src/store/assistant/slice';
import {cannedAssistant} from './fakes/assistant';
import {SMALL_FARM} from './support/farm';
import {faults} from './support/link';
import {EMPTY_PHONE} from './support/phone';
import {eventually, field, see, shows, tap, texts, type, visible} from './support/screen';
import {deliverToday, link, member, phone, restart, signIn} from './support/world';

const ASK = '/assistant/ask';
const QUESTION = 'how many liters yesterday?';
const ANSWER = 'Yesterday (31/12/2026), you delivered 215 liters.';
const NEEDS_CONNECTION = 'The assistant needs a connection';

const talkButton = () => visible().getByRole('button', {name: 'Hold to talk'});
const questionsSent = () => link.requests.filter(request => request.path === ASK).map(request => request.body);

async function send(question) {
    await type('Your question', question);
    await tap('Send');
}

async function hold(speech) {
    phone.recogniser.speech = speech;
    fireEvent(talkButton(), 'pressIn');
    await see('Speak, then let go');
}

async function say(speech) {
    await hold(speech);
    fireEvent(talkButton(), 'pressOut');
}

async function openChat() {
    await tap('Assistant');
    await see('How many liters yesterday?');
}

beforeEach(async () => {
    await signIn(await member(SMALL_FARM));
    await openChat();
});

test('acceptance 7: a spoken question is transcribed and answered, and the speaker reads the answer', async () => {
    await say(QUESTION);
    await see(QUESTION, ANSWER);
    await tap('Listen');
    await eventually(() =>
        expect(phone.speaker.spoken).toEqual([
            {text: 'Yesterday (December 31, 2026), you delivered 215 liters.', voice: 'en-us-local'},
        ]),
    );
    expect(questionsSent()).toEqual([{text: QUESTION}]);
    expect(phone.recogniser.destroyed).toBe(true);
    expect(phone.contents().files).toEqual([]);
});

test('acceptance 8: a denied microphone is explained, and typing still works', async () => {
    phone.microphone.permission = 'denied';
    fireEvent(talkButton(), 'pressIn');
    fireEvent(talkButton(), 'pressOut');
    await see(/no permission to hear you/);
    expect(phone.recogniser.starts).toEqual([]);
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    await send(QUESTION);
    await see(QUESTION, ANSWER);
    expect(shows(/no permission/)).toBe(false);
});

describe('the microphone', () => {
    test('a refusal is explained even though the permission prompt hid the app', async () => {
        let answer;
        phone.microphone.answer = new Promise(resolve => (answer = resolve));
        fireEvent(talkButton(), 'pressIn');
        await eventually(() => expect(phone.microphone.requests).toBe(1));
        phone.background();
        answer('denied');
        phone.foreground();
        await see(/no permission to hear you/);
    });

    test.each([
        ['locale_unsupported', '12', /by sending the audio over the internet/],
        ['on_device_unavailable', '13', /Download it in the keyboard's settings/],
    ])('with no recogniser on the device (%s), it says so and sends nothing', async (ios, android, message) => {
        phone.recogniser.error = {code: Platform.select({ios, android})};
        fireEvent(talkButton(), 'pressIn');
        await see(message);
        expect(questionsSent()).toEqual([]);
    });

    test('silence sends nothing', async () => {
        await say('');
        await see(/^I heard nothing/);
        expect(questionsSent()).toEqual([]);
    });

    test("a screen reader's double tap starts and stops it, and the answer is announced", async () => {
        const activate = () => fireEvent(talkButton(), 'accessibilityAction', {nativeEvent: {actionName: 'activate'}});
        AccessibilityInfo.announceForAccessibility.mockClear();
        phone.recogniser.speech = QUESTION;
        activate();
        await see('Speak, then let go');
        activate();
        await see(QUESTION, ANSWER);
        await eventually(() =>
            expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
                [expect.stringContaining('215 liters')],
            ]),
        );
    });

    test('leaving the chat closes it and discards what was heard', async () => {
        await hold(QUESTION);
        await tap('Back');
        await eventually(() => expect(phone.recogniser.destroyed).toBe(true));
        await openChat();
        await see('Hold to talk');
        expect(questionsSent()).toEqual([]);
    });
});

describe('the speaker', () => {
    test("it uses the answer's language, says amounts in words, and can be stopped", async () => {
        await send('quanto foi o bruto de novembro');
        await tap('Listen');
        await eventually(() =>
            expect(phone.speaker.spoken).toEqual([
                {text: 'Em novembro de 2026, o valor bruto foi de 7500 reais.', voice: 'pt-br-local'},
            ]),
        );
        await tap('Stop');
        await see('Listen');
        expect(phone.speaker.queue).toEqual([]);
    });

    test.each([
        ['the reading ends', () => phone.speaker.finish()],
        ['the microphone opens', () => fireEvent(talkButton(), 'pressIn')],
        ['the app is hidden', () => phone.background()],
    ])('it is silent once %s', async (_when, happen) => {
        await tap('How many liters yesterday?');
        await tap('Listen');
        await eventually(() => expect(phone.speaker.queue).toHaveLength(1));
        happen();
        await see(ANSWER, 'Listen');
        expect(phone.speaker.queue).toEqual([]);
    });

    test('with no offline voice it says how to get one', async () => {
        phone.speaker.voices = phone.speaker.voices.filter(voice => voice.networkConnectionRequired);
        await send('litros ontem');
        await tap('Listen');
        await see(/^No offline voice/);
        expect(phone.speaker.spoken).toEqual([]);
    });
});

describe('nothing is lost', () => {
    test('offline it says so, and a spoken question waits, even through a restart', async () => {
        phone.setAirplaneMode(true);
        await see(NEEDS_CONNECTION);
        await say(QUESTION);
        await see(QUESTION, NEEDS_CONNECTION, 'Try again');

        await restart();
        await openChat();
        phone.setAirplaneMode(false);
        await tap('Try again');
        await see(QUESTION, ANSWER);
        expect(texts().filter(text => text === QUESTION)).toHaveLength(1);
        expect(shows(NEEDS_CONNECTION)).toBe(false);
    });

    test.each([
        ['a lost reply', faults.lostReply, /^The signal is weak/],
        ['a captive portal', faults.captivePortal, /^The signal is weak/],
        ['a server error', faults.page(503), /^The server did not answer/],
    ])('after %s the question can be asked again', async (_name, fault, message) => {
        link.fail(fault, {path: ASK, times: 1});
        await send(QUESTION);
        await see(QUESTION, message);
        await tap('Try again');
        await see(QUESTION, ANSWER);
    });

    test('a half-typed question and a late answer are there on coming back', async () => {
        const {held, release} = link.hold(ASK);
        await send(QUESTION);
        await see(QUESTION, 'Looking it up…');
        await type('Your question', 'and the temp');
        await held;
        await tap('Back');
        release();
        await openChat();
        await see(QUESTION, ANSWER);
        expect(field('Your question').props.value).toBe('and the temp');
    });

    test('a question that is too long goes whole to the text box', async () => {
        const speech = `${'well '.repeat(100)}${QUESTION}`;
        await say(speech);
        await see(/too long/);
        expect(field('Your question').props.value).toBe(speech);
        expect(questionsSent()).toEqual([]);
    });
});

describe('the history', () => {
    test('it keeps the latest messages, answered or not', async () => {
        const questions = Array.from({length: MAX_MESSAGES / 2}, (_, index) => `question ${index}`);
        const assistant = cannedAssistant(Object.fromEntries(questions.map(text => [text, `answer to ${text}`])));
        assistant.standInOn(link);
        for (const question of questions) {
            await send(question);
            await see(`answer to ${question}`);
        }
        assistant.offline = true;
        await send('one more');
        await see('Try again');

        await restart();
        await openChat();
        await see(`answer to ${questions.at(-1)}`, 'Listen', 'one more');
        expect([shows('question 0'), shows('question 1')]).toEqual([false, true]);
    });

    test('it is wiped with the account', async () => {
        await send(QUESTION);
        await eventually(() => expect(JSON.stringify(phone.contents())).toContain(ANSWER));
        phone.launch();
        await tap('Sign in with another taxpayer number');
        await eventually(() => expect(phone.contents()).toEqual(EMPTY_PHONE));
    });
});

test("the example about the estimate gets Home's figure", async () => {
    await deliverToday(phone.state().session.identity, 100);
    await tap(assistantText.examples[1]);
    await see(/January 2027.*R\$ 250,00/);
});
