import { createSlice } from '@reduxjs/toolkit';

export const appLockSlice = createSlice({ name: 'appLock', initialState: {}, reducers: {} });

export const selectIsLocked = () => false;
export const selectIsAppCovered = () => false;
