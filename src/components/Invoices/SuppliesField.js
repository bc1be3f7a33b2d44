// The materials that an agreed change needs, or saves, for the shopping list.
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {
  ActionButton,
  Card,
  Field,
  FieldFrame,
  IconButton,
  ListRow,
  Sheet,
  useFieldValues,
  useFields,
} from '~components/Common';
import {ProductField} from '~components/Materials/ProductField';
import {supplyFields} from '~config/lineFields';
import {formatCount, formatUnit, productLine, soldUnitOf} from '~core';
import {newId} from '~utils/newId';

const isMaterial = ({kind}) => kind !== 'labour';

const SupplySheet = ({onAdd, onClose}) => {
  const form = useFields(supplyFields);
  const {product, qty} = useFieldValues(form).values;
  const add = form.submit(() => {
    onAdd({id: newId(), ...productLine(product, qty)});
    onClose();
  });
  return (
    <Sheet
      title="Add a material"
      form={form}
      onClose={onClose}
      footer={<ActionButton label="Add to the change" onPress={add} />}>
      <Field
        form={form}
        name="product"
        as={ProductField}
        accepts={isMaterial}
        adds="other"
      />
      <Field
        form={form}
        name="qty"
        suffix={product && formatUnit(soldUnitOf(product), qty)}
      />
    </Sheet>
  );
};

export const SuppliesField = ({value, onChange, ...frame}) => {
  const [isAdding, setAdding] = useState(false);
  return (
    <FieldFrame {...frame}>
      {value.length > 0 && (
        <Card rows>
          {value.map(line => (
            <ListRow
              key={line.id}
              title={line.description}
              subtitle={formatCount(line.qty, line.unit)}
              actions={
                <IconButton
                  icon={X}
                  label={`Remove ${line.description}`}
                  onPress={() => onChange(value.filter(each => each !== line))}
                />
              }
            />
          ))}
        </Card>
      )}
      <ActionButton
        compact
        kind="second"
        icon={Plus}
        label="Add a material"
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <SupplySheet
          onAdd={line => onChange([...value, line])}
          onClose={() => setAdding(false)}
        />
      )}
    </FieldFrame>
  );
};
