import {call, delay, getContext, race, select, take, type SagaGenerator} from 'typed-redux-saga';
import type {Services} from '../services/types';
import type {RootState} from './reducer';

export type Saga<T = void> = SagaGenerator<T>;

export interface SagaContext {
    services: Services;
    /** Kept in memory only, and out of the store. */
    vault: {
        /** The accepted password, until the app locks, so that a token can be renewed unseen. */
        password: string | null;
        attemptId?: string;
    };
}

export function* getServices(): Saga<Services> {
    return yield* getContext<Services>('services');
}

export function* getVault(): Saga<SagaContext['vault']> {
    return yield* getContext<SagaContext['vault']>('vault');
}

export function* getState(): Saga<RootState> {
    return yield* select((state: RootState) => state);
}

export function* until(condition: (state: RootState) => boolean): Saga {
    while (!condition(yield* getState())) {
        yield* take('*');
    }
}

/** Gives undefined at the deadline. The signal fires then, and also when the calling saga is cancelled. */
export function* within<T>(deadlineMs: number, work: (signal: AbortSignal) => Promise<T>): Saga<T | undefined> {
    const {value} = yield* race({value: call(() => abortable(work)), late: delay(deadlineMs)});
    return value as T | undefined;
}

export function* abortable<T>(work: (signal: AbortSignal) => Promise<T>): Saga<T> {
    const controller = new AbortController();
    let finished = false;
    try {
        const value = (yield* call(work, controller.signal)) as T;
        finished = true;
        return value;
    } finally {
        if (!finished) {
            controller.abort();
        }
    }
}
