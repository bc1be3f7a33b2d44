// The open account's books and the state of their sync, as the workspace
// publishes them.
import {createSlice} from '@reduxjs/toolkit';
import {EMPTY_BOOKS} from '~core';

const initialState = {
  books: EMPTY_BOOKS,
  isWhole: false,
  isOpening: false,
  activity: 'idle',
  received: 0,
  waiting: 0,
  refusals: [],
  uploads: {},
};

const slice = createSlice({
  name: 'workspace',
  initialState,
  reducers: {
    published: (_, {payload}) => payload,
    emptied: () => initialState,
  },
});

export const {published, emptied} = slice.actions;
export const workspace = slice.reducer;
