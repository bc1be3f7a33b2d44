// A laid-out cutaway, in the app's colours.
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '~components/Common';
import {paintOfShape} from '~core/geometry/editor';
import {PlanLabels} from './canvas/PlanLabels';

export const cutawayColoursOf = palette => ({
  line: palette.text,
  faint: palette.outline,
  bare: palette.neutralTint,
  fitting: palette.card,
  tile: palette.tile,
  secondTile: palette.secondTile,
  glass: palette.infoTint,
  niche: palette.successTint,
  shade: palette.black,
});

export const CutawayDrawing = ({cutaway, style}) => {
  const colours = cutawayColoursOf(usePalette());
  return (
    <Svg
      aria-hidden
      width={cutaway.width}
      height={cutaway.height}
      style={style}>
      {cutaway.shapes.map((shape, at) => (
        <Path key={at} {...paintOfShape(shape, colours)} />
      ))}
      <PlanLabels plan={cutaway} faultKeys={[]} />
    </Svg>
  );
};
