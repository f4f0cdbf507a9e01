import {all, call, put, takeEvery, takeLeading} from 'typed-redux-saga';
import {getVault, type Saga} from '../effects';
import {lockAfterAbsence} from './autoLock';
import {changePassword} from './passwordChange';
import {keepSessionSaved, restoreSession} from './persistence';
import type {SessionProblem} from './problems';
import {renewOnRequest} from './renewal';
import {checkNotice, signIn} from './signIn';
import {locked, noticeCheckRequested, passwordChangeSubmitted, signInSubmitted, workEnded, workStarted} from './slice';

function* whileBusy(kind: 'signIn' | 'passwordChange', work: Saga<SessionProblem | null>): Saga {
    yield* put(workStarted(kind));
    yield* put(workEnded(yield* work));
}

function* forgetPassword(): Saga {
    (yield* getVault()).password = null;
}

export function* sessionSaga(): Saga {
    yield* restoreSession();
    yield* all([
        takeLeading(signInSubmitted, ({payload}) => whileBusy('signIn', signIn(payload))),
        takeLeading(noticeCheckRequested, () => whileBusy('signIn', checkNotice())),
        takeLeading(passwordChangeSubmitted, ({payload}) => whileBusy('passwordChange', changePassword(payload))),
        takeEvery(locked, forgetPassword),
        call(renewOnRequest),
        call(lockAfterAbsence),
        call(keepSessionSaved),
    ]);
}
