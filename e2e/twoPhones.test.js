import {looksRight} from './steps/looks.js';
import {journey} from './support/index.js';

const rectangle = (x, y) => [
  {x: 0, y: 0},
  {x, y: 0},
  {x, y},
  {x: 0, y},
];

journey(
  'Home leads to each thing that two phones changed',
  async ({signUp, open}) => {
    const account = await signUp();
    const customerId = await account.add('customer', {name: 'Pat Example'});
    const jobId = await account.add('job', {
      customerId,
      title: 'Family bathroom, en suite and the long hall to the garden room',
    });
    const areaId = await account.add('area', {
      jobId,
      name: 'Hall',
      points: rectangle(1, 1),
    });
    const quoteId = await account.add('quote', {
      jobId,
      lines: ['Floor tiling', 'Skip hire'].map((description, at) => ({
        id: `line-${at}`,
        description,
      })),
    });
    const race = async (type, recordId, ...edits) => {
      const {version: base} = (await account.records(type)).at(-1);
      const changes = edits.map((fields, at) => ({
        id: `${type}-${at}`,
        type,
        recordId,
        base,
        fields,
      }));
      await account.post('/sync/push', {changes});
    };
    await race(
      'area',
      areaId,
      {points: rectangle(4, 3)},
      {points: rectangle(2, 5)},
    );
    await race(
      'job',
      jobId,
      {notes: '2 boxes left in garage'},
      {notes: '12 boxes left in garage'},
    );
    await race(
      'quote',
      quoteId,
      {
        lines: [
          {id: 'line-0', unitPrice: 42.5},
          {id: 'line-1', remove: true},
        ],
      },
      {
        lines: [
          {id: 'line-0', unitPrice: 45},
          {id: 'line-1', unitPrice: 220},
        ],
      },
    );

    const phone = await open({account});
    await phone.see('4 things changed on two phones at once');
    await phone.tap('Check and choose');
    for (const words of [
      'Floor 12.00 m²',
      '£42.50',
      'Skip hire has been kept',
    ]) {
      await phone.see(words);
    }
    await looksRight(phone);
    await phone.tap('Got it');
    await phone.gone('Skip hire has been kept');
  },
);

journey(
  'the app says when the server is too old for it, and keeps the work',
  async ({signUp, open}) => {
    const phone = await open({account: await signUp()});
    // As a 0.1.0 server answers: tests/releases has the real one.
    const withoutFormat = async route => {
      const response = await route.fetch();
      await route.fulfill({
        body: await response.text(),
        contentType: 'application/json',
      });
    };
    await phone.context.route(/\/health|\/sync\/pull/, withoutFormat);
    await phone.page.reload();
    await phone.see('The server needs an update');
    await phone.tap('Add your first customer');
    await phone.fill('Name', 'Pat Example');
    await phone.tap('Save customer');
    await phone.tap('Back');
    await phone.see('Server out of date · 1 to sync');
    await phone.context.unrouteAll({behavior: 'wait'});
    await phone.tap('Try again');
    await phone.see('All saved');
  },
);
