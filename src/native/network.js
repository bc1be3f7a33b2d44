// Whether the phone has a connection. Only a request can tell whether the server is there.
import NetInfo from '@react-native-community/netinfo';

// Left alone, iOS polls one of Google's hosts.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Calls `listener(isConnected)` now and on each change. Gives a function that stops it. */
export const onConnectionChange = listener =>
  NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
