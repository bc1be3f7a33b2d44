// Renders the right control for a field's `kind`.
import {keypadOf, typedOf} from '~config/fieldKinds';
import {FilterChips} from '../FilterChips';
import {Segments} from '../Segments';
import {SwitchRow} from '../SwitchRow';
import {ChoiceField} from './ChoiceField';
import {DayField} from './DayField';
import {FieldFrame} from './FieldFrame';
import {TextField} from './TextField';

const framed =
  (Choice, fixed) =>
  ({options, value, onChange, ...frame}) => (
    <FieldFrame {...frame}>
      <Choice label={frame.label} {...{options, value, onChange}} {...fixed} />
    </FieldFrame>
  );

const SwitchField = ({problem, frameRef, ...row}) => (
  <FieldFrame problem={problem} frameRef={frameRef}>
    <SwitchRow {...row} />
  </FieldFrame>
);

const CONTROLS = {
  choice: ChoiceField,
  chips: framed(FilterChips, {wrap: true}),
  segments: framed(Segments),
  day: DayField,
  switch: SwitchField,
};

export const FieldControl = ({field, as, inputRef, onBlur, ...props}) => {
  const {label, hint, placeholder, options, prefix, suffix} = field;
  const Control = as ?? CONTROLS[field.kind];
  return Control ? (
    <Control {...{label, hint, placeholder, options}} {...props} />
  ) : (
    <TextField
      ref={inputRef}
      {...{label, hint, placeholder, prefix, suffix, onBlur}}
      {...keypadOf(field)}
      {...field.input}
      onOffer={offer =>
        props.onChange(offer.text ?? typedOf(field, offer.value))
      }
      {...props}
    />
  );
};
