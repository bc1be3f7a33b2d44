// Starting a job, with its customer if they are new, or editing one.
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useConfirm, useFields, useLeaveGuard} from '~components/Common';
import {jobFields, NEW_CUSTOMER} from '~config/jobFields';
import {
  handoverWarning,
  hasCustomers,
  jobTypeAfterRetitling,
  withPosition,
} from '~core/jobs';
import {handoverFields} from '~core/marketing';
import {jobRecordsIn, recordIn} from '~core/records';
import {useDuplicateCheck} from '~hooks/customers/useCustomerForm';
import {useSavedTyping} from '~hooks/forms/useSavedTyping';
import {useEdits} from '~hooks/records/useEdits';
import {useIndexWhileFocused} from '~hooks/records/useIndexWhileFocused';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';

const startingValues = (recordIndex, customerId) => {
  const customer = recordIn(recordIndex, 'customer', customerId);
  if (customer) {
    return {customerId, siteAddress: customer.address};
  }
  return hasCustomers(recordIndex) ? {} : {customerId: NEW_CUSTOMER};
};

const useTypeFollowingTitle = ({hookForm}) =>
  useEffect(() => {
    let title = hookForm.getValues('title');
    return hookForm.watch(typed => {
      if (typed.title !== title) {
        const jobType = jobTypeAfterRetitling({...typed, title}, typed.title);
        title = typed.title;
        hookForm.setValue('jobType', jobType, {shouldDirty: true});
      }
    }).unsubscribe;
  }, [hookForm]);

export const useJobForm = (job, givenCustomerId) => {
  const navigation = useNavigation();
  const recordIndex = useIndexWhileFocused();
  const {commit} = useEdits();
  const confirm = useConfirm();
  const isNewCustomer = useDuplicateCheck(recordIndex);
  const values = job ?? startingValues(recordIndex, givenCustomerId);
  const form = useFields(jobFields, {values});
  useLeaveGuard(form);
  const {asTyped} = useSavedTyping(form, job?.id ?? givenCustomerId, job);
  useTypeFollowingTitle(form);

  // Fill the site address from the chosen customer, unless a different address was typed.
  const addressOf = id => recordIn(recordIndex, 'customer', id)?.address ?? '';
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
    const {name, phone, email, fix, ...typed} = job ? changed : all;
    const fields = withPosition(job, typed, fix);
    const warning =
      job &&
      changed.customerId &&
      handoverWarning(jobRecordsIn(recordIndex, job.id));
    if (
      warning &&
      !(await confirm({...warning, confirmLabel: 'Move the job'}))
    ) {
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
    if (job && fields.customerId) {
      Object.assign(fields, handoverFields(job, fields.customerId));
    }
    const chosen = recordIn(recordIndex, 'customer', fields.customerId);
    if (chosen?.deleted) {
      edits.push({
        type: 'customer',
        recordId: chosen.id,
        fields: {deleted: false},
      });
    }
    const jobId = job?.id ?? newId();
    edits.push(...asTyped({type: 'job', recordId: jobId, fields}));
    if (await commit(edits)) {
      if (chosen?.deleted) {
        notify(`${chosen.name} is no longer archived.`, {tone: 'success'});
      }
      job ? navigation.goBack() : navigation.replace('JobDetail', {jobId});
    }
  });

  return {recordIndex, form, save, followCustomer};
};
