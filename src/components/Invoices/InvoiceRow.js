// An invoice or credit note in a list. `showJob` names its customer and job.
import {ListRow, StatusTag, Words} from '~components/Common';
import {
  documentOf,
  formatMoney,
  invoiceNameOf,
  invoiceProgressOf,
  invoiceStatus,
  invoiceTitleOf,
  isAwaitingPayment,
  isCreditNote,
  jobFileIn,
  outstandingOn,
  recordIn,
} from '~core';
import {useBooksInView} from '~hooks/useBooksInView';
import {useInvoiceActions} from '~hooks/useInvoiceActions';
import {useToday} from '~hooks/useToday';

export const InvoiceRow = ({invoice: {id}, showJob}) => {
  const books = useBooksInView();
  const invoice = recordIn(books, 'invoice', id);
  const file = jobFileIn(books, invoice?.jobId);
  const today = useToday();
  const {openInvoice} = useInvoiceActions();
  if (!file) {
    return null;
  }
  const document = documentOf(books, 'invoice', invoice, today);
  const money = amount => formatMoney(amount, document.currency);
  const status = invoiceStatus(file, invoice, today);
  const name = invoiceNameOf(file, invoice);
  const total = isCreditNote(invoice) ? 0 - document.toPay : document.toPay;
  // While money is owed the row shows how much, so that a list adds up to Home's figure.
  const shown = isAwaitingPayment(status)
    ? outstandingOn(file, invoice)
    : total;
  const kind = invoice.number && invoiceTitleOf(document);
  const subtitle = [
    showJob ? `${name} · ${file.job.title}` : kind !== 'Invoice' && kind,
    invoiceProgressOf(file, invoice, today),
  ];
  return (
    <ListRow
      title={showJob ? document.customer.name : name}
      subtitle={subtitle.filter(Boolean).join('\n')}
      value={money(shown)}
      trailing={
        <>
          {shown !== total && (
            <Words variant="tiny" tone="muted">{`of ${money(total)}`}</Words>
          )}
          <StatusTag status={status} />
        </>
      }
      onPress={() => openInvoice(id)}
    />
  );
};
