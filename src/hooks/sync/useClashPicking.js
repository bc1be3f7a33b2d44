// Resolves a clash by picking one of two phones' values, with Undo.
import {isSent} from '~core/records';
import {
  keepingEdits,
  mayPick,
  takingEdits,
  unpickingEdits,
} from '~core/sending';
import {useAccount} from '~hooks/account/useAccount';
import {useEdits} from '~hooks/records/useEdits';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';

export const useClashPicking = open => {
  const {account} = useAccount();
  const {commit} = useEdits();
  if (!mayPick(account?.role, open)) {
    return {};
  }
  const pick = async (edits, message, undo) => {
    if ((await commit(edits)) && message) {
      notify(message, {
        action: undo && {label: 'Undo', onPress: () => commit(undo)},
      });
    }
  };
  const isLocked = isSent(open.record);
  const undo = !isLocked && (() => unpickingEdits(open));
  return {
    onKeep: () =>
      pick(keepingEdits(open), !open.clash.isRemoval && 'Kept.', undo),
    onTake: () =>
      pick(
        recordIndex => takingEdits(recordIndex, open, newId),
        isLocked
          ? `${open.record.number} has been sent, so this is in a draft revision.`
          : 'Changed to the other version.',
        undo,
      ),
  };
};
