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
import {
  agreedWorkOf,
  changeProblems,
  currencySignOf,
  showsVat,
  variationEdit,
} from '~core';
import {useBusiness, useRecord} from '~hooks/useBooks';
import {useEdits} from '~hooks/useEdits';
import {useSharePaper} from '~hooks/useSharePaper';
import {useToday} from '~hooks/useToday';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';
import {SuppliesField} from './SuppliesField';

export const ChangeSheet = ({file, currency, onClose}) => {
  const {commit} = useEdits();
  const sharePaper = useSharePaper();
  const today = useToday();
  const business = useBusiness();
  const customer = useRecord('customer', file.job.customerId);
  const form = useFields(variationFields, {
    values: {agreedBy: customer.name, agreedOn: today},
    check: values => changeProblems(file, values, today),
  });
  const isOmission = useWatch({control: form.control, name: 'isOmission'});
  const prefix = currencySignOf(currency);

  const save = async values => {
    const id = newId();
    const fields = {...values, jobId: file.job.id};
    if (await commit(books => [variationEdit(books, fields, id)])) {
      onClose();
      notify('Change saved. Share it, so they have it in writing.', {
        tone: 'success',
        action: {label: 'Share', onPress: () => sharePaper('variation', id)},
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
        hint={showsVat({...agreedWorkOf(file), business}) && 'Before VAT.'}
      />
      <Field
        {...{form, file, isOmission}}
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
