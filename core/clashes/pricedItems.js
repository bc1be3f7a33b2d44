// Describes a clash on a quote's choices or overrides, in words for the tiler.
import {formatCount, formatMoney} from '../money/format.js';
import {entriesOf} from '../pricing/draftLines.js';
import {zoneAt} from '../pricing/jobZones.js';
import {lineSumOf} from '../pricing/rooms.js';
import {choicesBehind} from '../pricing/parts.js';
import {basisIn} from '../pricing/priceList.js';
import {isTypedOn} from '../pricing/overrides.js';
import {withChanges} from '../pricing/draftChanges.js';
import {businessIn} from '../records/recordIndex.js';
import {productSummary} from '../tiling/products.js';
import {ZONE_MEASURES} from '../tiling/zoneMeasures.js';

const LABELS = {
  customerSupplies: 'Customer’s own tiles',
  tiling: 'Set-out',
  wastePercent: 'Waste %',
  isWasteTyped: 'Typed waste',
  replaces: 'Replaced lines',
};

const productInWords = (product, currency) => {
  const {name, qty = 1, unit, typedKgPerM2, depthMm, edgeM} = product;
  const {follows, coversM} = product;
  const details = [
    productSummary(product, currency),
    qty !== 1 && formatCount(qty, unit),
    typedKgPerM2 && `${typedKgPerM2} kg/m²`,
    depthMm && `${depthMm} mm deep`,
    edgeM && formatCount(edgeM, 'm'),
    follows && `measured by ${ZONE_MEASURES[follows].name.toLowerCase()}`,
    coversM && `one covers ${formatCount(coversM, 'm')}`,
  ];
  return `${name}\n${details.filter(Boolean).join(', ')}`;
};

const typedInWords = ({line, override: {price, wording}}, currency) => {
  // The typed price is shown even while Customer supplies hides it on the line.
  const sum = lineSumOf({...line, ...price}, currency);
  return wording ? `Edited to: ${wording.text}, ${sum}` : `Edited to: ${sum}`;
};

const tilingInWords = ({pattern, jointMm, setOut}) => {
  const start = setOut ? `, from the ${setOut.start.replace('_', ' ')}` : '';
  return `${pattern.replace(/_/g, ' ')}, ${jointMm} mm joint${start}`;
};

/** The edited lines that a zone would have with this `value` for one of its choices. */
const editedLinesWith = (basis, draft, id, field, value) =>
  entriesOf(basis, withChanges(draft, {choices: [{id, [field]: value}]}))
    .filter(({parts}) =>
      parts.some(x => x.choices.id === id && field in choicesBehind(x)),
    )
    .filter(isTypedOn);

/**
 * `{item, label, inWords, noteOn}` for a path within `choices`, `parts` or `overrides`, or else null.
 * `inWords(value)` is undefined for a plain value, and `noteOn(value)` says what was typed on its lines.
 */
export const describePricedItem = (recordIndex, draft, path) => {
  const [list, id, field] = path.split('/');
  if (!['choices', 'parts', 'overrides'].includes(list)) {
    return null;
  }
  const {currency} = businessIn(recordIndex);
  const basis = basisIn(recordIndex, draft.jobId);
  const entries = entriesOf(basis, draft);
  const lineOf = key =>
    entries.find(x => [x.line, ...x.parts].some(each => each.id === key))?.line;
  const choices = list === 'choices' && draft.choices.find(x => x.id === id);
  const product = value => productInWords(value, currency);
  const words = {
    tiling: tilingInWords,
    preparation: works => works.map(product).join('\n'),
    replaces: ids =>
      [...new Set(ids.map(x => lineOf(x)?.description))].join(', '),
    quantity: ({qty}) =>
      qty === null ? 'As measured' : formatCount(qty, lineOf(id)?.unit ?? ''),
    price: ({unitPrice, cost}) =>
      formatMoney(unitPrice, currency) +
      (cost ? `, costing ${formatMoney(cost, currency)}` : ''),
    wording: ({text}) => text,
  };
  return {
    item: choices ? zoneAt(basis, choices)?.label : lineOf(id)?.description,
    label: LABELS[field],
    inWords: value =>
      (value?.kind ? product(value) : value && words[field]?.(value)) ||
      undefined,
    noteOn: value =>
      (choices ? editedLinesWith(basis, draft, id, field, value) : [])
        .map(entry => typedInWords(entry, currency))
        .join('\n'),
  };
};
