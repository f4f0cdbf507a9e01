import {createSlice} from '@reduxjs/toolkit';

export const privacySlice = createSlice({name: 'privacy', initialState: {}, reducers: {}});
