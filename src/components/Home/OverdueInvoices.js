// For Home: the invoices that are late, the longest overdue first, each with a reminder.
import BellRing from 'lucide-react-native/icons/bell-ring';
import {memo} from 'react';
import {Card, IconButton, ListRow, Section} from '~components/Common';
import {SendSheet} from '~components/Sending';
import {
  balanceOn,
  formatMoney,
  invoiceProgressOf,
  jobFileIn,
  lastChasedInWords,
  overdueInvoicesIn,
  overdueOn,
  sentFamilyOf,
} from '~core';
import {useInvoiceActions} from '~hooks/useInvoiceActions';
import {useBusiness, useRecord} from '~hooks/useBooks';
import {useSendFlow} from '~hooks/useSendFlow';

const MOST_SHOWN = 3;

const LateInvoice = memo(({file, invoice, today}) => {
  const {id, number, frozen} = invoice;
  const {timeZone} = useBusiness();
  const {name} = useRecord('customer', file.job.customerId) ?? frozen.customer;
  const flow = useSendFlow('invoice', id);
  const {openInvoice} = useInvoiceActions();
  const owed = formatMoney(
    overdueOn(balanceOn(file, invoice), today),
    frozen.currency,
  );
  const chased = lastChasedInWords(
    file,
    sentFamilyOf(file.invoices, invoice),
    today,
    timeZone,
  );
  return (
    <>
      <ListRow
        title={name}
        subtitle={`${number} · ${owed} · ${invoiceProgressOf(file, invoice, today)}\n${chased ?? 'Not reminded yet'}`}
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

export const OverdueInvoices = ({books, today}) => {
  const invoices = overdueInvoicesIn(books, today);
  const isCut = invoices.length > MOST_SHOWN;
  return invoices.length === 0 ? null : (
    <Section
      title="Overdue invoices"
      note={isCut && `${MOST_SHOWN} of ${invoices.length}`}>
      <Card rows>
        {invoices.slice(0, MOST_SHOWN).map(invoice => (
          <LateInvoice
            key={invoice.id}
            file={jobFileIn(books, invoice.jobId)}
            {...{invoice, today}}
          />
        ))}
      </Card>
    </Section>
  );
};
