// A form for fields described in src/config. It holds the typed text, and returns values
// only once core's parsers and schemas have accepted them.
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

// Uses `createFormControl`, because `useForm` would render the whole screen twice before
// its first frame.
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
 * `values` are the initial values. `check(values)` returns `{name: message}` for rules that
 * span fields. With `live`, errors show while typing and not only on Save.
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

    /** `[name, typed]` for each changed field, valid or not. */
    typedChanges: () =>
      Object.entries(hookForm.getValues()).filter(([name]) => isChanged(name)),
    retype,

    /**
     * Validates again the fields with an error from `check`, since editing another field
     * may have fixed it.
     */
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

    /** Runs `go`, which leaves the screen, without asking about unsaved changes. */
    leave: go => {
      isSaving.current = true;
      go();
    },

    refuse: (name, message) =>
      hookForm.setError(name, {type: 'refused', message}, {shouldFocus: true}),

    /** Returns a press handler. `save(values, changed)` runs only if every field is valid. */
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

/**
 * The current `{values, problems, isValid, typed}`, for results that update as the user types.
 */
export const useFieldValues = form => {
  const typed = useWatch({control: form.control});
  return {...readFields(form.fields, typed, form.check), typed};
};
