import { createSlice } from '@reduxjs/toolkit';

export const routinesSlice = createSlice({ name: 'routines', initialState: {}, reducers: {} });
