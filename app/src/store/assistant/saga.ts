import {nanoid} from '@reduxjs/toolkit';
import {call, fork, put, takeEvery, takeLatest} from 'typed-redux-saga';
import {isAssistantReply, isChat, type Message} from '../../factories/chat';
import {language} from '../../locales/language';
import type {Shelf} from '../../services/storage';
import {getServices, getState, type Saga} from '../effects';
import {callServer} from '../session/renewal';
import {askingEnded, chatRestored, messageAdded, questionAsked, selectUnanswered} from './slice';
import {speechSaga} from './speech';

const CHAT = 'chat';

function* add(message: Omit<Message, 'id' | 'at'>): Saga {
    const {device} = yield* getServices();
    yield* put(messageAdded({...message, id: nanoid(), at: new Date(device.now()).toISOString()}));
}

/** The question joins the history before it is sent, so that no failure loses it. Asking it again does not repeat it. */
function* ask({payload: text}: ReturnType<typeof questionAsked>): Saga {
    if (selectUnanswered(yield* getState()) !== text) {
        yield* add({role: 'user', text, language});
    }
    const result = yield* callServer({method: 'POST', path: '/assistant/ask', body: {text}, expect: isAssistantReply});
    if (result.kind === 'ok') {
        yield* add({role: 'assistant', text: result.data.answer, language: result.data.language});
    }
    // The screen tells of a missing connection for as long as it is missing, and no longer.
    yield* put(askingEnded(result.kind === 'ok' || result.kind === 'offline' ? null : result.kind));
}

export function* assistantSaga(shelf: Shelf): Saga {
    yield* fork(speechSaga);
    yield* takeLatest(questionAsked.match, ask);
    const saved = yield* call(shelf.read, CHAT);
    yield* put(chatRestored(isChat(saved) ? saved : []));
    yield* takeEvery(messageAdded.match, function* save() {
        yield* call(shelf.write, CHAT, (yield* getState()).assistant.messages);
    });
}
