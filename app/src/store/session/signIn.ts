import {put} from 'typed-redux-saga';
import type {LoginReply} from '../../../../domain/api';
import type {Result} from '../../services/api';
import {getServices, getState, getVault, until, type Saga} from '../effects';
import {acceptLogin, askServer, distrustPassword, explain, noteNotice, type Attempt} from './login';
import {isDenial, type SessionProblem} from './problems';
import {renewalRequested} from './renewal';
import {selectTaxId} from './selectors';
import {locked, noticeLifted, opened, tokenDropped, triesChanged} from './slice';
import {afterWrongPassword, currentLock, TRIES_BEFORE_DISTRUST, triesLeft, type Lock} from './tries';
import {checkOnPhone, dropVerifier} from './verifier';

type Outcome = Saga<SessionProblem | null>;

function* open(): Saga {
    yield* until(state => state.records.restored);
    yield* put(opened());
}

/** Acts on the server's answer to a typed password. */
function* follow(result: Result<LoginReply>, {taxId, password}: Attempt): Outcome {
    if (result.kind === 'ok') {
        yield* acceptLogin(result.data, password);
        yield* open();
        return null;
    }
    if (!(yield* noteNotice(result, taxId))) {
        return yield* explain(result);
    }
    (yield* getVault()).password = password;
    // The notice comes with a token only after the right password, and only that may open what is saved.
    if (result.kind === 'refused' && result.body.token && (yield* getState()).session.identity) {
        yield* open();
    }
    return null;
}

function* signInOnline(attempt: Attempt): Outcome {
    const problem = yield* follow(yield* askServer(attempt), attempt);
    if (problem?.kind === 'offline' || problem?.kind === 'unreachable') {
        return {kind: (yield* getState()).session.identity ? 'cannotCheckHere' : 'firstNeedsSignal'};
    }
    return problem;
}

function* askIfSignal(attempt: Attempt): Saga<Result<LoginReply>> {
    return (yield* getState()).link.connected ? yield* askServer(attempt, 'secondOpinion') : {kind: 'offline'};
}

/** Counted before the server is asked, so that closing the app during the wait buys no guess. */
function* signInAfterMismatch(attempt: Attempt): Outcome {
    const tries = afterWrongPassword((yield* getState()).session.tries, (yield* getServices()).device.now());
    yield* put(triesChanged(tries));
    if (tries.wrong >= TRIES_BEFORE_DISTRUST) {
        yield* put(tokenDropped());
        yield* dropVerifier();
    }
    const problem = yield* follow(yield* askIfSignal(attempt), attempt);
    if (!problem || (isDenial(problem) && problem.kind !== 'wrongPassword')) {
        return problem;
    }
    // The phone's own count, since a stranger may have run up the server's.
    return tries.lock ? {kind: 'locked', lock: tries.lock} : {kind: 'wrongPassword', triesLeft: triesLeft(tries)};
}

/** Only a temporary password from the cooperative gets past a lock, as on the server. */
function* signInDuringLock(attempt: Attempt, lock: Lock): Outcome {
    const result = yield* askIfSignal(attempt);
    return result.kind === 'ok' && result.data.mustChangePassword
        ? yield* follow(result, attempt)
        : {kind: 'locked', lock};
}

export function* signIn(attempt: Attempt): Outcome {
    const {tries} = (yield* getState()).session;
    const lock = currentLock(tries.lock, (yield* getServices()).device.now());
    if (tries.lock) {
        yield* put(triesChanged({...tries, lock}));
    }
    if (lock) {
        return yield* signInDuringLock(attempt, lock);
    }
    const verdict = yield* checkOnPhone(attempt.password);
    if (verdict !== 'match') {
        return yield* verdict === 'mismatch' ? signInAfterMismatch(attempt) : signInOnline(attempt);
    }
    (yield* getVault()).password = attempt.password;
    yield* open();
    yield* put(renewalRequested());
    return null;
}

/** "Check again" on the cooperative notice. */
export function* checkNotice(): Outcome {
    const {password} = yield* getVault();
    const taxId = selectTaxId(yield* getState());
    if (!taxId || password === null) {
        yield* put(locked({kind: 'passwordNeeded'}));
        return null;
    }
    const result = yield* askServer({taxId, password});
    const problem = yield* follow(result, {taxId, password});
    if (problem && isDenial(problem)) {
        yield* put(noticeLifted());
        yield* distrustPassword(problem);
    }
    return result.kind === 'ok' ? null : (problem ?? {kind: 'stillInactive'});
}
