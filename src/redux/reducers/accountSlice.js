// Who is signed in. It changes here and nowhere else.
import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'account',
  initialState: {isStarting: true, current: null, reason: null},
  reducers: {
    opening: () => ({isStarting: true, current: null, reason: null}),
    entered: (_, {payload: current}) => ({
      isStarting: false,
      current,
      reason: null,
    }),
    /** `reason` tells the user why they did not choose to be here. */
    left: (_, {payload: reason = null}) => ({
      isStarting: false,
      current: null,
      reason,
    }),
  },
});

export const {opening, entered, left} = slice.actions;
export const account = slice.reducer;
