// A `LiveField` hides the record's value while it is typed in. So its saves are based on the
// version from when the typing began, and a value that arrives meanwhile is offered, not replaced.
import {useRef} from 'react';
import {baseOf, baseWith} from '~core/records';
import {useCommit} from '~hooks/records/useEdits';

/** Gives `name => props`, for the `LiveField` that edits that field of `record`. */
export const useLiveFields = (type, record) => {
  const commit = useCommit();
  const bases = useRef({}).current;
  return name => ({
    onStart: () => {
      bases[name] = Promise.resolve(baseOf(record));
    },
    onValue: value => {
      const edit = {type, recordId: record.id, fields: {[name]: value}};
      bases[name] = bases[name].then(async base =>
        baseWith(base, (await commit([{...edit, base}])) ?? []),
      );
    },
  });
};
