// A text field that saves as it is typed, while another phone may be editing it too. Each
// save is based on the version that was on screen. So text that the user could see is
// replaced, and text that arrived unseen is merged in.
import {useCallback, useEffect, useLayoutEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {JOINED_HINT} from '~config/joinedHint';
import {baseOf, baseWith, isJoinedText, RECORD_TYPES} from '~core/records';
import {useCommit} from '~hooks/records/useEdits';

// Showing another phone's text moves the cursor, so wait this long after the typing stops.
const REST_MS = 1000;

export const problemWithText = (type, name, text) =>
  RECORD_TYPES[type].fields[name].safeParse(text).error?.issues[0].message ??
  null;

/** Gives a `TextField`'s props. With `pauseMs` it saves after a pause, and not at each key. */
export const useLiveText = (type, record, name, {pauseMs} = {}) => {
  const commit = useCommit();
  const recordId = record.id;
  const [typed, setTyped] = useState(null);
  const latest = useRef(null);
  const base = useRef(null);
  const timer = useRef(null);

  useLayoutEffect(() => {
    if (typed === null) {
      base.current = Promise.resolve(baseOf(record));
    }
  }, [typed, record]);

  const save = useCallback(async () => {
    const typing = latest.current;
    if (!typing || typing.isTaken || problemWithText(type, name, typing.text)) {
      return;
    }
    typing.isTaken = true;
    const fields = {[name]: typing.text};
    const before = base.current;
    const saved = before.then(seen =>
      commit([{type, recordId, fields, base: seen}]),
    );
    base.current = saved.then(async ids => baseWith(await before, ids ?? []));
    typing.isTaken = Boolean(await saved);
    if (typing.isTaken && latest.current === typing) {
      clearTimeout(timer.current);
      timer.current = setTimeout(() => setTyped(null), REST_MS);
    }
  }, [commit, type, recordId, name]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', save);
    return () => {
      listener.remove();
      save();
      latest.current = null;
      clearTimeout(timer.current);
    };
  }, [save]);

  const value = typed ?? record[name];
  return {
    value,
    problem: problemWithText(type, name, value),
    hint:
      isJoinedText(record, name) && value === record[name] ? JOINED_HINT : null,
    onChange: text => {
      latest.current = {text, isTaken: false};
      setTyped(text);
      clearTimeout(timer.current);
      if (pauseMs) {
        timer.current = setTimeout(save, pauseMs);
      } else {
        save();
      }
    },
    onBlur: save,
  };
};
