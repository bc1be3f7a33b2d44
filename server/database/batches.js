// Well inside the number of parameters that either database takes in one statement.
const BATCH_SIZE = 500;

export const batchesOf = items =>
  Array.from({length: Math.ceil(items.length / BATCH_SIZE)}, (_, at) =>
    items.slice(at * BATCH_SIZE, (at + 1) * BATCH_SIZE),
  );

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
