// Covers a drawing and reports where it is tapped. A drag is left to whatever scrolls round it.
import {StyleSheet, View} from 'react-native';

const claim = () => true;

export const TapLayer = ({onTap, testID}) => (
  <View
    testID={testID}
    style={StyleSheet.absoluteFill}
    onStartShouldSetResponder={claim}
    onResponderRelease={({nativeEvent}) =>
      onTap({x: nativeEvent.locationX, y: nativeEvent.locationY})
    }
  />
);
