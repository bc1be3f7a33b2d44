import {screen, waitFor} from '@testing-library/react-native';
import {rectanglePoints} from '~core/geometry';
import {fill, gone, renderApp, see, signUp, tap} from '../../testing';

const seeSum = words => screen.findAllByLabelText(words);

const expectTyped = (label, value) =>
  waitFor(() => expect(screen.getByLabelText(label).props.value).toBe(value));

const choose = async (field, name) => {
  await tap(new RegExp(`^${field}:`));
  await tap(new RegExp(`^${name}`));
};

const tile = (name, side) => ({
  name,
  kind: 'tile',
  unit: 'box',
  unitPrice: 30,
  tileWidthMm: side,
  tileHeightMm: side,
  tilesPerBox: 4,
});

const addJob = async (account, title, name) => {
  const customerId = await account.add('customer', {name: 'Example Customer'});
  const jobId = await account.add('job', {customerId, title});
  const points = rectanglePoints(3.05, 3.05);
  return {jobId, areaId: await account.add('area', {jobId, name, points})};
};

/** Ends on Price this area. */
const openHall = async (prepare = () => {}) => {
  const account = await signUp();
  await account.add('material', tile('Slate', 600));
  await account.add('material', tile('Quarry', 300));
  await account.add('labourRate', {
    name: 'Day rate',
    basis: 'per_day',
    price: 240,
  });
  await account.add('labourRate', {
    name: 'Tanking',
    basis: 'fixed',
    price: 150,
  });
  await prepare(account, await addJob(account, 'Hall floor', 'Hall'));
  await renderApp({account});
  await tap('Jobs');
  await tap(/Hall floor/);
  await tap(/^Priced?:? Hall$/);
  return account;
};

test('a typed waste outlives a change of pattern, and the ticked tile keeps its spare box', async () => {
  await openHall();
  await choose('Tile', 'Slate');
  await tap('Herringbone');
  await expectTyped('Waste', '20');
  await tap('Straight');
  await fill('Waste', 15);
  await tap('Diagonal');
  await tap('Straight');
  await expectTyped('Waste', '15');

  await fill('Spare boxes', 1);
  await tap('Avoid slivers');
  await see(/^No slivers$/);
  await choose('Tile', 'Slate');
  await expectTyped('Spare boxes', '1');
  await see(/^No slivers$/);
});

test('undoing Avoid slivers leaves a pattern that was chosen since', async () => {
  await openHall();
  await choose('Tile', 'Slate');
  await tap('Avoid slivers');
  await see('Set out with no slivers');
  await tap('Diagonal');
  await tap('Undo');
  await screen.findByLabelText(/^Drawing of the tiles: .*diagonal/);
  await expectTyped('Waste', '15');
});

test('days stay with their rate, and Customer supplies with its tile', async () => {
  await openHall();
  await choose('Labour', 'Day rate');
  await fill('Days', 3);
  await choose('Labour', 'Tanking');
  await seeSum('These lines £150.00');

  await choose('Tile', 'Slate');
  await tap('Customer supplies the tiles');
  await seeSum(/^Slate \(customer to supply\)/);
  await choose('Tile', 'Quarry');
  await seeSum(/^Quarry, 28 boxes × £30.00/);
});

test('another tile says what was typed on the one that it replaces', async () => {
  await openHall();
  await choose('Tile', 'Slate');
  await tap('Add to quote');
  await tap(/^Slate, /);
  await fill('Quantity', 14);
  await fill('Unit price', 33);
  await tap('Change the choices for Hall');
  await choose('Tile', 'Quarry');
  await see('You edited it: 14 boxes × £33.00.');
  await choose('Tile', 'Slate');
  await seeSum(/^Slate, 14 boxes × £33.00/);
});

test('another job starts the same as last time, says what has gone, and is cleared in one tap', async () => {
  await openHall(async account => {
    await account.add('material', {
      name: 'Rapid set',
      kind: 'adhesive',
      unit: 'bag',
    });
    await addJob(account, 'Garden', 'Patio');
  });
  await gone('Same as last time');
  await choose('Tile', 'Slate');
  await choose('Labour', 'Day rate');
  await fill('Days', 3);
  await choose('Adhesive', 'Rapid set');
  await tap('Add to quote');
  await tap('Back');
  await tap('Back');
  await tap('Home');
  await tap(/^Materials/);
  await tap(/^Rapid set/);
  await tap('Delete material');
  await tap('Back');

  await tap('Jobs');
  await tap(/Garden/);
  await tap('Price Patio');
  await see('Same as last time');
  await see('No longer in Materials & Rates: Rapid set.');
  await expectTyped('Days', '1');
  await tap('Start blank');
  await gone('Same as last time');
  await see('Choose a tile');
  await see('Choose a rate');
});

test('Area × rate says when the area is charged for that rate already', async () => {
  await openHall(account =>
    account.add('labourRate', {name: 'Laying', price: 50}),
  );
  await choose('Labour', 'Laying');
  await tap('Add to quote');
  await tap('Area × rate');
  await tap(/^Rate per m²:/);
  await tap(/^Laying$|^Laying, £/);
  await see('Hall is already charged for Laying.');
  await see('Add it again');
});

test('a pattern from a later release opens with no drawing, and is saved as it was', async () => {
  const tiling = {
    pattern: 'versailles',
    jointMm: 3,
    setOut: null,
    wallGapMm: 5,
  };
  const account = await openHall((owner, {jobId, areaId}) => {
    const own = {...tile('Limestone', 600), id: 'own', tileThicknessMm: 12};
    const choices = [{id: 'hall', areaId, tile: own, tiling}];
    return owner.add('quote', {jobId, choices});
  });
  await fill('Joint', 4);
  await seeSum(/^Limestone, 8 boxes/);
  await gone('Set out');
  await tap('Update quote');
  await waitFor(
    async () => {
      const [{choices}] = await account.records('quote');
      expect(choices[0].tiling).toEqual({...tiling, jointMm: 4});
    },
    {timeout: 10000},
  );
});

test('changing a material’s kind never gives its price another unit', async () => {
  const account = await signUp();
  await account.add('material', {name: 'Mat', unit: 'm2', unitPrice: 25});
  await renderApp({account});
  await tap(/^Materials/);
  await tap(/^Mat\b/);
  await tap('Tile');
  expect(screen.getByRole('radio', {name: 'm²', checked: true})).toBeTruthy();
  await tap('Adhesive');
  await tap('Save material');
  await see('Enter a price, or 0.');
});
