// Every release's database, from tests/stored, must open whole and give the same figures.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {EMPTY_RECORD_INDEX, withRecords} from '../../core/records/index.js';
import {figuresOf} from '../../tests/stored/testing/figures.js';
import {assertHolds, RELEASES} from '../../tests/stored/testing/releases.js';
import {readDeletedAccountList} from '../accounts/deletedAccountList.js';
import {addDraft, assertRefused, bodyOf} from '../testing/index.js';

for (const {name, pathOf, figures, openServer} of RELEASES) {
  test(`a database of ${name} opens whole, with its links, pictures and deleted accounts`, async t => {
    const {rows, server, owner} = await openServer(t);
    const {records} = await owner.pull();
    const recordIndex = withRecords(EMPTY_RECORD_INDEX, records);
    rows
      .filter(({businessId}) => businessId === owner.businessId)
      .forEach(row => assertHolds(recordIndex, row));
    assert.deepEqual(figuresOf(recordIndex), figures.server);
    for (const {fields} of records.filter(each => each.fields?.link)) {
      const page = await bodyOf(owner.get(new URL(fields.link).pathname));
      assert.ok(page.includes(fields.number), `${fields.number} has its page`);
    }
    for (const path of ['logo', 'photo', 'photo?size=thumbnail']) {
      await bodyOf(owner.get(`/photos/${path}`));
    }
    const [deletedId] = await readDeletedAccountList(
      pathOf('data/departures.txt'),
    );
    await assertRefused(
      server.stranger.post('/auth/refresh', {refreshToken: `${deletedId}.old`}),
      410,
    );
    const next = await owner.send('invoice', await addDraft(owner, 'invoice'));
    assert.equal(next.number, 'INV-0004');
  });
}
