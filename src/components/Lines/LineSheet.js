// Edits one line, or types a new one.
import {useState} from 'react';
import {
  ActionButton,
  Field,
  Notice,
  Row,
  Sheet,
  ThemedText,
  useFields,
  useFieldValues,
} from '~components/Common';
import {FieldPairs} from '~components/Materials/FieldPairs';
import {checkLine, lineFields} from '~config/lineFields';
import {formatMoney, formatUnit} from '~core/money';
import {isTopUp} from '~core/pricing';
import {baseOf} from '~core/records';
import {useAccount} from '~hooks/account/useAccount';
import {LineActions} from './LineActions';
import {PriceOffer, QuantityOffer} from './LineOffers';
import {LineTotal} from './LineTotal';
import {ReplacesField} from './ReplacesField';
import {RoomField} from './RoomField';

const TopUpSheet = ({entry: {line}, editor, currency, onClose}) => (
  <Sheet
    title="Minimum charge"
    onClose={onClose}
    footer={
      <ActionButton
        kind="second"
        label="Waive the minimum"
        onPress={() => {
          onClose();
          editor.waive(line);
        }}
      />
    }>
    <ThemedText>
      This rate has a minimum of{' '}
      {formatMoney(line.source.minimumCharge, currency)}. The line makes up the
      difference, and goes when the work comes to that much.
    </ThemedText>
  </Sheet>
);

// Only the components that show a figure watch the form, so a keystroke re-renders little.
const TypedTotal = ({form, unit, currency}) => (
  <LineTotal
    currency={currency}
    line={{unit, ...useFieldValues(form).values}}
  />
);

/** With no `entry` it adds a line. */
export const LineForm = ({type, entry, editor, base, currency, onClose}) => {
  const {isOwner} = useAccount();
  const line = entry?.line;
  const hasUnit = !line?.source;
  const form = useFields(
    lineFields({
      currency,
      hasUnit,
      mayBeExtra: type === 'quote',
      mayKeep: isOwner && !line?.sourceId,
    }),
    {values: line, check: checkLine},
  );

  // Only changed fields are saved, so that another phone's edit to the others survives.
  const saveThen = next =>
    form.submit(async (all, changed) => {
      const fields = line
        ? {...changed, ...(changed.optional === false && {replaces: []})}
        : all;
      // Saving on the way to another action must not acknowledge a new listed price or
      // measured quantity, unless that field was edited.
      const seen = next
        ? entry && {
            ...entry,
            ...(!('unitPrice' in changed) && {listed: null}),
            ...(!('qty' in changed) && {measuredQty: null}),
          }
        : entry;
      if (await editor.save(seen, fields, base)) {
        onClose();
        next?.(changed);
      }
    });

  return (
    <Sheet
      title={line ? 'Edit line' : 'Free text'}
      form={form}
      onClose={onClose}
      footer={
        <>
          <TypedTotal {...{form, currency}} unit={line?.unit} />
          <ActionButton
            label={line ? 'Save line' : 'Add line'}
            onPress={saveThen()}
          />
        </>
      }>
      {entry?.isAdrift && (
        <Notice
          tone="warning"
          text="The area or choice that this line came from has gone, so it keeps its last quantity."
        />
      )}
      <Field form={form} name="description" />
      <Row top wrap>
        <Field
          grow
          form={form}
          name="qty"
          suffix={hasUnit ? undefined : formatUnit(line.unit, 2)}
        />
        <Field grow form={form} name="unit" />
      </Row>
      {entry && <QuantityOffer {...{entry, form}} />}
      <FieldPairs form={form} names={['unitPrice', 'cost']} />
      {entry && <PriceOffer {...{entry, form, currency}} />}
      <Field form={form} name="category" />
      <RoomField form={form} lines={editor.lines} />
      <Field form={form} name="optional" />
      <Field
        form={form}
        name="replaces"
        as={ReplacesField}
        lines={editor.lines.filter(other => other !== line && !other.optional)}
      />
      <Field form={form} name="keep" />
      {entry && <LineActions {...{entry, editor, base, saveThen, onClose}} />}
    </Sheet>
  );
};

// The sheet works on the draft as it was when it opened. So it stays open if another phone
// removes the line, and saving never overwrites edits that arrived since.
export const LineSheet = ({lineId, draft, editor, ...props}) => {
  const [opened] = useState(() => ({
    editor,
    entry: editor.entries.find(({line}) => line.id === lineId),
    base: baseOf(draft),
  }));
  return opened.entry && isTopUp(opened.entry.line) ? (
    <TopUpSheet {...opened} {...props} />
  ) : (
    <LineForm {...opened} {...props} />
  );
};
