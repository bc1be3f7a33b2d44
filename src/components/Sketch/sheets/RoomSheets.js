// The small forms that describe a room: the next room, stairs, a drawing's name and a count.
import {ActionButton, Fields, Sheet, useFields} from '~components/Common';
import {
  countFields,
  drawingFields,
  nextRoomFields,
  skirtingFields,
  stairsFields,
} from '~config/roomFields';
import {describeDrawing, draftOf, sketchOptionsOf} from '~core/geometry/editor';

const FormSheet = ({
  fields,
  values,
  check,
  action = 'Done',
  onSave,
  onClose,
  ...rest
}) => {
  const form = useFields(fields, {values, check});
  const finish = form.submit(read => {
    onClose();
    onSave(read);
  });
  return (
    <Sheet
      form={form}
      onClose={onClose}
      footer={<ActionButton label={action} onPress={finish} />}
      {...rest}>
      <Fields form={form} />
    </Sheet>
  );
};

export const NextRoomSheet = ({subject, face, state, moves}) => {
  const edge = face.edges[subject.index];
  const draft = draftOf(state);
  const fields = nextRoomFields(state.lengthUnit, edge.name);
  return (
    <FormSheet
      title={`The room through ${edge.name}`}
      subtitle="It starts as a rectangle, which you can reshape."
      fields={fields}
      values={{doorM: 0.762, thicknessM: 0.1, sharesFloor: true}}
      check={({doorM, alongM}) => ({
        doorM:
          doorM > Math.min(alongM, edge.lengthM) &&
          'This is wider than the wall that it is in.',
      })}
      action="Join the room"
      onClose={moves.closeSheet}
      onSave={room =>
        moves.joinNextRoom(subject, {
          ...room,
          firstName: draft.name.slice(0, 60) || 'First room',
        })
      }
    />
  );
};

export const StairsSheet = ({face, state, moves}) => {
  const {stairs} = face.stored;
  const {width, height} = face.bounds;
  return (
    <FormSheet
      title="Stairs"
      subtitle="Each step is a tread, a riser and a nosing."
      fields={stairsFields(state.lengthUnit)}
      values={
        stairs && {...stairs, widthM: width, goingM: height / stairs.steps}
      }
      onClose={moves.closeSheet}
      onSave={moves.drawStairs}
    />
  );
};

export const DrawingSheet = ({face, state, moves}) => {
  const {name = '', doorway} = face.stored;
  return (
    <FormSheet
      title={face.name}
      fields={drawingFields(state.lengthUnit, face)}
      values={{name, ...doorway}}
      onClose={moves.closeSheet}
      onSave={details => moves.editChosen(describeDrawing, details)}
    />
  );
};

export const CountSheet = ({state, moves}) => (
  <FormSheet
    title="Rooms alike"
    fields={countFields}
    values={sketchOptionsOf(draftOf(state).sketch)}
    onClose={moves.closeSheet}
    onSave={moves.describeSketch}
  />
);

export const SkirtingSheet = ({state, moves}) => (
  <FormSheet
    title="Skirting"
    fields={skirtingFields(state.lengthUnit)}
    values={sketchOptionsOf(draftOf(state).sketch)}
    onClose={() => moves.openSheet('edges', 'skirting')}
    onSave={moves.describeSketch}
  />
);
