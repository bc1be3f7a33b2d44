// An area's first drawing, small and without its lengths.
import {memo} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {layOutPlan} from '~core/geometry';
import {PlanShapes} from './canvas/PlanShapes';

export const PlanThumbnail = memo(({area, width, height = width}) => (
  <View aria-hidden>
    <Svg width={width} height={height}>
      <PlanShapes
        plan={layOutPlan(area, {width, height, isBare: true})}
        lineWidth={1.5}
      />
    </Svg>
  </View>
));
