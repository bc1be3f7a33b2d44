// iOS presents a system sheet from the front view controller. If that is one of our own
// sheets, and the same tap closed it, the system sheet is dismissed with it and never
// returns a result. So wait for ours to close.
import {Platform} from 'react-native';

const CLOSING_MS = 200;
const SLIDING_AWAY_MS = 600;

const waitOnIos = async ms => {
  if (Platform.OS === 'ios') {
    await new Promise(resolve => setTimeout(resolve, ms));
  }
};

export const afterSheetsClose = () => waitOnIos(CLOSING_MS);

/**
 * The share sheet can return its result while it is still sliding away. Closing our sheet beneath
 * it then would dismiss only the share sheet, and leave ours invisible but blocking every touch.
 */
export const afterShareSheetCloses = () => waitOnIos(SLIDING_AWAY_MS);
