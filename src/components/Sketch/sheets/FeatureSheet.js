// A cut-out's or zone's name, angle and switches.
import Rows from 'lucide-react-native/icons/rows-3';
import {ActionButton, Fields, Sheet, useFields} from '~components/Common';
import {featureFields} from '~config/sketchFields';
import {facesOf} from '~core/geometry';
import {
  describeFeature,
  draftOf,
  featureOn,
  hasReturn,
  runRoundWalls,
  shapeOfFeature,
} from '~core/geometry/editor';

export const FeatureSheet = ({subject: id, face, state, moves}) => {
  const feature = featureOn(face, id);
  const {role} = feature;
  const shape = shapeOfFeature(feature);
  const form = useFields(featureFields, {
    values: {
      ...feature,
      turn: Number(feature.turn.toFixed(1)),
      isDeducted: role === 'cutout',
    },
  });
  const names = [
    'name',
    shape !== 'round' && shape !== 'strip' && 'turn',
    (role === 'cutout' || role === 'marker') && 'isDeducted',
    role === 'cutout' &&
      hasReturn(face, feature) &&
      feature.returnM > 0 &&
      'hasSill',
  ].filter(Boolean);

  const draft = draftOf(state);
  const mayRunRound =
    shape === 'strip' &&
    !feature.runsRound &&
    facesOf(draft).filter(each => each.surface === 'wall').length > 1;

  const finish = then =>
    form.submit((_, changed) => {
      moves.closeSheet();
      if (Object.keys(changed).length) {
        moves.editChosen(describeFeature, id, changed);
      }
      then?.();
    });
  const runRound = () =>
    moves.editChosen((sketch, wall) =>
      runRoundWalls({...draft, sketch}, wall, id),
    );

  return (
    <Sheet
      title={feature.name}
      form={form}
      onClose={moves.closeSheet}
      footer={<ActionButton label="Done" onPress={finish()} />}>
      <Fields form={form} names={names} />
      {mayRunRound && (
        <ActionButton
          kind="second"
          icon={Rows}
          label="Run it round every wall"
          onPress={finish(runRound)}
        />
      )}
    </Sheet>
  );
};
