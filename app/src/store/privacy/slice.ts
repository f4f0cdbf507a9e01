import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DeletionRequest} from '../../../../domain/entities';
import type {Failure} from '../../services/api';
import {signInSubmitted, wipeStarted} from '../session/slice';

interface PrivacyState {
    busy: boolean;
    problem: Failure['kind'] | null;
    /** Outlives the wipe, in memory only, so that the sign-in screen can say why the phone is empty. */
    wipedFor: DeletionRequest['status'] | null;
}

const initialState: PrivacyState = {busy: false, problem: null, wipedFor: null};

export const privacySlice = createSlice({
    name: 'privacy',
    initialState,
    reducers: {
        deletionConfirmed: () => ({...initialState, busy: true}),
        deletionFailed: (_state, {payload: problem}: PayloadAction<Failure['kind']>) => ({...initialState, problem}),
        deletionLearnt: (_state, {payload: wipedFor}: PayloadAction<DeletionRequest['status']>) => ({
            ...initialState,
            wipedFor,
        }),
        deletionProblemDismissed: state => ({...state, problem: null}),
    },
    extraReducers: builder =>
        builder
            .addCase(wipeStarted, ({wipedFor}) => ({...initialState, wipedFor}))
            .addCase(signInSubmitted, () => initialState),
});

export const {deletionConfirmed, deletionFailed, deletionLearnt, deletionProblemDismissed} = privacySlice.actions;
