// Another phone's change arrives while a sheet or form is open on the same draft.
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {rectanglePoints} from '~core/geometry';
import {
  field,
  fill,
  goOffline,
  goOnline,
  renderApp,
  see,
  signUp,
  tap,
} from '../../testing';

const DAY_RATE = {
  id: 'day',
  kind: 'labour',
  name: 'Day rate',
  unit: 'day',
  unitPrice: 240,
};
const SKIP = {id: 'skip', description: 'Skip hire', qty: 2, unitPrice: 90};

/**
 * Ends on the draft. `arrive(fields, serverHasFirst)` is the other phone's change to it, made once
 * the server has this phone's earlier edits.
 */
const openDraft = async (type, fieldsFor) => {
  const account = await signUp();
  const customerId = await account.add('customer', {name: 'Pat'});
  const jobId = await account.add('job', {customerId, title: 'Hallway'});
  const areaId = await account.add('area', {
    jobId,
    name: 'Hall',
    points: rectanglePoints(4, 3),
  });
  const id = await account.add(type, {jobId, ...fieldsFor(areaId)});
  await renderApp({account});
  await tap(/^Jobs/);
  await tap(/Hallway/);
  await tap(/^Draft (quote|invoice)/);
  return async (fields, serverHasFirst = {}) => {
    await waitFor(async () =>
      expect(await account.records(type)).toMatchObject([serverHasFirst]),
    );
    await account.change(type, id, fields);
    await goOffline();
    await goOnline();
  };
};

const openQuote = () =>
  openDraft('quote', areaId => ({
    lines: [SKIP],
    choices: [{id: 'hall', areaId, labour: DAY_RATE}],
  }));

// Behind a sheet, or another screen.
const hasArrived = words =>
  screen.findAllByText(words, {includeHiddenElements: true});

test('a line’s sheet offers a price that arrived, and brings back a line that was removed', async () => {
  const arrive = await openQuote();
  await tap(/^Skip hire, /);
  await fill('Unit price', 100);
  await arrive({lines: [{id: 'skip', unitPrice: 95}]});
  await hasArrived('2 × £95.00');
  await tap('Save line');
  await see('Price of Skip hire: changed on two phones');
  await tap('Keep this');

  await tap(/^Skip hire, /);
  await fill('Quantity', 3);
  await arrive(
    {lines: [{id: 'skip', remove: true}]},
    {lines: [{unitPrice: 100}]},
  );
  await hasArrived('£288.00');
  await tap('Save line');
  await see('Skip hire has been kept');
  await see('3 × £100.00');
});

test('Price this area offers the days that arrived', async () => {
  const arrive = await openQuote();
  await tap(/^Day rate/);
  await tap('Change the choices for Hall');
  await fill('Days', 2);
  await arrive({
    choices: [{id: 'hall', labour: {...DAY_RATE, qty: 3}}],
    lines: [{id: 'skip', qty: 1}],
  });
  await see('£570.00');
  await tap('Update quote');
  await see('Labour of Hall: changed on two phones');
  await see(/Day rate.*3 days/s);
});

test('the discount sheet offers a discount that arrived', async () => {
  const arrive = await openQuote();
  await tap('Add a discount');
  await fill('Discount', 10);
  await arrive({discount: {kind: 'amount', value: 20}});
  await hasArrived('−£20.00');
  await tap('Save discount');
  await see('Discount: changed on two phones');
  await see(/^10 %$/);
  await see(/^£20.00$/);
});

test('an invoice’s order number that arrives between two keys is offered', async () => {
  const arrive = await openDraft('invoice', () => ({lines: [SKIP]}));
  const input = await field('Their order number (optional)');
  await fireEvent.changeText(input, 'PO');
  await arrive({customerReference: 'Plot 7', lines: [{id: 'skip', qty: 5}]});
  await see('5 × £90.00');
  await fireEvent.changeText(input, 'PO 12');
  await see('Plot 7');
});
