// Turns touches into callbacks for tap, drag and pinch.
import {useMemo, useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {between, distance} from '~core/geometry/editor';
import {inThisFrame} from '~patches/inThisFrame';

const TAP_SLOP = 8;
const SLOWEST_TAP_MS = 1500;

const pointOf = ({x, y}) => ({x, y});

const spreadOf = ([a, b]) => ({
  centre: between(a, b),
  span: distance(a, b) || 1,
});

/**
 * `onTap(point)`, `onDrag(from, to)`, `onDragEnd(isDone)`, `onPinch(from, to,
 * factor)`, `onPinchEnd()` and `onZoom(factor)`, in points on the canvas.
 */
export const useFingers = handlers => {
  const latest = useRef(handlers);
  latest.current = handlers;

  return useMemo(() => {
    let start;
    let spread = null;
    let hasPinched = false;

    const tap = Gesture.Tap()
      .withTestId('sketch-tap')
      .runOnJS(true)
      .maxDistance(TAP_SLOP)
      .maxDuration(SLOWEST_TAP_MS)
      .onEnd((event, isDone) => {
        if (isDone && !hasPinched) {
          latest.current.onTap(pointOf(event));
        }
      });

    // Record the start point ourselves, because a pan's translation leaves out the distance
    // moved before it was recognised.
    const drag = Gesture.Pan()
      .withTestId('sketch-drag')
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(TAP_SLOP)
      .onBegin(event => (start = pointOf(event)))
      .onChange(
        inThisFrame(
          event => hasPinched || latest.current.onDrag(start, pointOf(event)),
        ),
      )
      .onEnd((_, isDone) => latest.current.onDragEnd(isDone && !hasPinched));

    const endPinch = () => {
      if (spread) {
        spread = null;
        latest.current.onPinchEnd();
      }
    };

    // In a browser the pinch event's focal point is wrong, so work it out from the touches.
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onTouchesDown(({allTouches}) => {
        hasPinched = allTouches.length > 1;
        spread = hasPinched ? spreadOf(allTouches) : null;
      })
      .onTouchesMove(
        inThisFrame(({allTouches}) => {
          if (spread && allTouches.length > 1) {
            const now = spreadOf(allTouches);
            latest.current.onPinch(
              spread.centre,
              now.centre,
              now.span / spread.span,
            );
            spread = now;
          }
        }),
      )
      .onTouchesUp(endPinch)
      .onTouchesCancelled(endPinch);

    return {
      gesture: Gesture.Simultaneous(pinch, Gesture.Race(drag, tap)),
      // A mouse wheel zooms, like a pinch.
      onWheel: ({deltaY}) => latest.current.onZoom(Math.exp(-deltaY / 500)),
    };
  }, []);
};
