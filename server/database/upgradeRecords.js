// Runs one of core's migrations over the stored records, a business at a time. Their place in the
// sync order is left alone, so a phone that has not been updated keeps the copy that it understands.

const upgradeBusiness = async (db, businessId, upgrade) => {
  const rows = await db
    .selectFrom('records')
    .select(['type', 'id', 'version', 'removed', 'fields'])
    .where('businessId', '=', businessId)
    .execute();
  const upgraded = upgrade(
    rows.map(({type, id, version, removed, fields}) => ({
      type,
      id,
      fields: JSON.parse(fields),
      removed: Boolean(removed),
      asOf: version,
    })),
  );
  const keptTypes = new Set(upgraded.map(({type}) => type));
  const types = new Set(rows.map(({type}) => type));
  for (const type of [...types].filter(each => !keptTypes.has(each))) {
    await db
      .deleteFrom('records')
      .where('businessId', '=', businessId)
      .where('type', '=', type)
      .execute();
  }
  for (const {type, id, fields} of upgraded) {
    const json = JSON.stringify(fields);
    await db
      .updateTable('records')
      .set({fields: json, size: json.length})
      .where('businessId', '=', businessId)
      .where('type', '=', type)
      .where('id', '=', id)
      .execute();
  }
};

export const upgradeRecords = async (db, upgrade) => {
  for (const {id} of await db.selectFrom('businesses').select('id').execute()) {
    await upgradeBusiness(db, id, upgrade);
  }
};
