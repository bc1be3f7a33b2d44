import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Path} from 'react-native-svg';
import {FooterProvider} from '~context/FooterContext';
import {
  kitchen,
  plainFace,
  tiles,
} from '../../../core/tiling/setout/testing/faces';
import {control, see, tap} from '../../testing';
import {SetOutPreview} from './SetOutPreview';

const floor = {name: 'Floor', faces: [{...kitchen, name: 'Floor'}]};
const walls = {
  name: 'Walls',
  faces: [
    {...plainFace(2000, 2000, 'a'), name: 'Wall AB'},
    {...plainFace(1500, 2000, 'b'), name: 'Wall BC'},
  ],
};

const Pricing = ({zone, first, onChange}) => {
  const [tiling, setTiling] = useState(first);
  const change = next => {
    onChange(next);
    setTiling(next);
  };
  return <SetOutPreview zone={zone} tiling={tiling} onChange={change} />;
};

const show = async (zone, first) => {
  const onChange = jest.fn();
  render(
    <SafeAreaProvider>
      <NavigationContainer>
        <FooterProvider>
          <Pricing zone={zone} first={first} onChange={onChange} />
        </FooterProvider>
      </NavigationContainer>
    </SafeAreaProvider>,
  );
  await act(async () => {});
  return () => onChange.mock.lastCall[0];
};

// The preview behind the sheet is a picture too.
const canvas = () => screen.getAllByRole('img').at(-1);

// 2 m of wall fills this canvas at 10 mm to a point.
const layOutCanvas = async () => {
  fireEvent(canvas(), 'layout', {
    nativeEvent: {layout: {width: 208, height: 208}},
  });
  await act(async () => {});
};

test('slivers are counted, avoided in one tap, and brought back by Undo', async () => {
  const latest = await show(floor, tiles(600, 600, 3));
  await see('35 whole');
  await see('3 slivers');
  await tap('Set out');
  await tap('Avoid slivers');
  await see('Set out with no slivers');
  expect(latest().setOut).not.toBeNull();
  await tap('Undo');
  await see('3 slivers');
  expect(latest().setOut).toBeNull();
});

test('each wall is moved by dragging or by the arrows', async () => {
  const latest = await show(walls, tiles(500, 500, 0));
  await tap('Set out');
  await layOutCanvas();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('set-out-drag'), [
      {state: State.BEGAN, absoluteX: 100, absoluteY: 100},
      {state: State.ACTIVE, absoluteX: 105, absoluteY: 105},
      {state: State.END, absoluteX: 120, absoluteY: 115},
    ]),
  );
  await see('First joint 200 mm from the left, 150 mm from the top');
  expect(await control('Top left')).not.toBeChecked();

  await tap('Wall BC');
  await tap('10 mm a move. Change');
  await tap('Move left');
  await see('First joint 450 mm from the left, 150 mm from the top');
  expect(latest().setOut).toMatchObject({
    downMm: 150,
    acrossMm: {a: 200, b: -50},
  });

  await tap('Wall AB');
  await tap('Top left');
  await tap('Move right');
  await see('Wall AB: 4 slivers');

  await tap('Bottom right');
  await see('28 whole');
});

test('a thousand tiles take no more elements than sixteen', async () => {
  const pathsFor = async tiling => {
    await show(walls, tiling);
    await tap('Set out');
    await layOutCanvas();
    return canvas().findAllByType(Path).length;
  };
  const few = await pathsFor(tiles(500, 500, 0));
  expect(few).toBeGreaterThan(0);
  expect(await pathsFor(tiles(90, 45, 0, 'herringbone'))).toBe(few);
});

test('mosaic is estimated, and a tile with no size shows nothing', async () => {
  await show(floor, tiles(10, 10, 0));
  await see('About 187,952 tiles');
  expect(screen.queryByRole('button')).toBeNull();
  await show(floor, tiles(NaN, 10, 0));
  expect(screen.queryByText(/tile/)).toBeNull();
});
