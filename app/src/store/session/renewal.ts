import {createAction} from '@reduxjs/toolkit';
import {put, take} from 'typed-redux-saga';
import {refusalCode, type Result} from '../../services/api';
import {getState, getVault, until, type Saga} from '../effects';
import {exchange, type Call} from '../link/exchange';
import {troubleSeen} from '../link/slice';
import {acceptLogin, askServer, distrustPassword, explain, noteNotice, type Attempt} from './login';
import {isDenial} from './problems';
import {selectTaxId} from './selectors';

/** Signs in to the server, unseen, with the password that opened the phone. */
export const renewalRequested = createAction('session/renewalRequested');
const renewalEnded = createAction<Result<unknown>>('session/renewalEnded');

const NO_PASSWORD_AT_HAND: Result<never> = {kind: 'refused', body: {code: 'session_expired', message: ''}};

function* noPasswordChange(): Saga {
    yield* until(state => state.session.busy !== 'passwordChange');
}

function* renew(attempt: Attempt): Saga<Result<unknown>> {
    const result = yield* askServer(attempt);
    yield* noPasswordChange();
    if ((yield* getVault()).password !== attempt.password) {
        // The app locked, or the password changed, while this was on its way: the answer is about the past.
        return {kind: 'unreachable'};
    }
    if (result.kind === 'ok') {
        yield* acceptLogin(result.data, attempt.password);
    } else if (!(yield* noteNotice(result, attempt.taxId))) {
        const problem = yield* explain(result);
        if (isDenial(problem)) {
            yield* distrustPassword(problem);
        }
    }
    return result;
}

/** One renewal at a time, whose result serves everyone who asked meanwhile. */
export function* renewOnRequest(): Saga {
    while (true) {
        yield* take(renewalRequested.match);
        yield* noPasswordChange();
        const {password} = yield* getVault();
        const taxId = selectTaxId(yield* getState());
        yield* put(renewalEnded(taxId && password !== null ? yield* renew({taxId, password}) : NO_PASSWORD_AT_HAND));
    }
}

/** A call as the signed-in producer. It renews an expired token, and opens the cooperative notice when told of it. */
export function* callServer<T>(request: Call<T>): Saga<Result<T>> {
    const usedToken = (yield* getState()).session.token;
    let result = yield* exchange(request);
    if (refusalCode(result) === 'session_expired') {
        if ((yield* getState()).session.token === usedToken) {
            yield* put(renewalRequested());
            const {payload: renewal} = yield* take(renewalEnded.match);
            if (renewal.kind !== 'ok' && [usedToken, null].includes((yield* getState()).session.token)) {
                if (refusalCode(renewal) === 'locked') {
                    yield* put(troubleSeen('signInPaused'));
                }
                return renewal;
            }
        }
        result = yield* exchange(request);
    }
    yield* noteNotice(result, selectTaxId(yield* getState()) ?? '');
    return result;
}
