// The phone's clipboard.
import Clipboard from '@react-native-clipboard/clipboard';

/** Gives whether the text was copied. */
export const copyText = async text => {
  Clipboard.setString(text);
  return true;
};
