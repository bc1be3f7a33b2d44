// Hands a message to the share sheet, and says whether it went anywhere.
import {share} from '~native/share';
import {notify} from './notify';

export const shareText = async (message, subject) => {
  const {shared, byHand} = await share({message, subject}).catch(() => {
    notify('That could not be shared. Try again.', {tone: 'error'});
    return {shared: false};
  });
  if (byHand) {
    notify(
      shared
        ? 'Copied. Paste it into a message.'
        : 'This browser could not share or copy that.',
      {tone: shared ? 'success' : 'error'},
    );
  }
  return shared;
};
