// Links that open the app, whether they start it or find it running.
import {Linking} from 'react-native';

/** Calls `listener(url)` for each. Gives a function that stops it. */
export const onIncomingLink = listener => {
  Linking.getInitialURL().then(url => url && listener(url));
  const subscription = Linking.addEventListener('url', ({url}) =>
    listener(url),
  );
  return () => subscription.remove();
};
