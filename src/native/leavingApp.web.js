import {useEffect} from 'react';

/** The browser's own question, on a reload or a Back out of the app, while `hasTyping()`. */
export const useAskBeforeLeavingApp = hasTyping =>
  useEffect(() => {
    const ask = event => hasTyping() && event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasTyping]);
