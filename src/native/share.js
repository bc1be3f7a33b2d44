// The phone's share sheet. `shared` means that an app was chosen, never that anything arrived.
import Share from 'react-native-share';
import {afterShareSheetCloses, afterSheetsClose} from './afterSheetsClose';
import {copyText} from './clipboard';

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
  return {shared: success};
};
