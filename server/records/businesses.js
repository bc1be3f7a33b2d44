import {randomBytes, randomUUID} from 'node:crypto';
import {writeBooksIn} from './writer.js';

export const newEpoch = () => randomBytes(6).toString('hex');

/** An empty business, which Business Setup fills in. Its record's id is the business's id. */
export const createBusiness = async trx => {
  const id = randomUUID();
  await trx
    .insertInto('businesses')
    .values({id, epoch: newEpoch(), counter: 0})
    .execute();
  await writeBooksIn(trx, id, writer =>
    writer.commit([{type: 'business', recordId: id, fields: {}}]),
  );
  return id;
};
