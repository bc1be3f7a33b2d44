// How much to bill early, or to credit, with the totals following the typing.
import {
  ActionButton,
  Field,
  Sheet,
  ThemedText,
  TotalRows,
} from '~components/Common';
import {basisOptions} from '~config/invoiceFields';
import {
  creditEffectInWords,
  invoiceTotalRows,
  isCreditNote,
  leftInWords,
} from '~core/billing';
import {currencySignOf} from '~core/money';
import {useInvoiceActions} from '~hooks/invoices/useInvoiceActions';
import {usePortionForm} from '~hooks/invoices/usePortionForm';

export const PortionSheet = ({jobRecords, start, label, onSave, onClose}) => {
  const {form, typed, document, chargesVat, submit} = usePortionForm(start);
  const {left, currency} = document;
  const isCredit = isCreditNote(start);
  const creditTitle = start.lowersPrice ? 'Lower the price' : 'Credit note';
  const isPercent = typed.basis === 'percent';
  const options = basisOptions({hasWhole: Boolean(left), chargesVat});
  const save = async fields => (await onSave(fields)) && onClose();
  return (
    <Sheet
      title={isCredit ? creditTitle : 'Bill part now'}
      subtitle={
        left &&
        `${leftInWords(document)} left to ${isCredit ? 'credit' : 'bill'}`
      }
      form={form}
      onClose={onClose}
      footer={<ActionButton label={label} onPress={submit(save)} />}>
      {isCredit ? (
        <ThemedText variant="small" tone="muted">
          {creditEffectInWords(jobRecords, document)}
        </ThemedText>
      ) : (
        <Field form={form} name="kind" />
      )}
      {options.length > 1 && (
        <Field form={form} name="basis" options={options} />
      )}
      <Field
        form={form}
        name="value"
        {...(isPercent
          ? {label: 'Percentage', suffix: '%'}
          : {prefix: currencySignOf(currency)})}
      />
      <Field form={form} name="description" />
      <TotalRows
        rows={invoiceTotalRows(document, jobRecords)}
        currency={currency}
      />
    </Sheet>
  );
};

export const NewPortionSheet = ({start, ...rest}) => {
  const {openDraft} = useInvoiceActions();
  return (
    <PortionSheet
      start={start}
      label={isCreditNote(start) ? 'Create credit note' : 'Create invoice'}
      onSave={fields => openDraft({...start, ...fields})}
      {...rest}
    />
  );
};
