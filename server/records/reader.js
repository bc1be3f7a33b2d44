// Loads just the part of a business's records that a request needs into core's `recordIndex`.
// Every query of the records table starts from `recordsOf`, so none can cross businesses.
import {
  EMPTY_RECORD_INDEX,
  idField,
  isRecordType,
  parentOf,
  RECORD_TYPES,
  withRecords,
} from '../../core/records/index.js';
import {batchesOf} from '../database/batches.js';

export const recordsOf = (db, businessId) =>
  db.selectFrom('records').where('businessId', '=', businessId);

export const keyOf = ({type, id}) => `${type} ${id}`;

const BUSINESS_AND_PRICES = Object.keys(RECORD_TYPES).filter(
  type => !RECORD_TYPES[type].parent && !['customer', 'member'].includes(type),
);

// Most values that fail are null, so they skip zod, which is slow to describe a failure.
export const isId = id =>
  typeof id === 'string' && idField.safeParse(id).success;

export class RecordReader {
  recordIndex = EMPTY_RECORD_INDEX;

  /** By key, each stored row that was loaded, or null for one found not to exist. */
  seen = new Map();

  constructor(db, businessId) {
    this.db = db;
    this.businessId = businessId;
  }

  /** A loaded row, removed or not, as `{fields, removed, asOf}`. */
  stored(type, id) {
    return this.seen.get(keyOf({type, id})) ?? null;
  }

  /** Adds the rows that `narrow` picks, and gives their parents. */
  async loadWhere(narrow) {
    const rows = await narrow(recordsOf(this.db, this.businessId))
      .select(['type', 'id', 'removed', 'fields', 'asOf'])
      .execute();
    // A row that is already loaded may have been changed in this transaction, so it is not
    // overwritten.
    const fresh = rows
      .filter(row => isRecordType(row.type) && !this.seen.has(keyOf(row)))
      .map(row => ({...row, fields: JSON.parse(row.fields)}));
    fresh.forEach(row => this.seen.set(keyOf(row), row));
    this.recordIndex = withRecords(this.recordIndex, fresh);
    return fresh
      .map(({type, fields}) => parentOf(type, fields))
      .filter(Boolean);
  }

  /** Loads each `{type, id}`, tombstones too, with all of its ancestors. */
  async load(wanted) {
    const unseen = wanted.filter(
      ref => isId(ref.id) && !this.seen.has(keyOf(ref)),
    );
    const parents = [];
    for (const type of new Set(unseen.map(ref => ref.type))) {
      const ids = new Set(
        unseen.filter(ref => ref.type === type).map(({id}) => id),
      );
      for (const batch of batchesOf([...ids])) {
        parents.push(
          ...(await this.loadWhere(rows =>
            rows.where('type', '=', type).where('id', 'in', batch),
          )),
        );
      }
    }
    unseen
      .filter(ref => !this.seen.has(keyOf(ref)))
      .forEach(ref => this.seen.set(keyOf(ref), null));
    if (parents.length > 0) {
      await this.load(parents);
    }
  }

  async loadChildrenOf(parentIds) {
    for (const batch of batchesOf(parentIds.filter(isId))) {
      await this.loadWhere(rows => rows.where('parentId', 'in', batch));
    }
  }

  /** The loaded jobs that are removed. An edit may bring one back, together with its records. */
  removedJobIds() {
    return [...this.seen.values()]
      .filter(row => row?.type === 'job' && row.removed)
      .map(({id}) => id);
  }

  loadTypes(...types) {
    return this.loadWhere(rows => rows.where('type', 'in', types));
  }

  /** A record of a job, with all of that job's records, its customer, and the business with its prices. */
  async loadJobOf(type, id) {
    await this.load([{type, id}]);
    const jobId = type === 'job' ? id : this.stored(type, id)?.fields.jobId;
    await this.loadChildrenOf([jobId]);
    await this.loadTypes(...BUSINESS_AND_PRICES);
  }
}

/** The `recordIndex` of the job that a quote, an invoice or any other record belongs to. */
export const recordIndexAround = async (db, businessId, type, id) => {
  const reader = new RecordReader(db, businessId);
  await reader.loadJobOf(type, id);
  // One receipt covers a sum that paid several jobs.
  for (const part of reader
    .stored(type, id)
    ?.fields.parts?.filter(each => each.jobId) ?? []) {
    await reader.loadJobOf('job', part.jobId);
  }
  return reader.recordIndex;
};
