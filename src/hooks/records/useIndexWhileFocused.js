// The record index, for a screen that reads all of it. It is not updated while another
// screen is on top, so typing there never re-renders a long list here. Losing focus causes
// no re-render either, so the next screen opens sooner.
import {useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';

export const useIndexWhileFocused = () => {
  const store = useStore();
  const navigation = useNavigation();
  const seen = useRef(null);
  const watch = useCallback(
    look => {
      const stops = [
        store.subscribe(look),
        navigation.addListener('focus', look),
      ];
      return () => stops.forEach(stop => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(watch, () => {
    if (!seen.current || navigation.isFocused()) {
      seen.current = store.getState().workspace.recordIndex;
    }
    return seen.current;
  });
};
