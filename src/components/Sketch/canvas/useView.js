// Which part of the drawing the canvas shows. It fits the whole face until the tiler pans
// or zooms, and again whenever the editor's `fits` counter increases.
import {useMemo, useRef, useState} from 'react';
import {draftOf, faceIn, viewOfFace, viewPinched} from '~core/geometry/editor';
import {canShow} from './ViewLayer';

/** `view` is the one to draw in, and `viewLayer` is the ref for a ViewLayer. */
export const useView = (state, page, size) => {
  const face = faceIn(state);
  const draft = draftOf(state);
  const fitted = useMemo(
    () => viewOfFace(draft, face, page, draft.trail?.points),
    [draft, face, page],
  );
  const [held, setHeld] = useState(null);
  const view = held?.fits === state.fits ? held.view : fitted;
  const viewLayer = useRef(null);
  // The latest view during a gesture, which the drawing catches up with when it ends.
  const pendingView = useRef(null);

  const commitView = () => {
    setHeld({fits: state.fits, view: pendingView.current ?? view});
    pendingView.current = null;
    viewLayer.current(null);
  };

  const panAndZoom = (from, to, factor) => {
    const next = viewPinched(pendingView.current ?? view, from, to, factor);
    pendingView.current = next;
    viewLayer.current(next);
    if (!canShow(view, next, size)) {
      setHeld({fits: state.fits, view: next});
    }
  };

  return {view, viewLayer, commitView, panAndZoom};
};
