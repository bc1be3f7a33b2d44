// A draft's lines, from the tiler's choices and the drawing.
export {
  choicesAfter,
  choicesAsListed,
  choicesOf,
  hasOwnWaste,
  MAX_PREPARATION,
  NO_CHOICES,
  reapplied,
  reusableChoicesOf,
  tilingOf,
} from './choices.js';
export {draftEdits} from './draftChanges.js';
export {entriesOf, hasDerivedLines} from './draftLines.js';
export {
  isOutdated,
  isResized,
  outdatedEdgesOf,
  remeasuredIn,
  remeasureSeen,
} from './remeasure.js';
export {addedLine, duplicatedLine, editedLine} from './editing.js';
export {
  keptLines,
  removedLines,
  waivedMinimum,
  zoneTakenOff,
} from './removing.js';
export {
  isZonePriced,
  needsCharged,
  partPricedZonesOf,
  unpricedLengthsIn,
  unpricedLengthsOf,
  unpricedZonesOf,
} from './gaps.js';
export {jobZonesOf, zoneAt} from './jobZones.js';
export {hasOwnPrice, listedPriceOf, listingOf} from './listPrices.js';
export {marginOf} from './margin.js';
export {isTopUp} from './minimumCharges.js';
export {calculatorLine, productLine, zoneLine} from './newLines.js';
export {basisIn, listedProductsOf, productsById} from './priceList.js';
export {
  choicesAt,
  isZoneOn,
  priceZone,
  typedLinesDropped,
} from './priceZone.js';
export {spareTilesIn} from './spareTiles.js';
export {
  isUnpriced,
  linesByRoom,
  lineSumOf,
  movableRoomsOf,
  movedLine,
  movedRoom,
  NO_ROOM,
} from './rooms.js';
export {isShared} from './sharedLines.js';
export {starterListEdits} from './starterList.js';
