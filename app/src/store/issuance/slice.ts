import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Catalog} from '../../../../domain/api';
import type {CustomerFields, Invoice, Month, ProductFields} from '../../../../domain/entities';
import type {Draft, TypedFields, Unsent} from '../../factories/unsent';
import type {IssuanceProblem} from './problems';

/** Names a customer or a product. */
export interface RecordRef {
    kind: keyof Catalog;
    id: string;
}

export interface InvoiceRef {
    month: Month;
    invoiceId: string;
}

/** A request under way, or why the last one failed. */
export type Task = 'working' | IssuanceProblem;

interface IssuanceState extends Unsent {
    /** By a draft's id, or a record's `keyOf`. */
    tasks: Record<string, Task>;
    /** What became of each draft that was sent since the app started. */
    sent: Record<string, InvoiceRef>;
    /** The phone is full, so what was typed would not outlive a restart. */
    unsaved: boolean;
}

export function keyOf({kind, id}: RecordRef): string {
    return `${kind}/${id}`;
}

const initialState: IssuanceState = {drafts: {}, forms: {}, tasks: {}, sent: {}, unsaved: false};

function dismissProblem(state: IssuanceState, key: string): void {
    if (state.tasks[key] !== 'working') {
        delete state.tasks[key];
    }
}

export const issuanceSlice = createSlice({
    name: 'issuance',
    initialState,
    reducers: {
        unsentRestored(state, {payload}: PayloadAction<Unsent>) {
            state.drafts = {...payload.drafts, ...state.drafts};
            state.forms = {...payload.forms, ...state.forms};
        },
        unsentSaved(state, {payload: succeeded}: PayloadAction<boolean>) {
            state.unsaved = !succeeded;
        },
        formEdited(state, {payload: {key, typed}}: PayloadAction<{key: string; typed: TypedFields}>) {
            state.forms[key] = {...state.forms[key], ...typed};
        },
        formDropped(state, {payload: key}: PayloadAction<string>) {
            delete state.forms[key];
        },
        draftEdited(state, {payload: draft}: PayloadAction<Draft>) {
            if (state.drafts[draft.id]?.sendId || state.sent[draft.id]) {
                return;
            }
            state.drafts[draft.id] = draft;
            dismissProblem(state, draft.id);
            if (draft.customerId === null && draft.lines.length === 0) {
                delete state.drafts[draft.id];
            }
        },
        correctionStarted(state, {payload: draft}: PayloadAction<Draft>) {
            if (!state.sent[draft.id]) {
                state.drafts[draft.id] ??= draft;
            }
        },
        draftDiscarded(state, {payload: id}: PayloadAction<string>) {
            if (!state.drafts[id]?.sendId) {
                delete state.drafts[id];
            }
        },
        draftFrozen(state, {payload: {id, sendId}}: PayloadAction<{id: string; sendId: string}>) {
            state.drafts[id]!.sendId = sendId;
            state.tasks[id] = 'working';
        },
        draftNotSent(state, {payload: {id, problem}}: PayloadAction<{id: string; problem: IssuanceProblem}>) {
            state.drafts[id]!.sendId = null;
            state.tasks[id] = problem;
        },
        draftSent(state, {payload: {id, invoice}}: PayloadAction<{id: string; invoice: Invoice}>) {
            state.sent[id] = {month: invoice.month, invoiceId: invoice.id};
            delete state.drafts[id];
            delete state.tasks[id];
        },
        taskStarted(state, {payload: key}: PayloadAction<string>) {
            state.tasks[key] = 'working';
        },
        taskFailed(state, {payload: {key, problem}}: PayloadAction<{key: string; problem: IssuanceProblem}>) {
            state.tasks[key] = problem;
        },
        taskEnded(state, {payload: key}: PayloadAction<string>) {
            delete state.tasks[key];
        },
        problemDismissed: (state, {payload: key}: PayloadAction<string>) => dismissProblem(state, key),
    },
});

export const {
    unsentRestored,
    unsentSaved,
    formEdited,
    formDropped,
    draftEdited,
    correctionStarted,
    draftDiscarded,
    draftFrozen,
    draftNotSent,
    draftSent,
    taskStarted,
    taskFailed,
    taskEnded,
    problemDismissed,
} = issuanceSlice.actions;

/** Saves the record with these fields, or deletes it if they are null. */
export const recordSubmitted = createAction<RecordRef & {fields: CustomerFields | ProductFields | null}>(
    'issuance/recordSubmitted',
);
export const sendRequested = createAction<string>('issuance/sendRequested');
export const pendingInvoiceViewed = createAction<string>('issuance/pendingInvoiceViewed');
