import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SavedPart} from '../../factories/parts';

export type Parts = Record<string, SavedPart>;

interface RecordsState {
    restored: boolean;
    parts: Parts;
    /** Counts requests. Each part remembers the one it came from, so that an older reply cannot replace a newer. */
    lastTicket: number;
    tickets: Record<string, number>;
    /** The part whose pull to refresh is under way. */
    refreshing: string | null;
    /** The phone is full, so what is on screen may not be there after a restart. */
    unsaved: boolean;
}

const initialState: RecordsState = {
    restored: false,
    parts: {},
    lastTicket: 0,
    tickets: {},
    refreshing: null,
    unsaved: false,
};

export const recordsSlice = createSlice({
    name: 'records',
    initialState,
    reducers: {
        partsRestored(state, {payload}: PayloadAction<Parts>) {
            state.parts = payload;
            state.restored = true;
        },
        ticketTaken(state) {
            state.lastTicket++;
        },
        partsReceived(state, {payload: {ticket, parts}}: PayloadAction<{ticket: number; parts: Parts}>) {
            for (const [key, part] of Object.entries(parts)) {
                if (ticket > (state.tickets[key] ?? 0)) {
                    state.parts[key] = part;
                    state.tickets[key] = ticket;
                }
            }
        },
        saveEnded(state, {payload: allSaved}: PayloadAction<boolean>) {
            state.unsaved = !allSaved;
        },
        refreshRequested(state, {payload: key}: PayloadAction<string>) {
            state.refreshing = key;
        },
        refreshEnded(state) {
            state.refreshing = null;
        },
    },
});

export const {partsRestored, ticketTaken, partsReceived, saveEnded, refreshRequested, refreshEnded} =
    recordsSlice.actions;

export const syncRequested = createAction('records/syncRequested');
/** A screen is showing this part. One that the sync does not cover is fetched for it. */
export const partViewed = createAction<string>('records/partViewed');
