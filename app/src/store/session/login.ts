import {nanoid} from '@reduxjs/toolkit';
import {put} from 'typed-redux-saga';
import type {LoginReply} from '../../../../domain/api';
import {isLoginReply} from '../../factories/account';
import type {Failure, Result} from '../../services/api';
import {PHONE} from '../../services/storage';
import {getServices, getState, getVault, type Saga} from '../effects';
import {exchange, type Call} from '../link/exchange';
import {noteServerClock} from '../link/saga';
import {wipePhone} from './forget';
import {problemOf, type SessionProblem} from './problems';
import {accountAttached, locked, noticeReceived, serverAccepted, tokenDropped} from './slice';
import {checkOnPhone, dropVerifier, saveVerifier} from './verifier';

export interface Attempt {
    taxId: string;
    password: string;
}

/** The id stays the same until the server answers, so that an attempt whose reply was lost counts once. */
export function* askServer(attempt: Attempt, patience?: Call<unknown>['patience']): Saga<Result<LoginReply>> {
    const vault = yield* getVault();
    vault.attemptId ??= nanoid();
    const body = {...attempt, attemptId: vault.attemptId};
    const result = yield* exchange({method: 'POST', path: '/auth/login', body, expect: isLoginReply, patience});
    if (result.kind === 'ok' || result.kind === 'refused') {
        vault.attemptId = undefined;
    }
    return result;
}

/** Takes in what the server said to a right password. */
export function* acceptLogin(reply: LoginReply, password: string): Saga {
    const {id} = reply.producer;
    if ((yield* getState()).session.identity?.id !== id) {
        // Their own shelf is spared: if only the stored identity was damaged, their drafts are still on it.
        yield* wipePhone([PHONE, id]);
        yield* put(accountAttached(id));
    }
    (yield* getVault()).password = password;
    yield* noteServerClock(reply.clock);
    yield* put(serverAccepted(reply));
    if (reply.mustChangePassword) {
        yield* dropVerifier();
    } else if ((yield* checkOnPhone(password)) !== 'match') {
        yield* saveVerifier(password, reply.salt);
    }
}

/** The server denied a password that the phone had accepted. What is saved stays, behind the lock. */
export function* distrustPassword(denial: SessionProblem): Saga {
    yield* put(tokenDropped());
    yield* put(locked(denial.kind === 'wrongPassword' ? {kind: 'passwordWasChanged'} : denial));
    yield* dropVerifier();
}

/** Records the cooperative notice if the result is one, and says whether it was. */
export function* noteNotice(result: Result<unknown>, taxId: string): Saga<boolean> {
    if (result.kind !== 'refused' || !result.body.cooperative) {
        return false;
    }
    yield* put(noticeReceived({notice: {...result.body.cooperative, taxId}, token: result.body.token}));
    return true;
}

export function* explain(failure: Failure): Saga<SessionProblem> {
    return problemOf(failure, (yield* getServices()).device.now());
}
