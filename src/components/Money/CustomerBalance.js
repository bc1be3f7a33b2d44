// What a customer owes across their jobs, and the invoices behind it.
import {Card, FigureCard, FigureGrid, Section} from '~components/Common';
import {InvoiceRow} from '~components/Invoices';
import {balancesOf, isBilledOver, takingsOf} from '~core';
import {useBusiness} from '~hooks/useBooks';
import {useToday} from '~hooks/useToday';
import {figureOf} from './MoneyFigures';

export const CustomerBalance = ({files}) => {
  const {currency} = useBusiness();
  const {owed, overdue, credit} = takingsOf(files, useToday());
  const balances = files.flatMap(balancesOf);
  const open = balances.filter(each => each.outstanding > 0 || each.credit > 0);
  const figure = tally => figureOf(tally, 'invoice', currency);
  return (
    balances.length > 0 && (
      <Section title="Balance">
        <FigureGrid>
          <FigureCard
            label="Owes"
            {...figure(owed)}
            {...(owed.count === 0 && {note: 'All paid up'})}
            {...(files.some(isBilledOver) && {note: 'A credit note is due'})}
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
      </Section>
    )
  );
};
