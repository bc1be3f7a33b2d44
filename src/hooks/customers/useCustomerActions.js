// Archiving, restoring and deleting a customer, each of which can be undone.
import {restoringEdit} from '~core/jobs';
import {useEdits} from '~hooks/records/useEdits';
import {notify} from '~utils/notify';

export const useCustomerActions = customer => {
  const {change, remove, commit} = useEdits();
  const setArchived = deleted => change('customer', customer.id, {deleted});
  const undoable = async (edit, what, undo) => {
    const isDone = await edit;
    if (isDone) {
      notify(`${customer.name} ${what}.`, {
        action: {label: 'Undo', onPress: undo},
      });
    }
    return isDone;
  };
  return {
    archive: () =>
      undoable(setArchived(true), 'archived', () => setArchived(false)),
    restore: () =>
      undoable(setArchived(false), 'restored', () => setArchived(true)),
    remove: () =>
      undoable(remove('customer', customer.id), 'deleted', () =>
        commit([restoringEdit('customer', customer)]),
      ),
  };
};
