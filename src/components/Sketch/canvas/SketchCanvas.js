// The sketch's touch canvas, with the live area figures above it.
import {useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  AfterFirstFrame,
  PinnedText,
  useIsCramped,
  useTextScale,
} from '~components/Common';
import {faceOf} from '~core/geometry';
import {draftOf, faceIn, needsScale, pictureOn} from '~core/geometry/editor';
import {usePhotoUri} from '~hooks/photos/usePictures';
import {useRecord} from '~hooks/records/useRecordIndex';
import {textStyles} from '~theme';
import {LiveFigures} from '../LiveFigures';
import {CanvasTools, TOOLS_HEIGHT} from './CanvasTools';
import {DragLayer} from './DragLayer';
import {PlanDrawing} from './PlanDrawing';
import {PlanPicture} from './PlanPicture';
import {TouchLayer} from './TouchLayer';
import {useCanvas} from './useCanvas';
import {Paper, ViewLayer} from './ViewLayer';

// The largest text scale for labels, since larger ones would hide the plan on a small
// phone. The list shows the same lengths at any size.
const LARGEST_TEXT = {cramped: 1.4, roomy: 2};

export const SketchCanvas = ({
  state,
  moves,
  foreseen,
  hidesFigures,
  children,
}) => {
  const {lengthUnit, entry} = state;
  const window = useWindowDimensions();
  const [size, setSize] = useState({
    width: window.width,
    height: window.height / 2,
  });
  const largestText = LARGEST_TEXT[useIsCramped() ? 'cramped' : 'roomy'];
  const fontSize =
    textStyles.tiny.fontSize * Math.min(useTextScale(), largestText);
  const toolsHeight = entry ? 0 : TOOLS_HEIGHT;
  const page = useMemo(
    () => ({width: size.width, height: size.height - toolsHeight, fontSize}),
    [size, toolsHeight, fontSize],
  );
  const {view, viewLayer, drag, dragLayer, fingers, isTracing} = useCanvas(
    state,
    moves,
    page,
    size,
  );
  const picture = pictureOn(faceIn(state));
  const pictureUri = usePhotoUri(useRecord('photo', picture?.key));

  return (
    <>
      {!hidesFigures && (
        <LiveFigures
          area={drag?.area ?? foreseen}
          lengthUnit={lengthUnit}
          width={size.width}
        />
      )}
      <PinnedText>{children}</PinnedText>
      <View
        testID="sketch-canvas"
        style={styles.canvas}
        onLayout={event => setSize(event.nativeEvent.layout)}>
        <ViewLayer ref={viewLayer} {...{view, size}}>
          {pictureUri && (
            <PlanPicture picture={picture} uri={pictureUri} view={view} />
          )}
          <Paper hasGrid={!pictureUri} {...{view, size}}>
            <PlanDrawing {...{state, page, view, drag}} />
          </Paper>
        </ViewLayer>
        <AfterFirstFrame>
          <TouchLayer fingers={fingers} name={faceIn(state).name} />
        </AfterFirstFrame>
        {!entry && (
          <PinnedText>
            <CanvasTools
              history={state.history}
              snap={state.snap}
              showsSnap={
                (isTracing && !needsScale(faceIn(state))) ||
                state.chosen?.kind === 'corner'
              }
              hasRoom={
                draftOf(state).surface === 'floor' &&
                !faceOf(draftOf(state)).fault
              }
              moves={moves}
            />
          </PinnedText>
        )}
        <DragLayer
          ref={dragLayer}
          draft={draftOf(state)}
          face={faceIn(state)}
          {...{view, size, pictureUri}}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  canvas: {flex: 1, overflow: 'hidden'},
});
