// Adding or editing a customer.
import {useNavigation} from '@react-navigation/native';
import {useConfirm} from '~components/Common';
import {customerFields} from '~config/customerFields';
import {customerEdits, customerWithContact} from '~core';
import {useBooksInView} from './useBooksInView';
import {useEdits} from './useEdits';
import {useRecordForm} from './useRecordForm';

/**
 * Asks if a customer with the same phone or email exists. Resolves to false if the user goes back.
 */
export const useDoubleCheck = books => {
  const confirm = useConfirm();
  return async contact => {
    const existing = customerWithContact(books, contact);
    return (
      !existing ||
      confirm({
        title: `Is this ${existing.name}?`,
        message: `${existing.deleted ? 'An archived' : 'A'} customer of that name has the same phone number or email.`,
        confirmLabel: 'Add as someone new',
        cancelLabel: 'Go back',
      })
    );
  };
};

export const useCustomerForm = customer => {
  const navigation = useNavigation();
  const books = useBooksInView();
  const {add} = useEdits();
  const isNew = useDoubleCheck(books);
  const {form, saveEdits} = useRecordForm('customer', customer, customerFields);

  const create = async values => {
    const customerId = (await isNew(values)) && (await add('customer', values));
    if (customerId) {
      navigation.replace('CustomerDetail', {customerId});
    }
  };
  const update = async (_, changed) => {
    if (await saveEdits(customerEdits(books, customer, changed))) {
      navigation.goBack();
    }
  };
  return {form, save: form.submit(customer ? update : create)};
};
