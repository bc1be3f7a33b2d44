// Says which quantities a remeasure has moved. `entries` come from core's `remeasuredIn`.
import Ruler from 'lucide-react-native/icons/ruler';
import {Notice} from '~components/Common';
import {formatCount} from '~core';

const MOST_LISTED = 5;

const changeText = ({line, wasQty}) =>
  `${line.description}: ${formatCount(wasQty, line.unit)} to ${formatCount(line.qty, line.unit)}`;

export const RemeasureNotice = ({
  entries,
  title = 'The lines have followed a remeasure',
  action,
}) => {
  const unlisted = entries.length - MOST_LISTED;
  const text = [
    ...entries.slice(0, MOST_LISTED).map(changeText),
    ...(unlisted > 0 ? [`and ${unlisted} more`] : []),
  ].join('\n');
  return entries.length > 0 ? (
    <Notice tone="warning" icon={Ruler} {...{title, text}} actions={[action]} />
  ) : null;
};
