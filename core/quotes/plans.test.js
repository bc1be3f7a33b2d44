import assert from 'node:assert/strict';
import {test} from 'node:test';

import {documentHtml} from '../documents/index.js';
import {exampleAreas} from '../geometry/index.js';
import {zoneAt, zoneLine} from '../pricing/index.js';
import {openPricedJob} from '../pricing/testing/pricedJob.js';
import {quoteOrInvoicePrintable} from '../sending/index.js';

const LAID = {tile: 'Floor tile', labour: 'Floor tiling'};

const sentPaper = (job, fields = {}) => {
  const {ledger} = job;
  const {id} = job.quote();
  ledger.change('quote', id, fields);
  ledger.send('quote', id);
  const printable = quoteOrInvoicePrintable(
    ledger.recordIndex,
    'quote',
    id,
    ledger.today,
  );
  return {
    names: printable.document.plans.map(({area}) => area.name),
    html: documentHtml(printable),
  };
};

test('a quote shows the areas that its lines are for', () => {
  const job = openPricedJob();
  job.price(job.measure('Hall', 4, 1), LAID);
  job.measure('Hall (other version)', 4, 2);
  job.measure('Kitchen', 3, 3);
  job.measure('Porch', 1, 1);
  job.add({description: 'Lay the porch', unitPrice: 90, room: 'porch'});
  assert.deepEqual(sentPaper(job).names, ['Hall', 'Porch']);
});

test('a quote that names no area shows them all, but for a spare version', () => {
  const job = openPricedJob();
  job.measure('Hall', 4, 1);
  job.measure('Hall (other version)', 4, 2);
  job.ledger.add('area', {jobId: job.jobId, name: 'Not drawn'});
  job.add({description: 'All the work', unitPrice: 900});
  assert.deepEqual(sentPaper(job).names, ['Hall']);
});

test('the tiler can overrule which plans are shown', () => {
  const job = openPricedJob();
  const hall = job.measure('Hall', 4, 1);
  const other = job.measure('Porch (other version)', 1, 1);
  job.price(hall, LAID);
  const showsPlan = {[hall]: false, [other]: true};
  assert.deepEqual(sentPaper(job, {showsPlan}).names, ['Porch']);
});

test('a floor or walls that go unpriced are not shown as work', () => {
  const htmlWith = zoneId => {
    const job = openPricedJob();
    const {ledger, jobId} = job;
    const areaId = ledger.add('area', {jobId, ...exampleAreas().bathroom});
    const zone = zoneAt(job.jobRecords(), {areaId, zoneId});
    job.add(zoneLine(job.product('Floor tiling'), zone));
    return sentPaper(job).html;
  };
  assert.match(htmlWith('walls'), /Walls, 17\.20/);
  assert.doesNotMatch(htmlWith('walls'), /Floor, 3\.37/);
  assert.match(htmlWith('main'), /Floor, 3\.37/);
  assert.doesNotMatch(htmlWith('main'), /Walls, 17\.20|Wall AB/);
});

test('plans are in the quote’s unit', () => {
  const job = openPricedJob();
  job.price(job.measure('Hall', 4.25, 1), LAID);
  const {html} = sentPaper(job, {lengthUnit: 'mm'});
  assert.match(html, /in millimetres.*>4250</s);
  assert.doesNotMatch(html, />4\.25.m</);
});
