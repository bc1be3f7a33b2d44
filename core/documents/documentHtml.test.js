import assert from 'node:assert/strict';
import {test} from 'node:test';

import {businessIn} from '../records/recordIndex.js';
import {documentHtml} from './documentHtml.js';
import {LAYOUTS as DOCUMENT_LAYOUTS} from './layouts/index.js';
import {markup} from './markup.js';
import {printableFor} from './printables.js';
import {specimenQuote} from './specimen.js';
import {
  BATHROOM_QUOTE,
  BATHROOM_ROWS,
  bathroomChoices,
  draftBathroom,
  linesFrom,
  sentBathroom,
} from './testing/bathroom.js';

const MEDIA = ['print', 'screen'];
const LINK = 'https://quotes.example.com/d/abc';
const ENTITIES = {amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'"};

const bodyOf = html => html.slice(html.indexOf('<body>'));
const textOf = html =>
  bodyOf(html)
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(\w+|#39);/g, (_, name) => ENTITIES[name])
    .replace(/\s+/g, ' ');
const printed = (changes, options) =>
  textOf(documentHtml(sentBathroom(changes), options));

/** Every layout, on paper and on a phone. */
const everyWay = (changes, check) => {
  for (const layout of Object.keys(DOCUMENT_LAYOUTS)) {
    const printable = sentBathroom({
      ...changes,
      business: {...changes.business, layout},
    });
    MEDIA.forEach(medium => check(documentHtml(printable, {medium})));
  }
};

test('markup in any field prints as typed, and adds no element or attribute', () => {
  const typed = name => `<${name}>"'&amp;</style>`;
  const fill = names =>
    Object.fromEntries(names.map(name => [name, typed(name)]));
  const changes = {
    business: {
      ...fill([
        'name',
        'legalName',
        'address',
        'vatNumber',
        'intro',
        'terms',
        'signOff',
      ]),
      contactLines: [typed('script')],
    },
    customer: {name: typed('iframe'), address: typed('object')},
    job: fill(['title', 'siteAddress']),
    area: {name: typed('embed')},
    quote: {
      ...fill(['scope', 'exclusions']),
      cancellationNotice: true,
      lines: linesFrom([
        [typed('video'), 1, '<b>', 5, {room: typed('form')}],
        [typed('audio'), 1, 'each', 5, {optional: true, replaces: ['line-0']}],
      ]),
    },
  };
  const typedNames = JSON.stringify(changes).match(/(?<=<)\w+(?=>\\")/g);
  assert.equal(typedNames.length, 18);

  everyWay(changes, html => {
    const unspaced = textOf(html).replace(/ /g, '');
    typedNames.forEach(name => assert.ok(unspaced.includes(typed(name)), name));
    assert.equal(html.match(/<\/style>/g).length, 1);
    for (const tag of bodyOf(html).match(/<[^/][^>]*>/g)) {
      assert.match(
        tag,
        /^<(body|section|aside|header|main|footer|div|h[1-3]|svg|g|path|rect|text)( [\w-]+="[^"<>]*")*\/?>$/,
      );
    }
  });
});

test('the markup tag escapes all but its own output', () => {
  const items = ['<', null, false, 0, markup`<b>${'&'}</b>`];
  assert.equal(
    String(markup`<p title="${'"'}">${items}</p>`),
    '<p title="&quot;">&lt;0<b>&amp;</b></p>',
  );
});

test('only a picture is taken as a logo, and only a web address as a link', () => {
  const printable = {
    ...sentBathroom(),
    link: 'file:///etc',
    linkIsPublic: true,
  };
  const html = documentHtml(printable, {logo: 'https://example.com/logo.png'});
  assert.doesNotMatch(bodyOf(html), /<img|<a /);
});

test('costs and bank details are nowhere in a quote’s source', () => {
  everyWay({}, html => assert.doesNotMatch(bodyOf(html), /£26\.41|Sort code/));
  assert.doesNotMatch(
    bodyOf(documentHtml(sentBathroom({area: null}))),
    /26\.41/,
  );
});

test('a trader who is not registered never shows the word VAT', () => {
  const lines = linesFrom([
    ...BATHROOM_ROWS,
    ['Heating', 1, 'each', 320, {optional: true}],
  ]);
  everyWay(
    {
      business: {vatNumber: null, vatRate: 0},
      quote: {lines, cancellationNotice: true},
    },
    html => assert.doesNotMatch(textOf(html), /\bVAT\b/i),
  );
});

test('a quote shows every line, room totals, or one total', () => {
  const lines = linesFrom([
    ['Lay the floor', 10, 'm2', 45, {room: 'Kitchen'}],
    ['Skip', 1, 'each', 80, {room: ''}],
    ['Tile the walls', 4, 'm2', 51],
    ['Grout', 1, 'bag', 14, {room: 'Kitchen'}],
  ]);
  const amountsAt = (detail, medium) =>
    printed(
      {
        quote: {lines, detail, depositPercent: 0},
        business: {layout: 'classic'},
      },
      {medium},
    )
      .match(/£[\d.]+/g)
      .join(' ');
  const totals = '£748.00 £149.60 £897.60';
  for (const medium of MEDIA) {
    assert.equal(
      amountsAt('lines', medium),
      `£464.00 £45.00 £450.00 £14.00 £14.00 £204.00 £51.00 £204.00 £80.00 £80.00 £80.00 ${totals}`,
    );
    assert.equal(
      amountsAt('rooms', medium),
      `£464.00 £204.00 £80.00 ${totals}`,
    );
    assert.equal(amountsAt('total', medium), totals);
  }
});

test('extras are listed after the total, with what they replace', () => {
  const better = [
    'Marble tiles',
    4,
    'box',
    41,
    {optional: true, replaces: ['line-5']},
  ];
  assert.match(
    printed({quote: {lines: linesFrom([...BATHROOM_ROWS, better])}}),
    /Total £2,286\.62 .*Optional extras .*Marble tiles In place of “Floor tiles, 330 × 330”, so £98\.00 comes off\. In all, it adds £79\.20 to the total\. 4 boxes £41\.00 £164\.00/,
  );
});

test('tiles that the customer buys show a quantity and no price', () => {
  const own = ['Their tiles', 9, 'box', 0, {customerSupplies: true}];
  assert.match(
    printed({quote: {lines: linesFrom([own, ...BATHROOM_ROWS])}}),
    /Their tiles 9 boxes Tile the walls/,
  );
});

test('a plan shows the room, its cut-outs and its tiles as they were when sent', () => {
  const {ledger, jobId, quoteId, printable} = draftBathroom();
  ledger.send('quote', quoteId);
  const sent = documentHtml(printable());
  assert.match(
    textOf(sent),
    /Floor, 3\.37 m² Stone-effect porcelain 330 × 330 mm, straight Walls, 17\.20 m² .*half brick 2\.40 m .*Bath 1\.70 × 0\.70/,
  );
  const jointsIn = html => html.match(/stroke-width="0\.7"/g)?.length;
  assert.equal(jointsIn(sent), 5);

  const [area] = ledger.jobRecords(jobId).areas;
  const [floor, walls] = bathroomChoices(area.id);
  const tile = {...floor.tile, tileWidthMm: 10, tileHeightMm: 10};
  ledger.change('area', area.id, {name: 'Wet room'});
  const next = ledger.add('quote', {
    jobId,
    ...BATHROOM_QUOTE,
    choices: [{...floor, tile}, walls],
  });
  assert.equal(documentHtml(printable()), sent);

  const mosaic = documentHtml(
    printableFor(ledger.recordIndex, 'quote', next, ledger.today),
  );
  assert.match(textOf(mosaic), /Wet room .*10 × 10 mm/);
  assert.equal(jointsIn(mosaic), 4);
});

test('an area that is not drawn yet has no plan', () => {
  assert.doesNotMatch(
    printed({area: {sketch: null, points: [], cutouts: []}}),
    /measured/,
  );
});

test('the link and its QR code are printed only when the link is public', () => {
  const htmlFor = linkIsPublic =>
    documentHtml({...sentBathroom(), link: LINK, linkIsPublic});
  assert.match(htmlFor(true), /QR code/);
  assert.ok(textOf(htmlFor(true)).includes(LINK));
  assert.doesNotMatch(htmlFor(false), /QR code|quotes\.example/);
});

test('the cancellation notice and form come unless they are switched off', () => {
  assert.doesNotMatch(printed({quote: {cancellationNotice: false}}), /cancel/i);
  assert.match(
    printed({}),
    /Your right to cancel .*14 days.* Cancellation form .*4 Example Yard.* Quote Q-0001/,
  );
});

test('on a phone the slots take the place of the extras and the signature', () => {
  const lines = linesFrom([
    ...BATHROOM_ROWS,
    ['Heating', 1, 'each', 320, {optional: true}],
  ]);
  const slots = Object.fromEntries(
    ['top', 'afterTotals', 'extras', 'decision'].map(name => [
      name,
      markup`<p>[${name}]</p>`,
    ]),
  );
  const page = printed({quote: {lines}}, {medium: 'screen', slots});
  assert.match(
    page,
    /^ \[top\] .*Subtotal.*\[afterTotals\] \[extras\].*Terms.*\[decision\]/,
  );
  assert.doesNotMatch(page, /Heating|To go ahead|Page 1/);
});

test('an invoice gives each line’s VAT rate, and how to pay beside its link', () => {
  const quote = sentBathroom({area: null});
  const invoice = {
    ...quote,
    document: {...quote.document, type: 'invoice'},
    panels: [
      {
        title: 'How to pay',
        text: 'Account 1',
        facts: [{label: 'Reference', value: 'R1'}],
      },
    ],
    link: LINK,
    linkIsPublic: true,
  };
  const text = textOf(documentHtml(invoice));
  assert.match(
    text,
    /£45\.00 20 % £774\.00.* How to pay Account 1 Reference R1 .*abc /,
  );
  assert.equal(text.split(LINK).length, 2);
  assert.doesNotMatch(text, /To go ahead/);
});

test('the example quote wears the business’s own words', () => {
  const {ledger} = draftBathroom();
  const text = textOf(
    documentHtml(specimenQuote(businessIn(ledger.recordIndex), ledger.today)),
  );
  assert.match(
    text,
    /Fern Tiling.*Example Customer.*showing me round.*6\.01 m².*two years/,
  );
});

test('a quote without prices says how many tiles to buy, and lists no minimum charge', () => {
  const source = {kind: 'list', minimumCharge: 150};
  const lines = linesFrom([
    ['Lay the floor', 1, 'm2', 50, {source, sourceId: 'rate'}],
    ['Tiles', 2, 'box', 0, {customerSupplies: true}],
  ]);
  const htmlIn = detail => documentHtml(sentBathroom({quote: {lines, detail}}));
  assert.doesNotMatch(htmlIn('lines'), /minimum charge/);
  assert.doesNotMatch(htmlIn('total'), /minimum charge/);
  assert.match(htmlIn('total'), /2.boxes to buy/);
});
