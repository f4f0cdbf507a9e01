import {nanoid} from '@reduxjs/toolkit';
import {put, take} from 'typed-redux-saga';
import type {Invoice, InvoiceDraft} from '../../../../domain/entities';
import {checkDraft} from '../../../../domain/issuance';
import {isInvoice} from '../../factories/invoice';
import {orNull, shape} from '../../factories/shapes';
import type {Shelf} from '../../services/storage';
import {getState, until, type Saga} from '../effects';
import {persistently} from '../link/retry';
import {correctedNow} from '../link/saga';
import {partsReceived, syncRequested} from '../records/slice';
import {callServer} from '../session/renewal';
import {selectMayRead} from '../session/selectors';
import {issuanceProblemOf} from './problems';
import {saveUnsent} from './persistence';
import {selectUnansweredDraft} from './selectors';
import {draftFrozen, draftNotSent, draftSent, taskEnded} from './slice';
import {fileInvoice} from './status';

const isSettlement = shape<{invoice: Invoice | null}>({invoice: orNull(isInvoice)});

function* becomeInvoice(id: string, invoice: Invoice): Saga {
    yield* fileInvoice(invoice);
    yield* put(draftSent({id, invoice}));
}

/** One try for one tap. Without a clear answer the draft stays frozen, for `settleLostSends`. */
export function* sendDraft(shelf: Shelf, id: string): Saga {
    const {issuance, link} = yield* getState();
    const draft = issuance.drafts[id];
    if (!draft || draft.sendId || checkDraft(draft).problem) {
        return;
    }
    if (!link.connected) {
        // Trying anyway would freeze the draft until there is signal.
        yield* put(draftNotSent({id, problem: 'offline'}));
        return;
    }
    const createdAt = new Date(yield* correctedNow()).toISOString();
    const body: InvoiceDraft = {...checkDraft(draft).content, id: nanoid(), createdAt};
    yield* put(draftFrozen({id, sendId: body.id}));
    // If a restart could forget this send, the producer could make the same invoice twice.
    if (!(yield* saveUnsent(shelf))) {
        yield* put(draftNotSent({id, problem: 'phoneFull'}));
        return;
    }
    const result = yield* callServer({method: 'POST', path: '/invoice-drafts/send', body, expect: isInvoice});
    if (result.kind === 'ok') {
        yield* becomeInvoice(id, result.data);
    } else if (result.kind === 'refused') {
        yield* put(draftNotSent({id, problem: issuanceProblemOf(result)}));
        yield* put(syncRequested());
    } else {
        yield* put(taskEnded(id));
    }
}

/** Asks what became of each frozen draft. It only asks: nothing is sent without a tap. */
export function* settleLostSends(): Saga {
    while (true) {
        yield* until(state => selectMayRead(state) && selectUnansweredDraft(state) !== undefined);
        const {id, sendId} = selectUnansweredDraft(yield* getState())!;
        const path = `/invoice-drafts/${sendId}/settle`;
        const result = yield* persistently(() => callServer({method: 'POST', path, expect: isSettlement}));
        if (result.kind !== 'ok') {
            // The sign-in was refused. A refresh that gets through shows that it is good again.
            yield* take(partsReceived.match);
        } else if (result.data.invoice) {
            yield* becomeInvoice(id, result.data.invoice);
        } else {
            yield* put(draftNotSent({id, problem: 'neverArrived'}));
        }
    }
}
