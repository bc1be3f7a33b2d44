// Android's back button asks the top modal to close. These let a browser's do the same.
import {useEffect, useRef} from 'react';
import {Modal} from 'react-native-web';
import {takeBack} from './browserBack';

const closers = [];

/** Asks the top modal to close. Returns whether there was one. */
export const closeTopModal = () => {
  const top = closers.at(-1);
  top?.current();
  return Boolean(top);
};

export const ClosableModal = props => {
  const closer = useRef(null);
  closer.current = props.onRequestClose;
  useEffect(() => {
    closers.push(closer);
    const giveBack = takeBack(closeTopModal);
    return () => {
      giveBack();
      closers.splice(closers.indexOf(closer), 1);
    };
  }, []);
  return <Modal {...props} />;
};
