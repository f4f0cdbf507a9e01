import {delay, put} from 'typed-redux-saga';
import type {Invoice} from '../../../../domain/entities';
import type {PackedMonth} from '../../../../domain/sync';
import {isInvoice} from '../../factories/invoice';
import {getServices, getState, until, type Saga} from '../effects';
import {persistently} from '../link/retry';
import {amendPart} from '../records/periods';
import {selectMonth} from '../records/selectors';
import {syncRequested} from '../records/slice';
import {callServer} from '../session/renewal';
import {selectMayRead} from '../session/selectors';
import type {pendingInvoiceViewed} from './slice';

/** A fiscal system answers in seconds, and a clerk in hours. */
const POLL_SLOWDOWN = 1.2;

/** Puts the invoice in its month, where Invoices and the status screen read it. */
export function* fileInvoice(invoice: Invoice): Saga {
    if (!selectMonth(yield* getState(), invoice.month)) {
        yield* put(syncRequested());
        return;
    }
    yield* amendPart<PackedMonth>(invoice.month, month => ({
        ...month,
        invoices: month.invoices.some(({id}) => id === invoice.id)
            ? month.invoices.map(other => (other.id === invoice.id ? invoice : other))
            : [...month.invoices, invoice],
    }));
}

/** Goes on after the screen is left, so that the lists show the verdict too. */
export function* awaitVerdict({payload: id}: ReturnType<typeof pendingInvoiceViewed>): Saga {
    const {timing} = yield* getServices();
    const request = {path: `/invoices/${id}`, expect: isInvoice, patience: 'background'} as const;
    for (let wait = timing.poll; ; wait = Math.min(timing.longestRetry, wait * POLL_SLOWDOWN)) {
        yield* delay(wait);
        yield* until(state => state.link.foreground && selectMayRead(state));
        const result = yield* persistently(() => callServer(request));
        if (result.kind !== 'ok') {
            return;
        }
        if (result.data.status !== 'pending') {
            return yield* fileInvoice(result.data);
        }
    }
}
