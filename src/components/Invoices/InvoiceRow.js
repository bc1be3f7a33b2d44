// An invoice or credit note in a list. `showJob` names its customer and job.
import {ListRow, StatusTag} from '~components/Common';
import {
  balanceOn,
  documentOf,
  formatMoney,
  invoiceNameOf,
  invoiceProgressOf,
  invoiceStatus,
  invoiceTitleOf,
  isCreditNote,
  jobFileIn,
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
  const {outstanding = 0} =
    (invoice.number && status !== 'replaced' && balanceOn(file, invoice)) || {};
  const what = showJob
    ? `${name} · ${file.job.title}`
    : invoice.number && invoiceTitleOf(document);
  const progress = [
    invoiceProgressOf(file, invoice, today),
    outstanding > 0 &&
      outstanding !== document.toPay &&
      `${money(outstanding)} left`,
  ];
  return (
    <ListRow
      title={showJob ? document.customer.name : name}
      subtitle={[what, progress.filter(Boolean).join(' · ')]
        .filter(line => line && line !== 'Invoice')
        .join('\n')}
      value={money(isCreditNote(invoice) ? 0 - document.toPay : document.toPay)}
      trailing={<StatusTag status={status} />}
      onPress={() => openInvoice(id)}
    />
  );
};
