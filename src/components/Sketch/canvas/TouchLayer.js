// A transparent view over the drawing that receives the touches. It is memoised, because
// re-rendering it on each frame of a drag would set the gestures up again.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {ownTouches} from '~patches/ownTouches';

export const TouchLayer = memo(({fingers: {gesture, onWheel}, name}) => (
  <GestureDetector gesture={gesture}>
    <View
      ref={ownTouches}
      accessible
      role="img"
      aria-label={`Sketch of ${name}. The list holds the same measurements.`}
      collapsable={false}
      onWheel={onWheel}
      style={StyleSheet.absoluteFill}
    />
  </GestureDetector>
));
