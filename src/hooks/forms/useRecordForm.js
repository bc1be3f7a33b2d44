// A form with a Save button, for a record that another phone may change while it is open.
import {useState} from 'react';
import {useFields, useLeaveGuard} from '~components/Common';
import {JOINED_HINT} from '~config/joinedHint';
import {isJoinedText, recordIn} from '~core/records';
import {useEdits} from '~hooks/records/useEdits';
import {useLatestIndex} from '~hooks/records/useRecordIndex';
import {notify} from '~utils/notify';
import {useSavedTyping} from './useSavedTyping';

const withJoinedHints = (fields, record) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [
      name,
      isJoinedText(record, name) ? {...field, hint: JOINED_HINT} : field,
    ]),
  );

/**
 * `record` is undefined for a new one. `saveEdits` takes the record's own edit followed by
 * any related edits, and a message to show if the save caused no clash.
 */
export const useRecordForm = (type, record, described) => {
  const {commit} = useEdits();
  const latestIndex = useLatestIndex();
  const [fields] = useState(() => withJoinedHints(described, record));
  const form = useFields(fields, {values: record});
  useLeaveGuard(form);
  const {asTyped} = useSavedTyping(form, record?.id, record);

  const saveEdits = async ([edit, ...others], savedMessage) => {
    if (!(await commit([...asTyped(edit), ...others]))) {
      return false;
    }
    const {clashes = []} = recordIn(latestIndex(), type, record.id) ?? {};
    const labels = Object.keys(edit.fields)
      .filter(name => clashes.some(({path}) => path === name))
      .map(name => fields[name]?.label ?? name);
    if (labels.length > 0) {
      notify(
        `Saved. Another phone changed this too, so both versions are kept. Check: ${labels.join('; ')}.`,
        {tone: 'warning'},
      );
    } else if (savedMessage) {
      notify(savedMessage, {tone: 'success'});
    }
    return true;
  };
  return {form, saveEdits};
};
