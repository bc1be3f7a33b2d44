// A magnifier that shows what is under the finger during a drag.
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {usePalette} from '~components/Common';
import {boundsOf} from '~core/geometry';
import {
  boundsOverlap,
  clamp,
  pathThrough,
  pictureOn,
  toGround,
  viewThrough,
} from '~core/geometry/editor';
import {fillOpacityOn} from './overPicture';
import {dotsPath} from './paths';
import {TrailMarks} from './PlanMarks';
import {PlanPicture} from './PlanPicture';
import {Ink} from './PlanShapes';

const SIDE = 96;
const LIFT = 100;
const ENLARGED = {drawing: 1.4, picture: 3};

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

export const Loupe = ({frame, face, look, trail, scale, pictureUri}) => {
  const palette = usePalette();
  const {x, y} = frame.loupe;
  const zoom = pictureUri ? ENLARGED.picture : ENLARGED.drawing;
  const view = viewThrough(frame.point, MIDDLE, scale * zoom);
  const seen = boundsOf([
    toGround(view, {x: 0, y: 0}),
    toGround(view, {x: SIDE, y: SIDE}),
  ]);
  const near = face.features.filter(
    ({id, points}) =>
      id !== frame.featureId && boundsOverlap(seen, boundsOf(points)),
  );
  const isOutlineDragged = !trail && !frame.featureId;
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
      {pictureUri && (
        <View style={styles.glass}>
          <PlanPicture picture={pictureOn(face)} uri={pictureUri} view={view} />
        </View>
      )}
      <Svg width={SIDE} height={SIDE} style={styles.glass}>
        {!isOutlineDragged && (
          <Ink
            d={pathThrough(view, face.points, true)}
            fill="infoTint"
            fillOpacity={fillOpacityOn(face)}
            stroke="text"
            width={2.5}
          />
        )}
        <Ink
          d={near
            .map(feature => pathThrough(view, feature.points, true))
            .join('')}
          fill="card"
          stroke="info"
        />
        {trail ? (
          <TrailMarks
            view={view}
            points={trail}
            aim={frame.point}
            isMagnified
          />
        ) : (
          <Ink d={pathThrough(view, frame.points, true)} {...look} />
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
