import assert from 'node:assert/strict';

import {
  halfTiledBathroom,
  stairs,
  threeRooms,
} from '../core/geometry/testing/rooms.js';
import {faultsInFit, looksRight, setTextSize} from './steps/looks.js';
import {
  chooseFrom,
  chooseTakeOff,
  priceArea,
  seeLine,
} from './steps/pricing.js';
import {quotePath} from './steps/quotes.js';
import {fingersOn, keyIn, saveArea} from './steps/sketch.js';
import {addWorkedPrices} from './steps/workedJobs.js';
import {journey} from './support/index.js';

const MOST_TAPS = 45;

const openJob = async ({signUp, open}) => {
  const account = await signUp();
  const customerId = await account.add('customer', {name: 'Ann Example'});
  const jobId = await account.add('job', {customerId, title: 'Refit'});
  return open({account, path: `/?screen=JobDetail&jobId=${jobId}`});
};

// Totals are joined by spaces that do not break.
const total = text => new RegExp(text.replace(/ /g, '\\s'));

/** The phone's actions, counted. A typed figure is one tap, and the key that takes it another. */
const counting = phone => {
  const tiler = {taps: 0};
  const counted =
    action =>
    async (...given) => {
      tiler.taps += 1;
      await action(...given);
    };
  const tap = counted(phone.tap);
  const touch = counted(async find => {
    const fingers = await fingersOn(phone);
    await fingers.tap(await find(fingers));
  });
  return Object.assign(tiler, {
    tap,
    fill: counted(phone.fill),
    type: counted(length => keyIn(phone, length)),
    touchLabel: key => touch(fingers => fingers.label(key)),
    /** Adds `name` by a touch that is `share` of the way along the wall that leaves corner `at`. */
    putOnWall: async (name, at, share = 0.5) => {
      await tap('Add');
      await tap(name);
      await phone.see(/^Tap the wall where/);
      await touch(async fingers => {
        const corners = await fingers.corners();
        const [from, to] = [corners[at], corners[(at + 1) % corners.length]];
        return {
          x: from.x + (to.x - from.x) * share,
          y: from.y + (to.y - from.y) * share,
        };
      });
    },
  });
};

const rectangle = async ({tap, type}, name, width, depth) => {
  await tap('Sketch an area');
  await tap(name);
  await tap('Rectangle');
  await type(width);
  await tap('Next');
  await type(depth);
  await tap('Done');
};

journey(
  'a half-tiled bathroom with a full-height shower needs no sums',
  async stage => {
    const phone = await openJob(stage);
    const tiler = counting(phone);
    const {tap, type, fill, touchLabel, putOnWall} = tiler;
    await rectangle(tiler, 'Bathroom', 2.9, 2.3);
    await tap('Add');
    await tap('Bath');
    await tap('Tile its panels');
    await tap('Add');
    await tap('Shower tray');
    await tap('Tile up behind it');
    await putOnWall('Boxing', 2, 0.6);
    await touchLabel('3:gap:2');
    await type(1.5);
    await tap('Done');
    await putOnWall('Door', 2, 0.25);
    await type(0.76);
    await tap('Next');
    await type(2);
    await touchLabel('4:gap:4');
    await type(0.2);
    await tap('Done');
    await putOnWall('Window', 3, 0.4);
    await touchLabel('5:gap:4');
    await type(0.3);
    await tap('Previous');
    await type(0.15);
    await tap('Done');
    await putOnWall('Niche', 1, 0.25);
    await tap('Done');
    await tap('Done');
    await tap('Walls');
    await fill('Tiling height', '1.2');
    await tap('Tile 4 walls');
    await phone.see(
      total(
        'Floor 4.40 m² · Walls 9.64 m² · Shower walls 4.96 m² · Trim 16.29 m',
      ),
    );
    await tap('Save area');
    await phone.see(
      'Bathroom saved: floor 4.40 m², walls 9.64 m², shower walls 4.96 m²',
    );

    await phone.tap('Bathroom');
    await phone.see(total('Trim 16.29 m'));
    await phone.tap('Edges');
    await phone.see('16.29 m');
    await looksRight(phone);
    await phone.tap('Boxing: corners');
    await phone.see('14.29 m');
    await phone.tap('Done');
    await phone.tap('Bath wall');
    await phone.tap('Edges');
    // The top of the tiling is half way up the drawing, which goes up to the ceiling.
    const drawing = phone.page.getByTestId('edges-drawing');
    await drawing.tap();
    await phone.see('12.19 m');
    await phone.tap('Done');
    await phone.tap('More');
    await phone.tap('Rename Bath wall');
    await phone.fill('Wall name', 'Party wall');
    await phone.tap('Done');
    await phone.tap('Window wall');
    await phone.tap('Party wall');
    assert.ok(tiler.taps <= MOST_TAPS, `${tiler.taps} taps`);
  },
);

