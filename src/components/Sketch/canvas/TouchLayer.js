// A clear sheet over the drawing that takes the touches. It has no part in a
// drag's frames, since each drawing of it would set the gestures up again.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {stopFlings} from '~native/stopFlings';

export const TouchLayer = memo(({fingers: {gesture, onWheel}, name}) => (
  <GestureDetector gesture={gesture}>
    <View
      ref={stopFlings}
      accessible
      role="img"
      aria-label={`Sketch of ${name}. The list holds the same measurements.`}
      collapsable={false}
      onWheel={onWheel}
      style={StyleSheet.absoluteFill}
    />
  </GestureDetector>
));
