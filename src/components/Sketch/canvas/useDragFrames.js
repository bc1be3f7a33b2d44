// Decides what each frame of a drag redraws. The dragged shape is drawn on every frame. The
// figures and labels cost more, so they are updated on some frames, and when the finger rests.
import debounce from 'lodash/debounce';
import {useMemo, useRef, useState} from 'react';

// By count and not by time, so that a slow phone skips the same share as a fast one.
const FIGURES_EVERY = 8;
const AT_REST_MS = 150;

/** `drag` is the last frame to measure, and `dragLayer` is the ref for a DragLayer. */
export const useDragFrames = () => {
  const [drag, setDrag] = useState(null);
  const dragLayer = useRef(null);
  const calls = useMemo(() => {
    const measureAtRest = debounce(setDrag, AT_REST_MS);
    let count = 0;
    return {
      showFrame: frame => {
        dragLayer.current(frame);
        measureAtRest(frame);
        if (count++ % FIGURES_EVERY === 0) {
          measureAtRest.flush();
        }
      },
      endFrames: () => {
        count = 0;
        measureAtRest.cancel();
        dragLayer.current(null);
        setDrag(null);
      },
    };
  }, []);
  return {drag, dragLayer, ...calls};
};
