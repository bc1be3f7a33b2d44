// The paper that the plan is drawn on. A pan or pinch moves it with a transform, and it holds
// that in its own state, so that a frame draws nothing again.
import {memo, useImperativeHandle, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {toGround, toPage} from '~core/geometry/editor';
import {gridPath} from './paths';
import {Ink} from './PlanShapes';

// How far the paper reaches past each side of the canvas, in points.
const MARGIN = 96;
// Stretched by more than this, lines and labels would look the wrong size.
const MOST_STRETCH = 1.25;

/** Whether paper drawn in one view can be moved to show another, and still fill the canvas. */
export const canShow = (drawn, shown, {width, height}) => {
  const onPaper = (x, y) => toPage(drawn, toGround(shown, {x, y}));
  const first = onPaper(0, 0);
  const last = onPaper(width, height);
  const zoom = shown.scale / drawn.scale;
  return (
    Math.max(zoom, 1 / zoom) <= MOST_STRETCH &&
    Math.max(-first.x, -first.y, last.x - width, last.y - height) <= MARGIN
  );
};

// A view is scaled about its middle.
const transformBetween = (drawn, shown, {width, height}) => {
  const middle = {x: width / 2, y: height / 2};
  const {x, y} = toPage(shown, toGround(drawn, middle));
  return [
    {translateX: x - middle.x},
    {translateY: y - middle.y},
    {scale: shown.scale / drawn.scale},
  ];
};

/** Its children are drawn in `view`. `ref.current(other)` moves them, and null puts them back. */
export const ViewLayer = ({ref, view, size, children}) => {
  const [shown, setShown] = useState(null);
  useImperativeHandle(ref, () => setShown, []);
  const moved = shown && {transform: transformBetween(view, shown, size)};
  return (
    <View collapsable={false} style={[styles.layer, moved]}>
      {children}
    </View>
  );
};

const Grid = memo(({view, ...box}) => (
  <Ink d={gridPath(view, box)} stroke="border" width={1} />
));

export const Paper = ({view, size, hasGrid, children}) => {
  const box = {
    x: -MARGIN,
    y: -MARGIN,
    width: size.width + 2 * MARGIN,
    height: size.height + 2 * MARGIN,
  };
  return (
    <Svg
      aria-hidden
      width={box.width}
      height={box.height}
      viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}
      style={styles.paper}>
      {hasGrid && <Grid view={view} {...box} />}
      {children}
    </Svg>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
    // Lets a browser move the layer without painting it again, as a phone does.
    ...Platform.select({web: {willChange: 'transform'}}),
  },
  paper: {position: 'absolute', top: -MARGIN, left: -MARGIN},
});
