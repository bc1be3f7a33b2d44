import {useCallback} from 'react';
import {describeSaveFailure} from '~hooks/records/useEdits';
import {useLatestIndex} from '~hooks/records/useRecordIndex';
import {todayIn} from '~hooks/records/useToday';
import {useWorkspace} from '~hooks/records/useWorkspace';

/**
 * Freezes and numbers a draft; a second call takes no second number. Gives
 * `{problem}`, or `{id, number, link}`: `link` is null until the server has the
 * send, and `id` is a new revision's if another phone sent the draft first.
 */
export const useSend = () => {
  const workspace = useWorkspace();
  const latestIndex = useLatestIndex();
  return useCallback(
    (type, id) =>
      workspace()
        .send(type, id, todayIn(latestIndex()))
        .catch(error => ({problem: describeSaveFailure(error)})),
    [workspace, latestIndex],
  );
};
