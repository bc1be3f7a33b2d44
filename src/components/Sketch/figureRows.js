// A drawing's figures in words: `{label, value}` for the strip and for its sheet.
import {facesOf, formatLength, roundArea, zonesOf} from '~core/geometry';
import {adjustmentsOn, netM2Of, solidsOn} from '~core/geometry/editor';
import {formatArea, formatQuantity} from '~core/money';
import {netAreaText} from './wording';

const figureOf = areaM2 => formatQuantity(roundArea(areaM2), 'm2');
const signOf = sign => (sign < 0 ? '−' : '+');

export const headlineOf = (area, face) => {
  const {sketch} = area;
  if (face.stored.stairs && !face.fault) {
    const {count, areaM2} = zonesOf(area)[0];
    return {
      label: 'Treads and risers',
      value: formatArea(roundArea(areaM2 / count)),
    };
  }
  const isAlone = sketch.faces.length + sketch.walls.length === 1;
  const name = isAlone ? 'Net area' : face.name;
  const doubt = ['drawn', 'traced'].find(state =>
    face.edges.some(edge => edge.state === state),
  );
  return {
    label: doubt ? `${name}, as ${doubt}` : name,
    value: netAreaText(face),
  };
};

const allWallsOf = (area, face) => {
  const faces = face.surface === 'wall' ? facesOf(area) : [];
  const walls = [
    ...faces.filter(each => each.surface === 'wall' && each.grossM2 > 0),
    ...faces
      .flatMap(each => solidsOn(area, each))
      .map(solid => ({netM2: solid.areaM2})),
  ];
  return walls.length > 1
    ? [{key: 'walls', label: 'All walls', value: formatArea(netM2Of(walls))}]
    : [];
};

const perimeterOf = ({perimeterM}, lengthUnit) => ({
  key: 'perimeter',
  label: 'Perimeter',
  value: formatLength(Number(perimeterM.toFixed(2)), lengthUnit),
});

const sumOf = (adjustments, sign, label) => {
  const parts = adjustments.filter(
    part => part.sign === sign && part.areaM2 > 0,
  );
  const areaM2 = parts.reduce((sum, part) => sum + part.areaM2, 0);
  return parts.length
    ? [{key: label, label, value: signOf(sign) + figureOf(areaM2)}]
    : [];
};

/** The most useful first, since the strip shows only as many as fit. */
export const summaryOf = (area, face, lengthUnit) => {
  if (face.fault) {
    return [];
  }
  const adjustments = adjustmentsOn(face);
  const walls = allWallsOf(area, face);
  return [
    ...walls,
    ...(adjustments.length && !walls.length
      ? [{key: 'gross', label: 'Gross', value: figureOf(face.grossM2)}]
      : []),
    ...sumOf(adjustments, -1, 'Less'),
    ...sumOf(adjustments, 1, 'Plus'),
    perimeterOf(face, lengthUnit),
  ];
};

/** Groups of rows, each ending in its total. */
export const workingOf = (area, face, lengthUnit) => {
  const rowOf = ({name, areaM2, sign}) => ({
    label: name,
    value: (sign ? signOf(sign) : '') + formatArea(roundArea(areaM2)),
  });
  return [
    [
      perimeterOf(face, lengthUnit),
      rowOf({
        name: face.stored.stairs ? 'Treads' : 'Gross',
        areaM2: face.grossM2,
      }),
      ...adjustmentsOn(face).map(rowOf),
      headlineOf(area, face),
    ],
    [
      ...face.zoneShares.map(zone =>
        rowOf({...zone, name: `Of which ${zone.name}`}),
      ),
      ...solidsOn(area, face)
        .filter(solid => solid.areaM2 > 0)
        .map(({feature, areaM2}) =>
          rowOf({name: `${feature.name}, tiled with the walls`, areaM2}),
        ),
      ...allWallsOf(area, face),
    ],
  ].filter(rows => rows.length);
};
