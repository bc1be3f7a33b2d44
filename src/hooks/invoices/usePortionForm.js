// The amount of a deposit, a stage or a credit note, priced as it is typed.
import {useFields, useFieldValues} from '~components/Common';
import {creditNoteForm, earlyInvoiceForm} from '~config/invoiceFields';
import {isCreditNote, portionProblem} from '~core/billing';
import {showsVat} from '~core/money';
import {RECORD_TYPES} from '~core/records';
import {documentOf} from '~core/sending';
import {useRecordIndex} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';

const draftFieldsFrom = ({basis, value, ...rest}) => ({
  ...rest,
  portion: {basis, value},
});

/** `start` is a draft, or the fields of one that is not saved yet. */
export const usePortionForm = start => {
  const recordIndex = useRecordIndex();
  const today = useToday();
  const draft = {...RECORD_TYPES.invoice.defaults, id: null, ...start};
  const documentWith = changed =>
    documentOf(recordIndex, 'invoice', {...draft, ...changed}, today);

  const opening = documentWith({});
  const chargesVat = showsVat(opening) && !opening.reverseCharge;
  const {basis, value} = draft.portion;
  const form = useFields(
    isCreditNote(draft) ? creditNoteForm : earlyInvoiceForm,
    {
      values: {
        ...draft,
        basis: basis === 'net' && !chargesVat ? 'gross' : basis,
        value: value || null,
      },
      check: values => ({
        value: portionProblem(documentWith(draftFieldsFrom(values)), draft),
      }),
    },
  );
  const {values, typed} = useFieldValues(form);

  return {
    form,
    typed,
    chargesVat,
    document: documentWith(
      draftFieldsFrom({...values, value: values.value ?? 0}),
    ),
    submit: save => form.submit(read => save(draftFieldsFrom(read))),
  };
};
