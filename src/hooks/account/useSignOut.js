// Signs out, asking first if some changes have not reached the server.
import {useConfirm} from '~components/Common';
import {useSyncState} from '~hooks/sync/useSyncState';
import {countOf} from '~utils/countOf';
import {dismissToast} from '~utils/notify';
import {useAccount} from './useAccount';

export const useSignOut = () => {
  const {account, signOut} = useAccount();
  const {unsent} = useSyncState();
  const confirm = useConfirm();
  return async () => {
    const mayLeave =
      account.isSample ||
      unsent === 0 ||
      (await confirm({
        title: `${countOf(unsent, 'change')} not synced yet`,
        message:
          'Your work stays on this device, and syncs when you next sign in here.',
        confirmLabel: 'Sign out anyway',
      }));
    if (mayLeave) {
      // An Undo left on screen would act on whichever account came next.
      dismissToast();
      await signOut();
    }
  };
};
