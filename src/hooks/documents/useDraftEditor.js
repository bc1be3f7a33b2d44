// The ways into and out of the editor of a quote or an invoice.
import {StackActions, useNavigation} from '@react-navigation/native';
import {useConfirm} from '~context/ConfirmContext';
import {useEdits} from '~hooks/records/useEdits';

const EDITORS = {
  quote: {
    screen: 'QuoteEditor',
    param: 'quoteId',
    onDeleting: 'Its lines go with it. The job’s areas are kept.',
  },
  invoice: {
    screen: 'InvoiceEditor',
    param: 'invoiceId',
    onDeleting: 'It has not been sent. The rest of the job is kept.',
  },
};

export const useDraftEditor = type => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {add, remove} = useEdits();
  const {screen, param, onDeleting} = EDITORS[type];

  // From one document to another is a step sideways, so Back still leads to the job.
  const open = id => {
    const {routes, index} = navigation.getState();
    if (routes[index].name === screen) {
      navigation.dispatch(StackActions.replace(screen, {[param]: id}));
    } else {
      navigation.navigate(screen, {[param]: id});
    }
  };

  return {
    open,

    /** Opens `draft` if there is one, and otherwise a new one of `fields`. */
    openDraft: async (fields, draft) => {
      const id = draft?.id ?? (await add(type, fields));
      if (id) {
        open(id);
      }
      return Boolean(id);
    },

    deleteDraft: async ({id}) => {
      const isSure = await confirm({
        title: 'Delete this draft?',
        message: onDeleting,
        confirmLabel: 'Delete',
        danger: true,
      });
      if (isSure && (await remove(type, id))) {
        navigation.goBack();
      }
    },
  };
};
