import {configureStore} from '@reduxjs/toolkit';
import {createSerialQueue} from '~services/sync/serialQueue';
import {account} from '../reducers/accountSlice';
import {deviceState} from '../reducers/deviceStateSlice';
import {preferences} from '../reducers/preferencesSlice';
import {workspace} from '../reducers/workspaceSlice';

/** Thunks get `open`, whose `workspace` is the signed-in account's services. */
export const createAppStore = () =>
  configureStore({
    reducer: {account, deviceState, preferences, workspace},
    middleware: standard =>
      standard({
        thunk: {extraArgument: {workspace: null, inTurn: createSerialQueue()}},
        // Both checks would visit every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    // A tap must show in the same frame, not in a later batch.
    enhancers: standard => standard({autoBatch: false}),
    devTools: false,
  });
