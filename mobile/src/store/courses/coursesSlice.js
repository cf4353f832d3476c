import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

const enrollmentAdapter = createEntityAdapter();

/** The stored enrollment records, by course id. Screens read courseSelectors.js instead. */
export const coursesSlice = createSlice({
  name: 'courses',
  initialState: enrollmentAdapter.getInitialState(),
  reducers: {
    enrollmentsLoaded: enrollmentAdapter.setAll,
    enrollmentChanged: enrollmentAdapter.setOne,
  },
  selectors: { selectEnrollments: (courses) => courses.entities },
});

export const { enrollmentsLoaded, enrollmentChanged } = coursesSlice.actions;
export const { selectEnrollments } = coursesSlice.selectors;
