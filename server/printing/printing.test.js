import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {after, before, test} from 'node:test';
import {DOCUMENT_LAYOUTS} from '../../core/documents/index.js';
import {eventually} from '../../e2e/support/eventually.js';
import {tempFolderFor} from '../testing/backups.js';
import {startServer} from '../testing/index.js';
import {openPrinter} from './printer.js';
import {AWKWARD_LOGOS} from './testing/awkwardLogos.js';
import {
  needsPrinting,
  pdfFonts,
  pdfPages,
  pdfPictures,
  poppler,
} from './testing/readPdf.js';
import {seedBathroom} from './testing/seedBathroom.js';

const SIZE_LIMIT = 300_000;

let server;
before(async () => {
  server = await startServer({
    PUBLIC_URL: 'https://quotes.example.com',
    CHROMIUM_PATH: process.env.CHROMIUM_PATH,
  });
});
after(() => server.stop());

const withBathroom = async (at = server) => {
  const me = await at.signUp();
  const job = await seedBathroom(me);
  return {
    me,
    ...job,
    pdf: () => me.get(`/quotes/${job.quoteId}/pdf`),
    brand: fields => me.change('business', me.businessId, fields),
  };
};

const upload = async (me, name) =>
  (await me.upload(await AWKWARD_LOGOS[name].draw())).body.storageKey;

test(
  'a draft says so on every page, and a sent quote has its number and link',
  needsPrinting,
  async () => {
    const {me, quoteId, pdf} = await withBathroom();
    const draft = await pdf();
    pdfPages(draft.body).forEach(page => assert.match(page, /Draft quote/));
    assert.match(
      draft.headers.get('content-disposition'),
      /"Draft quote Fern Tiling\.pdf"/,
    );

    const {link} = await me.send('quote', quoteId);
    const {body, headers} = await pdf();
    const text = pdfPages(body).join('');
    assert.equal(headers.get('content-type'), 'application/pdf');
    assert.match(
      headers.get('content-disposition'),
      /"Quote Q-0001 Fern Tiling\.pdf"/,
    );
    assert.doesNotMatch(text, /Draft/);
    assert.match(text, /Tile the walls +17\.20 m² +£45\.00 +£774\.00/);
    assert.match(text, /Subtotal +£1,905\.52[^]*£381\.10[^]*Total +£2,286\.62/);
    assert.ok(text.includes(link));
    assert.ok(body.length < SIZE_LIMIT, `${body.length} bytes`);
  },
);

test(
  'accents and currency signs print in the embedded fonts',
  needsPrinting,
  async () => {
    const {me, customerId, brand, pdf} = await withBathroom();
    const name = 'Łukasz Çelik-Müller, Tŷ Ŵyn, Ștefan Ødegård';
    await me.change('customer', customerId, {name});
    for (const [currency, sign] of [
      ['EUR', '€'],
      ['INR', '₹'],
      ['ILS', '₪'],
      ['KRW', '₩'],
    ]) {
      await brand({currency, name: 'Tŷ “Teils” (Môn)', layout: 'classic'});
      const {body, headers} = await pdf();
      const text = pdfPages(body).join('');
      name.split(' ').forEach(word => assert.ok(text.includes(word), word));
      assert.ok(text.includes(`${sign}2,286.62`), currency);
      assert.deepEqual(
        pdfFonts(body).filter(
          font => !font.isEmbedded || !/^(Inter|Newsreader)/.test(font.name),
        ),
        [],
      );
      assert.equal(
        decodeURIComponent(headers.get('content-disposition').split("''")[1]),
        'Draft quote Tŷ “Teils” (Môn).pdf',
      );
    }
  },
);

for (const [name, {shape, logoOnColour}] of Object.entries(AWKWARD_LOGOS)) {
  test(
    `a logo that is ${name} prints upright, sharp and unstretched`,
    needsPrinting,
    async () => {
      const {me, brand, pdf} = await withBathroom();
      await brand({logoKey: await upload(me, name), logoOnColour});
      for (const layout of Object.keys(DOCUMENT_LAYOUTS)) {
        await brand({layout});
        const {body} = await pdf();
        const [logo, ...masks] = pdfPictures(body);
        assert.ok(
          Math.abs(logo.width / logo.height / shape - 1) < 0.02,
          layout,
        );
        assert.ok(
          Math.abs(logo.acrossPpi / logo.downPpi - 1) < 0.04,
          `${layout}: ${logo.acrossPpi} by ${logo.downPpi}`,
        );
        assert.ok(logo.acrossPpi >= 280, `${layout}: ${logo.acrossPpi} ppi`);
        assert.equal(
          masks.length,
          ['transparent', 'white'].includes(name) ? 1 : 0,
        );
        assert.match(pdfPages(body)[0], /Total +£2,286\.62/);
        assert.ok(body.length < SIZE_LIMIT, `${body.length} bytes`);
      }
    },
  );
}

