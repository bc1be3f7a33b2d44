// What comes under an invoice's lines: the agreed changes, the totals and their notes.
import {Card, ThemedText, TotalRows} from '~components/Common';
import {invoiceNotesOf, invoiceTotalRows} from '~core/billing';
import {VariationRow} from './VariationsSection';

export const InvoiceTotals = ({jobRecords, document}) => {
  const {changes: variations, currency} = document;
  return (
    <>
      {variations.length > 0 && (
        <Card rows>
          {variations.map(variation => (
            <VariationRow key={variation.id} {...{variation, currency}} />
          ))}
        </Card>
      )}
      <Card>
        <TotalRows
          rows={invoiceTotalRows(document, jobRecords)}
          currency={currency}
        />
      </Card>
      {invoiceNotesOf(document).map(note => (
        <ThemedText key={note} variant="small" tone="muted">
          {note}
        </ThemedText>
      ))}
    </>
  );
};
