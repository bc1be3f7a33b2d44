// A magnifier that shows what is under the finger during a drag.
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {usePalette} from '~components/Common';
import {boundsOf, faceOf} from '~core';
import {
  boundsOverlap,
  clamp,
  pathThrough,
  toGround,
  viewThrough,
} from '~core/geometry/editor';
import {dotsPath} from './paths';
import {TrailMarks} from './PlanMarks';
import {Ink} from './PlanShapes';

const SIDE = 96;
const LIFT = 100;
const ENLARGED = 1.4;

/**
 * The loupe's box, by its centre: above the finger, or beside it near the top of the
 * canvas.
 */
export const loupeBox = (finger, {width}) => {
  const isHigh = finger.y - LIFT < SIDE / 2;
  const aside = finger.x > width / 2 ? -LIFT : LIFT;
  return {
    x: clamp(finger.x + (isHigh ? aside : 0), SIDE / 2, width - SIDE / 2),
    y: Math.max(finger.y - LIFT, SIDE / 2),
    width: SIDE,
    height: SIDE,
  };
};

const MIDDLE = {x: SIDE / 2, y: SIDE / 2};
const SPOT = dotsPath({scale: 1, x: 0, y: 0}, [MIDDLE], 4);

export const Loupe = ({area, drag, scale}) => {
  const palette = usePalette();
  const {x, y} = drag.loupe;
  const view = viewThrough(drag.point, MIDDLE, scale * ENLARGED);
  const {points, features} = faceOf(area, area.faceId);
  const seen = boundsOf([
    toGround(view, {x: 0, y: 0}),
    toGround(view, {x: SIDE, y: SIDE}),
  ]);
  const near = features.filter(feature =>
    boundsOverlap(seen, boundsOf(feature.points)),
  );
  return (
    <View
      testID="loupe"
      style={[
        styles.loupe,
        {
          backgroundColor: palette.ground,
          borderColor: palette.mark,
          transform: [{translateX: x - MIDDLE.x}, {translateY: y - MIDDLE.y}],
        },
      ]}>
      <Svg width={SIDE} height={SIDE} style={styles.glass}>
        <Ink
          d={pathThrough(view, points, true)}
          fill="infoTint"
          stroke="text"
          width={2.5}
        />
        <Ink
          d={near
            .map(feature => pathThrough(view, feature.points, true))
            .join('')}
          fill="card"
          stroke="info"
        />
        {drag.isAiming && (
          <TrailMarks
            view={view}
            points={area.trail?.points ?? []}
            aim={drag.point}
          />
        )}
        <Ink d={SPOT} fill="mark" />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  loupe: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: SIDE,
    height: SIDE,
    borderRadius: SIDE / 2,
    borderWidth: 2,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  glass: {position: 'absolute', top: -2, left: -2},
});
