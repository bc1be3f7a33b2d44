// For Home: the invoices that are late, the longest overdue first.
import {useNavigation} from '@react-navigation/native';
import {Card, ListRow, Section} from '~components/Common';
import {daysBetween, formatMoney, jobFileIn, outstandingOn} from '~core';
import {countOf} from '~utils/countOf';

const MOST_SHOWN = 3;

export const OverdueInvoices = ({books, invoices, today}) => {
  const navigation = useNavigation();
  const isCut = invoices.length > MOST_SHOWN;
  return invoices.length === 0 ? null : (
    <Section
      title="Overdue invoices"
      note={isCut && `${MOST_SHOWN} of ${invoices.length}`}>
      <Card rows>
        {invoices.slice(0, MOST_SHOWN).map(invoice => {
          const {id, jobId, number, dueAt, frozen} = invoice;
          const owed = outstandingOn(jobFileIn(books, jobId), invoice);
          return (
            <ListRow
              key={id}
              title={frozen.customer.name}
              subtitle={`${number} · ${countOf(daysBetween(dueAt, today), 'day')} late`}
              value={formatMoney(owed, frozen.currency)}
              onPress={() =>
                navigation.navigate('InvoiceEditor', {invoiceId: id})
              }
            />
          );
        })}
      </Card>
    </Section>
  );
};
