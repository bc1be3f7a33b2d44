// The screen for a record that has gone, as when another phone deleted it.
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import {useIsOpening} from '~hooks/sync/useSyncState';
import {EmptyList} from './EmptyList';
import {ScreenFrame} from './ScreenFrame';

export const MissingRecord = ({what}) =>
  useIsOpening() ? (
    <ScreenFrame title="One moment">
      <EmptyList icon={Hourglass} title="Opening past jobs" />
    </ScreenFrame>
  ) : (
    <ScreenFrame title="Not found">
      <EmptyList
        icon={SearchX}
        title={`This ${what} is not here`}
        text="It was deleted, or has not reached this device yet."
      />
    </ScreenFrame>
  );
