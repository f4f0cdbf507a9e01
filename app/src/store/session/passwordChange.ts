import {nanoid} from '@reduxjs/toolkit';
import {put} from 'typed-redux-saga';
import type {PasswordReply} from '../../../../domain/api';
import {isPasswordReply} from '../../factories/account';
import {refusalCode, type Result} from '../../services/api';
import {getState, getVault, type Saga} from '../effects';
import {exchange} from '../link/exchange';
import {acceptLogin, askServer, explain, noteNotice} from './login';
import type {SessionProblem} from './problems';
import {selectTaxId} from './selectors';
import {passwordReplaced} from './slice';
import {saveVerifier} from './verifier';

function* replaceOnServer(taxId: string, currentPassword: string, newPassword: string): Saga<Result<PasswordReply>> {
    const body = {currentPassword, newPassword, attemptId: nanoid()};
    const request = {method: 'POST', path: '/auth/password', body, expect: isPasswordReply} as const;
    const result = yield* exchange(request);
    if (refusalCode(result) !== 'session_expired') {
        return result;
    }
    // A change ends every sign-in, so a dead token may mean that an earlier try worked and only its reply was lost.
    const withNew = yield* askServer({taxId, password: newPassword});
    if (refusalCode(withNew) !== 'wrong_password') {
        return withNew;
    }
    const withCurrent = yield* askServer({taxId, password: currentPassword});
    if (withCurrent.kind !== 'ok') {
        return withCurrent;
    }
    yield* acceptLogin(withCurrent.data, currentPassword);
    return yield* exchange(request);
}

export function* changePassword({current, chosen}: {current?: string; chosen: string}): Saga<SessionProblem | null> {
    const vault = yield* getVault();
    const taxId = selectTaxId(yield* getState()) ?? '';
    const result = yield* replaceOnServer(taxId, current ?? vault.password ?? '', chosen);
    if (result.kind !== 'ok') {
        yield* noteNotice(result, taxId);
        return yield* explain(result);
    }
    vault.password &&= chosen;
    yield* saveVerifier(chosen, result.data.salt);
    yield* put(passwordReplaced(result.data.token));
    return null;
}
