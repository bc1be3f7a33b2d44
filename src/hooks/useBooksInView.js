// The books for a screen that reads all of them. While another screen covers
// it they stand still, so typing there never pays for a long list here.
import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import {useBooks} from './useBooks';

export const useBooksInView = () => {
  const isInView = useIsFocused();
  const seen = useRef(null);
  seen.current = useBooks(books =>
    isInView ? books : (seen.current ?? books),
  );
  return seen.current;
};
