// A form with a Save button, for a record with texts that two phones may write at
// once. The form holds its own copy, so it saves each on the version that it showed.
import {useState} from 'react';
import {useFields, useLeaveGuard} from '~components/Common';
import {JOINED_HINT} from '~config/joinedHint';
import {RECORD_TYPES, recordIn} from '~core';
import {notify} from '~utils/notify';
import {useLatestBooks} from './useBooks';
import {useEdits} from './useEdits';
import {useKeptTyping} from './useKeptTyping';

const withJoinedHints = (fields, joined = {}) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [
      name,
      joined[name] ? {...field, hint: JOINED_HINT} : field,
    ]),
  );

// Typing that is back after a restart has an older base than the fields beside it.
const editForEachText = (edit, texts, baseOf) => {
  const others = Object.entries(edit.fields).filter(
    ([name]) => !texts.includes(name),
  );
  return [
    ...(others.length > 0
      ? [{...edit, fields: Object.fromEntries(others)}]
      : []),
    ...texts.map(name => ({
      ...edit,
      fields: {[name]: edit.fields[name]},
      base: baseOf(name),
    })),
  ];
};

/**
 * `record` is missing for a new one. `saveEdits` takes the record's own edit and
 * any that go with it, and a message to show if there is no join to tell of.
 */
export const useGuardedForm = (type, record, described) => {
  const {commit} = useEdits();
  const latestBooks = useLatestBooks();
  const [fields] = useState(() => withJoinedHints(described, record?.joined));
  const form = useFields(fields, {values: record});
  useLeaveGuard(form);
  const baseOf = useKeptTyping(form, record?.id, record?.version);

  const saveEdits = async ([edit, ...others], savedMessage) => {
    const texts = RECORD_TYPES[type].guard.fields.filter(
      name => name in edit.fields,
    );
    if (!(await commit([...editForEachText(edit, texts, baseOf), ...others]))) {
      return false;
    }
    const {joined} = recordIn(latestBooks(), type, record.id) ?? {};
    const labels = texts
      .filter(name => joined?.[name])
      .map(name => fields[name].label);
    if (labels.length > 0) {
      notify(
        `Saved. Another phone wrote here too, so both texts are kept. Read through: ${labels.join('; ')}.`,
        {tone: 'warning'},
      );
    } else if (savedMessage) {
      notify(savedMessage, {tone: 'success'});
    }
    return true;
  };
  return {form, saveEdits};
};
