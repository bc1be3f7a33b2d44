// Slides a sheet's panel up, unless the device is set to reduce motion. Modal's own slide
// animation would move the backdrop too.
import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated, Easing, Platform} from 'react-native';

const DISTANCE = 120;

let mayMove = false;
AccessibilityInfo.isReduceMotionEnabled().then(isReduced => {
  mayMove = !isReduced;
});

export const useSlideUp = () => {
  const [translateY] = useState(
    () => new Animated.Value(mayMove ? DISTANCE : 0),
  );
  useEffect(() => {
    if (mayMove) {
      Animated.timing(translateY, {
        toValue: 0,
        duration: 200,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    }
  }, [translateY]);
  return {transform: [{translateY}]};
};
