// The drawing under the finger, with the figures that follow it.
import {useMemo, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import {faceOf, layOutPlan} from '~core';
import {featureOn, findingOn} from '~core/geometry/editor';
import {draftOf} from '~hooks/sketch/editorState';
import {foreseenSketch, measureIn} from '~hooks/sketch/typingMoves';
import {lettering, sizes} from '~theme';
import {LiveFigures} from '../LiveFigures';
import {CanvasTools, TOOLS_HEIGHT} from './CanvasTools';
import {Loupe, loupeBox} from './Loupe';
import {gridPath, linesPath} from './paths';
import {PlanLabels} from './PlanLabels';
import {PlanMarks, TrailMarks} from './PlanMarks';
import {Ink, PlanShapes} from './PlanShapes';
import {useCanvas} from './useCanvas';

const LARGEST_TEXT = 1.4;
const FINGERTIP = {width: sizes.target, height: sizes.target};

const faultyEdges = (face, finding) => {
  const {edges = []} = featureOn(face, finding?.featureId) ?? face;
  return edges.filter(edge => finding?.edges.includes(edge.index));
};

export const SketchCanvas = ({state, moves, children}) => {
  const draft = draftOf(state);
  const {lengthUnit, entry} = state;
  const window = useWindowDimensions();
  const [size, setSize] = useState({
    width: window.width,
    height: window.height / 2,
  });
  const fontSize =
    lettering.tiny.fontSize * Math.min(window.fontScale, LARGEST_TEXT);
  const footRoom = entry ? 0 : TOOLS_HEIGHT;
  const page = useMemo(
    () => ({width: size.width, height: size.height - footRoom, fontSize}),
    [size, footRoom, fontSize],
  );
  const labelsRef = useRef([]);
  const {view, drag, gesture, onWheel, isTracing} = useCanvas({
    draft,
    state,
    moves,
    page,
    labelsRef,
  });

  const area = drag?.sketch ? {...draft, sketch: drag.sketch} : draft;
  const face = faceOf(area, draft.faceId);
  const chosen = drag?.featureId ? {featureId: drag.featureId} : state.chosen;
  const loupe = drag?.point && loupeBox(drag.finger, page);
  const plan = layOutPlan(area, {
    ...page,
    view,
    lengthUnit,
    faceId: face.id,
    featureId: chosen?.featureId,
    focusKey: entry?.key,
    taken: drag ? [{...drag.finger, ...FINGERTIP}] : [],
  });
  labelsRef.current = plan.labels;

  const finding = findingOn(face, lengthUnit);
  const faulty = faultyEdges(face, finding);
  const prefix = finding?.featureId ? `${finding.featureId}:` : '';
  const grid = useMemo(() => gridPath(view, size), [view, size]);
  const focus = entry && measureIn(state, entry.key);

  return (
    <>
      <LiveFigures
        area={entry ? {...area, sketch: foreseenSketch(state)} : area}
        lengthUnit={lengthUnit}
      />
      {children}
      <View
        style={styles.fill}
        onLayout={event => setSize(event.nativeEvent.layout)}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={`Sketch of ${face.name}. The list holds the same measurements.`}
            testID="sketch-canvas"
            collapsable={false}
            onWheel={onWheel}
            style={styles.fill}>
            <Svg width={size.width} height={size.height} style={styles.paper}>
              <Ink d={grid} stroke="border" width={1} />
              <PlanShapes plan={plan} isEdited />
              <Ink
                d={linesPath(view, drag?.guides ?? [])}
                stroke="mark"
                dashes="2 5"
              />
              <PlanMarks
                {...{plan, face, chosen, focus, faulty}}
                isFault={finding?.tone === 'error'}
              />
              <PlanLabels
                plan={plan}
                focusKey={entry?.key}
                faultKeys={faulty.map(edge => `${prefix}edge:${edge.id}`)}
              />
              {isTracing && (
                <TrailMarks
                  view={view}
                  points={draft.trail?.points ?? []}
                  aim={drag?.point}
                />
              )}
            </Svg>
          </View>
        </GestureDetector>
        {!entry && (
          <CanvasTools
            history={state.history}
            snap={state.snap}
            showsSnap={isTracing || state.chosen?.kind === 'corner'}
            moves={moves}
          />
        )}
        {loupe && (
          <Loupe area={area} drag={drag} scale={view.scale} box={loupe} />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
  paper: {position: 'absolute', pointerEvents: 'none'},
});
