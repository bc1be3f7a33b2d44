// A lone field with no Save: it calls `onValue` whenever what is typed reads well,
// and `onProblem` with what is wrong, or null, at every change.
// It shows the typing while it has the focus or a problem, and `value` otherwise.
import {useState} from 'react';
import {readField, typedOf} from '~config/fieldKinds';
import {FieldControl} from './FieldControl';

export const LiveField = ({field, value, onValue, onProblem, ...rest}) => {
  const [typing, setTyping] = useState(null);
  const isTyped = typeof typedOf(field) === 'string';

  const change = typed => {
    const read = readField(field, typed);
    setTyping(isTyped || read.problem ? {typed, ...read} : null);
    onProblem?.(read.problem ?? null);
    if (!read.problem) {
      onValue(read.value);
    }
  };
  // An offer is tapped with the focus elsewhere, so no blur will follow it.
  const takeOffer = offer => {
    change(offer.text ?? typedOf(field, offer.value));
    settle();
  };
  const settle = () => setTyping(now => (now?.problem ? now : null));

  return (
    <FieldControl
      field={field}
      value={typing ? typing.typed : typedOf(field, value)}
      problem={typing?.problem}
      offers={typing?.offers}
      onChange={change}
      onOffer={takeOffer}
      onBlur={settle}
      {...rest}
    />
  );
};
