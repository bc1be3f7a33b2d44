// A tile for this job alone, such as one that the customer has picked.
import {ActionButton, Field, Sheet, useFields} from '~components/Common';
import {FieldPairs} from '~components/Materials/FieldPairs';
import {ownTileFields} from '~config/takeOffFields';
import {useBusiness, useRecord} from '~hooks/records/useRecordIndex';
import {newId} from '~utils/newId';

const FIGURE_NAMES = [
  'tileWidthMm',
  'tileHeightMm',
  'tileThicknessMm',
  'tilesPerBox',
  'unitPrice',
];

export const OwnTileSheet = ({tile, onSave, onClose}) => {
  const own = useRecord('material', tile?.id) ? null : tile;
  const form = useFields(ownTileFields(useBusiness().currency), {
    values: own && {...own, unitPrice: own.unitPrice || null},
  });
  const save = form.submit(({unitPrice, ...sizes}, changed) => {
    // A renamed tile gets a new id, so that it is not pooled with the previous one.
    const id = own && !changed.name ? own.id : newId();
    onSave({
      tile: {
        id,
        kind: 'tile',
        unit: 'box',
        cost: null,
        unitPrice: unitPrice ?? 0,
        ...sizes,
      },
      customerSupplies: unitPrice === null,
    });
    onClose();
  });
  return (
    <Sheet
      title="Another tile"
      form={form}
      onClose={onClose}
      footer={<ActionButton label="Use this tile" onPress={save} />}>
      <Field form={form} name="name" />
      <FieldPairs form={form} names={FIGURE_NAMES} />
    </Sheet>
  );
};
