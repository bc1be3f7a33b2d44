// A zone's set-out while it is being looked at and changed.
import {useDeferredValue, useEffect, useMemo, useState} from 'react';
import {
  countTiles,
  moveSetOut,
  restartSetOut,
  setOutOf,
  tilingSchema,
} from '~core/tiling';

/**
 * The tiling with its defaults, or null if it is invalid. It stays the same object until
 * its content changes.
 */
export const useCheckedTiling = tiling => {
  const text = JSON.stringify(tiling ?? null);
  return useMemo(
    () => tilingSchema.safeParse(JSON.parse(text)).data ?? null,
    [text],
  );
};

/** The count is deferred, so it may lag by a frame but never slows a drag or typing. */
export const useTileCounts = (faces, tiling) => {
  const deferred = useDeferredValue(tiling);
  return useMemo(() => countTiles(faces, deferred), [faces, deferred]);
};

/** Every change goes to `onChange` at once, except a drag, which goes when the finger lifts. */
export const useSetOut = (faces, opened, onChange) => {
  const [current, setCurrent] = useState(opened);
  // An Undo changes the set-out from outside.
  useEffect(() => setCurrent(opened), [opened]);
  const [dragged, drag] = useState(null);
  const [faceId, showFace] = useState(null);
  const face = faces.find(each => each.id === faceId) ?? faces[0];
  const tiling = useMemo(
    () => (dragged ? moveSetOut(current, face, dragged) : current),
    [current, face, dragged],
  );
  const {start, turned, downMm, acrossMm} = setOutOf(tiling);
  const isMoved = [downMm, ...Object.values(acrossMm)].some(Boolean);

  const change = next => {
    drag(null);
    setCurrent(next);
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
    move: by => change(moveSetOut(current, face, by)),
    startFrom: next => change(restartSetOut(current, {start: next})),
    turn: () => change(restartSetOut(current, {turned: !turned})),
    choosePattern: pattern => change(restartSetOut({...current, pattern}, {})),
  };
};
