// The labour for laying the tiles, and any preparation work or materials.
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
  Stack,
  SwitchRow,
  ThemedText,
} from '~components/Common';
import {ProductField} from '~components/Materials/ProductField';
import {formatCount} from '~core/money';
import {MAX_PREPARATION, unpricedLengthsIn} from '~core/pricing';
import {measureText, productSummary} from '~core/tiling';
import {PreparationSheet} from './PreparationSheet';

const isLabour = product => product.kind === 'labour';

const quantityText = (work, zone) => {
  if (work.follows) {
    return `${measureText(zone, work.follows)}: `;
  }
  return work.unit === 'm2'
    ? ''
    : `${formatCount(work.qty, work.unit)}${zone.count > 1 ? ` × ${zone.count}` : ''} at `;
};

export const WorkSection = ({form, typed, zone, currency}) => {
  const [adding, setAdding] = useState(null);
  const {labour} = typed;
  const preparation = typed.preparation ?? [];
  // Trim has a field of its own, under Materials.
  const unpriced = unpricedLengthsIn(zone, {trim: true, preparation});
  const mayGoByStep = rate => zone.steps > 0 && rate?.unit === 'each';
  const byStep = (rate, isOn) => ({...rate, follows: isOn ? 'steps' : null});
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
            rate?.id !== labour?.id &&
            form.fill({
              labourQty: 1,
              ...(mayGoByStep(rate) && {labour: byStep(rate, true)}),
            })
          }
        />
        {(mayGoByStep(labour) || Boolean(labour?.follows)) && (
          <SwitchRow
            label="Charge for each step"
            hint={measureText(zone, 'steps')}
            value={Boolean(labour.follows)}
            onChange={isOn => form.fill({labour: byStep(labour, isOn)})}
          />
        )}
        <Field
          form={form}
          name="labourQty"
          {...(labour?.unit === 'day' && {label: 'Days'})}
          {...(zone.count > 1 && {
            hint: `For each of the ${zone.count} rooms.`,
          })}
        />
        {preparation.map(work => (
          <Row key={work.id}>
            <Stack grow gap="xs">
              <ThemedText variant="label">{work.name}</ThemedText>
              <ThemedText variant="small" tone="muted">
                {quantityText(work, zone)}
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
        {preparation.length < MAX_PREPARATION &&
          unpriced.map(follows => (
            <Row key={follows}>
              <Stack grow gap="xs">
                <ThemedText variant="label">
                  {measureText(zone, follows)}
                </ThemedText>
                <ThemedText variant="small" tone="muted">
                  {follows === 'skirtingM' && typed.tile
                    ? 'Its tiles are in the order. Add the labour.'
                    : 'Measured, and not priced here.'}
                </ThemedText>
              </Stack>
              <IconButton
                icon={Plus}
                label={`Price ${measureText(zone, follows)}`}
                onPress={() => setAdding({follows})}
              />
            </Row>
          ))}
        {preparation.length < MAX_PREPARATION && (
          <ActionButton
            kind="second"
            compact
            icon={Plus}
            label="Add preparation"
            onPress={() => setAdding({})}
          />
        )}
      </Card>
      {adding && (
        <PreparationSheet
          zone={zone}
          follows={adding.follows}
          taken={[labour, ...preparation]}
          onAdd={work => keep([...preparation, work])}
          onClose={() => setAdding(null)}
        />
      )}
    </Section>
  );
};
