// Starting a job, with its customer if they are new, or editing one.
import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm, useFields, useLeaveGuard} from '~components/Common';
import {jobFields, NEW_CUSTOMER} from '~config/jobFields';
import {handoverQuery, jobFileIn, recentCustomers, recordIn} from '~core';
import {newId} from '~utils/newId';
import {useBooksInView} from './useBooksInView';
import {useDoubleCheck} from './useCustomerForm';
import {useEdits} from './useEdits';
import {useKeptTyping} from './useKeptTyping';

const startingValues = (books, customerId) => {
  const customer = recordIn(books, 'customer', customerId);
  if (customer) {
    return {customerId, siteAddress: customer.address};
  }
  return recentCustomers(books, 1).length > 0 ? {} : {customerId: NEW_CUSTOMER};
};

export const useJobForm = (job, givenCustomerId) => {
  const navigation = useNavigation();
  const books = useBooksInView();
  const {commit} = useEdits();
  const confirm = useConfirm();
  const isNewCustomer = useDoubleCheck(books);
  const values = job ?? startingValues(books, givenCustomerId);
  const form = useFields(jobFields, {values});
  useLeaveGuard(form);
  useKeptTyping(form, job?.id ?? givenCustomerId);

  // The site follows the chosen customer, unless something else was typed there.
  const addressOf = id => recordIn(books, 'customer', id)?.address ?? '';
  const followed = useRef(addressOf(values.customerId));
  const followCustomer = customerId => {
    if (
      ['', followed.current].includes(form.hookForm.getValues('siteAddress'))
    ) {
      followed.current = addressOf(customerId);
      form.fill({siteAddress: followed.current});
    }
  };

  const save = form.submit(async (all, changed) => {
    const {name, phone, email, ...fields} = job ? changed : all;
    const query =
      job && changed.customerId && handoverQuery(jobFileIn(books, job.id));
    if (query && !(await confirm({...query, confirmLabel: 'Move the job'}))) {
      return;
    }
    const edits = [];
    if (all.customerId === NEW_CUSTOMER) {
      const customer = {name, phone, email, address: all.siteAddress};
      if (!(await isNewCustomer(customer))) {
        return;
      }
      fields.customerId = newId();
      edits.push({
        type: 'customer',
        recordId: fields.customerId,
        fields: customer,
      });
    }
    const jobId = job?.id ?? newId();
    if (await commit([...edits, {type: 'job', recordId: jobId, fields}])) {
      job ? navigation.goBack() : navigation.replace('JobDetail', {jobId});
    }
  });

  return {books, form, save, followCustomer};
};
