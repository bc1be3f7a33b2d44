import {randomUUID} from 'node:crypto';
import {picturesOf} from '../photos/pictureFiles.js';
import {newEpoch} from '../records/epochs.js';
import {writeRecordsIn} from '../records/writer.js';
import {recordDeletedAccounts} from './deletedAccounts.js';

/** An empty business, which Business Setup fills in. Its record's id is the business's id. */
export const createBusiness = async (trx, id = randomUUID()) => {
  await trx
    .insertInto('businesses')
    .values({id, epoch: newEpoch(), counter: 0})
    .execute();
  await writeRecordsIn(trx, id, writer =>
    writer.commit([{type: 'business', recordId: id, fields: {}}]),
  );
  return id;
};

/** Deletes a locked business with its pictures, records and links, and any user still in it. */
export const eraseBusiness = async (trx, dataDir, id) => {
  await recordDeletedAccounts(trx, [id]);
  await trx.deleteFrom('businesses').where('id', '=', id).execute();
  // Files go before the commit, so that after a crash here the account still exists and can be
  // deleted again.
  await picturesOf(dataDir, id).removeAll();
};
