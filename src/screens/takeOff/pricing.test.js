import {screen, waitFor, within} from '@testing-library/react-native';
import {rectanglePoints} from '~core/geometry';
import {PASSWORD, newEmail, signUpAt} from '../../../server/testing/client';
import {acceptedJob} from '../../../e2e/steps/invoices';
import {
  device,
  fill,
  gone,
  goOffline,
  goOnline,
  renderApp,
  see,
  signUp,
  tap,
  tapToBeAsked,
} from '../../testing';

const fillAll = async values => {
  for (const [label, value] of Object.entries(values)) {
    await fill(label, value);
  }
};

const seeSum = words => screen.findAllByLabelText(words);

const addJob = async account => {
  const customerId = await account.add('customer', {name: 'Example Customer'});
  return account.add('job', {customerId, title: 'Hall floor'});
};

const TILES = {
  Area: 11,
  'Tile width': 300,
  'Tile height': 300,
  Joint: 0,
  'Tiles per box': 8,
};

test('the tile calculator answers as it is typed, names bad figures, and adds to a quote', async () => {
  const account = await signUp();
  await addJob(account);
  await renderApp({account});
  await tap(/^Calculators/);
  await fillAll(TILES);
  await see('135 tiles');
  await see('17 boxes');

  await fillAll({Area: -1, 'Tile width': 0, Waste: 51, 'Tiles per box': 0});
  await see('The area must be between 0');
  await see('The tile width must be between');
  await see('Waste must be between 0 and 50 %.');
  await see('Tiles per box must be a whole number');
  await gone('17 boxes');
  await gone(/NaN|Infinity/);

  await fillAll({...TILES, Waste: '10%', 'Box price': '1.250'});
  await see('Do you mean 1250 or 1.25?');
  await tap('1.25');
  await tap('Add to quote');
  await tap(/^Hall floor/);
  await seeSum('Tiles, 300 × 300 mm, 17 boxes × £1.25, £21.25');
});

test('a tile needs its box size, unless it is sold singly', async () => {
  await renderApp({account: await signUp()});
  await tap(/^Materials/);
  await tap('Add material');
  await tap('Tile');
  await fillAll({
    Name: 'Mosaic',
    Price: 11.5,
    'Tile width': 300,
    'Tile height': 300,
  });
  await tap('Save material');
  await see('Enter how many tiles a box holds.');
  await tap('Each');
  await gone('Enter how many tiles a box holds.');
  await tap('Save material');
  await see('Each · 300 × 300 mm');
});

test('a saved material makes a line, with VAT', async () => {
  const account = await signUp();
  const jobId = await addJob(account);
  await account.add('quote', {jobId});
  await renderApp({account});
  await tap(/^Materials/);
  await tap('Add material');
  await fill('Price', '12abc');
  await tap('Save material');
  await see('Give it a name.');
  await see('Type a number');
  await fillAll({Name: 'Backer board', Price: '25,00'});
  await tap('Save material');
  await tap(/^Backer board/);
  await tap('Delete material');
  await see('No materials yet');
  await tap('Undo');
  await see('£25.00');

  await tap('Back');
  await tap('Jobs');
  await tap(/Hall floor/);
  await tap('Finish the quote');
  await tap('Saved item');
  await tap(/^Material or rate/);
  await tap(/^Backer board/);
  await fill('Quantity', 11);
  await tap('Add line');
  await seeSum('Backer board, 11.00 m² × £25.00, £275.00');
  await seeSum(/^VAT.* £55.00$/);
  await seeSum('Total £330.00');
});

test("a member prices with the owner's rates and a tile of their own, and cannot edit the list", async () => {
  const owner = await signUp();
  await owner.add('labourRate', {name: 'Laying', price: 50});
  await owner.add('area', {
    jobId: await addJob(owner),
    name: 'Hall',
    points: rectanglePoints(4, 3),
  });
  const email = newEmail();
  const member = await signUpAt(process.env.TEST_SERVER_URL, email);
  const {code} = (await owner.post('/members/invite', {email})).body;
  await member.post('/members/accept', {code});

  await renderApp({account: {email, password: PASSWORD}});
  await tap(/^Materials/);
  await tap(/^Labour rates/);
  await see('Laying');
  expect(screen.queryByRole('button', {name: /Add|Laying/})).toBeNull();

  await tap('Back');
  await tap('Jobs');
  await tap(/Hall floor/);
  await tap('Price Hall');
  await tap(/^Labour:/);
  expect(screen.queryByRole('button', {name: /^New labour/})).toBeNull();
  await tap(/^Laying/);
  await tap(/^Tile:/);
  await tap(/^Another tile/);
  await fillAll({
    Name: 'Slate',
    'Tile width': 600,
    'Tile height': 300,
    'Tiles per box': 8,
  });
  await tap('Use this tile');
  await tap('Add to quote');
  await seeSum('Slate (customer to supply), 10 boxes to buy');
  await seeSum('Total £720.00');

  await tap('Back');
  await tap(/^Shopping list/);
  await tap('Share');
  expect(device.shares.at(-1).message).toContain(
    '10 boxes × Slate (customer to supply), 600 × 300 mm, 8 a box',
  );
});

