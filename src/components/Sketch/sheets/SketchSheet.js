// Whichever of the sketch's sheets is open.
import {faceIn} from '~core/geometry/editor';
import {CutawaySheet} from './CutawaySheet';
import {AddSheet} from './AddSheet';
import {DiagonalSheet} from './DiagonalSheet';
import {EdgesSheet} from './EdgesSheet';
import {FeatureSheet} from './FeatureSheet';
import {MoreMenu} from './MoreMenu';
import {NameSheet} from './NameSheet';
import {ReshapeMenu} from './ReshapeMenu';
import {TraceSheet} from './TraceSheet';
import {
  CountSheet,
  DrawingSheet,
  NextRoomSheet,
  SkirtingSheet,
  StairsSheet,
} from './RoomSheets';
import {WallsSheet} from './WallsSheet';

const SHEETS = {
  cutaway: CutawaySheet,
  add: AddSheet,
  count: CountSheet,
  diagonal: DiagonalSheet,
  drawing: DrawingSheet,
  edges: EdgesSheet,
  feature: FeatureSheet,
  more: MoreMenu,
  name: NameSheet,
  nextRoom: NextRoomSheet,
  reshape: ReshapeMenu,
  skirting: SkirtingSheet,
  stairs: StairsSheet,
  trace: TraceSheet,
  walls: WallsSheet,
};

export const SketchSheet = ({state, ...rest}) => {
  const Open = SHEETS[state.sheet?.name];
  return Open ? (
    <Open {...state.sheet} face={faceIn(state)} state={state} {...rest} />
  ) : null;
};
