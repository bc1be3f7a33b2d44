// Holds the editor's state, and gives its moves as plain calls.
import {useMemo, useState} from 'react';
import {usePreferences} from '~hooks/usePreferences';
import * as drawingMoves from './drawingMoves';
import {openEditor, refit, say} from './editorState';
import * as toolMoves from './toolMoves';
import {
  closeKeypad,
  openKeypad,
  pressKey,
  setMeasure,
  takeAllTyping,
  takeTyping,
  typeText,
  walkOn,
} from './typingMoves';

const MOVES = {
  ...drawingMoves,
  ...toolMoves,
  ...{refit, say},
  ...{openKeypad, closeKeypad, pressKey, walkOn},
  ...{setMeasure, takeAllTyping, takeTyping, typeText},
};

export const useSketchEditor = firstDraft => {
  const {lengthUnit} = usePreferences();
  const [held, setHeld] = useState(() => openEditor(firstDraft));
  const moves = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(MOVES).map(([name, move]) => [
          name,
          (...given) => setHeld(now => move({...now, lengthUnit}, ...given)),
        ]),
      ),
    [lengthUnit],
  );
  const state = useMemo(() => ({...held, lengthUnit}), [held, lengthUnit]);
  return {state, moves};
};
