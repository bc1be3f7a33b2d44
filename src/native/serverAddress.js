// The server that this build talks to: SERVER_URL in .env, read when the app is built.
import {Platform} from 'react-native';
import Config from 'react-native-config';

// Android's emulator reaches the machine that it runs on at 10.0.2.2.
const developersMachine = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

/** Empty in a release built with no setting, where the user types the address at sign-in. */
export const defaultServerUrl =
  Config.SERVER_URL || (__DEV__ ? `http://${developersMachine}:3000` : '');
