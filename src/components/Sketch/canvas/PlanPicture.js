// The picture that a drawing is traced from. It is laid out once and then only
// transformed, so that panning and zooming never decode it again.
import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';

const WIDTH = 1024;

export const PlanPicture = memo(({picture, uri, view}) => {
  const height = WIDTH * picture.aspect;
  const transform = [
    {translateX: view.x - WIDTH / 2},
    {translateY: view.y - height / 2},
    {scale: (picture.widthM * view.scale) / WIDTH},
    {rotate: `${picture.turn}deg`},
  ];
  return (
    <View
      aria-hidden
      testID="sketch-picture"
      style={[styles.frame, {height, transform}]}>
      <Image source={{uri}} alt="" resizeMode="stretch" style={styles.image} />
    </View>
  );
});

const styles = StyleSheet.create({
  // Faded, so that the drawing's own lines show over it in light and dark.
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: WIDTH,
    opacity: 0.55,
    pointerEvents: 'none',
  },
  image: {flex: 1},
});
