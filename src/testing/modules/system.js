// The smaller native modules: location, the calendar dialog, the build's settings and the splash.
import {device} from '../device';

export const ExpoLocation = {
  requestForegroundPermissionsAsync: async () => ({
    granted: device.allowed.location,
    canAskAgain: true,
  }),
  getCurrentPositionAsync: async () => {
    if (!device.allowed.location || !device.position) {
      throw new Error('Current location is unavailable');
    }
    return {coords: device.position};
  },
};

export const RNCDatePicker = {
  open: async () =>
    device.day
      ? {
          action: 'dateSetAction',
          timestamp: device.day.getTime(),
          utcOffset: -device.day.getTimezoneOffset(),
        }
      : {action: 'dismissedAction'},
  dismiss: async () => {},
};

// The library loads these with the date dialog, though the app opens none of them.
export const RNCTimePicker = {};
export const RNCMaterialDatePicker = {};
export const RNCMaterialTimePicker = {};

export const RNCWebViewModule = {};

export const RNCConfigModule = {
  getConfig: () => ({config: {SERVER_URL: process.env.TEST_SERVER_URL}}),
};

export const RNBootSplash = {
  getConstants: () => ({darkModeEnabled: false}),
  hide: async () => {},
};
