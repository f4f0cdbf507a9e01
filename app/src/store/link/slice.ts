import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {wallTime} from '../../../../domain/calendar';
import type {IsoDate} from '../../../../domain/entities';
import {wipeStarted} from '../session/slice';
import {correctClock, type ClockReading} from './clock';

/** Why a connected phone is not getting fresh figures. */
export type Trouble = 'weakSignal' | 'serverTrouble' | 'signInPaused';

interface LinkState {
    connected: boolean;
    foreground: boolean;
    trouble: Trouble | null;
    clock: ClockReading | null;
    /** At the cooperative. */
    today: IsoDate;
}

const initialState: LinkState = {connected: true, foreground: true, trouble: null, clock: null, today: '1970-01-01'};

export const linkSlice = createSlice({
    name: 'link',
    initialState,
    reducers: {
        connectionChanged(state, {payload}: PayloadAction<boolean>) {
            state.connected = payload;
            state.trouble = null;
        },
        foregroundChanged(state, {payload}: PayloadAction<boolean>) {
            state.foreground = payload;
        },
        troubleSeen(state, {payload}: PayloadAction<Trouble>) {
            state.trouble = payload;
        },
        /** An answer outweighs the system's word that there is no connection. */
        serverAnswered(state) {
            state.connected = true;
            state.trouble = null;
        },
        clockRead(state, {payload}: PayloadAction<ClockReading>) {
            state.clock = payload;
        },
        ticked(state, {payload: phoneNow}: PayloadAction<number>) {
            state.today = wallTime(correctClock(state.clock, phoneNow)).date;
        },
    },
    extraReducers: builder => builder.addCase(wipeStarted, state => ({...state, trouble: null, clock: null})),
});

export const {connectionChanged, foregroundChanged, troubleSeen, serverAnswered, clockRead, ticked} = linkSlice.actions;
