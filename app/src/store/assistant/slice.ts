import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MAX_QUESTION_LENGTH} from '../../../../domain/assistant';
import type {Message} from '../../factories/chat';
import type {Failure} from '../../services/api';
import type {DictationProblem, ReadAloudOutcome} from '../../services/speechTypes';

export const MAX_MESSAGES = 40;

export type Problem = Failure['kind'] | DictationProblem | 'tooLong' | 'noVoice' | 'readingFailed';

interface AssistantState {
    /** Oldest first. */
    messages: Message[];
    /** What is typed and not yet sent. It outlives the screen. */
    draft: string;
    asking: boolean;
    microphone: 'off' | 'opening' | 'listening';
    problem: Problem | null;
    /** The id of the answer that is being read aloud. */
    reading: string | null;
}

const initialState: AssistantState = {
    messages: [],
    draft: '',
    asking: false,
    microphone: 'off',
    problem: null,
    reading: null,
};

export const assistantSlice = createSlice({
    name: 'assistant',
    initialState,
    reducers: {
        chatRestored(state, {payload}: PayloadAction<Message[]>) {
            state.messages = [...payload, ...state.messages].slice(-MAX_MESSAGES);
        },
        messageAdded(state, {payload}: PayloadAction<Message>) {
            state.messages = [...state.messages, payload].slice(-MAX_MESSAGES);
        },
        questionTyped(state, {payload}: PayloadAction<string>) {
            state.draft = payload;
        },
        questionAsked(state, _action: PayloadAction<string>) {
            state.asking = true;
            state.problem = null;
        },
        askingEnded(state, {payload}: PayloadAction<Problem | null>) {
            state.asking = false;
            state.problem = payload;
        },
        talkPressed(state) {
            state.microphone = 'opening';
            state.problem = null;
        },
        microphoneOpened(state) {
            state.microphone = 'listening';
        },
        microphoneClosed(state, {payload}: PayloadAction<Problem | null>) {
            state.microphone = 'off';
            state.problem = payload;
        },
        /** Cutting it short could drop the period, so it goes to the text box to be shortened. */
        questionTooLong(state, {payload}: PayloadAction<string>) {
            state.draft = payload;
            state.problem = 'tooLong';
        },
        readingRequested(state, {payload}: PayloadAction<Message>) {
            state.reading = payload.id;
        },
        readingEnded(state, {payload}: PayloadAction<ReadAloudOutcome>) {
            state.reading = null;
            if (payload !== 'stopped') {
                state.problem = ({noVoice: 'noVoice', failed: 'readingFailed', finished: null} as const)[payload];
            }
        },
        chatLeft(state) {
            state.problem = null;
        },
    },
    selectors: {
        /** The last question, while no answer follows it. */
        selectUnanswered({messages}) {
            const last = messages[messages.length - 1];
            return last?.role === 'user' ? last.text : undefined;
        },
    },
});

export const {
    chatRestored,
    messageAdded,
    questionTyped,
    questionAsked,
    askingEnded,
    talkPressed,
    microphoneOpened,
    microphoneClosed,
    questionTooLong,
    readingRequested,
    readingEnded,
    chatLeft,
} = assistantSlice.actions;
export const {selectUnanswered} = assistantSlice.selectors;

export function questionGiven(text: string): PayloadAction<string> {
    return text.length > MAX_QUESTION_LENGTH ? questionTooLong(text) : questionAsked(text);
}

export const talkReleased = createAction('assistant/talkReleased');
export const silenceRequested = createAction('assistant/silenceRequested');
