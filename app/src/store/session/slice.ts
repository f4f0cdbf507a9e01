import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CooperativeContact, LoginReply} from '../../../../domain/api';
import type {Producer} from '../../../../domain/entities';
import type {SessionProblem} from './problems';
import {NO_TRIES, type Tries} from './tries';

export type Identity = Pick<Producer, 'id' | 'taxId' | 'name'>;

/** That the cooperative of this number does not use the app. */
export interface Notice extends CooperativeContact {
    taxId: string;
}

/** What outlives a restart. */
export interface SavedSession {
    identity: Identity | null;
    token: string | null;
    /** Of the verifier in the keystore. Without it, whatever the keystore still holds counts for nothing. */
    salt: string | null;
    notice: Notice | null;
    tries: Tries;
}

interface SessionState extends SavedSession {
    restored: boolean;
    unlocked: boolean;
    mustChangePassword: boolean;
    noticeShown: boolean;
    busy: 'signIn' | 'passwordChange' | null;
    problem: SessionProblem | null;
    passwordChanged: boolean;
}

const initialState: SessionState = {
    identity: null,
    token: null,
    salt: null,
    notice: null,
    tries: NO_TRIES,
    restored: false,
    unlocked: false,
    mustChangePassword: false,
    noticeShown: false,
    busy: null,
    problem: null,
    passwordChanged: false,
};

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        restored(state, {payload}: PayloadAction<SavedSession | undefined>) {
            Object.assign(state, payload, {restored: true});
            state.noticeShown = state.notice !== null && state.identity === null;
            state.problem = state.tries.lock && {kind: 'locked', lock: state.tries.lock};
        },
        workStarted(state, {payload}: PayloadAction<SessionState['busy']>) {
            state.busy = payload;
            state.problem = null;
        },
        workEnded(state, {payload: problem}: PayloadAction<SessionProblem | null>) {
            state.passwordChanged = state.busy === 'passwordChange' && !problem;
            state.busy = null;
            state.problem ??= problem;
        },
        outcomeDismissed(state) {
            state.passwordChanged = false;
            state.problem = state.unlocked ? null : state.problem;
        },
        serverAccepted(state, {payload: {producer, token, mustChangePassword}}: PayloadAction<LoginReply>) {
            const identity = {id: producer.id, taxId: producer.taxId, name: producer.name};
            return {...state, identity, token, mustChangePassword, notice: null, noticeShown: false};
        },
        passwordReplaced(state, {payload: token}: PayloadAction<string>) {
            state.token = token;
            state.mustChangePassword = false;
        },
        verifierChanged(state, {payload: salt}: PayloadAction<string | null>) {
            state.salt = salt;
        },
        tokenDropped(state) {
            state.token = null;
        },
        triesChanged(state, {payload}: PayloadAction<Tries>) {
            state.tries = payload;
        },
        opened(state) {
            state.unlocked = true;
            state.tries = NO_TRIES;
            state.noticeShown = state.notice !== null;
        },
        locked(state, {payload: problem}: PayloadAction<SessionProblem | undefined>) {
            state.unlocked = false;
            state.noticeShown = !problem && state.notice !== null && state.identity === null;
            state.problem = problem ?? (state.problem?.kind === 'locked' ? state.problem : null);
            // With no identity there is no password screen to guard the token.
            state.token = state.identity && state.token;
        },
        noticeReceived(state, {payload}: PayloadAction<{notice: Notice; token?: string}>) {
            state.notice = payload.notice;
            state.noticeShown ||= state.unlocked || state.busy === 'signIn';
            state.token = payload.token ?? (state.identity && state.token);
        },
        noticeLifted(state) {
            state.notice = null;
            state.noticeShown = false;
        },
    },
});

export const {
    restored,
    workStarted,
    workEnded,
    outcomeDismissed,
    serverAccepted,
    passwordReplaced,
    verifierChanged,
    tokenDropped,
    triesChanged,
    opened,
    locked,
    noticeReceived,
    noticeLifted,
} = sessionSlice.actions;

export const signInSubmitted = createAction<{taxId: string; password: string}>('session/signInSubmitted');
export const noticeCheckRequested = createAction('session/noticeCheckRequested');
/** Without `current` at first access, where it is the temporary password just typed. */
export const passwordChangeSubmitted = createAction<{current?: string; chosen: string}>(
    'session/passwordChangeSubmitted',
);
/** The phone now belongs to the producer with this id. */
export const accountAttached = createAction<string>('session/accountAttached');
/** Ends the sign-in and wipes the phone: storage, keystore and files. */
export const forgetRequested = createAction('session/forgetRequested');
export const wipeStarted = createAction('session/wipeStarted');
/** Empties the store, and nothing that is saved. */
export const startedOver = createAction('session/startedOver');
