// A signature, drawn from its path. It is dark ink on paper in either theme.
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '~components/Common';
import {SIGNATURE_BOX} from '~core/quotes';
import {radius} from '~theme';

const {width, height} = SIGNATURE_BOX;

export const SignatureInk = ({path}) => (
  <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
    <Path
      d={path}
      fill="none"
      stroke={usePalette().header}
      strokeWidth={4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export const Signature = ({path, by}) => (
  <View
    accessible
    role="img"
    aria-label={`Signature of ${by}`}
    style={[styles.paper, {backgroundColor: usePalette().paper}]}>
    <SignatureInk path={path} />
  </View>
);

const styles = StyleSheet.create({
  paper: {width: 200, aspectRatio: width / height, borderRadius: radius.small},
});
