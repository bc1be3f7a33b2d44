// The open account's record index and sync status, as services/workspace.js publishes them.
import {createSlice} from '@reduxjs/toolkit';
import {EMPTY_RECORD_INDEX} from '~core/records';
import {STOP_CAUSES} from '~services/faults/causeOf';

const initialState = {
  recordIndex: EMPTY_RECORD_INDEX,
  isWhole: false,
  isOpening: false,
  activity: 'idle',
  stoppedBy: null,
  progress: null,
  waiting: 0,
  refusals: [],
  uploads: {},
};

// Keep the last cause during a retry, so that its notice does not flicker.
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
