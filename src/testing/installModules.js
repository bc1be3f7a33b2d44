// Puts stand-ins where the native modules would be. Every library's JavaScript runs as it does on a phone.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {
  AppState,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
  View,
} from 'react-native';
import {device} from './device';
import {Networking, RNCNetInfo} from './modules/network';
import * as pictures from './modules/pictures';
import * as sharing from './modules/sharing';
import * as storage from './modules/storage';
import * as system from './modules/system';

jest.mock('expo', () => require('./modules/expo'));
jest.mock('expo-modules-core', () => require('./modules/expo'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

Object.assign(NativeModules, pictures, sharing, storage, system, {
  Networking,
  RNCNetInfo,
});
NativeModules.BlobModule.addNetworkingHandler = () => {};
NativeModules.PlatformConstants.getConstants = () => ({
  Version: 36,
  osVersion: '18.0',
  isTesting: true,
  reactNativeVersion: {major: 0, minor: 86, patch: 3},
});
// A mounted view has a tag on a phone, and view-shot refuses one that has none.
View.prototype._nativeTag = 1;
AppState.currentState = 'active';
Linking.getInitialURL = async () => device.startingLink;
Linking.addEventListener = (event, listener) =>
  DeviceEventEmitter.addListener(event, listener);

global.XMLHttpRequest =
  require('react-native/Libraries/Network/XMLHttpRequest').default;
global.FormData = require('react-native/Libraries/Network/FormData').default;
// axios tells React Native from a browser by this.
global.navigator = {product: 'ReactNative'};

// Node has these and Hermes does not, so leaving them would hide a crash.
['PluralRules', 'RelativeTimeFormat', 'ListFormat'].forEach(
  name => delete Intl[name],
);
delete Array.prototype.toSorted;
delete Object.groupBy;
if (Platform.OS === 'ios') {
  delete Intl.NumberFormat.prototype.formatToParts;
}
