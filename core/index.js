// The package's public calls. The app and the server import from core's folders.
export {
  documentFileName,
  documentHtml,
  markup,
  printableFor,
} from './documents/index.js';
export {
  fitLengths,
  measureArea,
  parseLength,
  sketchArea,
  zonesOf,
} from './geometry/index.js';
export {parseAmount, priceLines} from './money/index.js';
export {
  EMPTY_RECORD_INDEX,
  inRecoveryOrder,
  withRecords,
} from './records/index.js';
export {
  avoidSlivers,
  checkSpare,
  countTiles,
  drawSetOut,
  groutKgPerM2,
  jointsOf,
  layOutTiles,
  tileQuantity,
} from './tiling/index.js';
