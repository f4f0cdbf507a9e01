import {put} from 'typed-redux-saga';
import type {SyncReply} from '../../../../domain/api';
import {isMonth, wallTime} from '../../../../domain/calendar';
import {syncKeys} from '../../../../domain/sync';
import {isSyncReply} from '../../factories/parts';
import type {Result} from '../../services/api';
import {getState, type Saga} from '../effects';
import {noteServerClock} from '../link/saga';
import type {RootState} from '../reducer';
import {callServer} from '../session/renewal';
import {noticeLifted} from '../session/slice';
import {partsReceived, ticketTaken, type Parts} from './slice';

export function* takeTicket(): Saga<number> {
    yield* put(ticketTaken());
    return (yield* getState()).records.lastTicket;
}

/** Months that had left the window by the last reply are not worth their bytes. The phone's own date plays no part. */
function hashesToSend({records, link}: RootState): Record<string, string> {
    const window = link.clock && syncKeys(wallTime(link.clock).date);
    const held = Object.entries(records.parts).filter(
        ([key, {hash}]) => hash && (!window || !isMonth(key) || window.includes(key)),
    );
    return Object.fromEntries(held.map(([key, {hash}]) => [key, hash]));
}

/** The parts that came, and those that the server's silence confirms. */
function currentParts(reply: SyncReply, held: Parts): Parts {
    const syncedAt = reply.clock.now;
    const parts: Parts = {};
    for (const key of syncKeys(wallTime(reply.clock).date)) {
        if (held[key] && !reply.pending.includes(key)) {
            parts[key] = {...held[key], syncedAt};
        }
    }
    for (const {key, hash, data} of reply.parts) {
        parts[key] = {data, hash, syncedAt};
    }
    return parts;
}

export function* syncPage(): Saga<Result<SyncReply>> {
    const ticket = yield* takeTicket();
    const before = yield* getState();
    const body = {have: hashesToSend(before)};
    const result = yield* callServer({
        method: 'POST',
        path: '/sync',
        body,
        expect: isSyncReply,
        patience: 'background',
    });
    if (result.kind === 'ok') {
        yield* noteServerClock(result.data.clock);
        yield* put(partsReceived({ticket, parts: currentParts(result.data, before.records.parts)}));
        if (before.session.notice) {
            yield* put(noticeLifted());
        }
    }
    return result;
}
