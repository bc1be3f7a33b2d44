// The labour for laying, and whatever has to be done or put down first.
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {
  ActionButton,
  Card,
  Field,
  IconButton,
  Row,
  Section,
  Sheet,
  Stack,
  ThemedText,
  useFields,
} from '~components/Common';
import {ProductField} from '~components/Materials/ProductField';
import {preparationFields} from '~config/takeOffFields';
import {formatCount} from '~core/money';
import {MAX_PREPARATION} from '~core/pricing';
import {productSummary} from '~core/tiling';

const isLabour = product => product.kind === 'labour';

const PreparationSheet = ({taken, onAdd, onClose}) => {
  const form = useFields(preparationFields);
  const accepts = ({id, kind}) =>
    ['labour', 'other'].includes(kind) && !taken.some(work => work?.id === id);
  const add = form.submit(({product, qty = 1}) => {
    onAdd({...product, qty});
    onClose();
  });
  return (
    <Sheet
      title="Preparation"
      subtitle="Anything priced by the m² follows the area."
      onClose={onClose}
      footer={<ActionButton label="Add" onPress={add} />}>
      <Field
        form={form}
        name="product"
        as={ProductField}
        accepts={accepts}
        adds="labour"
      />
      <Field form={form} name="qty" />
    </Sheet>
  );
};

export const WorkSection = ({form, typed, currency}) => {
  const [isAdding, setAdding] = useState(false);
  const {labour} = typed;
  const preparation = typed.preparation ?? [];
  const keep = next => form.fill({preparation: next});

  return (
    <Section title="Labour and preparation">
      <Card>
        <Field
          form={form}
          name="labour"
          as={ProductField}
          accepts={isLabour}
          adds="labour"
          none="No labour"
          placeholder="Choose a rate"
          onChange={rate =>
            rate?.id !== labour?.id && form.fill({labourQty: 1})
          }
        />
        <Field
          form={form}
          name="labourQty"
          {...(labour?.unit === 'day' && {label: 'Days'})}
        />
        {preparation.map(work => (
          <Row key={work.id}>
            <Stack grow gap="xs">
              <ThemedText variant="label">{work.name}</ThemedText>
              <ThemedText variant="small" tone="muted">
                {work.unit === 'm2'
                  ? ''
                  : `${formatCount(work.qty, work.unit)} at `}
                {productSummary(work, currency)}
              </ThemedText>
            </Stack>
            <IconButton
              icon={X}
              label={`Remove ${work.name}`}
              onPress={() => keep(preparation.filter(other => other !== work))}
            />
          </Row>
        ))}
        {preparation.length < MAX_PREPARATION && (
          <ActionButton
            kind="second"
            compact
            icon={Plus}
            label="Add preparation"
            onPress={() => setAdding(true)}
          />
        )}
      </Card>
      {isAdding && (
        <PreparationSheet
          taken={[labour, ...preparation]}
          onAdd={work => keep([...preparation, work])}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
};
