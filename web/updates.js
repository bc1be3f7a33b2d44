// Caches the app in the browser for offline use, and offers each new version.
import {registerSW} from 'virtual:pwa-register';
import {notify} from '~utils/notify';

export const keepUpToDate = () => {
  // A new version waits for this tap, or for the app to be closed, so it never interrupts work.
  const update = registerSW({
    onNeedRefresh: () =>
      notify('A new version is ready.', {
        action: {label: 'Update', onPress: () => update()},
      }),
    onRegisteredSW: (_, registration) =>
      document.addEventListener('visibilitychange', () => {
        if (!document.hidden) {
          // With no signal the check fails, and the next return to the app tries again.
          registration.update().catch(() => {});
        }
      }),
  });
};
