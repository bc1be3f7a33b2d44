import assert from 'node:assert/strict';

import {areaM2Of, zonesOf} from '../core/geometry/index.js';
import {looksRight} from './steps/looks.js';
import {
  fingersOn,
  keyIn,
  saveArea,
  subtract,
  walkLengths,
} from './steps/sketch.js';
import {eventually, journey} from './support/index.js';

const openJob = async ({signUp, open}) => {
  const account = await signUp();
  const customerId = await account.add('customer', {name: 'Ann Example'});
  const jobId = await account.add('job', {customerId, title: 'Refit'});
  const phone = await open({
    account,
    path: `/?screen=JobDetail&jobId=${jobId}`,
  });
  const synced = check =>
    eventually(async () =>
      check((await account.records('area')).map(area => area.fields ?? area)),
    );
  return {phone, synced};
};

const netShown = async ({text}) =>
  parseFloat(
    await text(/^[\d.]+ m²$/)
      .first()
      .textContent(),
  );

const shifted = ({x, y}, across, down) => ({x: x + across, y: y + down});

journey(
  'an L takes eight taps, and reopens with its typed lengths',
  async stage => {
    const {phone, synced} = await openJob(stage);
    let taps = 0;
    const tap = name => {
      taps += 1;
      return phone.tap(name);
    };
    await tap('Sketch an area');
    await tap('L-shape');
    for (const [i, length] of [4, 2, 1, 1, 3, 3].entries()) {
      if (i > 0) {
        await tap('Next');
      }
      await keyIn(phone, length);
    }
    await phone.see('11.00 m²');
    await tap('Save area');
    await phone.see('Room 1 saved: 11.00 m²');
    assert.ok(taps <= 8);
    await synced(areas => assert.deepEqual(areas.map(areaM2Of), [11]));

    await phone.tap('Options for Room 1');
    await phone.tap('Duplicate');
    await phone.tap('Room 1 (copy)');
    const fingers = await fingersOn(phone);

    // A typed length holds against a drag, until it is unlocked.
    const [, b, c] = await fingers.corners();
    const onBC = {x: b.x, y: (b.y + 3 * c.y) / 4};
    await fingers.drag(onBC, shifted(onBC, 30, 0));
    await phone.see('AB and CD were typed, so they hold.');
    assert.equal(await netShown(phone), 11);
    await phone.tap('Unlock');
    await fingers.hold(onBC, shifted(onBC, 30, 0));
    await phone.page.getByTestId('loupe').waitFor();
    await eventually(async () =>
      assert.ok(
        (await netShown(phone)) > 11.5,
        'the figure follows the finger',
      ),
    );
    await fingers.lift();
    await phone.tap('Undo');
    await phone.tap('Undo');
    await phone.see('11.00 m²');

    // Two fingers zoom about themselves and one pans, and neither changes the room.
    const fitted = await fingers.corners();
    const about = shifted(fitted[0], 100, 80);
    await fingers.pinch(
      [shifted(about, -30, 0), shifted(about, 30, 0)],
      [shifted(about, -60, 0), shifted(about, 60, 0)],
    );
    await fingers.drag(about, shifted(about, 40, 20));
    const [a] = await fingers.corners();
    const expected = shifted(about, -160, -140);
    assert.ok(Math.hypot(a.x - expected.x, a.y - expected.y) < 6);
    await phone.tap('Fit to screen');
    assert.deepEqual(await fingers.corners(), fitted);

    // The drawing follows a long pan, with paper under the whole canvas, and stays put on lifting.
    const resting = await fingers.label('edge:1');
    await fingers.hold(fingers.at(10, 10), fingers.at(70, 250));
    const moving = await fingers.label('edge:1');
    assert.ok(Math.abs(moving.y - resting.y - 240) < 6);
    const canvas = phone.page.getByTestId('sketch-canvas');
    const paper = await canvas.locator('svg').first().boundingBox();
    assert.ok(paper.y <= fingers.at(0, 0).y);
    await fingers.lift();
    const [panned] = await fingers.corners();
    assert.ok(Math.abs(panned.y - fitted[0].y - 240) < 1);
    await phone.tap('Fit to screen');

    // A slip of the finger is pointed at, with the edge clear of the keypad.
    await fingers.tap(await fingers.label('edge:5'));
    await walkLengths(phone, [0.3]);
    await phone.see('Check EF: 3.00 m would close them.');
    await phone.tap('Save area');
    await phone.see('A length may be mistyped');
    await phone.tap('Cancel');
    await phone.tap('Retype');
    const keypad = await phone.field('Wall EF').boundingBox();
    assert.ok((await fingers.corners()).every(({y}) => y < keypad.y));
    await keyIn(phone, 30);
    await phone.tap('Next');
    await phone.see('These lengths cannot close');
    await looksRight(phone);
  },
);

