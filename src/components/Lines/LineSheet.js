// Edits one line, or with no `entry` types a new one.
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash-2';
import {
  ActionButton,
  Field,
  Row,
  Sheet,
  Words,
  useFieldValues,
  useFields,
} from '~components/Common';
import {FieldPairs} from '~components/Materials/FieldPairs';
import {checkLine, lineFields} from '~config/lineFields';
import {formatMoney, formatUnit, isTopUp} from '~core';
import {useAccount} from '~hooks/useAccount';
import {LineOffers} from './LineOffers';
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
    <Words>
      This rate has a minimum of{' '}
      {formatMoney(line.source.minimumCharge, currency)}. The line makes up the
      difference, and goes when the work comes to that much.
    </Words>
  </Sheet>
);

const LineForm = ({type, entry, editor, currency, onClose}) => {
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
  const {values} = useFieldValues(form);

  // Only what was touched is saved, so a change from another phone meanwhile survives.
  const save = form.submit(async (all, changed) => {
    const fields = line
      ? {...changed, ...(all.optional === false && {replaces: []})}
      : all;
    if (await editor.save(entry, fields)) {
      onClose();
    }
  });
  const closing = act => () => {
    onClose();
    act(line);
  };

  return (
    <Sheet
      title={line ? 'Edit line' : 'Free text'}
      form={form}
      onClose={onClose}
      footer={
        <>
          <LineTotal currency={currency} line={{unit: line?.unit, ...values}} />
          <ActionButton
            label={line ? 'Save line' : 'Add line'}
            onPress={save}
          />
        </>
      }>
      {entry && <LineOffers {...{entry, editor, currency, form}} />}
      <Field form={form} name="description" />
      <Row top>
        <Field
          grow
          form={form}
          name="qty"
          suffix={hasUnit ? undefined : formatUnit(line.unit, values.qty)}
        />
        <Field grow form={form} name="unit" />
      </Row>
      <FieldPairs form={form} names={['unitPrice', 'cost']} />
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
      {line && (
        <Row gap="sm">
          <ActionButton
            grow
            compact
            kind="second"
            icon={Copy}
            label="Duplicate"
            onPress={closing(editor.duplicate)}
          />
          <ActionButton
            grow
            compact
            kind="danger"
            icon={Trash}
            label="Remove"
            onPress={closing(editor.remove)}
          />
        </Row>
      )}
    </Sheet>
  );
};

export const LineSheet = props =>
  props.entry && isTopUp(props.entry.line) ? (
    <TopUpSheet {...props} />
  ) : (
    <LineForm {...props} />
  );
