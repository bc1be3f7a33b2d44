// An invoice or credit note in a list. `showJob` names its customer and job.
import {ListRow, StatusTag, ThemedText} from '~components/Common';
import {
  invoiceNameOf,
  invoiceProgressOf,
  invoiceStatus,
  invoiceTitleOf,
  isAwaitingPayment,
  isCreditNote,
  outstandingOn,
} from '~core/billing';
import {formatMoney} from '~core/money';
import {jobRecordsIn, recordIn} from '~core/records';
import {documentOf} from '~core/sending';
import {useInvoiceActions} from '~hooks/invoices/useInvoiceActions';
import {useIndexWhileFocused} from '~hooks/records/useIndexWhileFocused';
import {useToday} from '~hooks/records/useToday';

export const InvoiceRow = ({invoice: {id}, showJob}) => {
  const recordIndex = useIndexWhileFocused();
  const invoice = recordIn(recordIndex, 'invoice', id);
  const jobRecords = jobRecordsIn(recordIndex, invoice?.jobId);
  const today = useToday();
  const {openInvoice} = useInvoiceActions();
  if (!jobRecords) {
    return null;
  }
  const document = documentOf(recordIndex, 'invoice', invoice, today);
  const money = amount => formatMoney(amount, document.currency);
  const status = invoiceStatus(jobRecords, invoice, today);
  const name = invoiceNameOf(jobRecords, invoice);
  const total = isCreditNote(invoice) ? 0 - document.toPay : document.toPay;
  // While money is owed the row shows how much, so that a list adds up to Home's figure.
  const shown = isAwaitingPayment(status)
    ? outstandingOn(jobRecords, invoice)
    : total;
  const kind = invoice.number && invoiceTitleOf(document);
  const subtitle = [
    showJob ? `${name} · ${jobRecords.job.title}` : kind !== 'Invoice' && kind,
    invoiceProgressOf(jobRecords, invoice, today),
  ];
  return (
    <ListRow
      title={showJob ? document.customer.name : name}
      subtitle={subtitle.filter(Boolean).join('\n')}
      value={money(shown)}
      trailing={
        <>
          {shown !== total && (
            <ThemedText
              variant="tiny"
              tone="muted">{`of ${money(total)}`}</ThemedText>
          )}
          <StatusTag status={status} />
        </>
      }
      onPress={() => openInvoice(id)}
    />
  );
};
