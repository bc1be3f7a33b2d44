// Values that one account keeps on this device alone, such as its last choices.
import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'kept',
  initialState: {},
  reducers: {
    keptLoaded: (_, {payload}) => payload,
    keptSet: (state, {payload: {key, value}}) => {
      state[key] = value;
    },
  },
});

export const {keptLoaded, keptSet} = slice.actions;
export const kept = slice.reducer;
