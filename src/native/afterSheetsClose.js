// iOS shows a system sheet on top of the front view controller. If that is one of our own
// sheets, closed by the same tap, the system's goes with it and never answers.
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
 * The share sheet can answer as it starts to slide away. A sheet of ours that closed beneath it
 * then would dismiss only the share sheet, and stay, unseen, taking every touch.
 */
export const afterShareSheetCloses = () => waitOnIos(SLIDING_AWAY_MS);
