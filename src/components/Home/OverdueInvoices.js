// For Home: the invoices that are late, the longest overdue first, each with a reminder.
import BellRing from 'lucide-react-native/icons/bell-ring';
import {memo} from 'react';
import {Card, IconButton, ListRow, Section} from '~components/Common';
import {SendSheet} from '~components/Sending';
import {balanceOn, invoiceProgressOf, overdueOn} from '~core/billing';
import {overdueInvoicesIn} from '~core/jobs';
import {formatMoney} from '~core/money';
import {lastChasedInWords, sentFamilyOf} from '~core/quotes';
import {jobRecordsIn} from '~core/records';
import {useInvoiceActions} from '~hooks/invoices/useInvoiceActions';
import {useBusiness, useRecord} from '~hooks/records/useRecordIndex';
import {useSendFlow} from '~hooks/sending/useSendFlow';

const MOST_SHOWN = 3;

const LateInvoice = memo(({jobRecords, invoice, today}) => {
  const {id, number, frozen} = invoice;
  const {timeZone} = useBusiness();
  const {name} =
    useRecord('customer', jobRecords.job.customerId) ?? frozen.customer;
  const flow = useSendFlow('invoice', id);
  const {openInvoice} = useInvoiceActions();
  const owed = formatMoney(
    overdueOn(balanceOn(jobRecords, invoice), today),
    frozen.currency,
  );
  const chased = lastChasedInWords(
    jobRecords,
    sentFamilyOf(jobRecords.invoices, invoice),
    today,
    timeZone,
  );
  return (
    <>
      <ListRow
        title={name}
        subtitle={`${number} · ${owed} · ${invoiceProgressOf(jobRecords, invoice, today)}\n${chased ?? 'Not reminded yet'}`}
        onPress={() => openInvoice(id)}
        actions={
          <IconButton
            kind="tinted"
            icon={BellRing}
            label={`Remind ${name} about ${number}`}
            onPress={flow.startReminding}
          />
        }
      />
      <SendSheet flow={flow} />
    </>
  );
});

export const OverdueInvoices = ({recordIndex, today}) => {
  const invoices = overdueInvoicesIn(recordIndex, today);
  const isCut = invoices.length > MOST_SHOWN;
  return invoices.length === 0 ? null : (
    <Section
      title="Overdue invoices"
      note={isCut && `${MOST_SHOWN} of ${invoices.length}`}>
      <Card rows>
        {invoices.slice(0, MOST_SHOWN).map(invoice => (
          <LateInvoice
            key={invoice.id}
            jobRecords={jobRecordsIn(recordIndex, invoice.jobId)}
            {...{invoice, today}}
          />
        ))}
      </Card>
    </Section>
  );
};
