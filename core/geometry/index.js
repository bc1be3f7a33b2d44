export {cutawaySvg} from './cutaway/cutawaySvg.js';
export {
  netAreaOf,
  netRegionOf,
  regionAreaOf,
  regionOf,
  regionWithin,
} from './clipping.js';
export {fitLengths} from './fitting/fitLengths.js';
export {formatLength, lengthFigure} from './formatLength.js';
export {SKETCH_LIMITS} from './limits.js';
export {measureArea, roundArea} from './measureArea.js';
export {parseLength} from './parseLength.js';
export {layOutPlan} from './plan/layOutPlan.js';
export {boundsOf, rectanglePoints} from './polygons.js';
export {exampleAreas, sketchArea} from './sketch/examples.js';
export {faceOf, facesOf} from './sketch/faces.js';
export {roomModelOf} from './sketch/roomModel.js';
export {areaM2Of, isFeatureZone, topEdgeOf, zonesOf} from './sketch/zones.js';
