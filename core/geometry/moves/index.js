// Every move that the sketch screen can make, by name.
import * as drawingMoves from './drawingMoves.js';
import {refit, say} from './editorState.js';
import * as roomMoves from './roomMoves.js';
import * as toolMoves from './toolMoves.js';
import {
  closeKeypad,
  openKeypad,
  pressKey,
  setMeasure,
  takeAllTyping,
  takeTyping,
  typeText,
  walkOn,
} from './typingMoves.js';

export const EDITOR_MOVES = {
  ...drawingMoves,
  ...roomMoves,
  ...toolMoves,
  ...{refit, say},
  ...{openKeypad, closeKeypad, pressKey, walkOn},
  ...{setMeasure, takeAllTyping, takeTyping, typeText},
};
