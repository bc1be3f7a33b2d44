// Which part of the drawing the canvas shows. It fits the whole face until the tiler pans
// or zooms, and again whenever the editor's `fits` counter increases.
import {useMemo, useRef, useState} from 'react';
import {draftOf, faceIn, viewOfFace, viewPinched} from '~core/geometry/editor';

// A pinch only scales the existing picture. Beyond this factor, it is redrawn.
const MOST_STRETCH = 1.25;

export const useView = (state, page) => {
  const face = faceIn(state);
  const draft = draftOf(state);
  const fitted = useMemo(
    () => viewOfFace(draft, face, page, draft.trail?.points),
    [draft, face, page],
  );
  const [held, setHeld] = useState(null);
  const {view = fitted, shownView = view} =
    held?.fits === state.fits ? held : {};
  // The latest view during a gesture. It is a ref because several touches can arrive
  // between renders.
  const pendingView = useRef(null);

  const commitView = () => {
    setHeld({fits: state.fits, view: pendingView.current ?? view});
    pendingView.current = null;
  };

  const panAndZoom = (from, to, factor) => {
    const next = viewPinched(pendingView.current ?? view, from, to, factor);
    const stretch = Math.max(next.scale / view.scale, view.scale / next.scale);
    pendingView.current = next;
    setHeld({
      fits: state.fits,
      view: stretch > MOST_STRETCH ? next : view,
      shownView: next,
    });
  };

  return {view, shownView, commitView, panAndZoom};
};
