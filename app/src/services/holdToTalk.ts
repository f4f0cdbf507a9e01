import {SPEECH_LOCALES} from './speechLocales';
import type {Dictation, DictationOutcome, DictationProblem} from './speechTypes';

const LONGEST_QUESTION_MS = 30_000;
const LAST_WORDS_MS = 5_000;

export interface RecogniserEvents {
    /** Everything heard so far, replacing any earlier text. */
    heard(text: string | undefined): void;
    ended(problem?: DictationProblem): void;
}

/** A platform's on-device recogniser. */
export interface Recogniser {
    /** Asks for permission and checks support, leaving the microphone closed. */
    prepare(locale: string): Promise<DictationProblem | 'ready'>;
    open(locale: string, events: RecogniserEvents): Promise<void>;
    /** Stops listening; the last words and the end follow as events. */
    finish(): Promise<void>;
    destroy(): Promise<void>;
}

interface Use extends Pick<Dictation, 'stop' | 'cancel'> {
    outcome: Promise<DictationOutcome>;
}

function beginUse(recogniser: Recogniser, locale: string, turn?: Promise<unknown>, onListening?: () => void): Use {
    let phase: 'preparing' | 'listening' | 'ended' = 'preparing';
    let released = false;
    let text = '';
    let deadline: ReturnType<typeof setTimeout> | undefined;
    let settle: (result: DictationOutcome) => void;
    const outcome = new Promise<DictationOutcome>(resolve => (settle = resolve));

    async function end(result: DictationOutcome): Promise<void> {
        if (phase === 'ended') {
            return;
        }
        const opened = phase === 'listening';
        phase = 'ended';
        clearTimeout(deadline);
        await (opened ? recogniser.destroy().catch(() => undefined) : turn);
        settle(result);
    }

    const events: RecogniserEvents = {
        heard: words => (text = words?.trim() || text),
        ended: (kind = 'nothingHeard') => end(kind === 'nothingHeard' && text ? {kind: 'text', text} : {kind}),
    };
    const fail = (): void => events.ended('failed');

    function stop(): void {
        if (phase === 'listening' && !released) {
            clearTimeout(deadline);
            // Some recognisers never report the end.
            deadline = setTimeout(() => events.ended(), LAST_WORDS_MS);
            recogniser.finish().catch(fail);
        }
        released = true;
    }

    async function listen(): Promise<void> {
        await turn;
        const readiness = await recogniser.prepare(locale);
        if (readiness !== 'ready') {
            return events.ended(readiness);
        }
        if (released || phase === 'ended') {
            return events.ended();
        }
        phase = 'listening';
        deadline = setTimeout(stop, LONGEST_QUESTION_MS);
        await recogniser.open(locale, events);
        if (phase === 'listening' && !released) {
            onListening?.();
        }
    }

    listen().catch(fail);
    return {outcome, stop, cancel: () => end({kind: 'cancelled'})};
}

/** Gives each press exactly one outcome, and opens the microphone only while the button is held. */
export function holdToTalk(recogniser: Recogniser): Dictation {
    let use: Use | undefined;
    return {
        start(language, onListening) {
            use?.cancel();
            use = beginUse(recogniser, SPEECH_LOCALES[language], use?.outcome, onListening);
            return use.outcome;
        },
        stop: () => use?.stop(),
        cancel: () => use?.cancel(),
    };
}
