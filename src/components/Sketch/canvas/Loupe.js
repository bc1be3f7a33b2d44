// A window above the finger that shows what the finger covers.
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {usePalette} from '~components/Common';
import {layOutPlan} from '~core';
import {clamp, viewThrough} from '~core/geometry/editor';
import {dotsPath} from './paths';
import {TrailMarks} from './PlanMarks';
import {Ink, PlanShapes} from './PlanShapes';

const SIDE = 96;
const LIFT = 100;
const ENLARGED = 1.4;

/** Its middle: above the finger, or beside it where the canvas ends. */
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

export const Loupe = ({area, drag, scale}) => {
  const box = drag.loupe;
  const palette = usePalette();
  const view = viewThrough(
    drag.point,
    {x: SIDE / 2, y: SIDE / 2},
    scale * ENLARGED,
  );
  const plan = layOutPlan(area, {
    ...box,
    view,
    faceId: area.faceId,
    isBare: true,
  });
  return (
    <View
      testID="loupe"
      style={[
        styles.loupe,
        {
          backgroundColor: palette.ground,
          borderColor: palette.mark,
          transform: [
            {translateX: box.x - SIDE / 2},
            {translateY: box.y - SIDE / 2},
          ],
        },
      ]}>
      <Svg width={SIDE} height={SIDE} style={styles.glass}>
        <PlanShapes plan={plan} />
        {drag.isAiming && (
          <TrailMarks
            view={view}
            points={area.trail?.points ?? []}
            aim={drag.point}
          />
        )}
        <Ink d={dotsPath(view, [drag.point], 4)} fill="mark" />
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
