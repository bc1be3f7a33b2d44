// What the sketch screen needs in addition to the exports of index.js.
export {VIEWPOINTS} from './cutaway/camera.js';
export {paintOfShape} from './cutaway/cutawaySvg.js';
export * from './cutaway/layOutCutaway.js';
export {featureOn} from './editing/changes.js';
export {dragCorner, dragEdge} from './editing/dragging.js';
export * from './editing/drawings.js';
export {featureMeasures, hasReturn} from './editing/featureMeasures.js';
export * from './editing/features.js';
export * from './editing/history.js';
export * from './editing/measures.js';
export {measureBetween} from './editing/outlineMeasures.js';
export {
  addPicture,
  clearScale,
  removePicture,
  SCALE_KEY,
} from './editing/pictures.js';
export * from './editing/reshaping.js';
export {STARTING_SHAPES} from './editing/startingShapes.js';
export {closeTrail, extendTrail, nextCorner} from './editing/tracing.js';
export {draftOf, faceIn, openEditor} from './moves/editorState.js';
export {EDITOR_MOVES} from './moves/index.js';
export {
  previewArea,
  hasInvalidTyping,
  measureIn,
  pendingTypingOf,
  resumeTyping,
  applyAllTyping,
  keypadOrderOf,
} from './moves/typingMoves.js';
export {boundsOverlap} from './polygons.js';
export {FINGER, hitAt} from './plan/hitting.js';
export {featureSizeText} from './plan/labels.js';
export {viewOfFace} from './plan/layOutPlan.js';
export * from './plan/view.js';
export {blankSketch, sketchOf} from './sketch/blank.js';
export {
  adjustmentsOn,
  areaFieldsOf,
  faceOf,
  netM2Of,
  sketchFaultOf,
  unmeasuredOf,
  wallsOn,
} from './sketch/faces.js';
export {
  FEATURE_KINDS,
  kindOfFeature,
  shapeOfFeature,
} from './sketch/featureKinds.js';
export {findingOn} from './sketch/findings.js';
export {
  needsScale,
  pictureEndsOf,
  pictureKeysOf,
  pictureOn,
} from './sketch/picture.js';
export {
  HIGHEST_SKIRTING_M,
  HIGHEST_STEP_M,
  LONGEST_FEATURE_NAME,
  MOST_ROOMS_ALIKE,
  MOST_STEPS,
  SMALLEST_FEATURE_M,
  THICKEST_WALL_M,
} from './sketch/schema.js';
export {between, clamp, distance, minus} from './vectors.js';
export {describeDrawing, switchRuns} from './editing/room.js';
export {runAt, runLinesOn} from './plan/roomMarks.js';
export {
  ceilingOf,
  predatesCeilings,
  sketchOptionsOf,
  tiledWallsOf,
} from './sketch/defaults.js';
export {overlapOfRooms} from './sketch/joinedRooms.js';
export {isOpening, openingsOf} from './sketch/openings.js';
export {lengthOn, RUN_KINDS, runsOf} from './sketch/runs/index.js';
export {isSolidTiled, solidsOn} from './sketch/solids.js';
