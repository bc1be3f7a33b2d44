// The body of the Invoice Editor before sending. Everything saves as it is typed.
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {
  Card,
  Column,
  Columns,
  ListRow,
  OutOfSight,
  Section,
} from '~components/Common';
import {LinesEditor} from '~components/Lines';
import {
  billsIn,
  creditEffectInWords,
  formatMoney,
  isCancellation,
  isCreditNote,
} from '~core';
import {useEdits} from '~hooks/useEdits';
import {DraftNotices, MissingDetails} from './DraftNotices';
import {ContractorTerms, InvoiceTerms} from './InvoiceTerms';
import {InvoiceTotals} from './InvoiceTotals';
import {PortionSheet} from './PortionSheet';

const Portion = ({file, invoice, document}) => {
  const {change} = useEdits();
  const [isOpen, setOpen] = useState(false);
  const [{description, lineTotal}] = document.lines;
  const credited = billsIn(file.invoices).billOf(invoice.invoiceId)?.invoice;
  // A cancellation, or a credit for agreed changes, has no amount to choose.
  const isTyped =
    !isCancellation(invoice) && invoice.portion.basis !== 'changes';
  const onPress = isTyped ? () => setOpen(true) : undefined;
  return (
    <Section
      title={credited ? `Against ${credited.number}` : 'To bill'}
      action={isTyped && {label: 'Change', icon: Pencil, onPress}}>
      <Card rows>
        <ListRow
          title={description}
          titleLines={0}
          subtitle={
            isCreditNote(invoice)
              ? creditEffectInWords(file, document)
              : 'The final invoice takes this off.'
          }
          value={formatMoney(lineTotal, document.currency)}
          onPress={onPress}
        />
      </Card>
      <InvoiceTotals {...{file, document}} />
      {isOpen && (
        <PortionSheet
          file={file}
          start={invoice}
          label="Save"
          onSave={fields => change('invoice', invoice.id, fields)}
          onClose={() => setOpen(false)}
        />
      )}
    </Section>
  );
};

export const DraftInvoice = current => {
  const {file, invoice, document} = current;
  const isBill = !isCreditNote(invoice);
  const hasCis = document.cisRate !== null;
  return (
    <>
      <DraftNotices {...current} />
      {isBill && <MissingDetails {...current} />}
      <Columns>
        <Column>
          {invoice.kind !== 'final' && invoice.portion ? (
            <Portion {...current} />
          ) : (
            <LinesEditor
              type="invoice"
              id={invoice.id}
              currency={document.currency}>
              {invoice.lines.length > 0 && (
                <InvoiceTotals {...{file, document}} />
              )}
            </LinesEditor>
          )}
        </Column>
        {(isBill || hasCis) && (
          <Column>
            <OutOfSight>
              {hasCis && <ContractorTerms {...current} />}
              {isBill && <InvoiceTerms {...current} />}
            </OutOfSight>
          </Column>
        )}
      </Columns>
    </>
  );
};
