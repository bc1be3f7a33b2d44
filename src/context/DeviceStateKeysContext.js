// The device state keys that one screen has used. Its error boundary holds them, so that it
// can find the screen's saved typing after a crash.
import {createContext} from 'react';

export const DeviceStateKeysContext = createContext(new Set());
