// Adds something from Materials & Rates at a typed quantity.
import {
  ActionButton,
  Field,
  Sheet,
  useFieldValues,
  useFields,
} from '~components/Common';
import {ProductField} from '~components/Materials/ProductField';
import {savedLineFields} from '~config/lineFields';
import {formatUnit, productLine, soldUnitOf} from '~core';
import {LineTotal} from './LineTotal';
import {RoomField} from './RoomField';

const anything = () => true;

export const SavedLineSheet = ({editor, currency, onClose}) => {
  const form = useFields(savedLineFields);
  const {product, qty = null, room} = useFieldValues(form).values;
  const line = product && {...productLine(product, qty), room};
  const add = form.submit(async () => (await editor.add(line)) && onClose());

  return (
    <Sheet
      title="Saved item"
      form={form}
      onClose={onClose}
      footer={<ActionButton label="Add line" onPress={add} />}>
      <Field
        form={form}
        name="product"
        as={ProductField}
        accepts={anything}
        adds="other"
      />
      <Field
        form={form}
        name="qty"
        suffix={product && formatUnit(soldUnitOf(product), qty)}
      />
      <RoomField form={form} lines={editor.lines} />
      <LineTotal {...{line, currency}} />
    </Sheet>
  );
};
