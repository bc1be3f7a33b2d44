// Lists the lines whose quantity a remeasure has changed, or whose area was deleted.
import Ruler from 'lucide-react-native/icons/ruler';
import {Notice} from '~components/Common';
import {formatCount, formatMoney, lineTotalOf} from '~core/money';
import {isResized} from '~core/pricing';

const MOST_LISTED = 5;

const nameOf = ({room, description}) =>
  room ? `${room}: ${description}` : description;

const changeText = ({line, wasQty, isAdrift}) =>
  isAdrift
    ? `${nameOf(line)}, no longer measured`
    : `${line.description}: ${formatCount(wasQty, line.unit)} to ${formatCount(line.qty, line.unit)}`;

const listed = texts => {
  const unlisted = texts.length - MOST_LISTED;
  return [
    ...texts.slice(0, MOST_LISTED),
    ...(unlisted > 0 ? [`and ${unlisted} more`] : []),
  ].join('\n');
};

/** `entries` come from core's `remeasuredIn`. */
export const RemeasureNotice = ({
  entries,
  title = `The lines have followed ${entries.some(isResized) ? 'Materials & Rates' : 'a remeasure'}`,
  action,
}) =>
  entries.length > 0 && (
    <Notice
      tone="warning"
      icon={Ruler}
      title={title}
      text={listed(entries.map(changeText))}
      actions={[action]}
    />
  );

export const AdriftNotice = ({lines, currency, onRemove, onKeep}) => {
  const adriftText = line =>
    `${nameOf(line)}, ${formatMoney(lineTotalOf(line), currency)}`;
  const them = lines.length > 1 ? 'them' : 'it';
  return (
    lines.length > 0 && (
      <Notice
        tone="error"
        title="Still charged, but no longer measured"
        text={listed(lines.map(adriftText))}
        actions={[
          {label: `Remove ${them}`, onPress: onRemove},
          {label: `Keep ${them}`, onPress: onKeep},
        ]}
      />
    )
  );
};
