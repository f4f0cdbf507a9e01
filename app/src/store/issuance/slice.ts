import {createSlice} from '@reduxjs/toolkit';

export const issuanceSlice = createSlice({name: 'issuance', initialState: {}, reducers: {}});