journey('one floor runs through three rooms', async stage => {
  const phone = await openJob(stage);
  const tiler = counting(phone);
  const {tap, type, fill, putOnWall} = tiler;
  const door = async (at, widthM) => {
    await putOnWall('Door', at);
    await type(widthM);
    await tap('Done');
  };
  const room = async (at, name, along, away, doorway) => {
    await putOnWall('Next room', at);
    await fill('Room name', name);
    await fill(/^Length along/, along);
    await fill(/^Length away/, away);
    await fill('Doorway width', doorway);
    await tap('Join the room');
  };
  await rectangle(tiler, 'Kitchen', 6, 5);
  await tap('Add');
  await tap('Island');
  await type(2);
  await tap('Next');
  await type(1);
  await tap('Done');
  await door(0, 2.4);
  await room(2, 'Hall', 1.2, 4, 0.8);
  await door(2, 0.9);
  await room(1, 'WC', 0.9, 1.5, 0.7);
  await phone.see(total('Floor 34.30 m² · Thresholds 3.30 m'));
  await tap('Edges');
  await tap(/^Skirting,/);
  await tap('Tile the skirting');
  await phone.see('30.90 m');
  await tap('Done');
  await saveArea(phone);
  await phone.see(total('Skirting 30.90 m, Thresholds 3.30 m'));
});

journey(
  'stairs give treads, risers and nosing, and a count multiplies them',
  async stage => {
    const phone = await openJob(stage);
    await phone.tap('Sketch an area');
    await phone.tap('Stairs');
    await phone.fill('Steps', 13);
    await phone.fill('Width', '900mm');
    await phone.fill('Going', 0.25);
    await phone.fill('Rise', 0.2);
    await phone.tap('Done');
    await phone.see(total('Stairs 5.27 m² · Nosing 11.70 m'));
    await phone.tap('More');
    await phone.tap(/^Rooms alike/);
    await phone.fill('How many', 6);
    await phone.tap('Done');
    await saveArea(phone);
    await phone.see('Stairs × 6');
    await phone.see('31.62 m²');
  },
);

journey('what is measured reaches the quote', async ({signUp, open}) => {
  const account = await signUp();
  await addWorkedPrices(account, 'bathroom');
  await account.add('labourRate', {name: 'Step', basis: 'fixed', price: 70});
  const customerId = await account.add('customer', {name: 'Ann Example'});
  const jobId = await account.add('job', {customerId, title: 'Refit'});
  await account.add('area', {jobId, ...halfTiledBathroom().named('Bathroom')});
  await account.add('area', {jobId, ...threeRooms().named('Downstairs')});
  await account.add('area', {jobId, ...stairs().named('Stairs')});
  const quoteId = await account.add('quote', {jobId});
  const phone = await open({account, path: quotePath(quoteId)});

  await phone.tap(/^Price Stairs/);
  await priceArea(phone, {choose: {Labour: 'Step', Tile: 'Floor tile'}});
  await seeLine(phone, 'Step, 13 × £70.00, £910.00');
  await phone.tap(/^Price Downstairs/);
  await chooseTakeOff(phone, {choose: {Labour: 'Floor tiling'}});
  await phone.see('Skirting, 30.90 m');
  await priceArea(phone, {});

  await phone.tap(/^Price Bathroom: Walls/);
  await priceArea(phone, {choose: {Labour: 'Wall tiling', Tile: 'Wall tile'}});
  await phone.tap(/^Edges not priced in Bathroom: Walls/);
  await looksRight(phone);
  await phone.tap('Price Silicone, 17.19 m');
  await chooseFrom(phone, 'Work or material', 'Silicone');
  await phone.tap('Add');
  await phone.control('Add').waitFor({state: 'detached'});
  await priceArea(phone, {choose: {Trim: 'Trim'}});
  await phone.tap(/^Price Bathroom: Shower walls/);
  await priceArea(phone, {choose: {Tile: 'Floor tile', Trim: 'Trim'}});
  await seeLine(phone, 'Trim, 7 lengths × £11.50');
  await phone.gone(/^Edges not priced in Bathroom: Walls/);
});

journey(
  'a stub wall and a strip go on in a few taps, on a small phone with large text',
  async stage => {
    const phone = await openJob(stage);
    const tiler = counting(phone);
    const {tap, type, putOnWall} = tiler;
    await rectangle(tiler, 'Bathroom', 4, 3);
    await tap('Walls');
    await tap('Tile 4 walls');
    await tap('Floor');
    await putOnWall('Stub wall', 3, 0.3);
    await tap('Done');
    await looksRight(phone);
    await tap('Done');
    await phone.see(total('Walls 39.36 m² · Trim 4.80 m'));
    await tap('Add');
    await looksRight(phone);
    await tap('Strip round the room');
    await type(0.2);
    await tap('Done');
    await tap('Done');
    await phone.see(total('Feature strip 2.78 m²'));

    await phone.page.setViewportSize({width: 320, height: 568});
    await setTextSize(phone, 2);
    await tap('Edges');
    assert.deepEqual(await faultsInFit(phone), []);
    await tap('Done');
    await tap('Add');
    await tap('Bath');
    await tap('Done');
    await tap('Tile up behind it');
    await phone.see('Tiled up behind');
    assert.deepEqual(await faultsInFit(phone), []);
  },
);
