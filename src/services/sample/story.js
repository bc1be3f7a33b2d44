// Six weeks of the sample business: one job paid, one overdue, one quoted and
// one measured and priced, ready to send.
import {
  choicesOf,
  draftQuoteOf,
  editsAddingTo,
  exampleAreas,
  finalInvoiceFields,
  jobFileIn,
  listedProductsOf,
  PATTERN_WASTE,
  priceTakeOff,
  quoteToPriceIn,
  recordIn,
  recordsIn,
  reusableChoicesOf,
  sketchArea,
  starterListEdits,
  withTile,
} from '~core';
import {newId} from '~utils/newId';
import {SAMPLE_BUSINESS, SAMPLE_CUSTOMERS} from './business';

const choicesFrom = (books, tile, labour, {pattern = 'straight', trim}) => {
  const listed = listedProductsOf(
    recordsIn(books, 'material'),
    recordsIn(books, 'labourRate'),
  );
  const named = name => listed.find(product => product.name === name);
  const choices = {
    tiling: {pattern},
    wastePercent: PATTERN_WASTE[pattern],
    adhesive: named('Flexible adhesive'),
    grout: named('Flexible grout'),
    trim: trim && named('Metal tile trim'),
    labour: named(labour),
  };
  return choicesOf(withTile(choices, named(tile)));
};

export const writeSampleStory = async phone => {
  const {businessId, books, commit, add, send, daysAgo} = phone;

  /** Gives the job's draft quote. `zones` are choices by zone id. */
  const measureAndPrice = async (customer, title, area, zones, scope) => {
    const customerId = await add('customer', customer);
    const jobId = await add('job', {
      customerId,
      title,
      siteAddress: customer.address,
    });
    const areaId = await add('area', {jobId, ...area});
    for (const [zoneId, choices] of Object.entries(zones)) {
      const fields = {jobId, areaId, zoneId, spareBoxes: 0, ...choices};
      const takeOff = {id: newId(), ...fields};
      const quote = quoteToPriceIn(books(), {jobId}, newId());
      const file = jobFileIn(books(), jobId);
      const {patches} = priceTakeOff({file, quote, takeOff, newId});
      await commit([
        {type: 'takeOff', recordId: takeOff.id, fields},
        ...editsAddingTo(quote, patches),
      ]);
    }
    const quote = draftQuoteOf(jobFileIn(books(), jobId));
    await commit([{type: 'quote', recordId: quote.id, fields: {scope}}]);
    return quote;
  };

  const sendAndShare = async (type, id) => {
    await send(type, id);
    const {jobId, number} = recordIn(books(), type, id);
    await add('activity', {jobId, documentId: id, kind: 'shared', number});
  };

  /** Gives the sent invoice. */
  const winAndInvoice = async ({id: quoteId, jobId}, finishedDaysAgo) => {
    await sendAndShare('quote', quoteId);
    await add('decision', {jobId, quoteId, outcome: 'accepted'});
    await add('move', {jobId, to: 'in_progress'});
    await daysAgo(finishedDaysAgo);
    await add('move', {jobId, to: 'complete'});
    const id = await add(
      'invoice',
      finalInvoiceFields(jobFileIn(books(), jobId)),
    );
    await sendAndShare('invoice', id);
    return recordIn(books(), 'invoice', id);
  };

  const pay = async ({id: invoiceId, jobId}, amount, days) =>
    add('payment', {jobId, invoiceId, amount, paidOn: await daysAgo(days)});

  await daysAgo(42);
  await commit([
    {type: 'business', recordId: businessId, fields: SAMPLE_BUSINESS},
    ...starterListEdits(newId),
  ]);
  const choose = (tile, labour, more = {}) =>
    choicesFrom(books(), tile, labour, more);
  const floor = choose('Porcelain floor tile', 'Floor tiling');
  const walls = choose('Ceramic wall tile', 'Wall tiling', {
    pattern: 'brick_half',
    trim: true,
  });
  const metro = choose('Metro tile', 'Day rate', {pattern: 'herringbone'});
  await add('combination', {
    name: 'Porcelain floor',
    ...reusableChoicesOf(floor),
  });
  const areas = exampleAreas();

  const hall = await measureAndPrice(
    SAMPLE_CUSTOMERS.hall,
    'Hall floor',
    sketchArea().outline('l', [4, 2, 1, 1]).named('Hall'),
    {main: floor},
    'Tile the hall floor in porcelain, and grout it.',
  );
  const hallInvoice = await winAndInvoice(hall, 34);

  const splashback = await measureAndPrice(
    SAMPLE_CUSTOMERS.splashback,
    'Herringbone splashback',
    areas.splashback,
    {main: metro},
    'Tile the kitchen splashback and hob panel in herringbone.',
  );
  await pay(await winAndInvoice(splashback, 20), 150, 10);
  await pay(hallInvoice, hallInvoice.total, 4);

  await daysAgo(3);
  const bathroom = await measureAndPrice(
    SAMPLE_CUSTOMERS.bathroom,
    'Family bathroom',
    areas.bathroom,
    {walls, main: floor},
    'Tile the bathroom walls to the ceiling, with the window reveal and a niche over the bath, and tile the floor. Grout, trim and seal.',
  );
  await sendAndShare('quote', bathroom.id);

  await daysAgo(0);
  await measureAndPrice(
    SAMPLE_CUSTOMERS.kitchen,
    'Kitchen floor',
    areas.kitchen,
    {main: floor},
    'Tile the kitchen floor round the island in porcelain, and grout it.',
  );
};
