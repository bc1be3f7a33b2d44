// The screen for a record that has gone, as when another phone deleted it.
import SearchX from 'lucide-react-native/icons/search-x';
import {NothingYet} from './NothingYet';
import {ScreenFrame} from './ScreenFrame';

export const MissingRecord = ({what}) => (
  <ScreenFrame title="Not found">
    <NothingYet
      icon={SearchX}
      title={`This ${what} is not here`}
      text="It was deleted, or has not reached this device yet."
    />
  </ScreenFrame>
);
