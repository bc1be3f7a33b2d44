// Warns when unsynced work is in a browser that has not granted persistent storage.
import {useEffect, useState} from 'react';
import {Notice} from '~components/Common';
import {useSyncState, useSyncStop} from '~hooks/sync/useSyncState';
import {askToKeepStorage} from '~native/storage';
import {countOf} from '~utils/countOf';

export const EvictionNotice = () => {
  const {unsent, failed} = useSyncState();
  // Count only work that is stuck. Anything else will have synced before the notice could be read.
  const stuck = useSyncStop() ? unsent : failed;
  const isStuck = stuck > 0;
  const [isKept, setKept] = useState(true);
  // Ask again, because a browser that refused may agree once the app has been used
  // more, or installed.
  useEffect(() => {
    askToKeepStorage().then(setKept);
  }, [isStuck]);
  return isStuck && !isKept ? (
    <Notice
      tone="warning"
      title={`${countOf(stuck, 'change')} only in this browser`}
      text="A browser can erase unsynced work if space runs short, or after a week unused, so sync soon. The app is safer added to your home screen."
    />
  ) : null;
};
