// Whether the phone has a connection. That does not mean that the server is reachable.
import NetInfo from '@react-native-community/netinfo';

// Otherwise, on iOS, NetInfo polls one of Google's hosts.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Calls `listener(isConnected)` now and on each change. Gives a function that stops it. */
export const onConnectionChange = listener =>
  NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
