// The phone's share sheet. `shared` means that an app was chosen, never that anything arrived.
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {afterShareSheetCloses, afterSheetsClose} from './afterSheetsClose';
import {copyText} from './clipboard';

/**
 * Gives `{shared, isUnsure}`. On Android the library hears only what the chosen app answers, and
 * many, Gmail among them, answer "cancelled" after sending. Only the user can then say.
 */
export const share = async ({file, message, subject}) => {
  // WhatsApp can drop the message that comes with a file, so it is ready to paste.
  if (message) {
    await copyText(message);
  }
  await afterSheetsClose();
  const {success} = await Share.open({
    ...(file && {url: file.uri, type: file.mimeType}),
    ...(message && {message}),
    ...(subject && {subject}),
    failOnCancel: false,
  }).finally(afterShareSheetCloses);
  return {shared: success, isUnsure: !success && Platform.OS === 'android'};
};
