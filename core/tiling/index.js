// Quantity formulas, patterns and the set-out.
export {answerUnitOf, CALCULATORS, measureOf} from './calculators.js';
export {tilesForSkirting} from './cutPieces.js';
export {FIGURES, patternWasteOf, USUAL} from './figures.js';
export {
  MATERIAL_KINDS,
  packOf,
  perPack,
  productOfMaterial,
  productOfRate,
  productSummary,
  productTerms,
  soldUnitOf,
} from './products.js';
export {groutKgPerM2, tileQuantity} from './quantities.js';
export {avoidSlivers} from './setout/avoidSlivers.js';
export {drawSetOut, jointsOf} from './setout/drawing.js';
export {countTiles, layOutTiles, sliverLimitMm} from './setout/layOut.js';
export {checkSpare} from './setout/spare.js';
export {
  hasSetOut,
  moveSetOut,
  restartSetOut,
  SET_OUT_STARTS,
  setOutOf,
  TILE_PATTERNS,
  tilingSchema,
  tilingSummary,
} from './setout/tiling.js';
export {measureText, needsCoverage, ZONE_MEASURES} from './zoneMeasures.js';
