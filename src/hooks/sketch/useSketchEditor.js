// Holds the editor's state, and binds each move to it, as in `moves.undo()`.
import {useMemo, useState} from 'react';
import {EDITOR_MOVES, openEditor, resumeTyping} from '~core/geometry/editor';
import {usePreferences} from '~hooks/device/usePreferences';

export const useSketchEditor = (firstDraft, pendingTyping) => {
  const {lengthUnit, setPreference} = usePreferences();
  const [held, setHeld] = useState(() => {
    const opened = openEditor(firstDraft);
    return pendingTyping ? resumeTyping(opened, pendingTyping) : opened;
  });
  const moves = useMemo(() => {
    const calls = Object.fromEntries(
      Object.entries(EDITOR_MOVES).map(([name, move]) => [
        name,
        (...given) => setHeld(now => move({...now, lengthUnit}, ...given)),
      ]),
    );
    // Someone who confirms that 2900 meant millimetres goes on typing in them.
    const acceptOffer = (key, {value, unit}) => {
      calls.setMeasure(key, value);
      if (unit) {
        setPreference('lengthUnit', unit);
      }
    };
    return {...calls, acceptOffer};
  }, [lengthUnit, setPreference]);
  const state = useMemo(() => ({...held, lengthUnit}), [held, lengthUnit]);
  return {state, moves};
};
