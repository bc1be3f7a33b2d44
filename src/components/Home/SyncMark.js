// The sync status in Home's header, such as "All saved" or "Offline · 3 to sync".
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {percentOf, Row, ThemedIcon, ThemedText} from '~components/Common';
import {useSyncState} from '~hooks/sync/useSyncState';

const ICONS = {
  opening: RefreshCw,
  saved: CloudCheck,
  syncing: RefreshCw,
  offline: CloudOff,
  full: CloudAlert,
  serverFull: CloudAlert,
  oldApp: CloudAlert,
  oldServer: CloudAlert,
  fault: CloudAlert,
};

const STOPS = {
  offline: 'Offline',
  full: 'Device full',
  serverFull: 'Server full',
  oldApp: 'App out of date',
  oldServer: 'Server out of date',
  fault: 'Sync fault',
};

const STEPS = {sending: 'Sent', fetching: 'Fetched', restoring: 'Restored'};

export const progressInWords = ({step, done, total}) =>
  `${STEPS[step]} ${done} of ${total}`;

export const syncLabelOf = ({state, unsent, failed, progress, photoShare}) => {
  if (state === 'opening') {
    return 'Opening past jobs';
  }
  if (STOPS[state]) {
    const left = unsent - (progress?.step === 'sending' ? progress.done : 0);
    return left > 0 ? `${STOPS[state]} · ${left} to sync` : STOPS[state];
  }
  if (progress) {
    return progressInWords(progress);
  }
  if (photoShare) {
    return `Syncing ${unsent} · photo ${percentOf(photoShare)}%`;
  }
  if (unsent > 0) {
    return unsent === failed ? `${failed} not uploaded` : `Syncing ${unsent}`;
  }
  return state === 'syncing' ? 'Syncing' : 'All saved';
};

export const syncIconOf = ({state, unsent}) =>
  ICONS[state === 'saved' && unsent > 0 ? 'syncing' : state];

export const SyncMark = () => {
  const sync = useSyncState();
  return (
    <Row gap="xs" wrap>
      <ThemedIcon icon={syncIconOf(sync)} tone="onHeaderMuted" size={16} />
      <ThemedText variant="small" tone="onHeaderMuted">
        {syncLabelOf(sync)}
      </ThemedText>
    </Row>
  );
};
