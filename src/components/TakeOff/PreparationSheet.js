// Adds work or a material to a zone: at a typed quantity, or following one of its measures.
import {ActionButton, Field, Sheet, useFields} from '~components/Common';
import {ProductField} from '~components/Materials/ProductField';
import {preparationFields} from '~config/takeOffFields';
import {ZONE_MEASURES, measureText} from '~core/tiling';

/** Given `follows`, it opens for that measure. */
export const PreparationSheet = ({zone, follows, taken, onAdd, onClose}) => {
  const form = useFields(preparationFields, {
    values: {follows, coversM: ZONE_MEASURES[follows]?.coversM},
  });
  const accepts = ({id, kind, unit}) =>
    ['labour', 'other'].includes(kind) &&
    !(follows && ['m2', 'day'].includes(unit)) &&
    !taken.some(work => work?.id === id);
  const measures = Object.keys(ZONE_MEASURES).filter(each => zone[each] > 0);
  const add = form.submit(
    ({product, qty = 1, follows: measure, coversM = null}) => {
      onAdd({...product, qty, follows: (follows ?? measure) || null, coversM});
      onClose();
    },
  );
  return (
    <Sheet
      title={follows ? measureText(zone, follows) : 'Preparation'}
      subtitle={
        follows
          ? 'Its quantity follows the sketch. A fixed rate is charged for each metre.'
          : 'Anything priced by the m² follows the area.'
      }
      onClose={onClose}
      footer={<ActionButton label="Add" onPress={add} />}>
      <Field
        form={form}
        name="product"
        as={ProductField}
        accepts={accepts}
        adds={follows && follows !== 'skirtingM' ? 'other' : 'labour'}
      />
      {!follows && measures.length > 0 && (
        <Field
          form={form}
          name="follows"
          options={[
            {value: '', label: 'A typed quantity'},
            ...measures.map(value => ({
              value,
              label: measureText(zone, value),
            })),
          ]}
          onChange={measure =>
            form.fill({coversM: ZONE_MEASURES[measure]?.coversM})
          }
        />
      )}
      <Field form={form} name="qty" />
      <Field form={form} name="coversM" />
    </Sheet>
  );
};