test('a rectangle is saved as an area and priced at a rate made on the spot, with an extra', async () => {
  const account = await signUp();
  await addJob(account);
  await renderApp({account});
  await tap(/^Calculators/);
  await tap('Trim');
  await fill('Edge to trim', 5600);
  await see('Did you mean 5600 mm');
  await tap('Area');
  await tap(/^Job:/);
  await tap(/^Hall floor/);
  await fillAll({Length: '2,4', Width: '900mm', Name: 'Porch'});
  await see('2.16 m²');
  await tap('Save area');
  await see('Porch saved to Hall floor');

  await tap('Back');
  await tap('Jobs');
  await tap(/Hall floor/);
  await tap('Price Porch');
  await tap('Add to quote');
  await see('Choose a tile, labour or a material first.');
  await tap(/^Labour:/);
  await tap('New labour rate');
  await fillAll({Name: 'Laying', Price: 45, 'Minimum charge': 150});
  await tap('Save rate');
  await seeSum('These lines £150.00');
  await tap('Add to quote');
  await tap(/^To minimum charge/);
  await tap('Waive the minimum');
  await seeSum('Subtotal £97.20');

  await tap(/^Laying, /);
  await tap('Duplicate');
  await seeSum('Subtotal £194.40');
  await tap(/^Laying, /);
  await fillAll({Description: 'Laying diagonally', 'Unit price': 55});
  await tap('Optional extra');
  await tap(/^If chosen, it replaces/);
  await tap('Laying');
  await tap('Done');
  await tap('Save line');
  await seeSum(
    /^Laying diagonally, .* £118.80, Optional extra, Replaces a line/,
  );
  await seeSum('Subtotal £97.20');
});

/** Ends in the quote's editor. Gives the area's id. */
const quoteForLayingHall = async account => {
  await account.add('labourRate', {name: 'Laying', price: 50});
  const areaId = await account.add('area', {
    jobId: await addJob(account),
    name: 'Hall',
    points: rectanglePoints(4, 3),
  });
  await renderApp({account});
  await tap('Jobs');
  await tap(/Hall floor/);
  await tap('Price Hall');
  await tap(/^Labour:/);
  await tap(/^Laying/);
  await tap('Add to quote');
  return areaId;
};

test('a room comes off a quote in one tap, and a deleted one’s lines are removed or kept', async () => {
  const account = await signUp();
  await account.add('material', {
    name: 'Slate',
    kind: 'tile',
    unit: 'box',
    tileWidthMm: 600,
    tileHeightMm: 300,
    tilesPerBox: 8,
  });
  await quoteForLayingHall(account);
  await tap('Back');
  await tap('Priced: Hall');
  await tap(/^Tile:/);
  await tap(/^Slate/);
  await tap('Take off this quote');
  await see('12.00 m², not on this quote');
  await tap('Undo');
  await tap('Back');
  await tap('Options for Hall');
  await tapToBeAsked('Delete area');
  await tap('Delete area');

  await tap('Finish the quote');
  await see('Hall: Laying, £600.00');
  await tap('Remove it');
  await see('No lines yet');
  await tap('Undo');
  await tap('Keep it');
  await gone('Still charged');
  await seeSum('Total £720.00');
});

test('a look at a line’s choices is no answer to its new measure', async () => {
  const account = await signUp();
  const areaId = await quoteForLayingHall(account);
  await tap(/^Laying, /);
  await fill('Quantity', 13);
  await tap('Save line');

  await account.change('area', areaId, {points: rectanglePoints(4, 4)});
  await goOffline();
  await goOnline();
  await see('now measures 16.00 m²');
  await tap(/^Laying, /);
  await tap('Change the choices for Hall');
  await tap('Back');
  await see('now measures 16.00 m²');
  await tap(/^Laying, /);
  await tap('Save line');
  await see('Your quantity; measures 16.00 m²');
});

const line = (id, room, unitPrice, more) => ({
  id,
  description: `Tiling, ${id}`,
  room,
  unitPrice,
  ...more,
});

test('rooms change places, and a room of extras alone shows no sum', async () => {
  const account = await signUp();
  await account.add('quote', {
    jobId: await addJob(account),
    lines: [
      line('first', 'Hall', 100),
      line('second', 'Porch', 50, {optional: true}),
    ],
  });
  await renderApp({account});
  await tap('Jobs');
  await tap(/Hall floor/);
  await tap('Finish the quote');
  const rooms = () =>
    screen
      .getAllByLabelText(/^(Hall|Porch)( £|$)/)
      .map(({props}) => props['aria-label']);
  expect(rooms()).toEqual(['Hall £100.00', 'Porch']);

  await tap('Reorder');
  await tap('Move all of Porch up');
  await waitFor(() => expect(rooms()).toEqual(['Porch', 'Hall £100.00']));
});

test('a change’s materials are shopped for, and the invoice keeps to one total', async () => {
  const account = await signUp();
  await account.add('material', {name: 'Backer board', unitPrice: 25});
  await acceptedJob(account, {
    quote: {
      detail: 'total',
      lines: [line('walls', 'Bathroom', 311), line('floor', 'Bathroom', 122)],
    },
  });
  await renderApp({account});
  await tap('Jobs');
  await tap(/Family bathroom/);
  await tap(/^Add a change/);
  await fillAll({'What has changed': 'Board the wall', Price: 120});
  await tap('Add a material');
  await tap(/^Material:/);
  await tap(/^Backer board/);
  await fill('Quantity', 3);
  await tap('Add to the change');
  await tap('Save change');
  await tap(/^Shopping list/);
  const toBuy = await screen.findByRole('checkbox', {name: 'Backer board'});
  expect(within(toBuy).getByText('3')).toBeTruthy();

  await tap('Back');
  await tap(/^Create invoice/);
  await tap('Send');
  await tap('Send INV-0001');
  await waitFor(() => expect(device.shares).toHaveLength(1));
  const {text} = device.shares.at(-1);
  expect(text).toContain('£433.00');
  expect(text).not.toContain('£311.00');
});
