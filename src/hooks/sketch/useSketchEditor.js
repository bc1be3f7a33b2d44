// Holds the editor's state, and binds each move to it, as in `moves.undo()`.
import {useMemo, useState} from 'react';
import {EDITOR_MOVES, openEditor} from '~core/geometry/editor';
import {usePreferences} from '~hooks/usePreferences';

export const useSketchEditor = firstDraft => {
  const {lengthUnit} = usePreferences();
  const [held, setHeld] = useState(() => openEditor(firstDraft));
  const moves = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(EDITOR_MOVES).map(([name, move]) => [
          name,
          (...given) => setHeld(now => move({...now, lengthUnit}, ...given)),
        ]),
      ),
    [lengthUnit],
  );
  const state = useMemo(() => ({...held, lengthUnit}), [held, lengthUnit]);
  return {state, moves};
};
