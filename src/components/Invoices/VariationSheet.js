// Records an extra or an omission, with who agreed to it and when.
import {useWatch} from 'react-hook-form';
import {
  ActionButton,
  Field,
  Fields,
  Sheet,
  useFields,
} from '~components/Common';
import {variationFields} from '~config/invoiceFields';
import {agreedWorkOf, variationEdit, variationProblems} from '~core/billing';
import {currencySignOf, showsVat} from '~core/money';
import {useEdits} from '~hooks/records/useEdits';
import {useBusiness, useRecord} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';
import {useSharePrintable} from '~hooks/sending/useSharePrintable';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';
import {SuppliesField} from './SuppliesField';

export const VariationSheet = ({jobRecords, currency, onClose}) => {
  const {commit} = useEdits();
  const sharePrintable = useSharePrintable();
  const today = useToday();
  const business = useBusiness();
  const customer = useRecord('customer', jobRecords.job.customerId);
  const form = useFields(variationFields, {
    values: {agreedBy: customer.name, agreedOn: today},
    check: values => variationProblems(jobRecords, values, today),
  });
  const isOmission = useWatch({control: form.control, name: 'isOmission'});
  const prefix = currencySignOf(currency);

  const save = async values => {
    const id = newId();
    const fields = {...values, jobId: jobRecords.job.id};
    if (await commit(recordIndex => [variationEdit(recordIndex, fields, id)])) {
      onClose();
      notify('Change saved. Share it, so they have it in writing.', {
        tone: 'success',
        action: {
          label: 'Share',
          onPress: () => sharePrintable('variation', id),
        },
      });
    }
  };

  return (
    <Sheet
      title="Add a change"
      form={form}
      onClose={onClose}
      footer={<ActionButton label="Save change" onPress={form.submit(save)} />}>
      <Fields form={form} names={['isOmission', 'description']} />
      <Field
        {...{form, prefix}}
        name="price"
        hint={
          showsVat({...agreedWorkOf(jobRecords), business}) && 'Before VAT.'
        }
      />
      <Field
        {...{form, jobRecords, isOmission}}
        name="supplies"
        as={SuppliesField}
        hint={
          isOmission
            ? 'They come off the shopping list.'
            : 'They go on the shopping list. The price above covers them.'
        }
      />
      {customer.isContractor && (
        <Field {...{form, prefix}} name="materialsCost" />
      )}
      <Field form={form} name="agreedBy" />
      <Field form={form} name="agreedOn" max={today} />
    </Sheet>
  );
};
