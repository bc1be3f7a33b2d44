// Stands while work is only in a browser that has not promised to keep it.
import {useEffect, useState} from 'react';
import {Notice} from '~components/Common';
import {useSyncState, useSyncStop} from '~hooks/useSyncState';
import {askToKeepStorage} from '~native/storage';
import {countOf} from '~utils/countOf';

export const EvictionNotice = () => {
  const {unsent, failed} = useSyncState();
  // Work that is on its way to the server is gone before a notice could be read.
  const stuck = useSyncStop() ? unsent : failed;
  const isStuck = stuck > 0;
  const [isKept, setKept] = useState(true);
  // A browser that said no may say yes once the app has been used more, or installed.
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
