import {inBatches} from '../../core/records/index.js';

// Well inside the number of parameters that either database takes in one statement.
const BATCH_SIZE = 500;

export const batchesOf = items => inBatches(items, BATCH_SIZE);

/** Inserts rows, passing over those that are already there. */
export const insertNew = async (db, table, rows) => {
  for (const batch of batchesOf(rows)) {
    await db
      .insertInto(table)
      .values(batch)
      .onConflict(clash => clash.doNothing())
      .execute();
  }
};
