// Names an area, and the room that it is in.
import {
  ActionButton,
  Field,
  FilterChips,
  Sheet,
  useFields,
} from '~components/Common';
import {areaNameFields, ROOM_NAMES} from '~config/sketchFields';
import {draftOf} from '~core/geometry/editor';

export const NameSheet = ({state, moves}) => {
  const form = useFields(areaNameFields, {values: draftOf(state)});
  const finish = form.submit(values => {
    moves.closeSheet();
    moves.describeArea(values);
  });
  return (
    <Sheet
      title="Name this area"
      form={form}
      onClose={moves.closeSheet}
      footer={<ActionButton label="Done" onPress={finish} />}>
      <Field form={form} name="name" />
      <FilterChips
        wrap
        label="Usual names"
        options={ROOM_NAMES}
        onChange={name => form.fill({name})}
      />
      <Field form={form} name="room" />
    </Sheet>
  );
};
