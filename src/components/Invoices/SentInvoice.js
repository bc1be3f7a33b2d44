// The body of the Invoice Editor once it is sent and locked.
import BellRing from 'lucide-react-native/icons/bell-ring';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileX from 'lucide-react-native/icons/file-x';
import {useMemo} from 'react';
import {
  ActionButton,
  AfterFirstFrame,
  Card,
  Column,
  Columns,
  Notice,
  Row,
  Section,
} from '~components/Common';
import {RoomCards} from '~components/Lines';
import {CustomerLink, SendNotices, Timeline} from '~components/Sending';
import {
  creditOfferedFor,
  hasOldBankDetails,
  invoiceTimelineOf,
  isAwaitingPayment,
  isCreditNote,
  payableOn,
  relativesOf,
} from '~core/billing';
import {formatMoney} from '~core/money';
import {useInvoiceActions} from '~hooks/invoices/useInvoiceActions';
import {usePayments} from '~hooks/invoices/usePayments';
import {useBusiness, useRecordIndex} from '~hooks/records/useRecordIndex';
import {InvoiceDuplicates} from './DuplicateNotices';
import {InvoiceRow} from './InvoiceRow';
import {InvoiceSummary} from './InvoiceSummary';
import {InvoiceTotals} from './InvoiceTotals';
import {PaymentsSection} from './PaymentsSection';
import {RetentionSection} from './RetentionSection';

const CreditOffer = ({invoice, balance}) => {
  const {moveCredit} = usePayments(invoice);
  const offer = creditOfferedFor(useRecordIndex(), balance);
  return (
    offer && (
      <Notice
        title="They have credit"
        text={`It is held on ${offer.from.number}, for ${offer.from.frozen.job.title}.`}
        actions={[
          {
            label: `Put ${formatMoney(offer.amount, balance.currency)} towards this`,
            onPress: () => moveCredit(offer),
          },
        ]}
      />
    )
  );
};

const NextSteps = ({invoice, status, balance, today, flow, onAsk}) => {
  const {reviseInvoice, cancelInvoice, withdrawCredit} = useInvoiceActions();
  const business = useBusiness();
  const mayCredit = status !== 'double' && balance?.left.subtotal > 0;
  const steps = [
    balance &&
      payableOn(balance, today) > 0 && {
        label: 'Remind',
        icon: BellRing,
        onPress: flow.startReminding,
      },
    {label: 'Revise', icon: FilePen, onPress: () => reviseInvoice(invoice)},
    mayCredit && {
      label: 'Lower the price',
      icon: FileMinus,
      onPress: () => onAsk('credit'),
    },
    mayCredit && {
      label: 'Cancel invoice',
      icon: FileX,
      onPress: () => cancelInvoice(invoice),
    },
    isCreditNote(invoice) &&
      invoice.total > 0 && {
        label: 'Withdraw',
        icon: FileX,
        onPress: () => withdrawCredit(invoice),
      },
  ];
  return (
    <>
      {isAwaitingPayment(status) && hasOldBankDetails(invoice, business) && (
        <Notice
          tone="warning"
          title="Your bank details have changed"
          text="A reminder gives the new ones. Revise this invoice to put them on its PDF and its page."
        />
      )}
      <Row wrap gap="sm">
        {steps.filter(Boolean).map(step => (
          <ActionButton key={step.label} kind="second" compact grow {...step} />
        ))}
      </Row>
    </>
  );
};

export const SentInvoice = current => {
  const {jobRecords, invoice, document, status, balance, flow} = current;
  const {lines} = invoice;
  const entries = useMemo(() => lines.map(line => ({line})), [lines]);
  const relatives = relativesOf(jobRecords, invoice);
  const isCurrent = status !== 'replaced';
  const isUnanswered = ['sent', 'overdue', 'issued'].includes(status);
  return (
    <Columns>
      <Column>
        <SendNotices flow={flow} isSettled={!isUnanswered} />
        {isCurrent && <InvoiceDuplicates {...{jobRecords, invoice}} />}
        <InvoiceSummary {...current} />
        {isAwaitingPayment(status) && <CreditOffer {...current} />}
        {isCurrent && status !== 'credited' && <NextSteps {...current} />}
        {isAwaitingPayment(status) && <RetentionSection {...current} />}
        {isCurrent && balance && <PaymentsSection {...current} />}
      </Column>
      <Column>
        <Section title="Lines">
          <RoomCards entries={entries} currency={document.currency} />
          <InvoiceTotals {...{jobRecords, invoice, document}} />
        </Section>
        <AfterFirstFrame>
          {relatives.length > 0 && (
            <Section title="Goes with">
              <Card rows>
                {relatives.map(other => (
                  <InvoiceRow key={other.id} invoice={other} />
                ))}
              </Card>
            </Section>
          )}
          <Timeline events={invoiceTimelineOf(jobRecords, invoice)} />
          <CustomerLink flow={flow} />
        </AfterFirstFrame>
      </Column>
    </Columns>
  );
};
