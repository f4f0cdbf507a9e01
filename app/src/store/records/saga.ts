import {isAnyOf, type Action} from '@reduxjs/toolkit';
import {all, call, delay, fork, join, put, race, takeEvery, takeLatest} from 'typed-redux-saga';
import {isMonth, MINUTE_MS} from '../../../../domain/calendar';
import {syncKeys} from '../../../../domain/sync';
import {isYearKey} from '../../factories/parts';
import type {Shelf} from '../../services/storage';
import {getServices, getState, until, type Saga} from '../effects';
import {persistently} from '../link/retry';
import {connectionChanged, foregroundChanged, troubleSeen} from '../link/slice';
import {selectMayRead} from '../session/selectors';
import {locked, opened, passwordReplaced} from '../session/slice';
import {restoreParts, saveParts} from './cache';
import {fetchPeriod} from './periods';
import {partsReceived, partViewed, refreshEnded, refreshRequested, syncRequested} from './slice';
import {syncPage} from './sync';

const REFRESH_WHILE_OPEN_MS = 15 * MINUTE_MS;

function restartsSync(action: Action): boolean {
    return isAnyOf(connectionChanged, foregroundChanged)(action)
        ? action.payload
        : isAnyOf(opened, locked, passwordReplaced, syncRequested)(action);
}

function* keepInSync(): Saga {
    while (selectMayRead(yield* getState())) {
        const page = yield* persistently(syncPage);
        if (page.kind === 'refused') {
            yield* put(troubleSeen('serverTrouble'));
        }
        if (page.kind !== 'ok' || !page.data.more) {
            const {today} = (yield* getState()).link;
            yield* race([delay(REFRESH_WHILE_OPEN_MS), call(() => until(state => state.link.today > today))]);
            yield* until(state => state.link.foreground);
        }
    }
}

function* fetchIfOutsideWindow({payload: key}: ReturnType<typeof partViewed>): Saga {
    if (!syncKeys((yield* getState()).link.today).includes(key)) {
        yield* race([
            call(() => until(state => !selectMayRead(state))),
            call(() => persistently(() => fetchPeriod(key))),
        ]);
    }
}

/** One try. Whatever it leaves undone, or finds changed, goes to the sync, which retries and covers related parts. */
function* refreshOnce(key: string): Saga {
    let settled;
    if (isMonth(key) || isYearKey(key)) {
        settled = (yield* fetchPeriod(key)).kind === 'ok' && (yield* getState()).records.parts[key]?.hash;
    } else {
        const page = yield* syncPage();
        settled = page.kind === 'ok' && !page.data.more;
    }
    if (!settled) {
        yield* put(syncRequested());
    }
}

/** The spinner gives way to the weak-signal banner when the answer is slow. */
function* refresh({payload: key}: ReturnType<typeof refreshRequested>): Saga {
    const work = yield* fork(refreshOnce, key);
    yield* race([join(work), delay((yield* getServices()).timing.slow)]);
    yield* put(refreshEnded());
}

export function* recordsSaga(shelf: Shelf): Saga {
    yield* restoreParts(shelf);
    yield* all([
        takeEvery(partsReceived, ({payload}) => saveParts(shelf, Object.keys(payload.parts))),
        takeLatest(restartsSync, keepInSync),
        takeLatest(partViewed, fetchIfOutsideWindow),
        takeLatest(refreshRequested, refresh),
    ]);
    if (selectMayRead(yield* getState())) {
        yield* put(syncRequested());
    }
}
