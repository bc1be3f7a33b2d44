import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {savePreferences} from '~redux/reducers/preferencesSlice';

/** `theme` (system, light or dark), `lengthUnit` (m or mm) and `serverUrl`. */
export const usePreferences = () => {
  const dispatch = useDispatch();
  const preferences = useSelector(state => state.preferences);
  const setPreference = useCallback(
    (name, value) => dispatch(savePreferences(name, value)),
    [dispatch],
  );
  return {...preferences, setPreference};
};
