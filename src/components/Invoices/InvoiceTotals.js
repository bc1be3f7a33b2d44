// What comes under an invoice's lines: the agreed changes, the totals and their notes.
import {Card, TotalRows, Words} from '~components/Common';
import {invoiceNotesOf, invoiceTotalRows} from '~core';
import {ChangeRow} from './ChangesSection';

export const InvoiceTotals = ({file, document}) => {
  const {changes, currency} = document;
  return (
    <>
      {changes.length > 0 && (
        <Card rows>
          {changes.map(change => (
            <ChangeRow key={change.id} {...{change, currency}} />
          ))}
        </Card>
      )}
      <Card>
        <TotalRows
          rows={invoiceTotalRows(document, file)}
          currency={currency}
        />
      </Card>
      {invoiceNotesOf(document).map(note => (
        <Words key={note} variant="small" tone="muted">
          {note}
        </Words>
      ))}
    </>
  );
};
