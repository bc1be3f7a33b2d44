import assert from 'node:assert/strict';
import {exampleAreas, rectanglePoints} from '../core/geometry/index.js';
import {starterListEdits} from '../core/pricing/index.js';
import {fillIn} from './steps/forms.js';
import {looksRight} from './steps/looks.js';
import {
  addAreaLine,
  addFreeLine,
  chooseFrom,
  editLine,
  openLine,
  seeLine,
  seeSum,
} from './steps/pricing.js';
import {quotePath} from './steps/quotes.js';
import {
  addWorkedPrices,
  priceBathroom,
  priceKitchen,
  priceSplashback,
} from './steps/workedJobs.js';
import {eventually, journey} from './support/index.js';

const addQuotedJob = async (account, area) => {
  const customerId = await account.add('customer', {
    name: 'Example Customer',
    phone: '07700900123',
  });
  const jobId = await account.add('job', {customerId, title: area.name});
  const areaId = await account.add('area', {jobId, ...area});
  return {jobId, areaId, quoteId: await account.add('quote', {jobId})};
};

const openWorkedJob = async ({signUp, open}, job, business) => {
  const account = await signUp(business);
  await addWorkedPrices(account, job);
  const {jobId, quoteId} = await addQuotedJob(account, exampleAreas()[job]);
  return {jobId, phone: await open({account, path: quotePath(quoteId)})};
};

journey('the bathroom is priced, pooled and ordered', async stage => {
  const {phone, jobId} = await openWorkedJob(stage, 'bathroom');
  await priceBathroom(phone);
  await seeLine(phone, 'Wall tiling, 17.20 m² × £45.00, £774.00');
  await seeSum(phone, 'Subtotal £1,905.52');
  await seeSum(phone, 'Total £2,286.62');

  await phone.page.goto(`/?screen=ShoppingList&jobId=${jobId}`);
  await phone.tap(/^Silicone/);
  await looksRight(phone);
  await phone.tap('Share with a merchant');
  await phone.see('Copied');
  const message = await phone.clipboard();
  assert.deepEqual(message.split('\n'), [
    'Order from Example Tiling',
    'Reference: Bathroom',
    '',
    '14 boxes × Wall tile, 600 × 300 mm, 8 a box',
    '6 bags × Adhesive, 20 kg',
    '1 bag × White grout, 5 kg',
    '3 lengths × Trim, 2.5 m',
    '4 boxes × Floor tile, 330 × 330 mm, 9 a box',
    '1 bag × Grey grout, 5 kg',
  ]);
});

journey(
  'the kitchen is warned of too few spares, and shows no VAT',
  async stage => {
    const {phone} = await openWorkedJob(stage, 'kitchen', {vatRate: 0});
    await priceKitchen(phone);
    await seeLine(phone, 'Porcelain, 21 boxes × £32.40');
    await seeSum(phone, 'Total £2,235.00');
    assert.equal(await phone.text('VAT').count(), 0);

    // The choices reopen as they were saved, and a bad figure holds the save.
    await openLine(phone, 'Porcelain');
    await phone.tap('Change the choices for Kitchen');
    await phone.see('60 tiles: 21 boxes, 1 spare');
    await looksRight(phone);
    await phone.fill('Waste', 60);
    await phone.tap('Update quote');
    await phone.see('Waste must be between 0 and 50 %.');
    await phone.fill('Waste', 15);
    await phone.tap('Customer supplies the tiles');
    await phone.tap('Update quote');
    await seeLine(phone, 'Porcelain (customer to supply), 21 boxes to buy');
    await seeSum(phone, 'Total £1,554.60');
  },
);

journey('the splashback is priced by the day, with its margin', async stage => {
  const {phone} = await openWorkedJob(stage, 'splashback');
  await priceSplashback(phone);
  await seeLine(phone, 'Day rate, 1.5 days × £240.00');
  await seeSum(phone, 'Subtotal £485.00');
  await seeSum(phone, 'Your cost £100.00');
  await seeSum(phone, 'Margin, 79 % £385.00');
});

journey(
  "a draft's lines are added, edited and remeasured",
  async ({signUp, open}) => {
    const account = await signUp();
    await account.commit(starterListEdits(() => crypto.randomUUID()));
    const {areaId, quoteId} = await addQuotedJob(account, {
      name: 'Hall',
      points: rectanglePoints(4, 3),
    });
    const phone = await open({account, path: quotePath(quoteId)});

    await addAreaLine(phone, {rate: 'Floor tiling'});
    await phone.tap('Calculator');
    await phone.tap('Adhesive');
    await chooseFrom(phone, 'Saved adhesive', 'Flexible adhesive');
    await chooseFrom(phone, 'Measured area', 'Hall');
    await phone.see('12.00 m² × 4.5 kg/m² + 10 % = 59.4 kg');
    await looksRight(phone);
    await phone.tap('Add to quote');
    await editLine(phone, 'Flexible adhesive', {Quantity: 4});
    await addFreeLine(phone, {
      description: 'Skip hire',
      price: '87,50',
      taps: ['Save to Materials & Rates'],
    });
    await seeSum(phone, 'Hall £688.00');

    await phone.tap('Add a discount');
    await phone.tap('An amount');
    await fillIn(phone, {Discount: '75.50'});
    await phone.tap('Save discount');
    await seeSum(phone, 'Total £840.00');

    await openLine(phone, 'Skip hire');
    await looksRight(phone);
    await phone.tap('Remove');
    await phone.gone('Skip hire');
    await phone.tap('Undo');
    await seeSum(phone, 'Total £840.00');
    await phone.tap('Reorder');
    await phone.tap('Move Flexible adhesive up');
    await phone.tap('Done');

    await eventually(async () => {
      const [{lines}] = await account.records('quote');
      assert.deepEqual(
        lines.map(line => line.description),
        ['Flexible adhesive', 'Floor tiling', 'Skip hire'],
      );
    });
    const materials = await account.records('material');
    const skip = materials.find(({name}) => name === 'Skip hire');
    assert.equal(skip.unitPrice, 87.5);
    await account.change('material', skip.id, {unitPrice: 95});
    await account.change('area', areaId, {points: rectanglePoints(2, 1)});
    await phone.page.reload();
    await phone.see('Floor tiling: 12.00 m² to 2.00 m²');
    await seeLine(phone, 'To minimum charge: Floor tiling, 1 × £50.00');
    await seeLine(
      phone,
      'Flexible adhesive, 4 bags × £22.00, £88.00, Your quantity',
    );
    await seeLine(phone, 'Skip hire, 1 × £87.50, £87.50, Now listed at £95.00');
    await looksRight(phone);
    await phone.tap('Got it');
    await phone.gone('Was 12.00 m²');
    await openLine(phone, 'Skip hire');
    await phone.tap('Use £95.00');
    await phone.tap('Save line');
    await seeSum(phone, 'General £95.00');
  },
);
