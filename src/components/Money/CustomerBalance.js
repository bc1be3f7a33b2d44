// What a customer owes across their jobs, and the invoices behind it.
import Banknote from 'lucide-react-native/icons/banknote';
import {useState} from 'react';
import {Card, FigureCard, FigureGrid, Section} from '~components/Common';
import {InvoiceRow} from '~components/Invoices';
import {PaymentSheet} from '~components/Invoices/PaymentSheet';
import {balancesOf, isBilledOver, takingsOf} from '~core/billing';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';
import {figureOf} from './MoneyFigures';

export const CustomerBalance = ({recordsByJob}) => {
  const {currency} = useBusiness();
  const today = useToday();
  const [paying, setPaying] = useState(null);
  const {owed, overdue, credit} = takingsOf(recordsByJob, today);
  const balances = recordsByJob.flatMap(balancesOf);
  const open = balances.filter(each => each.outstanding > 0 || each.credit > 0);
  const [oldest] = open
    .filter(each => each.outstanding > 0)
    .sort((a, b) => a.firstSentOrder - b.firstSentOrder);
  const figure = tally => figureOf(tally, 'invoice', currency);
  return (
    balances.length > 0 && (
      <Section
        title="Balance"
        action={
          oldest && {
            label: 'Record payment',
            icon: Banknote,
            onPress: () => setPaying(oldest),
          }
        }>
        <FigureGrid>
          <FigureCard
            label="Owes"
            {...figure(owed)}
            {...(owed.count === 0 && {note: 'All paid up'})}
            {...(recordsByJob.some(isBilledOver) && {
              note: 'A credit note is due',
            })}
          />
          {overdue.count > 0 && (
            <FigureCard label="Overdue" tone="error" {...figure(overdue)} />
          )}
          {credit.count > 0 && (
            <FigureCard label="In credit" {...figure(credit)} />
          )}
        </FigureGrid>
        {open.length > 0 && (
          <Card rows>
            {open.map(({invoice}) => (
              <InvoiceRow key={invoice.id} invoice={invoice} />
            ))}
          </Card>
        )}
        {paying && (
          <PaymentSheet
            forCustomer
            invoice={paying.invoice}
            balance={paying}
            today={today}
            onClose={() => setPaying(null)}
          />
        )}
      </Section>
    )
  );
};
