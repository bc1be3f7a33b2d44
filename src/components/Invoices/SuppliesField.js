// The materials that an agreed change needs, or saves, for the shopping list.
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {
  ActionButton,
  Card,
  ChoiceField,
  Field,
  FieldFrame,
  IconButton,
  ListRow,
  Sheet,
  useFields,
  useFieldValues,
} from '~components/Common';
import {ProductAmount} from '~components/Materials/ProductAmount';
import {supplyFields} from '~config/lineFields';
import {formatCount, formatUnit} from '~core/money';
import {productLine} from '~core/pricing';
import {materialsToOmit} from '~core/quotes';
import {useProductsById} from '~hooks/pricing/useProducts';
import {newId} from '~utils/newId';

const isMaterial = ({kind}) => kind !== 'labour';

const onTheJob = ({qty, unit}) => `${formatCount(qty, unit)} on the job`;

const JobMaterialField = ({lines, value, onChange, ...field}) => (
  <ChoiceField
    {...field}
    hint={value && onTheJob(value)}
    options={lines.map(line => ({
      value: line.key,
      label: line.description,
      subtitle: onTheJob(line),
    }))}
    value={value?.key}
    onChange={key => onChange(lines.find(line => line.key === key))}
  />
);

const JobMaterialAmount = ({form, lines}) => {
  const {product, qty} = useFieldValues(form).values;
  return (
    <>
      <Field form={form} name="product" as={JobMaterialField} lines={lines} />
      <Field
        form={form}
        name="qty"
        suffix={product && formatUnit(product.unit, qty)}
      />
    </>
  );
};

/** With `toOmit`, it chooses among those lines of the job, and not from Materials & Rates. */
const SupplySheet = ({toOmit, onAdd, onClose}) => {
  const form = useFields(supplyFields, {
    check: ({product, qty}) => ({
      qty:
        toOmit &&
        qty > product.qty &&
        `That is more than the ${onTheJob(product)}.`,
    }),
  });
  const add = form.submit(({product, qty}) => {
    const {key, note, lineTotal, ...line} = toOmit
      ? product
      : productLine(product);
    onAdd({...line, qty, id: newId()});
    onClose();
  });
  return (
    <Sheet
      title="Add a material"
      form={form}
      onClose={onClose}
      footer={<ActionButton label="Add to the change" onPress={add} />}>
      {toOmit ? (
        <JobMaterialAmount form={form} lines={toOmit} />
      ) : (
        <ProductAmount form={form} accepts={isMaterial} />
      )}
    </Sheet>
  );
};

export const SuppliesField = ({
  jobRecords,
  isOmission,
  value,
  onChange,
  ...frame
}) => {
  const products = useProductsById();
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
          toOmit={isOmission && materialsToOmit(jobRecords, products, value)}
          onAdd={line => onChange([...value, line])}
          onClose={() => setAdding(false)}
        />
      )}
    </FieldFrame>
  );
};
