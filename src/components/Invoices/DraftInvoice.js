// The body of the Invoice Editor before sending. Everything saves as it is typed.
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {
  AfterFirstFrame,
  Card,
  Column,
  Columns,
  ListRow,
  Section,
} from '~components/Common';
import {LinesEditor} from '~components/Lines';
import {
  billsIn,
  creditEffectInWords,
  isCancellation,
  isCreditNote,
} from '~core/billing';
import {formatMoney} from '~core/money';
import {alteredFields, baseOf} from '~core/records';
import {useEdits} from '~hooks/records/useEdits';
import {DraftNotices, MissingDetails} from './DraftNotices';
import {ContractorTerms, InvoiceTerms} from './InvoiceTerms';
import {InvoiceTotals} from './InvoiceTotals';
import {PortionSheet} from './PortionSheet';

const Portion = ({jobRecords, invoice, document}) => {
  const {commit} = useEdits();
  // The invoice as it was when its sheet opened.
  const [opened, setOpened] = useState(null);
  const save = fields =>
    commit([
      {
        type: 'invoice',
        recordId: invoice.id,
        fields: alteredFields('invoice', opened, fields),
        base: baseOf(opened),
      },
    ]);
  const [{description, lineTotal}] = document.lines;
  const credited = billsIn(jobRecords.invoices).billOf(
    invoice.invoiceId,
  )?.invoice;
  // A cancellation, or a credit for agreed changes, has no amount to choose.
  const isTyped =
    !isCancellation(invoice) && invoice.portion.basis !== 'changes';
  const onPress = isTyped ? () => setOpened(invoice) : undefined;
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
              ? creditEffectInWords(jobRecords, document)
              : 'The final invoice takes this off.'
          }
          value={formatMoney(lineTotal, document.currency)}
          onPress={onPress}
        />
      </Card>
      <InvoiceTotals {...{jobRecords, invoice, document}} />
      {opened && (
        <PortionSheet
          jobRecords={jobRecords}
          start={invoice}
          label="Save"
          onSave={save}
          onClose={() => setOpened(null)}
        />
      )}
    </Section>
  );
};

export const DraftInvoice = current => {
  const {jobRecords, invoice, document} = current;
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
                <InvoiceTotals {...{jobRecords, invoice, document}} />
              )}
            </LinesEditor>
          )}
        </Column>
        {(isBill || hasCis) && (
          <Column>
            <AfterFirstFrame>
              {hasCis && <ContractorTerms {...current} />}
              {isBill && <InvoiceTerms {...current} />}
            </AfterFirstFrame>
          </Column>
        )}
      </Columns>
    </>
  );
};
