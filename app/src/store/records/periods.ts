import {all, call, put} from 'typed-redux-saga';
import {isMonth} from '../../../../domain/calendar';
import type {Month} from '../../../../domain/entities';
import {packMonth} from '../../../../domain/sync';
import {isIncomeStatement} from '../../factories/income';
import {isInvoice} from '../../factories/invoice';
import {isPickup, isPurchase, isStatement} from '../../factories/month';
import {listOf, type Guard} from '../../factories/shapes';
import type {Result} from '../../services/api';
import {getState, type Saga} from '../effects';
import {correctedNow} from '../link/saga';
import {callServer} from '../session/renewal';
import {partsReceived} from './slice';
import {takeTicket} from './sync';

function* fetchMonth(month: Month): Saga<Result<unknown>> {
    const list = <T>(noun: string, guard: Guard<T>): Saga<Result<T[]>> =>
        callServer({path: `/${noun}?month=${month}`, expect: listOf(guard), patience: 'background'});
    const replies = yield* all({
        deliveries: call(() => list('deliveries', isPickup)),
        statements: call(() => list('statements', isStatement)),
        invoices: call(() => list('invoices', isInvoice)),
        purchases: call(() => list('purchases', isPurchase)),
    });
    const {deliveries, statements, invoices, purchases} = replies;
    if (deliveries.kind !== 'ok' || statements.kind !== 'ok' || invoices.kind !== 'ok' || purchases.kind !== 'ok') {
        return Object.values(replies).find(result => result.kind !== 'ok')!;
    }
    const statement = statements.data[0] ?? null;
    return {
        kind: 'ok',
        data: packMonth({
            month,
            pickups: deliveries.data,
            statement,
            invoices: invoices.data,
            purchases: purchases.data,
        }),
    };
}

/** Fetches a month or a year through its own routes. It is saved whole or not at all. */
export function* fetchPeriod(key: string): Saga<Result<unknown>> {
    const ticket = yield* takeTicket();
    const syncedAt = yield* correctedNow();
    const result = yield* isMonth(key)
        ? fetchMonth(key)
        : callServer({path: `/income/${key}`, expect: isIncomeStatement, patience: 'background'});
    if (result.kind === 'ok') {
        const held = (yield* getState()).records.parts[key];
        const unchanged = held && JSON.stringify(held.data) === JSON.stringify(result.data);
        yield* put(
            partsReceived({
                ticket,
                parts: {[key]: unchanged ? {...held, syncedAt} : {data: result.data, hash: '', syncedAt}},
            }),
        );
    }
    return result;
}

/** Puts what the server has just confirmed, such as a new customer, into a part that the phone holds. */
export function* amendPart<T>(key: string, change: (data: T) => T): Saga {
    const ticket = yield* takeTicket();
    const held = (yield* getState()).records.parts[key];
    if (held) {
        yield* put(partsReceived({ticket, parts: {[key]: {...held, data: change(held.data as T), hash: ''}}}));
    }
}
