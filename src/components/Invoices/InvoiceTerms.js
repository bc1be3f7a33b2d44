// A draft invoice's dates and tax. Each shows what will be printed, until it is changed.
import {Card, LiveField, Section, Stack} from '~components/Common';
import {invoiceFields} from '~config/invoiceFields';
import {dueDateProblem, isCreditNote, needsSterling} from '~core/billing';
import {currencySignOf, showsVat} from '~core/money';
import {acceptanceOf} from '~core/quotes';
import {useLiveFields} from '~hooks/forms/useLiveFields';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {countOf} from '~utils/countOf';
import {ReleaseDays} from './RetentionSection';

const useLiveField = ({invoice, document, onProblem}) => {
  const saving = useLiveFields('invoice', invoice);
  return (name, value = document[name]) => ({
    field: invoiceFields[name],
    value,
    ...saving(name),
    onProblem: problem => onProblem(invoiceFields[name].label, problem),
  });
};

const vatHintOf = (jobRecords, {vatRate}) => {
  const quoted = acceptanceOf(jobRecords)?.vatRate ?? vatRate;
  const forJob = jobRecords.job.vatRate ?? vatRate;
  if (quoted !== vatRate) {
    return `The accepted quote has ${quoted} %.`;
  }
  return forJob !== vatRate && `The job is now set to ${forJob} %.`;
};

export const InvoiceTerms = draft => {
  const {jobRecords, invoice, document} = draft;
  const live = useLiveField(draft);
  const {paymentTermsDays, vatRate} = useBusiness();
  const problem = dueDateProblem(jobRecords, invoice, document);
  const terms =
    paymentTermsDays > 0
      ? `${countOf(paymentTermsDays, 'day')} from the day that you send it.`
      : 'The day that you send it.';
  return (
    <Section title="On the invoice">
      <Card>
        <Stack gap="lg">
          {invoice.kind === 'final' && (
            <LiveField {...live('detail', document.detail ?? 'lines')} />
          )}
          <LiveField
            {...live('dueOn', document.dueAt)}
            hint={
              !invoice.dueOn &&
              (invoice.revisionOf
                ? 'As on the invoice that it revises.'
                : terms)
            }
            {...(problem && {problem})}
          />
          <LiveField {...live('suppliedOn')} />
          {(showsVat(document) || vatRate > 0) && (
            <LiveField
              {...live('vatRate')}
              hint={vatHintOf(jobRecords, document)}
            />
          )}
          {(needsSterling(document) || invoice.exchangeRate) && (
            <LiveField
              {...live('exchangeRate')}
              prefix="£"
              hint={`Pounds to 1 ${document.currency}, so that the VAT is also given in sterling.`}
            />
          )}
          <LiveField {...live('customerReference')} />
        </Stack>
      </Card>
    </Section>
  );
};

const creditHintOf = ({subtotal, left}) =>
  subtotal === left?.subtotal
    ? 'This credits all that is left, so all its CIS is given back.'
    : 'Only those that this credit takes off.';

const materialsHintOf = ({business, lines, ...document}) =>
  [
    isCreditNote(document) && creditHintOf(document),
    business.vatNumber
      ? 'Before VAT, and without your markup.'
      : 'With the VAT that you paid, and without your markup.',
    lines.some(
      ({category, cost}) => category === 'material' && cost === null,
    ) && 'A line with no cost counts at its price.',
  ]
    .filter(Boolean)
    .join(' ');

export const ContractorTerms = draft => {
  const {document} = draft;
  const live = useLiveField(draft);
  // A credit note takes its rates from its invoice.
  const isBill = !isCreditNote(document);
  return (
    <Section title="Contractor">
      <Card>
        <Stack gap="lg">
          {isBill && <LiveField {...live('cisRate')} />}
          <LiveField
            {...live('materialsCost', document.materials)}
            prefix={currencySignOf(document.currency)}
            hint={materialsHintOf(document)}
          />
          {isBill && document.reverseCharge !== null && (
            <LiveField {...live('reverseCharge')} />
          )}
          {isBill && (
            <LiveField
              {...live('retentionPercent', document.retentionPercent ?? 0)}
            />
          )}
          {isBill && document.retentionPercent && <ReleaseDays {...draft} />}
        </Stack>
      </Card>
    </Section>
  );
};
