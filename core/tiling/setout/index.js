export {
  SET_OUT_STARTS,
  TILE_PATTERNS,
  hasSetOut,
  moveSetOut,
  restartSetOut,
  setOutOf,
  tilingSchema,
  tilingSummary,
} from './tiling.js';
export {avoidSlivers} from './avoidSlivers.js';
export {drawSetOut, jointsOf} from './drawing.js';
export {countTiles, layOutTiles, sliverLimitMm} from './layOut.js';
export {checkSpare} from './spare.js';
