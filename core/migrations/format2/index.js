// From what 0.1.0 stored to format 2.
import {queueWithWhatIsBilled, withWhatIsBilled} from './billing.js';
import {queueWithDraftLists, withDraftLists} from './drafts.js';
import {withBases, withFieldVersions} from './versions.js';

/**
 * Takes and returns one business's records, each `{type, id, fields, removed, asOf}`. Its
 * last write had an order of at most `asOf`.
 */
export const recordsToFormat2 = records =>
  withWhatIsBilled(withDraftLists(records)).map(withFieldVersions);

/**
 * Takes and gives a device's confirmed `records`, its `queue` in order, and its `kept` values by
 * name. `asOf` is the order up to which the device has everything.
 */
export const storeToFormat2 = ({records, queue, kept}, asOf) => ({
  records: recordsToFormat2(records),
  queue: withBases(
    queueWithWhatIsBilled(records, queueWithDraftLists(records, queue)),
    asOf,
  ),
  kept,
});
