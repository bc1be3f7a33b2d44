import {useEffect, useEffectEvent} from 'react';

/** The browser's own question, on a reload or a closed tab, while `hasTyping()`. */
export const useAskBeforeLeavingApp = hasTyping => {
  const ask = useEffectEvent(event => hasTyping() && event.preventDefault());
  useEffect(() => {
    const listener = event => ask(event);
    window.addEventListener('beforeunload', listener);
    return () => window.removeEventListener('beforeunload', listener);
  }, []);
};
