// The lines of a draft quote or invoice, with every way to add and change them.
// `children`, the document's totals, go between the discount and the margin.
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import {useMemo, useState} from 'react';
import {Section, Stack, ThemedText} from '~components/Common';
import {variationsOn} from '~core/billing';
import {marginOf} from '~core/pricing';
import {useDraftLines} from '~hooks/pricing/useDraftLines';
import {useJobRecords, useRecord} from '~hooks/records/useRecordIndex';
import {AddLines} from './AddLines';
import {DiscountRow} from './DiscountRow';
import {LineSheet} from './LineSheet';
import {MarginCard} from './MarginCard';
import {AdriftNotice, RemeasureNotice} from './RemeasureNotice';
import {RoomCards} from './RoomCards';
import {UnpricedZones} from './UnpricedZones';

const DraftLines = ({type, draft, currency, children}) => {
  const editor = useDraftLines(type, draft);
  const {entries, lines} = editor;
  const {discount} = draft;
  const [openId, setOpenId] = useState(null);
  const [wantsReorder, setReordering] = useState(false);
  const isReordering = wantsReorder && lines.length > 1;
  const jobRecords = useJobRecords(draft.jobId);
  const billed = type === 'invoice' ? jobRecords : null;
  const margin = useMemo(
    () => marginOf(lines, discount, billed ? variationsOn(billed) : []),
    [lines, discount, billed],
  );

  return (
    <Stack gap="lg">
      <AdriftNotice
        lines={editor.adrift}
        currency={currency}
        onRemove={editor.removeAdrift}
        onKeep={editor.keepAdrift}
      />
      <RemeasureNotice
        entries={editor.remeasured}
        action={{label: 'Got it', onPress: editor.acceptRemeasure}}
      />
      <Section
        title="Lines"
        action={
          lines.length > 1 && {
            label: isReordering ? 'Done' : 'Reorder',
            icon: isReordering ? Check : ArrowUpDown,
            onPress: () => setReordering(!isReordering),
          }
        }>
        {lines.length === 0 && (
          <ThemedText tone="muted">
            No lines yet. Add the first from one of these.
          </ThemedText>
        )}
        <RoomCards
          entries={entries}
          currency={currency}
          onOpen={setOpenId}
          onMove={isReordering ? editor.move : undefined}
          onMoveRoom={isReordering ? editor.moveRoom : undefined}
        />
        {type === 'quote' && (
          <UnpricedZones zones={editor.unpriced} quote={draft} />
        )}
        <AddLines
          {...{type, editor, currency}}
          id={draft.id}
          jobId={draft.jobId}
        />
      </Section>
      {lines.length > 0 && (
        <DiscountRow
          {...{type, draft, margin, currency}}
          onChange={editor.setDiscount}
        />
      )}
      {children}
      {lines.length > 0 && <MarginCard {...{margin, currency}} />}
      {openId && (
        <LineSheet
          lineId={openId}
          onClose={() => setOpenId(null)}
          {...{type, draft, editor, currency}}
        />
      )}
    </Stack>
  );
};

export const LinesEditor = ({type, id, currency, children}) => {
  const draft = useRecord(type, id);
  return (
    draft && <DraftLines {...{type, draft, currency}}>{children}</DraftLines>
  );
};
