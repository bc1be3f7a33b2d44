// The body of the Invoice Editor once it is sent and locked.
import BellRing from 'lucide-react-native/icons/bell-ring';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FilePen from 'lucide-react-native/icons/file-pen';
import {useMemo} from 'react';
import {
  ActionButton,
  Card,
  Column,
  Columns,
  Notice,
  OutOfSight,
  Row,
  Section,
} from '~components/Common';
import {RoomCards} from '~components/Lines';
import {CustomerLink, SendNotices, Timeline} from '~components/Sending';
import {
  hasOldBankDetails,
  invoiceReminderOf,
  invoiceTimelineOf,
  isAwaitingPayment,
  relativesOf,
} from '~core';
import {useBusiness} from '~hooks/useBooks';
import {useInvoiceActions} from '~hooks/useInvoiceActions';
import {InvoiceDoubles} from './DoubleNotices';
import {InvoiceRow} from './InvoiceRow';
import {InvoiceStanding} from './InvoiceStanding';
import {InvoiceTotals} from './InvoiceTotals';
import {PaymentsSection} from './PaymentsSection';

const NextSteps = ({file, invoice, status, balance, today, flow, onAsk}) => {
  const {reviseInvoice} = useInvoiceActions();
  const business = useBusiness();
  const remind = () =>
    flow.startReminding(...invoiceReminderOf(file, invoice, business, today));
  const steps = [
    isAwaitingPayment(status) && {
      label: 'Remind',
      icon: BellRing,
      onPress: remind,
    },
    {label: 'Revise', icon: FilePen, onPress: () => reviseInvoice(invoice)},
    status !== 'double' &&
      balance?.left.subtotal > 0 && {
        label: 'Credit',
        icon: FileMinus,
        onPress: () => onAsk('credit'),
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
  const {file, invoice, document, status, balance, flow} = current;
  const {lines} = invoice;
  const entries = useMemo(() => lines.map(line => ({line})), [lines]);
  const relatives = relativesOf(file, invoice);
  const isCurrent = status !== 'replaced';
  const isUnanswered = ['sent', 'overdue', 'issued'].includes(status);
  return (
    <Columns>
      <Column>
        <SendNotices flow={flow} isSettled={!isUnanswered} />
        {isCurrent && <InvoiceDoubles {...{file, invoice}} />}
        <InvoiceStanding {...current} />
        {isCurrent && status !== 'credited' && <NextSteps {...current} />}
        {isCurrent && balance && <PaymentsSection {...current} />}
      </Column>
      <Column>
        <Section title="Lines">
          <RoomCards entries={entries} currency={document.currency} />
          <InvoiceTotals {...{file, document}} />
        </Section>
        <OutOfSight>
          {relatives.length > 0 && (
            <Section title="Goes with">
              <Card rows>
                {relatives.map(other => (
                  <InvoiceRow key={other.id} invoice={other} />
                ))}
              </Card>
            </Section>
          )}
          <Timeline events={invoiceTimelineOf(file, invoice)} />
          <CustomerLink flow={flow} />
        </OutOfSight>
      </Column>
    </Columns>
  );
};
