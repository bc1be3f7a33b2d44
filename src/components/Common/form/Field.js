// One field of a form made by `useFields`. Other props go to its control, and `as` replaces that.
import {useEffect, useRef} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {isShown} from '~config/fieldKinds';
import {useReveal} from '../ScrollArea';
import {FieldControl} from './FieldControl';

const ShownField = ({form, name, onChange, ...rest}) => {
  const {field, fieldState} = useController({control: form.control, name});
  const reveal = useReveal();
  const frameRef = useRef(null);
  const inputRef = useRef(null);

  // The form calls this on the first field with a problem.
  const {ref: register} = field;
  useEffect(() => {
    register({
      focus: () => {
        inputRef.current?.focus();
        if (frameRef.current) {
          reveal?.(frameRef.current);
        }
      },
    });
  }, [register, reveal]);

  return (
    <FieldControl
      field={form.fields[name]}
      value={field.value}
      onChange={typed => {
        field.onChange(typed);
        onChange?.(typed);
        form.recheck();
      }}
      onBlur={field.onBlur}
      problem={fieldState.error?.message}
      offers={fieldState.error?.offers}
      {...{frameRef, inputRef}}
      {...rest}
    />
  );
};

const ConditionalField = props => {
  const {form, name} = props;
  const typed = useWatch({control: form.control});
  return isShown(form.fields[name], typed) ? <ShownField {...props} /> : null;
};

export const Field = props =>
  props.form.fields[props.name].when ? (
    <ConditionalField {...props} />
  ) : (
    <ShownField {...props} />
  );

export const Fields = ({form, names = Object.keys(form.fields), ...rest}) =>
  names.map(name => <Field key={name} form={form} name={name} {...rest} />);
