// Work that the server does not have: queued changes, and changes that it refused.
import {useSelector} from 'react-redux';
import {useConfirm} from '~components/Common';
import {showSaveFailure} from '~hooks/records/useEdits';
import {useWorkspace} from '~hooks/records/useWorkspace';
import {countOf} from '~utils/countOf';
import {useSyncState} from './useSyncState';

export const useRefusals = () => useSelector(state => state.workspace.refusals);

export const useUnsynced = () => {
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const sync = useSyncState();
  const onceConfirmed = async (question, act) =>
    (await confirm({...question, danger: true})) &&
    act().catch(showSaveFailure);
  return {
    sync,
    refusals: useRefusals(),
    dismiss: ({body}) =>
      onceConfirmed(
        {
          title: 'Dismiss this?',
          message: 'What you typed will be gone.',
          confirmLabel: 'Dismiss for good',
        },
        () => workspace().dismissRefusal(body.id),
      ),
    discard: () =>
      onceConfirmed(
        {
          title: `Discard ${countOf(sync.unsent, 'change')}?`,
          message:
            'Edits, sends, payments and photos that have not reached the server will be lost for good.',
          confirmLabel: 'Discard for good',
        },
        () => workspace().discardUnsent(),
      ),
  };
};
