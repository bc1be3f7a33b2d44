// A phone can end the app during a call. So what is typed in a form with a Save
// button is kept on the device, and is there when that form next opens.
import {useNavigation, useRoute} from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import {useEffect, useEffectEvent, useState} from 'react';
import {baseOf, readBase} from '~core';
import {notify} from '~utils/notify';
import {useKept} from './useKept';

/**
 * `subject` tells apart the records that one screen edits. Given the `record`, it gives
 * `asTyped(edit)`: that edit, in parts that each have the base which their fields were typed on.
 */
export const useKeptTyping = (form, subject = 'new', record = null) => {
  const navigation = useNavigation();
  const route = useRoute();
  const [earlier, keep] = useKept(`typing:${route.name}:${subject}`);
  const [baseFor] = useState(() => {
    const opened = record && baseOf(record);
    // Typing that is back after a restart has an older base than the fields beside it.
    return name => {
      const restored = earlier?.find(([keptName]) => keptName === name);
      return restored ? readBase(restored[2]) : opened;
    };
  });

  const start = useEffectEvent(() => {
    if (earlier) {
      earlier.forEach(([name, typed]) => form.retype(name, typed));
      notify('What you had typed here is back. It is not saved yet.');
    }
    const {unsubscribe} = form.hookForm.watch(() => {
      const changes = form
        .typedChanges()
        .map(([name, typed]) => [name, typed, baseFor(name)]);
      // No letter may redraw the form. If the device is full, Save says so.
      keep(changes.length > 0 ? changes : undefined, {isQuiet: true});
    });
    return () => {
      unsubscribe();
      // The whole app unmounts too, when Android wants its memory.
      const {routes} = navigation.getState();
      const wasLeft = routes.every(open => open.key !== route.key);
      if (wasLeft || !form.hasChanges()) {
        keep(undefined);
      }
    };
  });
  useEffect(() => start(), []);

  return edit =>
    record
      ? Object.values(
          groupBy(Object.entries(edit.fields), ([name]) =>
            JSON.stringify(baseFor(name)),
          ),
        ).map(entries => ({
          ...edit,
          fields: Object.fromEntries(entries),
          base: baseFor(entries[0][0]),
        }))
      : [edit];
};
