// A row of a list that is ticked or unticked by a tap anywhere on it.
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import {Glyph} from './Glyph';
import {ListRow} from './ListRow';

export const TickRow = ({isTicked, ...row}) => (
  <ListRow
    role="checkbox"
    aria-checked={isTicked}
    leading={
      <Glyph
        icon={isTicked ? SquareCheck : Square}
        tone={isTicked ? 'success' : 'muted'}
      />
    }
    {...row}
  />
);
