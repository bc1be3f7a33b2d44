// Whichever of the sketch's sheets is open.
import {faceIn} from '~core/geometry/editor';
import {CutawaySheet} from './CutawaySheet';
import {DiagonalSheet} from './DiagonalSheet';
import {FeatureSheet} from './FeatureSheet';
import {MoreMenu} from './MoreMenu';
import {NameSheet} from './NameSheet';
import {PresetSheet} from './PresetSheet';
import {ReshapeMenu} from './ReshapeMenu';
import {TraceSheet} from './TraceSheet';
import {WallsSheet} from './WallsSheet';

const SHEETS = {
  cutaway: CutawaySheet,
  diagonal: DiagonalSheet,
  feature: FeatureSheet,
  more: MoreMenu,
  name: NameSheet,
  reshape: ReshapeMenu,
  subtract: PresetSheet,
  trace: TraceSheet,
  walls: WallsSheet,
  zone: PresetSheet,
};

export const SketchSheet = ({state, ...rest}) => {
  const Open = SHEETS[state.sheet?.name];
  return Open ? (
    <Open {...state.sheet} face={faceIn(state)} state={state} {...rest} />
  ) : null;
};
