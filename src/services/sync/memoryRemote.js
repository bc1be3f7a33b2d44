// An in-memory server with the same push, pull and send calls as the real one. The sample
// business runs on it. It applies the same rules, but has no accounts, customer links or disk.
import {
  applyChange,
  businessIn,
  EMPTY_RECORD_INDEX,
  readCursor,
  withRecords,
} from '../../../core/records/index.js';
import {applySend} from '../../../core/sending/index.js';
import {dayAt} from '../../../core/calendar/index.js';

export const createMemoryRemote = ({businessId, newId, now}) => {
  let recordIndex = EMPTY_RECORD_INDEX;
  let order = 0;
  const latest = new Map();
  const results = new Map();

  const run = (rule, input, context) => {
    const outcome = rule(recordIndex, JSON.parse(JSON.stringify(input)), {
      role: 'owner',
      order: ++order,
      now: now(),
      newId,
      ...context,
    });
    recordIndex = withRecords(recordIndex, outcome.updates);
    for (const {type, id, fields, removed} of outcome.updates) {
      const record = removed ? {type, id, removed} : {type, id, fields};
      latest.set(`${type} ${id}`, {order, record});
    }
    return outcome;
  };

  const resultOf = change => {
    if (!results.has(change.id)) {
      const {status, message} = run(applyChange, change);
      results.set(change.id, {id: change.id, status, message});
    }
    return results.get(change.id);
  };

  const send = type => async (recordId, body) => {
    const today = dayAt(now(), businessIn(recordIndex).timeZone);
    const outcome = run(applySend, {...body, type, recordId}, {today});
    return {status: outcome.status, message: outcome.message, ...outcome.reply};
  };

  run(
    applyChange,
    {id: newId(), type: 'business', recordId: businessId, fields: {}},
    {role: 'server'},
  );

  return {
    push: async changes => ({results: changes.map(resultOf)}),
    pull: async cursor => ({
      records: [...latest.values()]
        .filter(
          stored => stored.order > (cursor ? readCursor(cursor).position : 0),
        )
        .map(({record}) => record),
      cursor: `sample.${order}`,
      more: false,
    }),
    sendQuote: send('quote'),
    sendInvoice: send('invoice'),
  };
};
