// Notices on Price this area about choices carried over from last time, and edited lines
// that would be removed.
import History from 'lucide-react-native/icons/history';
import {Notice} from '~components/Common';
import {lineSumOf} from '~core/pricing';

export const SameAsLastTime = ({isCarried, gone, onClear}) => {
  const text =
    gone.length > 0
      ? `No longer in Materials & Rates: ${gone.join(', ')}.`
      : undefined;
  return isCarried ? (
    <Notice
      icon={History}
      tone={text ? 'warning' : 'info'}
      title="Same as last time"
      text={text}
      actions={[{label: 'Start blank', onPress: onClear}]}
    />
  ) : (
    text && <Notice tone="warning" text={text} />
  );
};

/** `lines` have something typed on them, and these choices take them off the quote. */
export const TypedLinesGoing = ({lines, currency}) =>
  lines.map(line => (
    <Notice
      key={line.id}
      tone="warning"
      title={`${line.description} comes off the quote`}
      text={`You edited it: ${lineSumOf(line, currency)}. That comes back if you choose it again.`}
    />
  ));
