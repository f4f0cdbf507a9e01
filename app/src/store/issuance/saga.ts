import {all, call, takeEvery, takeLatest} from 'typed-redux-saga';
import type {Shelf} from '../../services/storage';
import type {Saga} from '../effects';
import {keepUnsentSaved, restoreUnsent} from './persistence';
import {submitRecord} from './registrations';
import {sendDraft, settleLostSends} from './sending';
import {pendingInvoiceViewed, recordSubmitted, sendRequested} from './slice';
import {awaitVerdict} from './status';

export function* issuanceSaga(shelf: Shelf): Saga {
    yield* restoreUnsent(shelf);
    yield* all([
        takeEvery(recordSubmitted, submitRecord),
        takeEvery(sendRequested, ({payload: id}) => sendDraft(shelf, id)),
        takeLatest(pendingInvoiceViewed, awaitVerdict),
        call(keepUnsentSaved, shelf),
        call(settleLostSends),
    ]);
}
