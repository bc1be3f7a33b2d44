import {useEffect, useEffectEvent} from 'react';

/** Shows the browser's "Leave site?" prompt on reload or close, while `hasTyping()` is true. */
export const useAskBeforeLeavingApp = hasTyping => {
  const ask = useEffectEvent(event => hasTyping() && event.preventDefault());
  useEffect(() => {
    const listener = event => ask(event);
    window.addEventListener('beforeunload', listener);
    return () => window.removeEventListener('beforeunload', listener);
  }, []);
};
