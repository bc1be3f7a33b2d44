import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  saveArea,
  sketchRoom,
  subtract,
  walkLengths,
} from '../../../e2e/steps/sketch';
import {
  device,
  field,
  fill,
  gone,
  renderApp,
  restartApp,
  see,
  signUp,
  tap,
} from '../../testing';
import {examplePicture} from '../../testing/modules/pictures';

const phone = {tap, see};

const gesture = (name, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(name), events));

const tapAt = async (...spots) => {
  for (const [x, y] of spots) {
    await gesture('sketch-tap', [
      {state: State.BEGAN, x, y},
      {state: State.ACTIVE, x, y},
      {state: State.END, x, y},
    ]);
  }
};

const dragFrom = ([x, y], [toX, toY]) =>
  gesture('sketch-drag', [
    {state: State.BEGAN, x, y},
    {state: State.ACTIVE, x, y},
    {state: State.ACTIVE, x: toX, y: toY},
    {state: State.END, x: toX, y: toY},
  ]);

const openJob = async () => {
  await tap('Jobs');
  await tap(/Refit/);
};

const startOnJob = async () => {
  const account = await signUp();
  const customerId = await account.add('customer', {name: 'Ann Example'});
  await account.add('job', {customerId, title: 'Refit'});
  await renderApp({account});
  await openJob();
};

test('an L is tapped out, kept through a restart, cut and saved', async () => {
  await startOnJob();
  await tap('Sketch an area');
  await tapAt(
    [100, 100],
    [500, 108],
    [494, 300],
    [400, 305],
    [396, 400],
    [104, 404],
    [100, 100],
  );
  await walkLengths(phone, [4, '2000mm', '0.6+0.4', 1]);
  await see('11.00 m²');

  await restartApp();
  await openJob();
  await tap(/Unfinished sketch/);
  await see('11.00 m²');
  await tap('Add');
  await tap('Draw a shape');
  await tapAt([300, 200], [380, 200], [380, 280]);
  await tap('Close shape');
  await walkLengths(phone, [1, 0.5]);
  await see('10.50 m²');

  await dragFrom([340, 240], [340, 2000]);
  await see('11.00 m²');
  await tap('Undo');
  await saveArea(phone);
  await see('Room 1 saved: 10.50 m²');
  await gone('Unfinished sketch');
});

test('every length and cut-out can be edited from the list', async () => {
  await startOnJob();
  await sketchRoom(phone, {name: 'Hall', shape: 'Rectangle', lengths: [4, 3]});
  await tap('Hall');
  await subtract(phone, 'Island');
  await tap('Show as a list');
  expect((await field('Wall AB')).props.value).toBe('4.00');

  await fill('Wall AB', '5000');
  await see('Did you mean 5000 mm?');
  await tap('Save area');
  expect((await field('Wall AB')).props.value).toBe('5000');
  await tap('5000 mm');
  await see('13.38 m²');

  await tap(/^Island/);
  await fill('Island length', '6’ 7”');
  await see('13.19 m²');
  await tap('Details');
  await fill('Name', 'Hearth');
  await tap(/^Deduct from the area/);
  await tap('Done');
  await see('Not deducted');
  await tap('Done');

  await tap('Walls');
  await tap(/^Wall CD/);
  await tap('Tile 3 walls');
  await fill('Height of wall AB', '1200');
  await see('20.40 m²');
  await tap('Add');
  await tap('Feature strip');
  await tap('Details');
  await tap('Run it round every wall');
  await see('1.10 m²');

  // Typing that has not been left yet is kept through Back, and saved too.
  const typeHeight = async text => {
    const height = await field('Height of wall AB');
    await act(async () => fireEvent.changeText(height, text));
  };
  await typeHeight('1300');
  await tap('Back');
  await tap(/^Hall/);
  await tap('Show as a list');
  expect((await field('Height of wall AB')).props.value).toBe('1300');
  await typeHeight('1400');
  await saveArea(phone);
  await see('20.30 m²');
  await waitFor(() =>
    expect(
      screen.getByRole('button', {name: 'Price Hall: Feature strip'}),
    ).toBeTruthy(),
  );
});

test('a splashback is sketched as a wall', async () => {
  await startOnJob();
  await sketchRoom(phone, {
    name: 'Splashback',
    shape: 'Rectangle',
    lengths: [3.2, 0.6],
  });
  await see('1.92 m²');
  await see('Wall');
});

test('a plan is traced from the library, and seen as a room', async () => {
  await startOnJob();
  await tap('Sketch an area');
  await tap('Trace a plan');
  device.library = [examplePicture];
  await tap('Choose a plan from library');
  await see('Tap one end');
  await screen.findByTestId('sketch-picture', {includeHiddenElements: true});
  await tapAt([200, 200], [600, 200]);
  await walkLengths(phone, [4]);
  await tapAt([200, 200], [600, 200], [600, 400], [200, 400], [200, 200]);
  await see('8.00 m²');

  await tap('Walls');
  await tap('Tile 4 walls');
  await tap('Floor');
  await tap('See the room');
  await act(async () =>
    fireEvent(screen.getByLabelText(/^The room from/), 'layout', {
      nativeEvent: {layout: {width: 400, height: 400}},
    }),
  );
  await gesture('cutaway-tap', [
    {state: State.BEGAN, x: 300, y: 150},
    {state: State.ACTIVE, x: 300, y: 150},
    {state: State.END, x: 300, y: 150},
  ]);
  await screen.findByLabelText(/^Sketch of Wall AB/);
  await saveArea(phone);
  await see('Keep before, progress and after photos');
});
