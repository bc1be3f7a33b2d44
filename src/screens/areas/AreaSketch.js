// Draw a room roughly, type what the tape says, and read the m².
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import List from 'lucide-react-native/icons/list';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import {useWindowDimensions} from 'react-native';
import {MissingRecord, ScreenFrame} from '~components/Common';
import {
  FaceTabs,
  LiveFigures,
  MeasureList,
  SketchCanvas,
  SketchPanel,
  SketchSheet,
} from '~components/Sketch';
import {draftOf} from '~hooks/sketch/editorState';
import {useAreaSketch} from '~hooks/sketch/useAreaSketch';

// Narrower than this, a fourth button would crowd the area's name out.
const ROOMY_HEADER = 360;

export const AreaSketch = ({route: {params}}) => {
  const {job, isMissing, name, state, moves, save, discard} = useAreaSketch(
    params?.jobId,
    params?.areaId,
  );
  const isRoomy = useWindowDimensions().width >= ROOMY_HEADER;
  if (isMissing) {
    return <MissingRecord what={job ? 'area' : 'job'} />;
  }
  const {isList, lengthUnit} = state;
  const draft = draftOf(state);
  const otherView = {
    icon: isList ? PencilRuler : List,
    label: isList ? 'Show the drawing' : 'Show as a list',
    onPress: () => moves.showList(!isList),
  };
  const tabs = state.entry ? null : <FaceTabs draft={draft} moves={moves} />;
  return (
    <ScreenFrame
      title={name}
      scroll={false}
      tools={[
        isRoomy && otherView,
        {icon: Ellipsis, label: 'More', onPress: () => moves.openSheet('more')},
      ]}
      action={{icon: Check, label: 'Save area', onPress: save}}>
      {isList ? (
        <>
          <LiveFigures area={draft} lengthUnit={lengthUnit} />
          {tabs}
          <MeasureList state={state} moves={moves} />
        </>
      ) : (
        <SketchCanvas state={state} moves={moves}>
          {tabs}
        </SketchCanvas>
      )}
      <SketchPanel state={state} moves={moves} />
      <SketchSheet
        state={state}
        moves={moves}
        discard={discard}
        otherView={otherView}
      />
    </ScreenFrame>
  );
};
