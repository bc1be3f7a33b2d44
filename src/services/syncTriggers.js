// Triggers a sync on reconnecting, on returning to the app, and every 20 s while it is
// open, since a customer may have answered a quote.
import {AppState} from 'react-native';
import {onConnectionChange} from '~native/network';

const POLL_EVERY_MS = 20000;

export const watchSyncTriggers = ({onTrigger, onConnection}) => {
  const whileActive = () =>
    AppState.currentState !== 'background' && onTrigger();
  const stopListening = onConnectionChange(onConnection);
  const returning = AppState.addEventListener('change', onTrigger);
  const timer = setInterval(whileActive, POLL_EVERY_MS);
  return () => {
    stopListening();
    returning?.remove();
    clearInterval(timer);
  };
};
