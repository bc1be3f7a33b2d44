import {useCallback} from 'react';
import {useLatestBooks} from './useBooks';
import {describeSaveFailure} from './useEdits';
import {todayIn} from './useToday';
import {useWorkspace} from './useWorkspace';

/**
 * Freezes and numbers a draft; a second call takes no second number. Gives
 * `{problem}`, or `{id, number, link}`: `link` is null until the server has the
 * send, and `id` is a new revision's if another phone sent the draft first.
 */
export const useSend = () => {
  const workspace = useWorkspace();
  const latestBooks = useLatestBooks();
  return useCallback(
    (type, id) =>
      workspace()
        .send(type, id, todayIn(latestBooks()))
        .catch(error => ({problem: describeSaveFailure(error)})),
    [workspace, latestBooks],
  );
};
