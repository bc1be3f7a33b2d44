// An area that takes a tap, and dims while it is held.
import {Pressable, StyleSheet} from 'react-native';

export const Press = ({style, ...rest}) => (
  <Pressable
    style={({pressed}) => [style, pressed && styles.pressed]}
    {...rest}
  />
);

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
