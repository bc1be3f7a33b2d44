// Opens the share sheet with a message, and returns the result of `share`.
import {share} from '~native/share';
import {notify} from './notify';

export const shareText = async (message, subject) => {
  const outcome = await share({message, subject}).catch(() => {
    notify('That could not be shared. Try again.', {tone: 'error'});
    return {shared: false};
  });
  const {shared, byHand} = outcome;
  if (byHand) {
    notify(
      shared
        ? 'Copied. Paste it into a message.'
        : 'This browser could not share or copy that.',
      {tone: shared ? 'success' : 'error'},
    );
  }
  return outcome;
};
