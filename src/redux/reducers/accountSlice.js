// Who is signed in. It changes here and nowhere else.
import {createSlice} from '@reduxjs/toolkit';
import {causeOf} from '~services/faults/causeOf';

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
    /** `reason` is shown on the sign-in screen if the user was signed out automatically. */
    left: (_, {payload: reason = null}) => ({
      isStarting: false,
      current: null,
      reason,
    }),
    /**
     * Storage could not be read. `attempt` is `{account, isRemembered}`, if the
     * account was known by then.
     */
    failedToOpen: {
      prepare: (error, attempt) => ({
        payload: {cause: causeOf(error), message: error.message, ...attempt},
      }),
      reducer: (_, {payload: failure}) => ({
        isStarting: false,
        current: null,
        reason: null,
        failure,
      }),
    },
  },
});

export const {opening, entered, left, failedToOpen} = slice.actions;
export const account = slice.reducer;
