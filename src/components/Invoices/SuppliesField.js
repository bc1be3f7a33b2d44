// The materials that an agreed change needs, or saves, for the shopping list.
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {
  ActionButton,
  Card,
  FieldFrame,
  IconButton,
  ListRow,
  Sheet,
  useFields,
} from '~components/Common';
import {ProductAmount} from '~components/Materials/ProductAmount';
import {supplyFields} from '~config/lineFields';
import {formatCount, productLine} from '~core';
import {newId} from '~utils/newId';

const isMaterial = ({kind}) => kind !== 'labour';

const SupplySheet = ({onAdd, onClose}) => {
  const form = useFields(supplyFields);
  const add = form.submit(({product, qty}) => {
    onAdd({id: newId(), ...productLine(product, qty)});
    onClose();
  });
  return (
    <Sheet
      title="Add a material"
      form={form}
      onClose={onClose}
      footer={<ActionButton label="Add to the change" onPress={add} />}>
      <ProductAmount form={form} accepts={isMaterial} />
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
