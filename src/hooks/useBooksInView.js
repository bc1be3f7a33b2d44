// The books for a screen that reads all of them. While another screen covers
// it they stand still, so typing there never pays for a long list here. Being
// covered redraws nothing, so it does not hold up the screen that is opening.
import {useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';

export const useBooksInView = () => {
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
      seen.current = store.getState().workspace.books;
    }
    return seen.current;
  });
};
