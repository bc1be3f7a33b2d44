// The wait while a device that is new to a business fetches its records.
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {ActivityIndicator} from 'react-native';
import {
  ActionButton,
  EmptyList,
  ProgressBar,
  ScreenFrame,
  Stack,
  ThemedText,
  usePalette,
} from '~components/Common';
import {STOP_NOTICES, SyncStopNotice} from '~components/Faults/SyncStopNotice';
import {progressInWords} from '~components/Home/SyncMark';
import {useAccount} from '~hooks/account/useAccount';
import {useSignOut} from '~hooks/account/useSignOut';
import {useSyncState} from '~hooks/sync/useSyncState';

export const FirstSync = () => {
  const {info} = usePalette();
  const {account} = useAccount();
  const {state, isStopped, progress, syncNow} = useSyncState();
  const signOut = useSignOut();
  return (
    <ScreenFrame
      title="Getting ready"
      subtitle={account?.email}
      footer={<ActionButton kind="quiet" label="Sign out" onPress={signOut} />}>
      {STOP_NOTICES[state] ? (
        <SyncStopNotice />
      ) : state === 'offline' ? (
        <EmptyList
          icon={CloudOff}
          title="The server cannot be reached"
          text={
            progress
              ? 'What has come so far is kept. The rest follows when there is signal.'
              : 'This device needs signal once, to fetch your records. After that it works without.'
          }
          action={{label: 'Try again', onPress: syncNow}}
        />
      ) : (
        <EmptyList icon={CloudDownload} title="Fetching your records" />
      )}
      {progress ? (
        <Stack gap="sm">
          <ProgressBar
            label="Records fetched"
            share={progress.done / progress.total}
          />
          <ThemedText tone="muted" align="center">
            {progressInWords(progress)}
          </ThemedText>
        </Stack>
      ) : (
        !isStopped && (
          <ActivityIndicator aria-label="Fetching" size="large" color={info} />
        )
      )}
    </ScreenFrame>
  );
};
