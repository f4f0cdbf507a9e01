import {isAnyOf, type UnknownAction} from '@reduxjs/toolkit';
import {buffers, eventChannel} from 'redux-saga';
import {all, call, delay, put, race, take} from 'typed-redux-saga';
import type {ServerClock} from '../../../../domain/api';
import type {Device} from '../../services/types';
import {getServices, getState, type Saga} from '../effects';
import {opened} from '../session/slice';
import {correctClock} from './clock';
import {clockRead, connectionChanged, foregroundChanged, ticked} from './slice';

function* follow(
    subscribe: Device['watchConnection'],
    field: 'connected' | 'foreground',
    changed: (value: boolean) => UnknownAction,
): Saga {
    const events = eventChannel<boolean>(subscribe, buffers.expanding());
    try {
        while (true) {
            const value = yield* take(events);
            if (value !== (yield* getState()).link[field]) {
                yield* put(changed(value));
            }
        }
    } finally {
        events.close();
    }
}

function* keepDate(): Saga {
    const {device, timing} = yield* getServices();
    while (true) {
        yield* put(ticked(device.now()));
        yield* race([delay(timing.tick), take(isAnyOf(clockRead, foregroundChanged, opened))]);
    }
}

export function* noteServerClock(clock: ServerClock): Saga {
    yield* put(clockRead({...clock, phoneNow: (yield* getServices()).device.now()}));
}

/** Milliseconds since the epoch, by the server's clock. */
export function* correctedNow(): Saga<number> {
    return correctClock((yield* getState()).link.clock, (yield* getServices()).device.now()).now;
}

export function* linkSaga(): Saga {
    const {device} = yield* getServices();
    yield* all([
        call(keepDate),
        call(() => follow(device.watchConnection, 'connected', connectionChanged)),
        call(() => follow(device.watchForeground, 'foreground', foregroundChanged)),
    ]);
}
