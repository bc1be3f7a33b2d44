import {formatLength, lengthFigure, roundArea, zonesOf} from '~core/geometry';
import {RUN_KINDS} from '~core/geometry/editor';
import {formatArea} from '~core/money';

export const netAreaText = face => {
  if (face.fault) {
    return '– m²';
  }
  return face.isTiled || face.grossM2 > 0
    ? formatArea(roundArea(face.netM2))
    : 'Not tiled';
};

/** A measure's present value, marked where it is only drawn. */
export const placeholderOf = ({valueM, state}, lengthUnit) =>
  state === 'drawn'
    ? `~${lengthFigure(Number(valueM.toFixed(2)), lengthUnit)}`
    : lengthFigure(valueM, lengthUnit);

/** A measured length, to the centimetre. */
export const runLengthText = (lengthM, lengthUnit) =>
  formatLength(Number(lengthM.toFixed(2)), lengthUnit);

/** `[{label, value}]` for each kind of length that these zones have. */
export const lengthRowsOf = (zones, lengthUnit) =>
  Object.values(RUN_KINDS).flatMap(({name, field}) => {
    const lengthM = zones.reduce((sum, zone) => sum + zone[field], 0);
    const label = field === 'trimM' && zones[0].steps > 0 ? 'Nosing' : name;
    return lengthM > 0
      ? {label, value: runLengthText(lengthM, lengthUnit)}
      : [];
  });

const figuresText = (rows, between = ' · ') =>
  rows
    .map(({label, value}) => `${label} ${value}`.replace(/ /g, '\u00a0'))
    .join(between);

export const lengthsText = (zones, lengthUnit) =>
  figuresText(lengthRowsOf(zones, lengthUnit), ', ');

/** Every zone and length of an area in one line. It is empty for a plain floor. */
export const totalsText = (area, lengthUnit) => {
  const zones = zonesOf(area);
  const lengths = lengthRowsOf(zones, lengthUnit).filter(
    row => row.label !== RUN_KINDS.silicone.name,
  );
  const {count} = zones[0];
  const areas = zones.map(({name, areaM2}) => ({
    label: name,
    value: formatArea(areaM2),
  }));
  return zones.length + lengths.length + area.sketch.faces.length + count > 3
    ? (count > 1 ? `× ${count}: ` : '') + figuresText([...areas, ...lengths])
    : '';
};
