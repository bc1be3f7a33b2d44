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
  formatDay,
  formatMoney,
  isUndone,
  paymentHistoryOf,
  paymentInWords,
  signedAmountOf,
} from '~core';
import {usePayments} from '~hooks/usePayments';
import {useSharePaper} from '~hooks/useSharePaper';

export const PaymentsSection = ({file, invoice, balance, onAsk}) => {
  const {reverse} = usePayments(invoice);
  const sharePaper = useSharePaper();
  const [open, setOpen] = useState(null);
  const {currency, credit} = balance;
  const payments = paymentHistoryOf(file, invoice);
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
              {...(isUndone(file, payment)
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
              onPress: () => sharePaper('payment', open.id),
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
