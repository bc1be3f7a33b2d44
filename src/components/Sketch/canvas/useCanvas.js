// The view, and the drag in progress. Both change every frame, so they are held
// here, and the editor hears only of a finished tap or drag.
import {useMemo, useRef, useState} from 'react';
import {boundsOf, faceOf} from '~core';
import {
  dragCorner,
  dragEdge,
  dragFeature,
  featureOn,
  FINGER,
  hitAt,
  minus,
  nextCorner,
  toGround,
  viewOfFace,
  viewPinched,
} from '~core/geometry/editor';
import {useFingers} from './useFingers';

// How near, in points, a thing must come to snap.
const PULL = 10;
const BLANK_SHEET = [
  {x: 0, y: 0},
  {x: 4, y: 4},
];

const DRAGS = {corner: dragCorner, edge: dragEdge, feature: dragFeature};

const fittedView = (face, trail, page) => {
  const points = [...BLANK_SHEET, ...(trail?.points ?? [])];
  return viewOfFace(
    face.points.length ? face : {points, bounds: boundsOf(points)},
    page,
  );
};

// The spot that the loupe shows. A cut-out much larger than a finger needs none.
const hiddenPoint = (face, {kind, index, featureId}, at, {scale}) => {
  const feature = featureOn(face, featureId);
  if (kind === 'feature') {
    const {width, height} = boundsOf(feature.points);
    return Math.min(width, height) * scale < 3 * FINGER ? at : null;
  }
  return kind === 'corner' ? (feature?.points ?? face.corners)[index] : at;
};

export const useCanvas = ({draft, state, moves, page, labelsRef}) => {
  const face = faceOf(draft, draft.faceId);
  const fitted = useMemo(
    () => fittedView(face, draft.trail, page),
    [face, draft.trail, page],
  );
  const [moved, setMoved] = useState(null);
  const view = moved?.fits === state.fits ? moved.view : fitted;
  const holdView = next => setMoved({fits: state.fits, view: next});

  const [drag, setDrag] = useState(null);
  const grip = useRef(null);
  const isTracing = Boolean(draft.trail) || !face.corners.length;
  const featureId = state.chosen?.featureId;

  const aimAt = finger => {
    const at = toGround(view, finger);
    const options = {
      snap: state.snap,
      reachM: (2 * PULL) / view.scale,
      others: face.corners,
    };
    const points = draft.trail?.points ?? [];
    return {
      ...nextCorner(points, at, options),
      at,
      reachM: FINGER / view.scale,
    };
  };

  const takeGrip = from => {
    const isTyping = Object.keys(state.typing).length > 0;
    const hit =
      isTracing || isTyping ? null : hitAt(face, view, from, {featureId});
    holdView(view);
    return {view, hit, frame: null};
  };

  const frameOf = (hit, from, finger) => {
    const at = toGround(view, finger);
    const result = DRAGS[hit.kind](
      draft.sketch,
      face,
      hit,
      minus(at, toGround(view, from)),
      {
        snap: state.snap,
        reachM: PULL / view.scale,
      },
    );
    const now = faceOf(
      {...draft, sketch: result.sketch ?? draft.sketch},
      face.id,
    );
    return {
      ...result,
      finger,
      point: hiddenPoint(now, hit, at, view),
      featureId: hit.featureId,
    };
  };

  const gesture = useFingers({
    onTap: finger => {
      if (isTracing) {
        holdView(view);
        moves.placeCorner(aimAt(finger));
        return;
      }
      const isPicking = state.chosen?.kind === 'diagonal';
      const options = isPicking
        ? {cornersOnly: true}
        : {featureId, labels: labelsRef.current};
      moves.tapOn(hitAt(face, view, finger, options));
    },
    onDrag: (from, finger) => {
      grip.current ??= takeGrip(from);
      const {hit} = grip.current;
      if (isTracing || hit) {
        grip.current.frame = hit
          ? frameOf(hit, from, finger)
          : {...aimAt(finger), finger, isAiming: true};
        setDrag(grip.current.frame);
      } else {
        holdView(viewPinched(grip.current.view, from, finger, 1));
      }
    },
    onDragEnd: isDone => {
      const frame = grip.current?.frame;
      grip.current = null;
      setDrag(null);
      if (isDone && frame) {
        (frame.isAiming ? moves.placeCorner : moves.take)(frame);
      }
    },
    onPinch: (from, to, factor) =>
      setMoved(last => ({
        fits: state.fits,
        view: viewPinched(
          last?.fits === state.fits ? last.view : fitted,
          from,
          to,
          factor,
        ),
      })),
  });

  // At a desk, the wheel does what a pinch does.
  const onWheel = ({nativeEvent: {deltaY}}) => {
    const middle = {x: page.width / 2, y: page.height / 2};
    holdView(viewPinched(view, middle, middle, Math.exp(-deltaY / 500)));
  };

  return {view, drag, gesture, onWheel, isTracing};
};
