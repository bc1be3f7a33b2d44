// Adding or editing a customer.
import {useNavigation} from '@react-navigation/native';
import {useConfirm} from '~components/Common';
import {customerFields} from '~config/customerFields';
import {customerEdits, customerWithContact} from '~core/jobs';
import {useRecordForm} from '~hooks/forms/useRecordForm';
import {useEdits} from '~hooks/records/useEdits';
import {useIndexWhileFocused} from '~hooks/records/useIndexWhileFocused';

/**
 * Asks if a customer with the same phone or email exists. Resolves to false if the user goes back.
 */
export const useDuplicateCheck = recordIndex => {
  const confirm = useConfirm();
  return async contact => {
    const existing = customerWithContact(recordIndex, contact);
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
  const recordIndex = useIndexWhileFocused();
  const {add} = useEdits();
  const isNew = useDuplicateCheck(recordIndex);
  const {form, saveEdits} = useRecordForm('customer', customer, customerFields);

  const create = async values => {
    const customerId = (await isNew(values)) && (await add('customer', values));
    if (customerId) {
      navigation.replace('CustomerDetail', {customerId});
    }
  };
  const update = async (_, changed) => {
    if (await saveEdits(customerEdits(recordIndex, customer, changed))) {
      navigation.goBack();
    }
  };
  return {form, save: form.submit(customer ? update : create)};
};
