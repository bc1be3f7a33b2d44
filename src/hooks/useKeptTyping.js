// A phone can end the app during a call. So what is typed in a form with a Save
// button is kept on the device, and is there when that form next opens.
import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {notify} from '~utils/notify';
import {useKept} from './useKept';

/**
 * `subject` tells apart the records that one screen edits. Given the record's
 * `version`, it gives `baseOf(name)`: the version that a field was typed over.
 */
export const useKeptTyping = (form, subject = 'new', version = null) => {
  const navigation = useNavigation();
  const route = useRoute();
  const [earlier, keep] = useKept(`typing:${route.name}:${subject}`);
  const [baseOf] = useState(() => name => {
    const restored = earlier?.find(([keptName]) => keptName === name);
    return restored ? (restored[2] ?? null) : version;
  });

  const start = useEffectEvent(() => {
    if (earlier) {
      earlier.forEach(([name, typed]) => form.retype(name, typed));
      notify('What you had typed here is back. It is not saved yet.');
    }
    const {unsubscribe} = form.hookForm.watch(() => {
      const changes = form
        .typedChanges()
        .map(([name, typed]) => [name, typed, baseOf(name)]);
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
  return baseOf;
};
