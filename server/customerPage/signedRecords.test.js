import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  byKey,
  offer,
  signedInAgain,
  withBackupFolder,
} from '../testing/backups.js';
import {addDraft, addJob, call} from '../testing/index.js';

test('only the server records what a customer did online, and it recognises those records after a restore', async t => {
  const {server, owner, backUp, loseDisk} = await withBackupFolder(t);
  await backUp();
  const jobId = await addJob(owner);
  const quoteId = await addDraft(owner, 'quote', jobId);
  const {link} = await owner.send('quote', quoteId);
  const claims = {
    decision: {jobId, quoteId, outcome: 'accepted', via: 'link', by: 'Ann'},
    activity: {jobId, documentId: quoteId, kind: 'opened'},
  };
  const pushed = await owner.push(
    Object.entries(claims).map(([type, fields]) => ({
      type,
      recordId: 'claimed',
      fields,
    })),
  );
  assert.deepEqual(
    pushed.map(({status}) => status),
    [403, 403],
  );

  await call(link, {headers: {'user-agent': 'Mozilla/5.0'}});
  await call(link, {
    method: 'POST',
    body: Buffer.from('choice=decline&name=Ann+Example'),
    headers: {'content-type': 'application/x-www-form-urlencoded'},
  });
  const held = await owner.pull();
  const [opened, declined] = held.records.slice(-2);
  assert.deepEqual(
    [opened.fields.kind, declined.fields.via],
    ['opened', 'link'],
  );

  await loseDisk();
  const back = await signedInAgain(server, owner);
  const {results} = await offer(back, {
    cursor: held.cursor,
    records: [
      ...held.records.slice(0, -2),
      {...opened, id: 'copied'},
      {...declined, fields: {...declined.fields, outcome: 'accepted'}},
      {...declined, fields: {...declined.fields, seal: undefined}},
    ],
  });
  assert.deepEqual(
    results.slice(-3).map(({status}) => status),
    [403, 403, 403],
  );
  await offer(back, held);
  assert.deepEqual(byKey(await back.pull()), byKey(held));
});
