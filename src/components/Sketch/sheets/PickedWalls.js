// The floor plan with the selected walls highlighted, to show which wall "AB" or "BC" is.
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {layOutPlan} from '~core/geometry';
import {edgesPath} from '~core/geometry/editor';
import {PlanLabels} from '../canvas/PlanLabels';
import {Ink, PlanShapes} from '../canvas/PlanShapes';

const HEIGHT = 170;

export const PickedWalls = ({area, floor, picked, width, lengthUnit}) => {
  const plan = layOutPlan(area, {
    width,
    height: HEIGHT,
    lengthUnit,
    faceId: floor.id,
  });
  const edges = floor.edges.filter(edge => picked.includes(edge.id));
  const labels = plan.labels.filter(label => label.kind === 'corner');
  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        <PlanShapes plan={plan} lineWidth={1.5} />
        <Ink d={edgesPath(plan.view, edges)} stroke="mark" width={5} />
        <PlanLabels plan={{...plan, labels}} faultKeys={[]} />
      </Svg>
    </View>
  );
};
