// A job's agreed changes and invoices, with how the money stands, for Job Detail.
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useState} from 'react';
import {Card, ListRow, Section} from '~components/Common';
import {draftFinalOf, earlyInvoiceFields, jobAccountOf} from '~core/billing';
import {billingOffersOn} from '~core/jobs';
import {formatMoney} from '~core/money';
import {isReplaced} from '~core/quotes';
import {useInvoiceActions} from '~hooks/invoices/useInvoiceActions';
import {useJobRecords} from '~hooks/records/useRecordIndex';
import {VariationsSection} from './VariationsSection';
import {JobDuplicates} from './DuplicateNotices';
import {InvoiceRow} from './InvoiceRow';
import {JobTotals, OldVatNotice, OverbilledNotice} from './JobTotals';
import {NewPortionSheet} from './PortionSheet';

const startersOf = (jobRecords, {startInvoice, startDeposit}, askEarly) => {
  const account = jobAccountOf(jobRecords);
  const {deposit, final, part} = billingOffersOn(jobRecords);
  const money = amount => formatMoney(amount, account.currency);
  return [
    deposit && {
      icon: HandCoins,
      title: 'Bill the deposit',
      subtitle: `${money(deposit.total)}, as the quote asks`,
      onPress: () => startDeposit(jobRecords.job.id),
    },
    final &&
      !draftFinalOf(jobRecords) && {
        icon: ReceiptText,
        title: 'Create invoice',
        subtitle: account
          ? `${money(account.unbilled.total)} ${account.billed.total > 0 ? 'left to bill' : 'for the whole job'}`
          : 'A small job needs no quote',
        onPress: () => startInvoice(jobRecords.job.id),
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
  const jobRecords = useJobRecords(jobId);
  const actions = useInvoiceActions();
  const [isAsking, setAsking] = useState(false);
  if (!jobRecords) {
    return null;
  }
  // An earlier version is reached from the one that replaced it.
  const invoices = jobRecords.invoices.filter(
    each => !isReplaced(jobRecords.invoices, each),
  );
  return (
    <>
      <VariationsSection jobRecords={jobRecords} />
      <Section title="Invoices">
        <JobDuplicates jobRecords={jobRecords} />
        <OverbilledNotice jobRecords={jobRecords} />
        <OldVatNotice jobRecords={jobRecords} />
        <Card rows>
          {invoices.reverse().map(invoice => (
            <InvoiceRow key={invoice.id} invoice={invoice} />
          ))}
          {startersOf(jobRecords, actions, () => setAsking(true)).map(row => (
            <ListRow key={row.title} {...row} />
          ))}
        </Card>
        <JobTotals jobRecords={jobRecords} />
      </Section>
      {isAsking && (
        <NewPortionSheet
          jobRecords={jobRecords}
          start={earlyInvoiceFields(jobRecords)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
