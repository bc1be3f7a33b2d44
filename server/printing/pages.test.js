// Each layout, printed for real and read back.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {chromium} from 'playwright-core';
import {DOCUMENT_LAYOUTS, documentHtml} from '../../core/documents/index.js';
import {
  LONG_TERMS,
  numberedLines,
  sentBathroom,
} from '../../core/documents/testing/bathroom.js';
import {EXTREMES} from '../../core/documents/testing/extremes.js';
import {chromiumProgram} from '../../scripts/support/programs.js';
import {openPrinter} from './printer.js';
import {needsPrinting, pdfPages, poppler} from './testing/readPdf.js';

const PAGE_COUNTS = {
  banner: {1: 2, 45: 4, 200: 9},
  classic: {1: 2, 45: 4, 200: 9},
  studio: {1: 2, 45: 4, 200: 9},
};

const printer = openPrinter({chromiumPath: chromiumProgram()});
after(printer.close);

const htmlOf = (business, count) =>
  documentHtml(
    sentBathroom({
      area: null,
      business: {terms: LONG_TERMS, ...business},
      quote: {lines: numberedLines(count), cancellationNotice: false},
    }),
  );

const numbersAfter = (word, text) =>
  [...text.matchAll(new RegExp(`${word} (\\d+):`, 'g'))].map(found =>
    Number(found[1]),
  );
const upTo = count => Array.from({length: count}, (_, at) => at + 1);

for (const [layout, counts] of Object.entries(PAGE_COUNTS)) {
  for (const [count, pageCount] of Object.entries(counts)) {
    test(
      `${layout}, ${count} lines and long terms`,
      needsPrinting,
      async () => {
        const pages = pdfPages(
          await printer.print(htmlOf({layout}, Number(count))),
        );
        const all = pages.join('');
        assert.equal(pages.length, pageCount);
        assert.deepEqual(numbersAfter('Item', all), upTo(Number(count)));
        assert.deepEqual(numbersAfter('Clause', all), upTo(20));
        assert.equal(all.match(/Subtotal/g).length, 1);

        pages.forEach((page, at) => {
          const lastLines = page
            .split(/\n+/)
            .filter(line => line.trim())
            .slice(-2);
          assert.match(
            lastLines.join(),
            new RegExp(`Page ${at + 1} of ${pageCount}`),
          );
          assert.equal(
            /Item \d/.test(page),
            /Description +Quantity +Price +Amount/.test(page),
            `page ${at + 1}`,
          );
          // A row that wraps ends on the page where it starts.
          assert.equal(
            page.match(/lay rectified/g)?.length,
            page.match(/\bend\./g)?.length,
          );
        });
        assert.match(
          pages.find(page => /Subtotal/.test(page)),
          new RegExp(`Item ${count}:[^]*VAT 20 %`),
        );
        assert.match(
          pages.find(page => /Terms$/m.test(page)),
          /Clause 1:/,
        );
        assert.match(
          pages.find(page => /To go ahead/.test(page)),
          /Clause 20:[^]*Signature[^]*With thanks/,
        );
      },
    );
  }
}

for (const [paper, size] of [
  ['A4', /\(A4\)/],
  ['Letter', /\(letter\)/],
]) {
  test(
    `${paper} pages fall the same where page-break CSS is ignored`,
    needsPrinting,
    async () => {
      const html = htmlOf({paper}, 200);
      const pdf = await printer.print(html);
      assert.match(String(poppler('pdfinfo', ['-'], pdf)), size);

      const unbroken = html.replace(
        '</style>',
        '*{break-before:auto!important}</style>',
      );
      const wordsOf = bytes =>
        pdfPages(bytes).map(page => page.split(/\s+/).join(' '));
      assert.deepEqual(wordsOf(await printer.print(unbroken)), wordsOf(pdf));
    },
  );
}

test(
  'a plan moves whole, however near the foot of a page it falls',
  needsPrinting,
  async () => {
    for (const count of [1, 4, 7, 22, 25, 28, 31]) {
      const printable = sentBathroom({
        quote: {lines: numberedLines(count), scope: ''},
      });
      const pages = pdfPages(await printer.print(documentHtml(printable)));
      const pageWith = words => pages.find(page => words.test(page));
      assert.match(
        pageWith(/What we measured/),
        /Bathroom[^]*1\.70 × 0\.70[^]*\bD\b[^]*Floor$/m,
      );
      assert.match(pageWith(/Niche/), /Niche[^]*Bath wall +Window wall/);
      assert.match(pageWith(/0\.76 × 2\.00/), /Door wall +Wall DA/);
    }
  },
);

/* global document, Node */
const overflowsInPage = () => {
  const found = [];
  const sticksOut = (inner, outer, sides) =>
    sides.some(
      side => (inner[side] - outer[side]) * (side === 'left' ? -1 : 1) > 1.5,
    );
  for (const box of document.querySelectorAll(
    '[class^="is-"]:not(.is-figure)',
  )) {
    const edges = box.getBoundingClientRect();
    const range = document.createRange();
    range.selectNodeContents(box);
    const isText = box.firstChild?.nodeType === Node.TEXT_NODE;
    const sides = isText ? ['left', 'right'] : ['left', 'right', 'bottom'];
    const inside = isText ? [range] : [...box.children];
    const page = (
      box.closest('.page') ?? document.body
    ).getBoundingClientRect();
    if (
      inside.some(part =>
        sticksOut(part.getBoundingClientRect(), edges, sides),
      ) ||
      sticksOut(edges, page, ['right', 'bottom'])
    ) {
      found.push(box.textContent.slice(0, 60));
    }
  }
  return found.slice(0, 5);
};

test(
  'nothing outgrows its box, its page or a small phone, at any field’s limit',
  needsPrinting,
  async t => {
    const browser = await chromium.launch({executablePath: chromiumProgram()});
    t.after(() => browser.close());
    const page = await browser.newPage({viewport: {width: 320, height: 600}});
    for (const layout of Object.keys(DOCUMENT_LAYOUTS)) {
      for (const [name, changes] of Object.entries(EXTREMES)) {
        const printable = sentBathroom({
          ...changes,
          business: {...changes.business, layout},
        });
        for (const medium of ['print', 'screen']) {
          await page.emulateMedia({media: medium});
          await page.setContent(documentHtml(printable, {medium}));
          assert.deepEqual(
            await page.evaluate(overflowsInPage),
            [],
            `${layout}, ${name}, ${medium}`,
          );
        }
      }
    }
  },
);
