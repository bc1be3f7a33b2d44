// Tells the user what a round of sync did to their work.
import {notify} from '~utils/notify';

export const notifyOfSync = ({answers, refused, revised}) => {
  for (const {renumbered, claimed, number} of answers.values()) {
    if (renumbered) {
      notify(`${claimed} was already taken, so yours is now ${number}.`, {
        tone: 'warning',
      });
    }
  }
  if (revised.length > 0) {
    notify(
      `${revised[0].number} was sent from another phone. Your edits are kept as a draft revision.`,
      {tone: 'warning'},
    );
  }
  if (refused.length > 0) {
    const [{status, message}] = refused;
    notify(
      status === 403
        ? 'Not allowed. Your change has been put back.'
        : `A change was not accepted. ${message}`,
      {tone: 'error'},
    );
  }
};
