// An invoice's payments, reversed ones too, and the balance that they leave.
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {
  Card,
  ListRow,
  MenuSheet,
  Pill,
  Section,
  TotalRows,
} from '~components/Common';
import {
  balanceRowsOf,
  paymentHistoryOf,
  paymentInWords,
  signedAmountOf,
} from '~core/billing';
import {formatDay} from '~core/calendar';
import {formatMoney} from '~core/money';
import {isUndone} from '~core/records';
import {usePayments} from '~hooks/invoices/usePayments';
import {useSharePrintable} from '~hooks/sending/useSharePrintable';

export const PaymentsSection = ({jobRecords, invoice, balance, onAsk}) => {
  const {reverse} = usePayments(invoice);
  const sharePrintable = useSharePrintable();
  const [open, setOpen] = useState(null);
  const {currency, credit} = balance;
  const payments = paymentHistoryOf(jobRecords, invoice);
  const rows = balanceRowsOf(balance);
  if (payments.length === 0 && !rows) {
    return null;
  }
  const amountOf = payment => formatMoney(signedAmountOf(payment), currency);
  return (
    <Section
      title="Payments"
      action={
        credit > 0 && {
          label: 'Refund',
          icon: HandCoins,
          onPress: () => onAsk('refund'),
        }
      }>
      {payments.length > 0 && (
        <Card rows>
          {payments.map(payment => (
            <ListRow
              key={payment.id}
              title={paymentInWords(payment)}
              subtitle={[formatDay(payment.paidOn), payment.note]
                .filter(Boolean)
                .join(' · ')}
              value={amountOf(payment)}
              {...(isUndone(jobRecords, payment)
                ? {trailing: <Pill label="Reversed" />}
                : {chevron: true, onPress: () => setOpen(payment)})}
            />
          ))}
        </Card>
      )}
      {rows && (
        <Card>
          <TotalRows rows={rows} currency={currency} />
        </Card>
      )}
      {open && (
        <MenuSheet
          title={`${amountOf(open)} on ${formatDay(open.paidOn)}`}
          onClose={() => setOpen(null)}
          items={[
            !open.isCreditMove && {
              label: 'Share receipt',
              icon: Share2,
              onPress: () => sharePrintable('payment', open.id),
            },
            {
              label: 'Reverse it',
              subtitle: 'To correct it, reverse it and record it again',
              icon: Undo2,
              danger: true,
              onPress: () => reverse(open),
            },
          ]}
        />
      )}
    </Section>
  );
};