test(
  'a sent quote is the same, dot for dot, after every detail has changed',
  needsPrinting,
  async () => {
    const {me, customerId, jobId, quoteId, brand, pdf} = await withBathroom();
    const dots = async () =>
      poppler('pdftoppm', ['-r', '50', '-'], (await pdf()).body);
    await brand({logoKey: await upload(me, 'wide')});
    await me.send('quote', quoteId);
    const sent = await dots();

    await brand({
      name: 'Other Floors',
      legalName: 'Other Floors Ltd',
      address: '9 New Road',
      contactLines: ['other@example.com'],
      logoKey: await upload(me, 'tall'),
      logoOnColour: true,
      brandColour: '#AA0000',
      layout: 'studio',
      paper: 'Letter',
      vatNumber: 'GB999999999',
      vatRate: 5,
      currency: 'EUR',
      quoteValidityDays: 3,
      bankDetails: 'Another bank',
      intro: 'Another opening',
      terms: 'Other terms',
      signOff: 'Bye',
    });
    await me.change('customer', customerId, {
      name: 'Renamed',
      address: 'Moved',
    });
    await me.change('job', jobId, {
      title: 'Retitled',
      siteAddress: 'Elsewhere',
    });
    assert.ok(sent.equals(await dots()));
  },
);

test('only the business that holds a document can print it', async () => {
  const {quoteId} = await withBathroom();
  const path = `/quotes/${quoteId}/pdf`;
  assert.equal((await server.stranger.get(path)).status, 401);
  assert.equal((await (await server.signUp()).get(path)).status, 404);
});

test('with no Chromium the answer is a 503 that says what to do', async t => {
  const bare = await startServer({CHROMIUM_PATH: `${server.dataDir}/none`});
  t.after(bare.stop);
  const {status, body} = await (await withBathroom(bare)).pdf();
  assert.equal(status, 503);
  assert.match(body.message, /Chromium.*CHROMIUM_PATH/);
});

test('a Chromium that is missing or will not start leaves no temporary folder', async t => {
  const folder = await tempFolderFor(t);
  const usual = tmpdir();
  process.env.TMPDIR = folder;
  t.after(() => (process.env.TMPDIR = usual));
  // Nothing, a folder, and a program that stops at once.
  for (const chromiumPath of [`${folder}/none`, folder, process.execPath]) {
    await assert.rejects(openPrinter({chromiumPath}).print('<p>'), {
      statusCode: 503,
    });
    await eventually(async () => assert.deepEqual(await readdir(folder), []));
  }
});

test(
  'a printer that has been closed leaves no browser, and starts again when asked',
  needsPrinting,
  async () => {
    const browsers = () =>
      process.getActiveResourcesInfo().filter(kind => kind === 'ProcessWrap')
        .length;
    await server.app.printer.close();
    await eventually(() => assert.equal(browsers(), 0));
    const pdf = await server.app.printer.print('<p>again</p>');
    assert.match(pdfPages(pdf)[0], /again/);
    assert.equal(browsers(), 1);
  },
);

test(
  'the printer runs no script, fetches nothing, and keeps documents apart',
  needsPrinting,
  async t => {
    const asked = [];
    const note = request => asked.push(request.url);
    server.app.server.on('request', note);
    t.after(() => server.app.server.off('request', note));
    const pageOf = word =>
      `<p>${word}</p><img src="${server.url}/health"><script>document.write('ran')</script>`;
    const words = ['first', 'second', 'third'];
    const pdfs = await Promise.all(
      words.map(word => server.app.printer.print(pageOf(word))),
    );
    assert.deepEqual(
      pdfs.map(pdf => pdfPages(pdf).join('').trim()),
      words,
    );
    assert.deepEqual(asked, []);
  },
);
