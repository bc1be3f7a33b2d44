// Holds a list still while another screen covers it. A browser gives a covered
// screen's rows no height, and FlashList would draw every one to fill the view.
import {useIsFocused} from '@react-navigation/native';
import {Freeze} from 'react-freeze';

export const WhileShown = ({children}) => (
  <Freeze freeze={!useIsFocused()}>{children}</Freeze>
);
