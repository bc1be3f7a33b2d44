// Adhesive, grout, leveller and trim, each with the one figure that varies by job.
import {Card, Field, Section} from '~components/Common';
import {ProductField} from '~components/Materials/ProductField';
import {formatLength, topEdgeOf} from '~core/geometry';
import {formatQuantity} from '~core/money';

// For walls, suggest the top edge. Their perimeters would include the corners where they
// meet, which need no trim.
const likelyEdgeOf = zone =>
  zone.surface === 'wall'
    ? `Along the top is ${formatLength(topEdgeOf(zone))}.`
    : `All the way round is ${formatLength(zone.perimeterM)}.`;

const Supply = ({kind, ...field}) => (
  <Field
    name={kind}
    as={ProductField}
    accepts={product => product.kind === kind}
    adds={kind}
    none="None"
    {...field}
  />
);

export const SuppliesSection = ({form, typed, zone}) => (
  <Section title="Materials">
    <Card>
      <Supply
        form={form}
        kind="adhesive"
        onChange={adhesive =>
          adhesive &&
          adhesive.id !== typed.adhesive?.id &&
          form.fill({kgPerM2: adhesive.kgPerM2})
        }
      />
      <Field form={form} name="kgPerM2" />
      <Supply form={form} kind="grout" />
      <Supply form={form} kind="leveller" />
      <Field form={form} name="depthMm" />
      <Supply
        form={form}
        kind="trim"
        {...(zone.trimM > 0 &&
          !typed.trim && {
            hint: `${formatLength(zone.trimM)} of ${zone.steps > 0 ? 'nosing' : 'exposed edge'} is measured, and not priced.`,
          })}
      />
      <Field
        form={form}
        name="edgeM"
        placeholder={zone.trimM > 0 ? formatQuantity(zone.trimM) : undefined}
        hint={
          zone.trimM > 0
            ? 'Left empty, it follows the edges on the sketch.'
            : `Left empty, no trim is added. ${likelyEdgeOf(zone)}`
        }
      />
    </Card>
  </Section>
);
