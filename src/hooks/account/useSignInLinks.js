// Signs in when a mailed link opens the app.
import {useEffect, useRef} from 'react';
import {parseSignInLink} from '~core/records';
import {onIncomingLink} from '~native/incomingLinks';
import {notify} from '~utils/notify';
import {useAccount} from './useAccount';

export const useSignInLinks = () => {
  const {phase, signInByLink} = useAccount();
  const tried = useRef(new Set());
  // Wait until the stored account is open, so that the request carries its token.
  const isListening = phase !== 'starting';
  useEffect(() => {
    const follow = async url => {
      const {value: token} = parseSignInLink(url);
      if (token && !tried.current.has(token)) {
        tried.current.add(token);
        const {problem} = await signInByLink(token);
        if (problem) {
          notify(problem, {tone: 'error'});
        }
      }
    };
    return isListening ? onIncomingLink(follow) : undefined;
  }, [isListening, signInByLink]);
};
