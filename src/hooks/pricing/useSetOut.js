// A zone's set-out while it is being looked at and changed.
import {useDeferredValue, useEffect, useMemo, useState} from 'react';
import {
  countTiles,
  moveSetOut,
  restartSetOut,
  setOutOf,
  tilingSchema,
} from '~core/tiling';

/** The tiling with its defaults, the same object while it says the same; null while it is not one. */
export const useCheckedTiling = tiling => {
  const text = JSON.stringify(tiling ?? null);
  return useMemo(
    () => tilingSchema.safeParse(JSON.parse(text)).data ?? null,
    [text],
  );
};

/** Counting every face may lag a frame, so that it never holds up a drag or typing. */
export const useTileCounts = (faces, tiling) => {
  const settled = useDeferredValue(tiling);
  return useMemo(() => countTiles(faces, settled), [faces, settled]);
};

/** Every change goes to `onChange` at once, except a drag, which goes when the finger lifts. */
export const useSetOut = (faces, opened, onChange) => {
  const [kept, setKept] = useState(opened);
  // An Undo changes the set-out from outside.
  useEffect(() => setKept(opened), [opened]);
  const [dragged, drag] = useState(null);
  const [faceId, showFace] = useState(null);
  const face = faces.find(each => each.id === faceId) ?? faces[0];
  const tiling = useMemo(
    () => (dragged ? moveSetOut(kept, face, dragged) : kept),
    [kept, face, dragged],
  );
  const {start, turned, downMm, acrossMm} = setOutOf(tiling);
  const isMoved = [downMm, ...Object.values(acrossMm)].some(Boolean);

  const change = next => {
    drag(null);
    setKept(next);
    onChange(next);
  };

  return {
    tiling,
    face,
    counts: useTileCounts(faces, tiling),
    start: isMoved ? null : start,
    showFace,
    drag,
    change,
    move: by => change(moveSetOut(kept, face, by)),
    startFrom: next => change(restartSetOut(kept, {start: next})),
    turn: () => change(restartSetOut(kept, {turned: !turned})),
    choosePattern: pattern => change(restartSetOut({...kept, pattern}, {})),
  };
};
