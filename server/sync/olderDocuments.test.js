import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {asOld} from '../../core/migrations/format2/testing/oldDocuments.js';
import {
  EMPTY_RECORD_INDEX,
  inRecoveryOrder,
  recordIn,
  withRecords,
} from '../../core/records/index.js';
import {freezeDraft} from '../../core/sending/index.js';
import {offer, withBackupFolder} from '../testing/backups.js';
import {addDraft, recordOf, startServer, TILES} from '../testing/index.js';

const server = await startServer();
after(server.stop);

test('a document that 0.1.0 froze waits for the update only if the job’s price would go wrong', async () => {
  const owner = await server.signUp();
  await owner.change('business', owner.businessId, {name: 'Fern Tiling'});
  const quoteId = await addDraft(owner, 'quote');
  await owner.send('quote', quoteId);
  const {jobId} = await recordOf(owner, 'quote', quoteId);
  await owner.add('decision', {jobId, quoteId, outcome: 'accepted'});

  const statusOf = async (type, lines) => {
    const id = await owner.add(type, {jobId, lines});
    const {body} = await owner.request('GET', '/sync/pull');
    const recordIndex = withRecords(EMPTY_RECORD_INDEX, body.records);
    const {document} = freezeDraft(
      recordIndex,
      type,
      recordIn(recordIndex, type, id),
      '2026-10-01',
    );
    return (
      await owner.request('POST', `/${type}s/${id}/send`, {
        document: asOld(document),
      })
    ).status;
  };
  assert.equal(await statusOf('quote', [TILES]), 503);
  assert.equal(await statusOf('invoice', [{...TILES, qty: 100}]), 503);
  assert.equal(await statusOf('invoice', [TILES]), 200);
});

test('after a restore, 0.1.0 may not offer an invoice that the backup lacks, so its difference is kept', async t => {
  const {owner, backUp, putBack} = await withBackupFolder(t);
  const quoteId = await addDraft(owner, 'quote');
  await owner.send('quote', quoteId);
  const {jobId} = await recordOf(owner, 'quote', quoteId);
  await owner.add('decision', {jobId, quoteId, outcome: 'accepted'});
  const lines = [{...TILES, qty: TILES.qty + 1}];
  const invoiceId = await owner.add('invoice', {jobId, quoteId, lines});
  await backUp();
  const beforeSend = await owner.pull();
  await owner.send('invoice', invoiceId);
  const held = await owner.pull();
  await putBack();

  const offerAsOld = ({records}) =>
    owner.post('/sync/recover', {
      cursor: held.cursor,
      records: inRecoveryOrder(records).map(({type, id, fields}) => ({
        type,
        id,
        fields: {...fields, frozen: fields.frozen && asOld(fields.frozen)},
      })),
    });
  const {status, body} = await offerAsOld(held);
  assert.deepEqual([status, body.update], [503, 'app']);
  assert.equal((await recordOf(owner, 'invoice', invoiceId)).number, undefined);
  assert.equal((await offerAsOld(beforeSend)).status, 200);

  await offer(owner, held);
  const {frozen} = await recordOf(owner, 'invoice', invoiceId);
  assert.equal(frozen.difference, TILES.unitPrice);
});
