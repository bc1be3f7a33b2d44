// Adds something from Materials & Rates at a typed quantity.
import {
  ActionButton,
  Sheet,
  useFieldValues,
  useFields,
} from '~components/Common';
import {ProductAmount} from '~components/Materials/ProductAmount';
import {savedLineFields} from '~config/lineFields';
import {productLine} from '~core/pricing';
import {LineTotal} from './LineTotal';
import {RoomField} from './RoomField';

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
      <ProductAmount form={form} />
      <RoomField form={form} lines={editor.lines} />
      <LineTotal {...{line, currency}} />
    </Sheet>
  );
};
