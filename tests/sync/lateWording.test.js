// A scope of work that reaches the server after another phone sent the quote.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';

import {revisionEdit} from '../../core/quotes/index.js';
import {isJoinedText} from '../../core/records/index.js';
import {startServer} from '../../server/testing/index.js';
import {openDevice, remoteFor} from './testing/device.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.stop());

/** Phone `a` will send the quote, which phone `b` types on with no signal. */
const twoPhones = async () => {
  const {account} = await server.signUp();
  const remote = remoteFor(server.url, account);
  const [a, b] = await Promise.all([openDevice(remote), openDevice(remote)]);
  await a.sync();
  const id = await a.add('quote', {
    jobId: await a.addJob(),
    scope: 'Tile the hall',
    lines: [{id: 'work', description: 'Tiling', unitPrice: 100}],
  });
  await a.sync();
  await b.sync();
  return {
    a,
    b,
    id,
    type: async (...scopes) => {
      for (const scope of scopes) {
        await b.change('quote', id, {scope});
      }
    },
    revise: fields =>
      a.add('quote', {
        ...revisionEdit('quote', a.get('quote', id)).fields,
        ...fields,
      }),
    /** The draft revision's scope, and whether it is marked as joined. */
    outcome: async () => {
      for (const phone of [a, b, b, a]) {
        await phone.sync();
      }
      const [, revision, ...others] = a.all('quote');
      assert.deepEqual([others, b.state().refusals], [[], []]);
      return [revision.scope, isJoinedText(revision, 'scope')];
    },
  };
};

const WITH_A_SLIP = ['Tile the hall\nSeal grot', 'Tile the hall\nSeal grout'];
const BOTH = ['Tile the hall\nLift the carpet\nSeal grout', true];

test('it joins what was written in the draft revision, without its slips', async () => {
  const {a, id, type, revise, outcome} = await twoPhones();
  await a.send('quote', id);
  await revise({scope: 'Tile the hall\nLift the carpet'});
  await type(...WITH_A_SLIP);
  assert.deepEqual(await outcome(), BOTH);
});

test('it joins what the sender wrote just before sending', async () => {
  const {a, id, type, outcome} = await twoPhones();
  await a.change('quote', id, {scope: 'Tile the hall\nLift the carpet'});
  await a.send('quote', id);
  await type(...WITH_A_SLIP);
  assert.deepEqual(await outcome(), BOTH);
});

for (const isRevised of [true, false]) {
  test(`it replaces a scope that its phone had seen, with ${isRevised ? 'a' : 'no'} revision waiting`, async () => {
    const {a, id, type, revise, outcome} = await twoPhones();
    await a.send('quote', id);
    if (isRevised) {
      await revise({exclusions: 'Painting'});
    }
    await type('Tile the proch', 'Tile the porch');
    assert.deepEqual(await outcome(), ['Tile the porch', false]);
  });
}

test('it replaces its own words that arrived ahead of the send', async () => {
  const {a, b, id, type, outcome} = await twoPhones();
  await a.send('quote', id);
  await type('Tile the proch');
  await b.sync();
  await type('Tile the porch');
  assert.deepEqual(await outcome(), ['Tile the porch', false]);
});

test('two late edits to a line that the sender had removed both reach the revision', async () => {
  const {a, b, id, outcome} = await twoPhones();
  const other = {id: 'other', description: 'Grouting', unitPrice: 50};
  await a.change('quote', id, {lines: [other, {id: 'work', remove: true}]});
  await a.send('quote', id);
  await b.change('quote', id, {lines: [{id: 'work', description: 'Slate'}]});
  await b.change('quote', id, {lines: [{id: 'work', qty: 3}]});
  await outcome();
  const {description, qty, unitPrice} = a.all('quote')[1].lines[0];
  assert.deepEqual([description, qty, unitPrice], ['Slate', 3, 100]);
});
