// One writing transaction on a business. It runs core's rules on the loaded records, stages their
// updates in memory, and stores them in a few statements at the end.
import {randomUUID} from 'node:crypto';
import {
  applyChange,
  contextOf,
  parentOf,
  withRecords,
} from '../../core/records/index.js';
import {batchesOf} from '../database/batches.js';
import {instantNow} from '../database/instants.js';
import {Refusal} from '../errors.js';
import {saveLetterheads} from './letterheads.js';
import {keyOf, RecordReader} from './reader.js';

const REPLACED = [
  'version',
  'asOf',
  'parentId',
  'number',
  'removed',
  'size',
  'fields',
];

const fromExcluded = ({ref}) =>
  Object.fromEntries(REPLACED.map(name => [name, ref(`excluded.${name}`)]));

const rowOf = (businessId, {type, id, fields, removed, version, asOf}) => {
  const json = JSON.stringify(fields);
  return {
    businessId,
    type,
    id,
    version,
    asOf,
    parentId: parentOf(type, fields)?.id ?? null,
    number: fields.frozen ? fields.number : null,
    removed: removed ? 1 : 0,
    size: json.length,
    fields: json,
  };
};

class RecordWriter extends RecordReader {
  #unsaved = new Map();
  #businessStates = [];

  /** The characters of JSON that `save` stored. */
  savedSize = 0;

  constructor(trx, businessId, counter) {
    super(trx, businessId);
    this.counter = counter;
    this.now = instantNow();
  }

  /** What core's rules need for the next change or send. */
  contextFor(role) {
    return {role, order: this.counter + 1, now: this.now, newId: randomUUID};
  }

  /** Stages core's updates. Each gets its own version, so a page of a pull can end anywhere. */
  stage(updates) {
    this.recordIndex = withRecords(this.recordIndex, updates);
    for (const update of updates) {
      const version = ++this.counter;
      const row = {version, asOf: version, ...update};
      const key = keyOf(row);
      this.seen.set(key, row);
      this.#unsaved.set(key, row);
      if (row.type === 'business') {
        this.#businessStates.push(row.fields);
      }
    }
  }

  /** Each staged record, in its latest state. */
  staged() {
    return [...this.#unsaved.values()];
  }

  /** Loads all that `applyChange` will read for these changes, which may be malformed. */
  async loadFor(changes) {
    const contexts = changes
      .filter(({type}) => typeof type === 'string')
      .map(contextOf);
    await this.load(contexts.flatMap(({records}) => records));
    await this.loadChildrenOf([
      ...contexts.map(({childrenOf}) => childrenOf),
      ...this.removedJobIds(),
    ]);
  }

  /**
   * Applies edits, and throws if any is refused. They count as the server's unless `role` is
   * given.
   */
  async commit(edits, role = 'server') {
    await this.loadFor(edits);
    for (const edit of edits) {
      const change = {id: randomUUID(), ...edit};
      const {status, message, updates} = applyChange(
        this.recordIndex,
        change,
        this.contextFor(role),
      );
      if (status !== 200) {
        throw new Refusal(status, message);
      }
      this.stage(updates);
    }
  }

  async save() {
    if (this.#unsaved.size === 0) {
      return;
    }
    const {db, businessId, counter} = this;
    const rows = this.staged().map(row => rowOf(businessId, row));
    this.savedSize = rows.reduce((sum, {size}) => sum + size, 0);
    for (const batch of batchesOf(rows)) {
      await db
        .insertInto('records')
        .values(batch)
        .onConflict(clash =>
          clash.columns(['businessId', 'type', 'id']).doUpdateSet(fromExcluded),
        )
        .execute();
    }
    await saveLetterheads(db, businessId, this.#businessStates);
    await db
      .updateTable('businesses')
      .set({counter})
      .where('id', '=', businessId)
      .execute();
  }
}

/** As `writeRecords`, inside a transaction that is already open. */
export const writeRecordsIn = async (trx, businessId, work) => {
  // Locking the business's row first makes its versions commit in order, so pull misses none.
  const business = await trx
    .updateTable('businesses')
    .set(({ref}) => ({counter: ref('counter')}))
    .where('id', '=', businessId)
    .returning('counter')
    .executeTakeFirst();
  if (!business) {
    throw new Refusal(404, 'That business is no longer here.');
  }
  const writer = new RecordWriter(trx, businessId, business.counter);
  const result = await work(writer);
  await writer.save();
  return result;
};

/**
 * Runs `work(writer)` with the business locked, and commits what it staged. A throw rolls
 * everything back. Query through `writer.db` in there: on SQLite, `app.db` would deadlock.
 */
export const writeRecords = (db, businessId, work) =>
  db.transaction().execute(trx => writeRecordsIn(trx, businessId, work));
