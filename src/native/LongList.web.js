// FlashList, kept from two things that only a browser does to it.
import {useIsFocused} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useRef} from 'react';
import {Freeze} from 'react-freeze';
import {View} from 'react-native';

// A row's size is reported a moment late, when its cell may hold another row
// and its own index be gone. So the report goes to the cell's latest listener.
const Cell = ({onLayout, index, ...rest}) => {
  const latest = useRef(null);
  latest.current = onLayout;
  return <View onLayout={event => latest.current(event)} {...rest} />;
};

// A covered screen's rows have no height, and it would draw every one to fill the view.
export const LongList = props => (
  <Freeze freeze={!useIsFocused()}>
    <FlashList CellRendererComponent={Cell} {...props} />
  </Freeze>
);
