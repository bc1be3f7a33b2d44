import assert from 'node:assert/strict';
import {test} from 'node:test';

import {agreedLinesFields} from '../billing/index.js';
import {openBilledJob} from '../billing/testing/billedJob.js';
import {documentHtml} from './documentHtml.js';
import {LAYOUTS as DOCUMENT_LAYOUTS} from './layouts/index.js';
import {FERN_TILING, linesFrom} from './testing/bathroom.js';

const pagesOf = printable =>
  documentHtml(printable).split('<section class="page">').slice(1);

test('how to pay shares its page with the total and the last line, however long the invoice', () => {
  for (const layout of Object.keys(DOCUMENT_LAYOUTS)) {
    const job = openBilledJob({business: {...FERN_TILING, layout}});
    const pageCounts = new Set();
    for (let count = 1; count <= 24; count++) {
      const rows = Array.from({length: count}, (_, at) => [
        at === count - 1 ? 'The last line' : 'Tiling',
        1,
        'each',
        10,
      ]);
      const pages = pagesOf(
        job.printable({id: job.draft({lines: linesFrom(rows)})}),
      );
      pageCounts.add(pages.length);
      for (const words of ['The last line', '>Total<', 'How to pay']) {
        assert.ok(
          pages.at(-1).includes(words),
          `${layout}, ${count} lines: ${words}`,
        );
      }
    }
    assert.deepEqual([...pageCounts], [1, 2]);
  }
});

const TWO_ROOMS = linesFrom([
  ['Tile the walls', 17.2, 'm2', 45],
  ['Wall tiles', 14, 'box', 31.68, {category: 'material', cost: 25}],
  ['Tile the floor', 4, 'm2', 52, {room: 'Hall'}],
]);
const LINE_PRICES = /45\.00|774\.00|31\.68|443\.52|52\.00/;

const wordsOf = (printable, medium) =>
  documentHtml(printable, {medium})
    .replace(/^[^]*<body>/, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

const assertSays = (words, ...phrases) =>
  phrases.forEach(phrase =>
    assert.ok(words.includes(phrase), `"${phrase}" is not in: ${words}`),
  );

test('after a quote for one total, the invoice bills the job as one item, with its VAT and CIS', () => {
  const job = openBilledJob({
    customer: {isContractor: true, cisRate: 20, reverseCharge: false},
    job: {title: 'Plot 4'},
    quote: {lines: TWO_ROOMS, detail: 'total'},
  });
  job.variation(120);
  const printable = job.printable(job.final());
  assertSays(
    wordsOf(printable, 'print'),
    'Plot 4 Bathroom: Tile the walls; Wall tiles Hall: Tile the floor 1 £1,425.52 20 % £1,425.52',
    '1 £120.00 20 % £120.00',
    'VAT 20 % £309.10',
    'CIS is withheld on £1,195.52, after materials costing £350.00.',
    'To pay £1,615.52',
  );
  for (const medium of ['print', 'screen']) {
    assert.doesNotMatch(wordsOf(printable, medium), LINE_PRICES);
  }
});

test('after a quote by room, each room is one item, until the tiler chooses otherwise', () => {
  const job = openBilledJob({quote: {lines: TWO_ROOMS, detail: 'rooms'}});
  const first = job.final();
  const byRoom = wordsOf(job.printable(first), 'print');
  assertSays(
    byRoom,
    'Bathroom Tile the walls; Wall tiles 1 £1,217.52 20 % £1,217.52',
    'Hall Tile the floor 1 £208.00 20 % £208.00',
  );
  assert.doesNotMatch(byRoom, LINE_PRICES);

  const kept = job.revision(first);
  assert.doesNotMatch(wordsOf(job.printable(kept), 'print'), LINE_PRICES);
  const itemised = job.revision(kept, {detail: 'lines'});
  assertSays(
    wordsOf(job.printable(itemised), 'print'),
    '17.20 m² £45.00 20 % £774.00',
  );
  assert.equal(wordsOf(job.printable(first), 'print'), byRoom);
});

test('tiles that the customer buys make no item of £0.00', () => {
  const theirs = {id: 'theirs', description: 'Tiles', customerSupplies: true};
  const job = openBilledJob({
    quote: {lines: [...TWO_ROOMS, theirs], detail: 'rooms'},
  });
  const [quote] = job.jobRecords().quotes;
  assertSays(wordsOf(job.printable(quote, 'quote'), 'print'), 'General Tiles');
  assert.doesNotMatch(wordsOf(job.printable(job.final()), 'print'), /General/);
});

test('a draft that catches up with a later quote takes its detail too', () => {
  const job = openBilledJob({quote: {lines: TWO_ROOMS}});
  const id = job.drafts.final();
  job.acceptRevision({lines: TWO_ROOMS, detail: 'total'});
  job.ledger.change(
    'invoice',
    id,
    agreedLinesFields(job.jobRecords(), job.get(id)),
  );
  assert.doesNotMatch(wordsOf(job.printable({id}), 'print'), LINE_PRICES);
});

test('a lump sum of very many lines runs over pages and names them all', () => {
  const rows = Array.from({length: 400}, (_, at) => [
    `Piece of work number ${at}.`,
    1,
    'each',
    1,
  ]);
  const job = openBilledJob({quote: {lines: linesFrom(rows), detail: 'total'}});
  const printable = job.printable(job.final());
  assert.ok(pagesOf(printable).length > 2);
  assert.equal(wordsOf(printable, 'print').match(/\b\d+\.(;| )/g).length, 400);
});
