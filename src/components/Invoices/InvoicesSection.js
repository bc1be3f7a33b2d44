// A job's agreed changes and invoices, with how the money stands, for Job Detail.
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useState} from 'react';
import {Card, ListRow, Section} from '~components/Common';
import {
  billingOffersOn,
  draftFinalOf,
  earlyInvoiceFields,
  formatMoney,
  isReplaced,
  jobAccountOf,
} from '~core';
import {useJobFile} from '~hooks/useBooks';
import {useInvoiceActions} from '~hooks/useInvoiceActions';
import {ChangesSection} from './ChangesSection';
import {JobDoubles} from './DoubleNotices';
import {InvoiceRow} from './InvoiceRow';
import {JobTotals, OldVatNotice, OverbilledNotice} from './JobTotals';
import {NewPortionSheet} from './PortionSheet';

const startersOf = (file, {startInvoice, startDeposit}, askEarly) => {
  const account = jobAccountOf(file);
  const {deposit, final, part} = billingOffersOn(file);
  const money = amount => formatMoney(amount, account.currency);
  return [
    deposit && {
      icon: HandCoins,
      title: 'Bill the deposit',
      subtitle: `${money(deposit.total)}, as the quote asks`,
      onPress: () => startDeposit(file.job.id),
    },
    final &&
      !draftFinalOf(file) && {
        icon: ReceiptText,
        title: 'Create invoice',
        subtitle: account
          ? `${money(account.unbilled.total)} ${account.billed.total > 0 ? 'left to bill' : 'for the whole job'}`
          : 'A small job needs no quote',
        onPress: () => startInvoice(file.job.id),
      },
    part && {
      icon: HandCoins,
      title: 'Bill part now',
      subtitle: 'A deposit or a stage payment',
      onPress: askEarly,
    },
  ].filter(Boolean);
};

export const InvoicesSection = ({jobId}) => {
  const file = useJobFile(jobId);
  const actions = useInvoiceActions();
  const [isAsking, setAsking] = useState(false);
  if (!file) {
    return null;
  }
  // An earlier version is reached from the one that replaced it.
  const invoices = file.invoices.filter(
    each => !isReplaced(file.invoices, each),
  );
  return (
    <>
      <ChangesSection file={file} />
      <Section title="Invoices">
        <JobDoubles file={file} />
        <OverbilledNotice file={file} />
        <OldVatNotice file={file} />
        <Card rows>
          {invoices.reverse().map(invoice => (
            <InvoiceRow key={invoice.id} invoice={invoice} />
          ))}
          {startersOf(file, actions, () => setAsking(true)).map(row => (
            <ListRow key={row.title} {...row} />
          ))}
        </Card>
        <JobTotals file={file} />
      </Section>
      {isAsking && (
        <NewPortionSheet
          file={file}
          start={earlyInvoiceFields(file)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
