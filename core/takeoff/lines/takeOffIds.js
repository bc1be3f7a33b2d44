// New ids are made from what they are for, so that two phones with no signal make the same ones.
import {freeIdLike, zoneIdIn} from '../../records/pools.js';
import {isFromTakeOff, takeOffAt} from '../jobZones.js';

/**
 * The take-off to save when a zone is priced on a draft. One that another quote is built on
 * is replaced and not changed, so that a revision never moves the quote that it revises.
 */
export const takeOffIdFor = (file, quote, place) => {
  const old = takeOffAt(file, quote.lines, place);
  const isOn = ({lines}) => lines.some(line => isFromTakeOff(line, old?.id));
  const own = quote.id.slice(-12).replace(/:/g, '');
  if (!isOn(quote)) {
    return `${place.areaId.slice(-70)}.${place.zoneId}:${own}`;
  }
  const isShared = file.quotes.some(
    other => other.id !== quote.id && isOn(other),
  );
  return isShared ? `${zoneIdIn(old.id)}:${own}` : old.id;
};

/** A zone that is taken off and priced again gets its lines' ids back, so an extra still replaces them. */
export const lineIdFor = ({product, takeOffId}, lines) =>
  freeIdLike(`${product.id.slice(-36)}.${zoneIdIn(takeOffId).slice(-50)}`, id =>
    lines.some(line => line.id === id),
  );
