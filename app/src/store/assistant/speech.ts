import {isAnyOf} from '@reduxjs/toolkit';
import {channel} from 'redux-saga';
import {call, put, take, takeEvery, takeLatest} from 'typed-redux-saga';
import {language} from '../../locales/language';
import {getServices, type Saga} from '../effects';
import {foregroundChanged} from '../link/slice';
import {
    chatLeft,
    microphoneClosed,
    microphoneOpened,
    questionGiven,
    readingEnded,
    readingRequested,
    silenceRequested,
    talkPressed,
    talkReleased,
} from './slice';

function* listen(): Saga {
    const {dictation, readAloud} = yield* getServices();
    const openings = channel<true>();
    yield* takeEvery(openings, function* opened() {
        yield* put(microphoneOpened());
    });
    // The microphone would hear the answer that is being read.
    readAloud.stop();
    const outcome = yield* call(() => dictation.start(language, () => openings.put(true)));
    openings.close();
    yield* put(microphoneClosed(outcome.kind === 'text' || outcome.kind === 'cancelled' ? null : outcome.kind));
    if (outcome.kind === 'text') {
        yield* put(questionGiven(outcome.text));
    }
}

function* read({payload: {text, language: voice}}: ReturnType<typeof readingRequested>): Saga {
    const {readAloud} = yield* getServices();
    yield* put(readingEnded(yield* call(readAloud.speak, text, voice)));
}

/** The microphone and the voice. Both stop when the chat is left, the app is hidden or the account is wiped. */
export function* speechSaga(): Saga {
    const {dictation, readAloud} = yield* getServices();
    yield* takeLatest(talkPressed.match, listen);
    yield* takeLatest(readingRequested.match, read);
    yield* takeEvery(talkReleased.match, () => dictation.stop());
    yield* takeEvery(silenceRequested.match, () => readAloud.stop());
    try {
        while (true) {
            const action = yield* take(isAnyOf(chatLeft, foregroundChanged));
            if (chatLeft.match(action)) {
                dictation.cancel();
                readAloud.stop();
            } else if (foregroundChanged.match(action) && !action.payload) {
                // Not cancelled: Android's permission prompt hides the app too, and its answer must still be told.
                dictation.stop();
                readAloud.stop();
            }
        }
    } finally {
        dictation.cancel();
        readAloud.stop();
    }
}
