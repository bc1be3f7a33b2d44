// The open account's books and the state of their sync, as the workspace
// publishes them.
import {createSlice} from '@reduxjs/toolkit';
import {EMPTY_BOOKS} from '~core';
import {STOP_CAUSES} from '~services/faults/causeOf';

const initialState = {
  books: EMPTY_BOOKS,
  isWhole: false,
  isOpening: false,
  activity: 'idle',
  stoppedBy: null,
  progress: null,
  waiting: 0,
  refusals: [],
  uploads: {},
};

// It stands during each new try, so that a notice about it does not come and go.
const stoppedBy = (before, {activity}) => {
  if (activity === 'syncing') {
    return before.stoppedBy;
  }
  return STOP_CAUSES.includes(activity) ? activity : null;
};

const slice = createSlice({
  name: 'workspace',
  initialState,
  reducers: {
    published: (before, {payload}) => ({
      ...payload,
      stoppedBy: stoppedBy(before, payload),
    }),
    emptied: () => initialState,
  },
});

export const {published, emptied} = slice.actions;
export const workspace = slice.reducer;
