// Shares a drag's frames out. The dragged shape follows every one. Measuring the room and
// laying out its figures costs more than that, so they follow only some, and the last.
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
