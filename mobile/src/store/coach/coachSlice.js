import { createSlice } from '@reduxjs/toolkit';

export const coachSlice = createSlice({ name: 'coach', initialState: {}, reducers: {} });
