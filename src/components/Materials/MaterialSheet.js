// Adds or edits a material. Its kind decides which sizes it is asked for.
import {Field, ThemedText, useFields, useFieldValues} from '~components/Common';
import {
  BOX_NOTES,
  materialFields,
  materialProblems,
  unitOptionsOf,
} from '~config/materialFields';
import {MATERIAL_KINDS} from '~core/tiling';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {FieldPairs} from './FieldPairs';
import {ListedSheet} from './ListedSheet';

const usualFor = kind => {
  const {units, sizes} = MATERIAL_KINDS[kind];
  const known = Object.entries(sizes).filter(([, usual]) => usual !== null);
  return {kind, unit: units[0], ...Object.fromEntries(known)};
};

export const MaterialSheet = ({record, kind = 'other', ...sheet}) => {
  const form = useFields(materialFields(useBusiness().currency), {
    values: record ?? usualFor(kind),
    check: materialProblems,
  });
  const {typed} = useFieldValues(form);
  const units = unitOptionsOf(typed.kind);
  // Clear the price if the new kind has a different unit. Otherwise £25 a m² would
  // become £25 a box.
  const changeKind = next => {
    const {unit} = typed;
    const isPriced = Boolean(typed.unitPrice || typed.cost);
    const keepsUnit = MATERIAL_KINDS[next].units.includes(unit);
    form.fill({
      ...usualFor(next),
      ...(isPriced && (keepsUnit ? {unit} : {unitPrice: null, cost: null})),
    });
  };
  return (
    <ListedSheet type="material" noun="material" {...{record, form}} {...sheet}>
      <Field form={form} name="name" />
      <Field
        form={form}
        name="kind"
        onChange={next => next !== typed.kind && changeKind(next)}
      />
      {units.length > 1 && <Field form={form} name="unit" options={units} />}
      <FieldPairs form={form} names={['unitPrice', 'cost']} />
      <FieldPairs
        form={form}
        names={Object.keys(MATERIAL_KINDS[typed.kind].sizes)}
      />
      {typed.kind === 'tile' && BOX_NOTES[typed.unit] && (
        <ThemedText variant="small" tone="muted">
          {BOX_NOTES[typed.unit]}
        </ThemedText>
      )}
    </ListedSheet>
  );
};
