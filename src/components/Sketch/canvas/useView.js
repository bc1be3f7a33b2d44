// Which part of the drawing the canvas shows. It fits the face until a finger
// moves it, and again whenever the editor's `fits` rises.
import {useMemo, useRef, useState} from 'react';
import {draftOf, faceIn, viewOfFace, viewPinched} from '~core/geometry/editor';

// A glide only stretches the picture, so past this it is drawn afresh.
const MOST_STRETCH = 1.25;

export const useView = (state, page) => {
  const face = faceIn(state);
  const {trail} = draftOf(state);
  const fitted = useMemo(
    () => viewOfFace(face, page, trail?.points),
    [face, trail, page],
  );
  const [held, setHeld] = useState(null);
  const {view = fitted, shownView = view} =
    held?.fits === state.fits ? held : {};
  // Several touches can arrive between two frames.
  const gliding = useRef(null);

  const hold = () => {
    setHeld({fits: state.fits, view: gliding.current ?? view});
    gliding.current = null;
  };

  const glide = (from, to, factor) => {
    const next = viewPinched(gliding.current ?? view, from, to, factor);
    const stretch = Math.max(next.scale / view.scale, view.scale / next.scale);
    gliding.current = next;
    setHeld({
      fits: state.fits,
      view: stretch > MOST_STRETCH ? next : view,
      shownView: next,
    });
  };

  return {view, shownView, hold, glide};
};
