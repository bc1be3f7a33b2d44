export * from './figures.js';
export * from './quantities.js';
export * from './calculators.js';
export * from './choices.js';
export * from './products.js';
export * from './shoppingList.js';
export * from './starterList.js';
export * from './jobZones.js';
export * from './lines/editing.js';
export {
  draftLinesOf,
  followLines,
  isOutdated,
  isTopUp,
  needsBehind,
  remeasuredIn,
} from './lines/follow.js';
export * from './lines/listPrices.js';
export * from './lines/margin.js';
export {calculatorLine, productLine, zoneLine} from './lines/newLines.js';
export * from './priceTakeOff.js';
export * from './lines/quoteToPrice.js';
export * from './lines/sharedLines.js';
export * from './lines/gaps.js';
export {droppedTakeOff} from './lines/takeOffLines.js';