journey(
  'a bathroom is tapped out, and its walls come from its floor',
  async stage => {
    const {phone, synced} = await openJob(stage);
    await phone.tap('Sketch an area');
    await phone.tap('Bathroom');
    const fingers = await fingersOn(phone);
    await fingers.trace([
      [70, 80],
      [310, 88],
      [304, 270],
      [78, 276],
    ]);
    await keyIn(phone, 2400);
    await phone.tap('Next');
    await phone.tap('2400 mm');
    await walkLengths(phone, [1900]);
    await subtract(phone, 'Bath');
    await phone.see('3.37 m²');

    // Dragged half through the wall, only half of it comes off; let go nearby, it snaps home.
    const bath = await fingers.label('name:1');
    const [a, b] = await fingers.corners();
    const perMetre = (b.x - a.x) / 2.4;
    const halfOut = shifted(bath, 0, -0.35 * perMetre);
    await fingers.drag(bath, halfOut);
    assert.ok(Math.abs((await netShown(phone)) - 3.965) < 0.03);
    await fingers.drag(shifted(halfOut, 0, 20), shifted(bath, 6, 26));
    await phone.see('3.37 m²');
    await phone.tap('Done');

    await phone.tap('Walls');
    await phone.fill('Ceiling height', '2350mm');
    await phone.tap('Tile 4 walls');
    await subtract(phone, 'Niche');
    await phone.tap('Wall BC');
    await subtract(phone, 'Window', [null, null, '15cm']);
    await phone.tap('Wall CD');
    await subtract(phone, 'Door', [760, '2,0m']);
    await phone.see('17.20 m²');

    await phone.page.reload();
    await phone.see('17.20 m²');
    await looksRight(phone);
    await saveArea(phone);
    await phone.see('Bathroom saved: floor 3.37 m², walls 17.20 m²');
    await synced(([area]) =>
      assert.deepEqual(
        zonesOf(area).map(({areaM2, trimM}) => [areaM2, trimM]),
        [
          [3.37, 0],
          [17.2, 5.6],
        ],
      ),
    );
  },
);

journey(
  'a kitchen that is out of square is pinned by its diagonals',
  async stage => {
    const {phone, synced} = await openJob(stage);
    await phone.tap('Sketch an area');
    const fingers = await fingersOn(phone);
    await fingers.trace([
      [50, 50],
      [330, 58],
      [322, 210],
      [215, 218],
      [208, 300],
      [58, 306],
    ]);
    await walkLengths(phone, [5.2, 3.001, 2.26, 1.56, 3.001, 4.52]);
    await phone.see('Out of square by 73 mm.');
    await subtract(phone, 'Island');
    await phone.see('18.65 m²');
    for (const [from, to, length] of [
      [1, 3, 3.753],
      [0, 3, 4.271],
      [3, 5, 3.345],
    ]) {
      await phone.tap('Diagonal');
      await fingers.tap((await fingers.corners())[from]);
      await fingers.tap((await fingers.corners())[to]);
      await walkLengths(phone, [length]);
    }
    await fingers.tap(await fingers.label('name:1'));
    await phone.see('Island: drag it');
    await phone.see('18.80 m²');
    await saveArea(phone);
    await synced(areas => assert.deepEqual(areas.map(areaM2Of), [18.8]));
  },
);

