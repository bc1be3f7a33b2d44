// Shown while sync has stopped for a reason other than lack of signal.
import {Notice} from '~components/Common';
import {useSyncState, useSyncStop} from '~hooks/sync/useSyncState';
import {shareFaultLog} from '~utils/shareFaultLog';

export const STOP_NOTICES = {
  full: {
    title: 'This device is too full to sync',
    text: 'Free some space on it. Your saved work is safe, and sync carries on by itself.',
  },
  serverFull: {
    title: 'The server’s disk is full',
    text: 'Tell whoever runs the server. Your saved work is safe on this device, and sync carries on by itself.',
  },
  oldApp: {
    title: 'Update the app to sync',
    text: 'The server is newer than this app. Your saved work is safe on this device, and goes once the app is updated.',
  },
  oldServer: {
    title: 'The server needs an update',
    text: 'It is older than this app, so tell whoever runs it. Your saved work is safe on this device, and goes once it is updated.',
  },
  fault: {
    title: 'A fault has stopped sync',
    text: 'It is not your signal. Your saved work is safe on this device, and the app keeps trying.',
  },
};

export const SyncStopNotice = () => {
  const {syncNow} = useSyncState();
  const cause = useSyncStop();
  return STOP_NOTICES[cause] ? (
    <Notice
      tone="warning"
      {...STOP_NOTICES[cause]}
      actions={[
        {label: 'Try again', onPress: syncNow},
        cause === 'fault' && {
          label: 'Share the fault log',
          onPress: shareFaultLog,
        },
      ]}
    />
  ) : null;
};
