// What follows the finger: the shape being dragged, or the next corner, and the loupe.
// It holds its own state, so that a frame renders nothing else.
import {memo, useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {linesPath, pathThrough} from '~core/geometry/editor';
import {Loupe} from './Loupe';
import {markedPointsOf} from './overPicture';
import {TrailMarks} from './PlanMarks';
import {Ink} from './PlanShapes';

// See-through, because the labels are beneath this layer.
const DRAGGED_LOOKS = {
  outline: {fill: 'info', fillOpacity: 0.12, stroke: 'text', width: 2.5},
  feature: {fill: 'info', fillOpacity: 0.12, stroke: 'info', width: 2.5},
};

/** `ref.current(frame)` shows a frame of the drag, and null ends it. */
export const DragLayer = memo(({ref, draft, face, view, size, pictureUri}) => {
  const [frame, setFrame] = useState(null);
  useImperativeHandle(ref, () => setFrame, []);
  if (!frame) {
    return null;
  }
  const look = DRAGGED_LOOKS[frame.featureId ? 'feature' : 'outline'];
  const trail = frame.isAiming && markedPointsOf(draft, face);
  return (
    <>
      <Svg
        aria-hidden
        width={size.width}
        height={size.height}
        style={styles.layer}>
        <Ink
          d={linesPath(view, frame.guides ?? [])}
          stroke="mark"
          dashes="2 5"
        />
        {trail ? (
          <TrailMarks view={view} points={trail} aim={frame.point} />
        ) : (
          <Ink d={pathThrough(view, frame.points, true)} {...look} />
        )}
      </Svg>
      {frame.loupe && (
        <Loupe {...{frame, face, look, trail, pictureUri}} scale={view.scale} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', pointerEvents: 'none'},
});
