// A row of a list that is ticked or unticked by a tap anywhere on it.
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import {ThemedIcon} from './ThemedIcon';
import {ListRow} from './ListRow';

export const TickRow = ({isTicked, ...row}) => (
  <ListRow
    role="checkbox"
    aria-checked={isTicked}
    leading={
      <ThemedIcon
        icon={isTicked ? SquareCheck : Square}
        tone={isTicked ? 'success' : 'muted'}
      />
    }
    {...row}
  />
);
