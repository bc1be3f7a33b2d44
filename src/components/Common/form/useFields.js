// A form over fields described in src/config. It holds what was typed, and
// gives values only once core's parsers and schemas have accepted them.
import isEqual from 'fast-deep-equal';
import {useRef, useState} from 'react';
import {createFormControl, useWatch} from 'react-hook-form';
import {readFields, typedOf} from '~config/fieldKinds';

const typedFrom = (fields, values) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [
      name,
      typedOf(field, values?.[name] ?? field.initial),
    ]),
  );

// `useForm` would draw the whole screen a second time before its first frame.
const openForm = (defaultValues, live, read) => {
  const hookForm = createFormControl({
    defaultValues,
    mode: live ? 'onChange' : 'onSubmit',
    resolver: typed => {
      const {isValid, values, problems} = read(typed);
      return {values: isValid ? values : {}, errors: problems};
    },
  });
  let isTried = false;
  hookForm.subscribe({
    formState: {isSubmitted: true},
    callback: ({isSubmitted}) => (isTried = isSubmitted),
  });
  return {hookForm, hasBeenTried: () => isTried};
};

/**
 * `values` fill the form at first. `check(values)` gives `{name: message}` for
 * rules across fields. `live` names problems while typing, and not only on Save.
 */
export const useFields = (fields, {values, check, live} = {}) => {
  const saved = useRef(null);
  const isSaving = useRef(false);
  saved.current ??= typedFrom(fields, values);

  const readNow = useRef(null);
  readNow.current = typed => readFields(fields, typed, check);
  const [{hookForm, hasBeenTried}] = useState(() =>
    openForm(saved.current, live, typed => readNow.current(typed)),
  );

  const isChanged = name =>
    !isEqual(hookForm.getValues(name), saved.current[name]);

  const retype = (name, typed) =>
    hookForm.setValue(name, typed, {
      shouldDirty: true,
      shouldValidate: live || hasBeenTried(),
    });

  return {
    fields,
    check,
    control: hookForm.control,
    hookForm,
    hasChanges: () => !isSaving.current && Object.keys(fields).some(isChanged),

    /** Sets fields from saved values, as if they had been typed. */
    fill: given =>
      Object.entries(given).forEach(
        ([name, value]) =>
          fields[name] && retype(name, typedOf(fields[name], value)),
      ),

    /** Each changed field's `[name, typed]`, whether or not it reads well. */
    typedChanges: () =>
      Object.entries(hookForm.getValues()).filter(([name]) => isChanged(name)),
    retype,

    /** A problem that `check` found in one field can be put right in another. */
    recheck: () => {
      const faulted = Object.keys(check ? fields : {}).filter(
        name => hookForm.getFieldState(name).error?.type === 'rule',
      );
      return faulted.length > 0 && hookForm.trigger(faulted);
    },

    /** Starts again from `given`, with nothing counted as changed. */
    reset: given => {
      saved.current = typedFrom(fields, given);
      hookForm.reset(saved.current);
    },

    /** Runs `go`, which leaves the screen, with no question about what was typed. */
    leave: go => {
      isSaving.current = true;
      go();
    },

    refuse: (name, message) =>
      hookForm.setError(name, {type: 'refused', message}, {shouldFocus: true}),

    /** A press handler. `save(values, changed)` runs only when every field reads well. */
    submit: save => () =>
      hookForm.handleSubmit(async read => {
        const changed = Object.entries(read).filter(([name]) =>
          isChanged(name),
        );
        isSaving.current = true;
        try {
          await save(read, Object.fromEntries(changed));
        } finally {
          isSaving.current = false;
        }
      })(),
  };
};

/** `{values, problems, isValid, typed}` as they stand, for answers that follow the typing. */
export const useFieldValues = form => {
  const typed = useWatch({control: form.control});
  return {...readFields(form.fields, typed, form.check), typed};
};
