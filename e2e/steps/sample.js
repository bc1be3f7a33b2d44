// Ways round the sample business.
import {goToTab} from './account.js';

/** From any screen to Job Detail. */
export const openSampleJob = async (phone, title) => {
  await goToTab(phone, 'Jobs');
  await phone.tap(new RegExp(`^${title}`));
  await phone.control('Job options').waitFor();
};
