// Typing lengths, on the keypad or in the list.
import {measureAt, measuresBeside} from '../editing/measures.js';
import {parseLength} from '../parseLength.js';
import {faceOf} from '../sketch/faces.js';
import {applyEdit, draftOf, faceIn, refit} from './editorState.js';

export const measureIn = (state, key) =>
  measureAt(draftOf(state), faceIn(state), key);

const withTyping = (state, key, typed) => {
  const {[key]: last, ...others} = state.typing;
  return {...state, typing: typed ? {...others, [key]: typed} : others};
};

export const typeText = (state, key, text) => withTyping(state, key, {text});

/** Handles a keypad key. Null is backspace, which deletes the last digit or unit. */
export const pressKey = (state, typed) => {
  const {key} = state.entry;
  const text = state.typing[key]?.text ?? '';
  return typeText(
    state,
    key,
    typed === null ? text.replace(/\s*([a-z]+\s*|.)$/i, '') : text + typed,
  );
};

const resultOf = (state, key) => {
  const measure = measureIn(state, key);
  const text = state.typing[key]?.text.trim();
  if (!measure || text === undefined) {
    return null;
  }
  if (text === '') {
    // In the list, an emptied field clears the length. The keypad always starts empty, so
    // there it means no change.
    return key !== state.entry?.key && measure.canClear
      ? measure.set(null)
      : null;
  }
  const read = parseLength(text, state.lengthUnit, measure.range);
  return read.problem ? read : measure.set(read.value);
};

/** The area as it would be if the text on the keypad were applied now. */
export const previewArea = state => {
  const sketch = state.entry && resultOf(state, state.entry.key)?.sketch;
  const area = sketch && {...draftOf(state), sketch};
  // On the way to "2.62", the "2" may not close.
  return area && !faceOf(area, area.faceId).fault ? area : draftOf(state);
};

const takeResult = (state, key, result) => {
  if (result?.problem) {
    const {problem, offers} = result;
    return withTyping(state, key, {
      text: state.typing[key]?.text ?? '',
      problem,
      offers,
    });
  }
  const cleared = withTyping(state, key, null);
  return result ? refit(applyEdit(cleared, result)) : cleared;
};

export const applyTyping = (state, key) =>
  takeResult(state, key, resultOf(state, key));

export const hasInvalidTyping = state => Object.keys(state.typing).length > 0;

export const applyAllTyping = state =>
  Object.keys(state.typing).reduce(applyTyping, state);

/**
 * Wraps a move so that pending text is applied first. If any of it is invalid, the move
 * does not run.
 */
export const afterTyping =
  move =>
  (state, ...rest) => {
    const settled = applyAllTyping(state);
    return hasInvalidTyping(settled) ? settled : move(settled, ...rest);
  };

export const openKeypad = afterTyping((state, key) => {
  const featureId = Number(key.split(':')[0]);
  return refit({
    ...state,
    entry: {key, firstKey: key},
    chosen: featureId ? {kind: 'feature', featureId} : null,
    note: null,
  });
});

export const closeKeypad = afterTyping(state =>
  state.entry ? refit({...state, entry: null}) : state,
);

/**
 * The measure keys that "Next" steps through, starting from the one that the keypad was
 * opened on.
 */
export const keypadOrderOf = state => {
  const {key, firstKey} = state.entry;
  const keys = measuresBeside(draftOf(state), faceIn(state), key).map(
    measure => measure.key,
  );
  const first = Math.max(keys.indexOf(firstKey), 0);
  return [...keys.slice(first), ...keys.slice(0, first)];
};

export const typeNextLength = afterTyping((state, step = 1) => {
  const keys = keypadOrderOf(state);
  const at = keys.indexOf(state.entry.key) + step;
  const key = at < 0 ? keys[keys.length - 1] : keys[at];
  return key ? {...state, entry: {...state.entry, key}} : closeKeypad(state);
});

/** What has been typed and not yet taken, in a form to store; or null. */
export const pendingTypingOf = state =>
  Object.values(state.typing).some(({text}) => text)
    ? {faceId: draftOf(state).faceId, entry: state.entry, typing: state.typing}
    : null;

/** Puts stored typing back on the keypad, unless what it measured has gone. */
export const resumeTyping = (state, {faceId, entry, typing}) => {
  const present = {...draftOf(state), faceId};
  const onFace = {...state, history: {...state.history, present}};
  const texts = Object.entries(typing).filter(([key]) =>
    measureIn(onFace, key),
  );
  if (faceIn(onFace).id !== faceId || !texts.length) {
    return state;
  }
  const [[key]] = texts;
  const opened = openKeypad(onFace, key);
  return {
    ...opened,
    entry: entry?.key === key ? entry : opened.entry,
    typing: Object.fromEntries(texts),
  };
};

/** Sets a measure to an offered value, or clears it with null. */
export const setMeasure = (state, key, valueM) => {
  const set = takeResult(state, key, measureIn(state, key).set(valueM));
  if (!set.entry || hasInvalidTyping(set)) {
    return set;
  }
  return valueM === null && key.includes('edge') ? set : typeNextLength(set);
};
