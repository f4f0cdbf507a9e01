import {call, cancel, delay, fork, put} from 'typed-redux-saga';
import type {ApiRequest, Result} from '../../services/api';
import {getServices, getState, within, type Saga} from '../effects';
import {serverAnswered, troubleSeen} from './slice';

export interface Call<T> extends ApiRequest<T> {
    /** `action` unless given. */
    patience?: 'background' | 'action' | 'secondOpinion';
}

function* warnWhenSlow(): Saga {
    yield* delay((yield* getServices()).timing.slow);
    yield* put(troubleSeen('weakSignal'));
}

function* send<T>(request: Call<T>): Saga<Result<T>> {
    const {api, timing} = yield* getServices();
    const {token} = (yield* getState()).session;
    const warning = yield* fork(warnWhenSlow);
    const result = yield* within(timing[request.patience ?? 'action'], signal => api.send(request, token, signal));
    yield* cancel(warning);
    return result ?? {kind: 'unreachable'};
}

/** One request with a deadline, whose fate sets the banner. It is tried even with no connection: that is only a hint. */
export function* exchange<T>(request: Call<T>): Saga<Result<T>> {
    const wasConnected = (yield* getState()).link.connected;
    const result = (yield* call(() => send(request))) as Result<T>;
    const {connected} = (yield* getState()).link;
    if (result.kind === 'unreachable' && !connected) {
        return {kind: 'offline'};
    }
    if (result.kind === 'unreachable' || result.kind === 'serverTrouble') {
        yield* put(troubleSeen(result.kind === 'unreachable' ? 'weakSignal' : 'serverTrouble'));
    } else if (connected || !wasConnected) {
        yield* put(serverAnswered());
    }
    return result;
}
