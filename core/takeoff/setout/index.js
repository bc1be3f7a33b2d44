export {
  SET_OUT_STARTS,
  TILE_PATTERNS,
  moveSetOut,
  restartSetOut,
  setOutOf,
  tilingSchema,
} from './tiling.js';
