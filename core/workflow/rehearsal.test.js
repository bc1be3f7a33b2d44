import assert from 'node:assert/strict';
import {test} from 'node:test';

import {rehearsalOf} from '../index.js';
import {openPricedJob} from '../pricing/testing/pricedJob.js';

test('a rehearsal changes no line, even where a priced area has been deleted', () => {
  const job = openPricedJob();
  const [, porch] = ['Hall', 'Porch'].map(name => {
    const areaId = job.measure(name, 4, 3);
    job.price(areaId, {labour: 'Floor tiling', adhesive: 'Adhesive'});
    return areaId;
  });
  job.ledger.commit([{type: 'area', recordId: porch, remove: true}]);
  const before = JSON.stringify(job.lines());
  rehearsalOf(job.ledger.books, job.ledger.today).forEach(step => step());
  assert.equal(JSON.stringify(job.lines()), before);
});
