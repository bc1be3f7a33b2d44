// A phone can end the app during a call. So what is typed in a form with a Save
// button is kept on the device, and is there when that form next opens.
import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {notify} from '~utils/notify';
import {useKept} from './useKept';
import {useWorkspace} from './useWorkspace';

/** `subject` tells apart the records that one screen edits. */
export const useKeptTyping = (form, subject = 'new') => {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const route = useRoute();
  const key = `typing:${route.name}:${subject}`;
  const [earlier, setEarlier] = useKept(key);

  // Straight to the device, so that no letter redraws the form. If that is full, Save says so.
  const keep = changes =>
    workspace()
      ?.keep(key, changes.length > 0 ? changes : undefined)
      .catch(() => {});

  const start = useEffectEvent(() => {
    let isKept = Boolean(earlier);
    if (earlier) {
      earlier.forEach(([name, typed]) => form.retype(name, typed));
      notify('What you had typed here is back. It is not saved yet.');
    }
    const {unsubscribe} = form.hookForm.watch(() => {
      isKept = true;
      keep(form.typedChanges());
    });
    return () => {
      unsubscribe();
      // The whole app unmounts too, when Android wants its memory.
      const {routes} = navigation.getState();
      const wasLeft = routes.every(open => open.key !== route.key);
      if (isKept && (wasLeft || !form.hasChanges())) {
        keep([]);
        setEarlier(undefined);
      }
    };
  });
  useEffect(() => start(), []);
};
