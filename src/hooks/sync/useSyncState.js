import {shallowEqual, useSelector} from 'react-redux';
import {useWorkspace} from '~hooks/records/useWorkspace';
import {STOP_CAUSES} from '~services/faults/causeOf';

/** Why the last round of sync failed, as one of `STOP_CAUSES`. Null once one goes through. */
export const useSyncStop = () =>
  useSelector(state => state.workspace.stoppedBy);

const summaryOf = ({
  workspace: {activity, progress, waiting, uploads, isOpening},
}) => {
  const unsent = waiting + Object.keys(uploads).length;
  const isBusy = activity === 'syncing' || waiting > 0;
  const isStopped = STOP_CAUSES.includes(activity);
  const state = isStopped ? activity : isBusy ? 'syncing' : 'saved';
  const failed = Object.values(uploads).filter(
    upload => upload.state === 'failed',
  ).length;
  const photoShare = Object.values(uploads).find(
    upload => upload.state === 'pending' && upload.share > 0,
  )?.share;
  return {
    state: isOpening && !isStopped ? 'opening' : state,
    isStopped,
    unsent,
    failed,
    progress,
    photoShare,
  };
};

/** Whether past jobs are still being read from the device, just after a start. */
export const useIsOpening = () =>
  useSelector(state => state.workspace.isOpening);

/**
 * `state` is 'opening', 'saved' or 'syncing', or one of `STOP_CAUSES` when `isStopped`.
 * `progress` is `{step, done, total}` during a long sync. `photoShare` is the fraction
 * uploaded of a picture that is being sent in pieces.
 */
export const useSyncState = () => {
  const workspace = useWorkspace();
  const summary = useSelector(summaryOf, shallowEqual);
  return {...summary, syncNow: () => workspace()?.sync()};
};
