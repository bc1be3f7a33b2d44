// Draw a room roughly, type what the tape says, and read the m².
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import List from 'lucide-react-native/icons/list';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  MissingRecord,
  ScreenFrame,
  useIsLargeText,
  useIsOnItsSide,
  useIsWide,
} from '~components/Common';
import {
  FaceTabs,
  LiveFigures,
  MeasureList,
  netAreaText,
  SketchCanvas,
  SketchPanel,
  SketchSheet,
} from '~components/Sketch';
import {faceOf} from '~core/geometry';
import {draftOf, faceIn, previewArea} from '~core/geometry/editor';
import {useAreaSketch} from '~hooks/sketch/useAreaSketch';
import {sizes} from '~theme';

// Narrower than this, a fourth button would crowd the area's name out.
const ROOMY_HEADER = 360;
// Shorter than this, the drawing needs all the height that it can get.
const ROOMY_CANVAS = 700;

export const AreaSketch = ({route: {params}}) => {
  const {job, isMissing, name, state, moves, save, discard, storePicture} =
    useAreaSketch(params?.jobId, params?.areaId);
  const {width, height} = useWindowDimensions();
  const isWide = useIsWide();
  const isLarge = useIsLargeText();
  const isAtSide = useIsOnItsSide();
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
  // An upright tablet gives the drawing its whole width, and the lengths sit beside the tools.
  const isAtFoot = isWide && !isAtSide;
  const isShort = height < ROOMY_CANVAS && !isWide;
  const hidesFigures =
    (isShort || (isLarge && !isWide)) && Boolean(state.entry);
  const listsBeside =
    isWide && !isList && !state.entry && faceIn(state).corners.length > 0;
  const foreseen = previewArea(state);
  const tabs = !state.entry && (
    <FaceTabs draft={draft} moves={moves} offersNames={!isShort} />
  );
  return (
    <ScreenFrame
      title={name}
      subtitle={hidesFigures && netAreaText(faceOf(foreseen, draft.faceId))}
      wide
      isDrawing
      scroll={false}
      tools={[
        width >= ROOMY_HEADER * (isLarge ? 1.5 : 1) && otherView,
        {icon: Ellipsis, label: 'More', onPress: () => moves.openSheet('more')},
      ]}
      action={{icon: Check, label: 'Save area', onPress: save}}>
      <View style={[styles.fill, isAtSide && styles.abreast]}>
        <View style={styles.fill}>
          {isList ? (
            <>
              <LiveFigures
                area={draft}
                lengthUnit={lengthUnit}
                width={width - (isAtSide ? sizes.sidePanel : 0)}
              />
              {tabs}
              <MeasureList state={state} moves={moves} />
            </>
          ) : (
            <SketchCanvas {...{state, moves, foreseen, hidesFigures}}>
              {tabs}
            </SketchCanvas>
          )}
        </View>
        <View
          style={[
            isAtSide && styles.side,
            isAtFoot && listsBeside && styles.foot,
          ]}>
          <SketchPanel
            state={state}
            moves={moves}
            isAtSide={isWide && (isAtSide || listsBeside)}
            style={isAtFoot && listsBeside && styles.tools}
          />
          {listsBeside && <MeasureList state={state} moves={moves} />}
        </View>
      </View>
      <SketchSheet
        state={state}
        moves={moves}
        discard={discard}
        storePicture={storePicture}
        otherView={otherView}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1, minWidth: 0},
  side: {width: sizes.sidePanel},
  foot: {flexDirection: 'row-reverse', height: '30%'},
  tools: {width: '46%', alignSelf: 'flex-start', marginLeft: 0},
  abreast: {flexDirection: 'row'},
});
