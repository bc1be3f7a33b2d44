// Turns gestures on the canvas into editor moves. A drag in progress changes every frame,
// so its state is kept here, and the editor is told only when it ends.
import {useRef} from 'react';
import {boundsOf, layOutPlan} from '~core/geometry';
import {
  draftOf,
  dragCorner,
  dragEdge,
  dragFeature,
  faceIn,
  featureOn,
  FINGER,
  hitAt,
  minus,
  nextCorner,
  pictureOn,
  toGround,
} from '~core/geometry/editor';
import {loupeBox} from './Loupe';
import {planOptionsOf} from './PlanDrawing';
import {useDragFrames} from './useDragFrames';
import {useFingers} from './useFingers';
import {useView} from './useView';

// How near, in points, a thing must come to snap.
const SNAP_DISTANCE = 10;

const DRAGS = {corner: dragCorner, edge: dragEdge, feature: dragFeature};

// The point for the loupe to show. Null for a cut-out much larger than a finger, which
// needs no loupe.
const hiddenPoint = ({corners, points}, {kind, index}, at, {scale}) => {
  if (kind === 'feature') {
    const {width, height} = boundsOf(points);
    return Math.min(width, height) * scale < 2.5 * FINGER ? at : null;
  }
  return kind === 'corner' ? corners[index] : at;
};

export const useCanvas = (state, moves, page, size) => {
  const draft = draftOf(state);
  const face = faceIn(state);
  const {view, viewLayer, commitView, panAndZoom} = useView(state, page, size);
  const {drag, dragLayer, showFrame, endFrames} = useDragFrames();
  const grip = useRef(null);
  const isTracing = Boolean(draft.trail) || !face.corners.length;
  const featureId = state.chosen?.featureId;

  const aimAt = finger => {
    const at = toGround(view, finger);
    const options = {
      snap: state.snap,
      // Over a picture the finger is aimed at something, so it snaps less.
      reachM: ((pictureOn(face) ? 0.5 : 2) * SNAP_DISTANCE) / view.scale,
      others: face.corners,
    };
    const corner = nextCorner(draft.trail?.points ?? [], at, options);
    return {...corner, at, reachM: FINGER / view.scale, isAiming: true};
  };

  const moveTo = (hit, from, finger) => {
    const at = toGround(view, finger);
    const shift = minus(at, toGround(view, from));
    const options = {snap: state.snap, reachM: SNAP_DISTANCE / view.scale};
    const result = DRAGS[hit.kind](draft.sketch, face, hit, shift, options);
    // A drag that is refused leaves the shape where it was.
    const {points, corners} = featureOn(face, hit.featureId) ?? face;
    const shape = {
      points,
      corners: hit.featureId ? points : corners,
      ...result,
    };
    return {
      ...shape,
      hit,
      featureId: hit.featureId,
      area: {...draft, sketch: result.sketch ?? draft.sketch},
      point: hiddenPoint(shape, hit, at, view),
    };
  };

  const takeGrip = from => {
    // While a length is half typed, a drag only pans, because reshaping could change the
    // edge that it is for.
    const isTyping = Object.values(state.typing).some(({text}) => text);
    commitView();
    return {
      hit: isTracing || isTyping ? null : hitAt(face, view, from, {featureId}),
      last: from,
    };
  };

  const fingers = useFingers({
    onTap: finger => {
      if (isTracing) {
        commitView();
        moves.placeCorner(aimAt(finger));
        return;
      }
      const {labels} = layOutPlan(draft, planOptionsOf(state, page, view));
      const cornersOnly = state.chosen?.kind === 'diagonal';
      moves.tapAt(hitAt(face, view, finger, {featureId, labels, cornersOnly}), {
        at: toGround(view, finger),
        reachM: FINGER / view.scale,
      });
    },
    onDrag: (from, finger) => {
      grip.current ??= takeGrip(from);
      const {hit, last} = grip.current;
      grip.current.last = finger;
      if (isTracing || hit) {
        const frame = hit ? moveTo(hit, from, finger) : aimAt(finger);
        grip.current.frame = frame;
        const loupe = frame.point && loupeBox(finger, page);
        showFrame({...frame, finger, loupe});
      } else {
        panAndZoom(last, finger, 1);
      }
    },
    onDragEnd: isDone => {
      const frame = grip.current?.frame;
      grip.current = null;
      endFrames();
      commitView();
      if (isDone && frame) {
        (frame.isAiming ? moves.placeCorner : moves.applyDrag)(frame);
      }
    },
    onPinch: panAndZoom,
    onPinchEnd: commitView,
    onZoom: factor => {
      const middle = {x: page.width / 2, y: page.height / 2};
      panAndZoom(middle, middle, factor);
      commitView();
    },
  });

  return {view, viewLayer, drag, dragLayer, fingers, isTracing};
};
