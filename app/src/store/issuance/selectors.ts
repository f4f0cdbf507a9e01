import {addMonths} from '../../../../domain/calendar';
import type {Invoice} from '../../../../domain/entities';
import type {Draft} from '../../factories/unsent';
import {selectAccount, selectCatalog, selectCurrentMonth, selectMonth} from '../records/selectors';
import type {RootState} from '../reducer';
import {keyOf, type InvoiceRef, type RecordRef} from './slice';

export function selectDraftCount(state: RootState): number {
    return Object.keys(state.issuance.drafts).length;
}

export function selectMayIssue(state: RootState): boolean {
    return selectAccount(state)?.fiscalModule === true;
}

/** A draft that was sent and got no answer. */
export function selectUnansweredDraft({issuance: {drafts, tasks}}: RootState): Draft | undefined {
    return Object.values(drafts).find(draft => draft.sendId && tasks[draft.id] !== 'working');
}

export function selectInvoice(state: RootState, {month, invoiceId}: InvoiceRef): Invoice | undefined {
    return selectMonth(state, month)?.invoices.find(invoice => invoice.id === invoiceId);
}

/** Of this month and the last, newest first. */
export function selectRecentlyIssued(state: RootState): Invoice[] {
    return [-1, 0]
        .flatMap(offset => selectMonth(state, addMonths(selectCurrentMonth(state), offset))?.invoices ?? [])
        .filter(invoice => invoice.direction === 'issued')
        .reverse();
}

/** The id of a new customer or product that was left half typed. */
export function selectUnfinishedId(state: RootState, kind: RecordRef['kind']): string | undefined {
    const prefix = keyOf({kind, id: ''});
    return Object.keys(state.issuance.forms)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length))
        .find(id => !selectCatalog(state)?.[kind].some(record => record.id === id));
}
