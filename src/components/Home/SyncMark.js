// A quiet word on whether the server has everything.
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {Glyph, Row, Words} from '~components/Common';
import {useSyncState} from '~hooks/useSyncState';

const ICONS = {
  opening: RefreshCw,
  saved: CloudCheck,
  syncing: RefreshCw,
  offline: CloudOff,
  full: CloudAlert,
  serverFull: CloudAlert,
  fault: CloudAlert,
};

const STOPS = {
  offline: 'Offline',
  full: 'Device full',
  serverFull: 'Server full',
  fault: 'Sync fault',
};

export const syncWordsOf = ({state, unsent, failed}) => {
  if (state === 'opening') {
    return 'Opening past jobs';
  }
  if (STOPS[state]) {
    return unsent > 0 ? `${STOPS[state]} · ${unsent} to sync` : STOPS[state];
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
      <Glyph icon={syncIconOf(sync)} tone="onHeaderMuted" size={16} />
      <Words variant="small" tone="onHeaderMuted">
        {syncWordsOf(sync)}
      </Words>
    </Row>
  );
};
