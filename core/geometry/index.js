// Outlines, typed lengths, the sketch's edits and the dimensioned plan.
export {netAreaOf, regionAreaOf} from './clipping.js';
export {fitLengths} from './fitting/fitLengths.js';
export {formatLength, lengthFigure} from './formatLength.js';
export {measureArea, roundArea} from './measureArea.js';
export {parseLength} from './parseLength.js';
export {layOutPlan} from './plan/layOutPlan.js';
export {boundsOf, rectanglePoints} from './polygons.js';
export {exampleAreas, sketchArea} from './sketch/examples.js';
export {faceOf, facesOf} from './sketch/faces.js';
export {areaM2Of, isFeatureZone, topEdgeOf, zonesOf} from './sketch/zones.js';
export {predatesCeilings} from './sketch/defaults.js';
