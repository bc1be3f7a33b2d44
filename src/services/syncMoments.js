// The moments when a sync is worth trying: on reconnecting, on returning to the
// app, and now and then while it is open, since a customer may have answered.
import {AppState} from 'react-native';
import {onConnectionChange} from '~native/network';

const NEWS_EVERY_MS = 20000;

export const watchForSyncMoments = ({onMoment, onConnection}) => {
  const whileActive = () =>
    AppState.currentState !== 'background' && onMoment();
  const stopListening = onConnectionChange(onConnection);
  const returning = AppState.addEventListener('change', onMoment);
  const timer = setInterval(whileActive, NEWS_EVERY_MS);
  return () => {
    stopListening();
    returning?.remove();
    clearInterval(timer);
  };
};
