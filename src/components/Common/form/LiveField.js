// A single field with no Save button. It calls `onValue` whenever the typed text is valid,
// and `onProblem` with the error, or null, at every change. It shows the typed text while
// it is focused or invalid, and `value` otherwise. `onStart` comes before the first of each run
// of changes.
import {useState} from 'react';
import {readField, typedOf} from '~config/fieldKinds';
import {FieldControl} from './FieldControl';

export const LiveField = ({
  field,
  value,
  onStart,
  onValue,
  onProblem,
  ...rest
}) => {
  const [typing, setTyping] = useState(null);
  const isTyped = typeof typedOf(field) === 'string';

  const change = typed => {
    if (!typing) {
      onStart?.();
    }
    const read = readField(field, typed);
    setTyping(isTyped || read.problem ? {typed, ...read} : null);
    onProblem?.(read.problem ?? null);
    if (!read.problem) {
      onValue(read.value);
    }
  };
  // Tapping a suggestion causes no blur event, so end the typing here.
  const takeOffer = offer => {
    change(offer.text ?? typedOf(field, offer.value));
    endTyping();
  };
  const endTyping = () => setTyping(now => (now?.problem ? now : null));

  return (
    <FieldControl
      field={field}
      value={typing ? typing.typed : typedOf(field, value)}
      problem={typing?.problem}
      offers={typing?.offers}
      onChange={change}
      onOffer={takeOffer}
      onBlur={endTyping}
      {...rest}
    />
  );
};
