// Every move that the sketch screen can make, by name.
import * as drawingMoves from './drawingMoves.js';
import {refit, showNote} from './editorState.js';
import * as roomMoves from './roomMoves.js';
import * as toolMoves from './toolMoves.js';
import {
  applyAllTyping,
  applyTyping,
  closeKeypad,
  openKeypad,
  pressKey,
  setMeasure,
  typeNextLength,
  typeText,
} from './typingMoves.js';

export const EDITOR_MOVES = {
  ...drawingMoves,
  ...roomMoves,
  ...toolMoves,
  ...{refit, showNote},
  ...{openKeypad, closeKeypad, pressKey, typeNextLength},
  ...{setMeasure, applyAllTyping, applyTyping, typeText},
};
