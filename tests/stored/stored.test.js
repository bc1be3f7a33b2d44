// Each folder here holds what one release wrote, and is never edited. Every
// later release must open all of it, and show the same figures. The databases
// are opened in server/database/stored.test.js, and the screens in src/stored.test.js.
import assert from 'node:assert/strict';
import {cp} from 'node:fs/promises';
import {test} from 'node:test';
import partition from 'lodash/partition.js';

import {documentHtml} from '../../core/documents/index.js';
import {recordIn, recordsIn} from '../../core/records/index.js';
import {quoteOrInvoicePrintable} from '../../core/sending/index.js';
import {tempFolderFor} from '../../server/testing/backups.js';
import {bodyOf} from '../../server/testing/index.js';
import {createMemoryStorage} from '../../src/services/sync/memoryStorage.js';
import {openDevice, remoteFor} from '../sync/testing/device.js';
import {openPhone} from '../sync/testing/phone.js';
import {figuresOf, TODAY} from './testing/figures.js';
import {assertHolds, RELEASES} from './testing/releases.js';

for (const {name, pathOf, figures, stored, openServer} of RELEASES) {
  const storageOf = async () => {
    const storage = createMemoryStorage();
    await storage.setMany(stored);
    return storage;
  };
  const under = section =>
    Object.entries(stored)
      .filter(([key]) => key.startsWith(`${section}/`))
      .map(([key, text]) => [key.slice(section.length + 1), text]);
  const valuesUnder = section =>
    Object.fromEntries(
      under(section).map(([key, text]) => [key, JSON.parse(text)]),
    );

  test(`a device store of ${name} opens whole, with its queue and its past job`, async () => {
    const device = await openDevice(null, {storage: await storageOf()});
    const titles = () => device.all('job').map(({title}) => title);
    assert.deepEqual(titles(), ['Family bathroom', 'Porch', 'Kitchen floor']);
    await device.replica.catchUp();
    assert.equal(titles()[0], 'Hall floor');

    const {recordIndex, confirmed, queue, refusals} = device.state();
    for (const [key, fields] of under('record')) {
      const [type, id] = key.split('/').slice(-2);
      assertHolds(confirmed, {type, id, fields});
    }
    // A queued take-off is now part of the change to its quote.
    const queued = Object.values(valuesUnder('queue')).map(({body}) => body);
    assert.deepEqual(
      queue.map(({body}) => body.id).sort(),
      queued
        .filter(({type}) => type !== 'takeOff')
        .map(({id}) => id)
        .sort(),
    );
    assert.equal(queue.filter(({kind}) => kind === 'send').length, 1);
    assert.deepEqual(refusals, Object.values(valuesUnder('refused')));
    assert.deepEqual(
      (await device.replica.readRemovals()).map(({type}) => type),
      ['customer', 'member'],
    );
    assert.deepEqual(figuresOf(recordIndex), figures.device);
    for (const type of ['quote', 'invoice']) {
      for (const {id, number} of device.all(type)) {
        const html = documentHtml(
          quoteOrInvoicePrintable(recordIndex, type, id, TODAY),
          {},
        );
        assert.ok(html.includes(number), `${number} prints`);
      }
    }
  });

  test(`work and pictures that ${name} queued reach the server as they were`, async t => {
    const {server, owner} = await openServer(t);
    // The queued quote must keep the details that stood when it was frozen.
    await owner.change('business', owner.businessId, {
      bankDetails: 'A later bank',
      terms: 'Later terms.',
    });
    const folder = await tempFolderFor(t);
    await cp(pathOf('pictures'), folder, {recursive: true});
    const storage = await storageOf();
    const phone = await openPhone(server.url, owner.account, {folder, storage});
    t.after(phone.close);
    assert.deepEqual(phone.deviceState, valuesUnder('kept'));
    const before = phone.state();
    assert.deepEqual(before.uploads, valuesUnder('upload'));
    const {body: send} = Object.values(valuesUnder('queue')).find(
      ({kind}) => kind === 'send',
    );
    const {frozen} = recordIn(before.recordIndex, 'quote', send.recordId);

    await phone.syncWithPhotos();
    const {waiting, refusals, recordIndex, uploads} = phone.state();
    assert.deepEqual([waiting, refusals], [0, before.refusals]);
    assert.deepEqual(figuresOf(recordIndex), figures.device);
    assert.deepEqual(
      recordIn(recordIndex, 'quote', send.recordId).frozen,
      frozen,
    );
    const newcomer = await openDevice(remoteFor(server.url, owner.account));
    await newcomer.sync();
    assert.deepEqual(recordsIn(recordIndex, 'quote'), newcomer.all('quote'));
    const [[failed], pending] = partition(
      Object.keys(before.uploads),
      key => before.uploads[key].state === 'failed',
    );
    assert.deepEqual(uploads, {[failed]: before.uploads[failed]});
    assert.equal(pending.length, 2);
    for (const key of pending) {
      await bodyOf(owner.get(`/photos/${key}`));
    }
  });
}
