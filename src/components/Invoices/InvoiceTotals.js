// What comes under an invoice's lines: the agreed changes, the totals and their notes.
import {Card, ThemedText, TotalRows} from '~components/Common';
import {creditsNote, invoiceNotesOf, invoiceTotalRows} from '~core/billing';
import {VariationRow} from './VariationsSection';

export const InvoiceTotals = ({jobRecords, invoice, document}) => {
  const {changes: variations, currency} = document;
  const notes = [
    ...invoiceNotesOf(document),
    creditsNote(jobRecords, invoice, document),
  ].filter(Boolean);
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
      {notes.map(note => (
        <ThemedText key={note} variant="small" tone="muted">
          {note}
        </ThemedText>
      ))}
    </>
  );
};
