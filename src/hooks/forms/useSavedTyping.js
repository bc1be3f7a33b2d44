// The system can kill the app at any time, such as during a call. So text typed in a form
// with a Save button is stored on the device, and restored when that form next opens.
import {useNavigation, useRoute} from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import {useEffect, useEffectEvent, useState} from 'react';
import {baseOf, orderOfVersion, readBase} from '~core/records';
import {useDeviceState} from '~hooks/device/useDeviceState';
import {notify} from '~utils/notify';

/**
 * `subject` distinguishes the records that one screen edits. `asTyped(edit)`
 * splits an edit of `record` by base, so that each field is saved against the versions that
 * were on screen when it was typed. `oldestBase` is for a form that saves as one edit.
 */
export const useSavedTyping = (form, subject = 'new', record = null) => {
  const navigation = useNavigation();
  const route = useRoute();
  const [earlier, keep] = useDeviceState(`typing:${route.name}:${subject}`);
  const [baseFor] = useState(() => {
    const opened = record && baseOf(record);
    // A field restored after a restart has an older base than the other fields.
    return name => {
      const restored = earlier?.find(([savedName]) => savedName === name);
      return restored ? readBase(restored[2]) : opened;
    };
  });

  const [oldestBase] = useState(() =>
    minBy(
      [...(earlier ?? []).map(([name]) => baseFor(name)), baseFor()],
      base => orderOfVersion(base?.version),
    ),
  );

  const start = useEffectEvent(() => {
    if (earlier) {
      earlier.forEach(([name, typed]) => form.retype(name, typed));
      notify('What you had typed here is back. It is not saved yet.');
    }
    const {unsubscribe} = form.hookForm.watch(() => {
      const changes = form
        .typedChanges()
        .map(([name, typed]) => [name, typed, baseFor(name)]);
      // Write quietly, so that a keystroke never re-renders the form. If the device is
      // full, Save will report it.
      keep(changes.length > 0 ? changes : undefined, {isQuiet: true});
    });
    return () => {
      unsubscribe();
      // Android may unmount the whole app to free memory, so clear the typing only if the
      // user left the screen.
      const {routes} = navigation.getState();
      const wasLeft = routes.every(open => open.key !== route.key);
      if (wasLeft || !form.hasChanges()) {
        keep(undefined);
      }
    };
  });
  useEffect(() => start(), []);

  const asTyped = edit =>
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
  return {asTyped, oldestBase};
};
