// A browser reports a row's size on a timer, to the handler that the row had before the wait.
// If a search has shortened the list since, that handler names a row that is gone, and FlashList
// throws. So report to the row's current handler.
import {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';

export const ListCell = ({onLayout, index, ...rest}) => {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
  }, [onLayout]);
  return <View {...rest} onLayout={event => latest.current(event)} />;
};
