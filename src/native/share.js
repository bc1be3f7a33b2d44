// The phone's share sheet. `shared` means only that an app was chosen, and not that the
// message arrived.
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {afterShareSheetCloses, afterSheetsClose} from './afterSheetsClose';
import {copyText} from './clipboard';

/**
 * Returns `{shared, isUnsure}`. On Android the result comes from the chosen app, and many,
 * including Gmail, report "cancelled" even after sending. `isUnsure` means that the user
 * should be asked.
 */
export const share = async ({file, message, subject}) => {
  // WhatsApp can drop the message that comes with a file, so copy it too, ready to paste.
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
