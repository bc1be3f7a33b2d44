// Values that one account keeps on this device alone, such as its last choices.
import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'deviceState',
  initialState: {},
  reducers: {
    deviceStateLoaded: (_, {payload}) => payload,
    deviceStateSet: (state, {payload: {key, value}}) => {
      state[key] = value;
    },
  },
});

export const {deviceStateLoaded, deviceStateSet} = slice.actions;
export const deviceState = slice.reducer;
