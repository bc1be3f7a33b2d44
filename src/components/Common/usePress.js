// Ignores presses while an async `onPress` is running, so that a double tap cannot
// save or send twice.
import {useRef, useState} from 'react';

export const usePress = onPress => {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  const press = async () => {
    if (isRunning.current) {
      return;
    }
    const work = onPress();
    if (work?.then) {
      isRunning.current = true;
      setBusy(true);
      try {
        await work;
      } finally {
        isRunning.current = false;
        setBusy(false);
      }
    }
  };
  return [press, isBusy];
};
