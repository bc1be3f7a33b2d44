// One face as the editor shows it. It re-renders only when the sketch or a drag changes it.
// Panning and pinching move it with a transform instead.
import {memo} from 'react';
import {faceOf, layOutPlan} from '~core/geometry';
import {
  draftOf,
  featureOn,
  findingOn,
  measureIn,
  runLinesOn,
  runsOf,
} from '~core/geometry/editor';
import {sizes} from '~theme';

import {fillOpacityOn, markedPointsOf} from './overPicture';
import {PlanLabels} from './PlanLabels';
import {PlanMarks, TrailMarks} from './PlanMarks';
import {PlanShapes} from './PlanShapes';
import {OpeningMarks, RunMarks} from './RoomMarks';

const FINGERTIP = {width: sizes.target, height: sizes.target};

// Silicone is in nearly every corner, and would hide the rest. Edges shows it.
const isDrawnOnSketch = ({isOn, kind}) => isOn && kind !== 'silicone';

const faultyEdges = (face, finding) => {
  const {edges = []} = featureOn(face, finding?.featureId) ?? face;
  return finding
    ? edges.filter(edge => finding.edges.includes(edge.index))
    : [];
};

export const planOptionsOf = (state, page, view) => ({
  ...page,
  view,
  lengthUnit: state.lengthUnit,
  faceId: draftOf(state).faceId,
  featureId: state.chosen?.featureId,
  focusKey: state.entry?.key,
});

// During a drag, label only the lengths that are changing, and keep the labels away from
// the finger and loupe.
const dragOptionsOf = (drag, before) => ({
  featureId: drag.featureId,
  changedSince: before,
  taken: [{...drag.finger, ...FINGERTIP}, ...(drag.loupe ? [drag.loupe] : [])],
});

// DragLayer draws the dragged shape.
const withoutDragged = (plan, {featureId}) =>
  featureId
    ? {...plan, features: plan.features.filter(({id}) => id !== featureId)}
    : {...plan, outline: ''};

export const PlanDrawing = memo(({state, page, view, drag}) => {
  const draft = draftOf(state);
  const {entry, lengthUnit} = state;
  const area = drag?.area ?? draft;
  const face = faceOf(area, draft.faceId);
  const plan = layOutPlan(area, {
    ...planOptionsOf(state, page, view),
    ...(drag && dragOptionsOf(drag, faceOf(draft, draft.faceId))),
  });
  const finding = findingOn(face, lengthUnit);
  const faulty = faultyEdges(face, finding);
  const prefix = finding?.featureId ? `${finding.featureId}:` : '';
  const points = markedPointsOf(draft, face);
  return (
    <>
      <PlanShapes
        plan={drag?.hit ? withoutDragged(plan, drag) : plan}
        isEdited={!drag}
        fillOpacity={fillOpacityOn(face)}
      />
      <PlanMarks
        {...{plan, face, faulty}}
        chosen={drag ? null : state.chosen}
        focus={entry && measureIn(state, entry.key)}
        isDragged={Boolean(drag)}
        isFault={finding?.tone === 'error'}
      />
      <OpeningMarks plan={plan} />
      {!drag && !entry && (
        <RunMarks
          view={view}
          runLines={runLinesOn(
            area,
            face,
            runsOf(area).filter(isDrawnOnSketch),
          )}
          stroke="success"
          width={3}
        />
      )}
      <PlanLabels
        plan={plan}
        focusKey={entry?.key}
        faultKeys={faulty.map(edge => `${prefix}edge:${edge.id}`)}
      />
      {!drag && points.length > 0 && <TrailMarks view={view} points={points} />}
    </>
  );
});