journey(
  'a splashback is drawn on two walls, and a crossing loses nothing',
  async stage => {
    const {phone, synced} = await openJob(stage);
    await phone.tap('Sketch an area');
    await phone.tap('Wall');
    const fingers = await fingersOn(phone);
    await fingers.trace([
      [40, 150],
      [140, 154],
      [143, 70],
      [240, 74],
      [244, 146],
      [345, 150],
      [342, 250],
      [44, 254],
    ]);
    await phone.tap('Done');

    const [, , c, d] = await fingers.corners();
    const onCD = {x: (c.x + d.x) / 2, y: c.y};
    await fingers.drag(onCD, shifted(onCD, 0, 230));
    await phone.tap('Save area');
    await phone.see(
      'Not saved yet. The outline crosses itself where BC meets GH.',
    );
    await phone.tap('Undo');

    const addTwoSockets = async () => {
      for (const name of ['Add', 'Socket', 'Done', 'Copy', 'Done']) {
        await phone.tap(name);
      }
    };
    await phone.tap('Lengths');
    await walkLengths(phone, [1.05, 0.3, 0.9, 0.3, null, 0.45, 3]);
    await addTwoSockets();
    await phone.tap('Add wall');
    await phone.tap('Rectangle');
    await keyIn(phone, 1.2);
    await phone.tap('Save area');
    await phone.see('Not typed yet: Wall 2 BC, Wall 2 DA.');
    await phone.tap('Cancel');
    await phone.tap('Next');
    await walkLengths(phone, [0.45]);
    await addTwoSockets();
    await saveArea(phone);
    await synced(([area]) => {
      assert.equal(areaM2Of(area), 2.16);
      assert.equal(area.sketch.faces.flatMap(face => face.features).length, 4);
    });

    // Under the stairs, the slope is tapped last and with the usual snap.
    await phone.tap('Sketch an area');
    await phone.tap('Wall');
    await (
      await fingersOn(phone)
    ).trace([
      [320, 60],
      [326, 280],
      [64, 286],
      [60, 210],
    ]);
    await walkLengths(phone, [2.2, 2.5, 0.6]);
    await phone.see('3.50 m²');
  },
);

journey('a touch that opens the keypad presses no key', async stage => {
  const {phone} = await openJob(stage);
  await phone.tap('Sketch an area');
  await phone.tap('Rectangle');
  await walkLengths(phone, [2, 4]);
  const fingers = await fingersOn(phone);
  const opensBlank = async (label, spot) => {
    await fingers.tap(spot);
    const keypad = await phone.page
      .getByRole('group', {name: 'Keypad'})
      .boundingBox();
    assert.ok(spot.y > keypad.y, 'a key came under the finger');
    assert.equal(await phone.field(label).inputValue(), '');
    await phone.tap('Done');
    await phone.see('8.00 m²');
  };
  await opensBlank('Wall CD', await fingers.label('edge:3'));
  await phone.tap('Diagonal');
  await fingers.tap((await fingers.corners())[1]);
  await opensBlank('Diagonal BD', (await fingers.corners())[3]);
});

journey(
  'a mistyped first wall can be reached, and survives a restart',
  async stage => {
    const {phone} = await openJob(stage);
    await phone.tap('Sketch an area');
    await phone.tap('Rectangle');
    await walkLengths(phone, [26.2, 1.87, 2.62, 1.87]);
    await phone.see('AB is at least as long as all the others together');
    const fingers = await fingersOn(phone);
    await fingers.tap(await fingers.label('edge:1'));
    await keyIn(phone, 2.6);
    await phone.see('= 2.60 m');
    await phone.page.reload();
    assert.equal(await phone.field('Wall AB').inputValue(), '2.6');
    await walkLengths(phone, [2]);
    await phone.see('4.90 m²');

    await subtract(phone, 'Bath');
    await subtract(phone, 'Round pillar');
    await phone.tap(/^Net area/);
    await phone.see('−1.19 m²');
    await looksRight(phone);
  },
);
