import { createSlice } from '@reduxjs/toolkit';

export const coursesSlice = createSlice({ name: 'courses', initialState: {}, reducers: {} });
