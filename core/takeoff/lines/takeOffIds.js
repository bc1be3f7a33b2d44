// New ids are made from what they are for, so that two phones with no signal make the same ones.
import {isFromTakeOff, takeOffAt} from '../jobZones.js';

/**
 * `{id, replaced}` for pricing a zone on a draft. A take-off that another quote is built on
 * is replaced and not changed, so that a revision never moves the quote that it revises.
 */
export const takeOffToChange = (file, quote, place) => {
  const old = takeOffAt(file, quote.lines, place);
  const isOn = ({lines}) => lines.some(line => isFromTakeOff(line, old?.id));
  const id = `${place.areaId.slice(-70)}.${place.zoneId}.${quote.id.slice(-12)}`;
  if (!isOn(quote)) {
    return {id};
  }
  const isShared = file.quotes.some(
    other => other.id !== quote.id && isOn(other),
  );
  return isShared && id !== old.id ? {id, replaced: old} : {id: old.id};
};

export const lineIdFor = ({product, customerSupplies, takeOffId}, lines) => {
  const own =
    product.kind === 'labour'
      ? takeOffId.slice(-50)
      : customerSupplies && 'theirs';
  let id = [product.id.slice(-36), own].filter(Boolean).join('.');
  const taken = new Set(lines.map(line => line.id));
  while (taken.has(id)) {
    id += '_';
  }
  return id;
};
