import assert from 'node:assert/strict';
import {test} from 'node:test';

import {DOCUMENT_LAYOUTS, documentHtml} from '../index.js';
import {openBilledJob} from '../workflow/invoices/testing/billedJob.js';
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
