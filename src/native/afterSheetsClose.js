// iOS shows a system sheet on top of the front view controller. If that is one of our own
// sheets, closed by the same tap, the system's goes with it and never answers.
import {Platform} from 'react-native';

const CLOSING_MS = 200;

export const afterSheetsClose = async () => {
  if (Platform.OS === 'ios') {
    await new Promise(resolve => setTimeout(resolve, CLOSING_MS));
  }
};
