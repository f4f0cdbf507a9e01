import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DocumentRef} from '../../services/types';

export type {DocumentRef};

export type DownloadProblem = 'offline' | 'unreachable' | 'serverTrouble' | 'refused' | 'noSpace' | 'cannotShare';

/** One document at a time. */
export type Download =
    | {path: string; stage: 'fetching'; percent: number}
    | {path: string; stage: 'failed'; problem: DownloadProblem; savedCopy: boolean};

const initialState: {download: Download | null} = {download: null};

export const documentsSlice = createSlice({
    name: 'documents',
    initialState,
    reducers: {
        downloadChanged(state, {payload}: PayloadAction<Download>) {
            state.download = payload;
        },
        /** Cancels a download, or puts away its failure. */
        downloadDismissed: () => initialState,
        shareSheetOpened: () => initialState,
    },
});

export const {downloadChanged, downloadDismissed, shareSheetOpened} = documentsSlice.actions;

export const documentRequested = createAction<DocumentRef & {savedCopy?: boolean}>('documents/requested');
