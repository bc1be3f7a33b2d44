// This device's preferences, whoever is signed in.
import {createSlice} from '@reduxjs/toolkit';
import {defaultServerUrl} from '~native/serverAddress';
import {readFromDevice, saveOnDevice} from '~services/deviceMemory';

const slice = createSlice({
  name: 'preferences',
  initialState: {theme: 'system', lengthUnit: 'm', serverUrl: defaultServerUrl},
  reducers: {preferred: (state, {payload}) => ({...state, ...payload})},
});

export const preferences = slice.reducer;

export const loadPreferences = () => async dispatch =>
  dispatch(slice.actions.preferred(await readFromDevice('preferences')));

// Store only the preferences that were changed, so that the others follow a new
// release's defaults.
export const savePreferences = (name, value) => async dispatch => {
  dispatch(slice.actions.preferred({[name]: value}));
  await saveOnDevice('preferences', {
    ...(await readFromDevice('preferences')),
    [name]: value,
  });
};
