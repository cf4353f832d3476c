import { createSlice } from '@reduxjs/toolkit';

export const moodsSlice = createSlice({ name: 'moods', initialState: {}, reducers: {} });
