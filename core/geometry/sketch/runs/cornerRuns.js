// Where two walls meet: silicone in an inside corner, and trim on an outside one.
import {before} from '../../polygons.js';
import {cross} from '../../vectors.js';

// The sine of about 10°. A smaller turn between two walls is no corner.
export const TURNS_FROM = 0.17;

const SHORTEST_M = 0.002;

// The heights between which a wall is tiled at its left or right end.
const spansAt = (wall, side, ends) =>
  ends
    .filter(({key}) => key === `${wall?.id}:${side}`)
    .map(({zoneId, lines: [{from, to}]}) => ({
      wall,
      zoneId,
      x: from.x,
      lowM: wall.bounds.bottom - Math.max(from.y, to.y),
      highM: wall.bounds.bottom - Math.min(from.y, to.y),
    }));

// `[{lowM, highM, spans}]` for the heights at which `isWanted(count of walls tiled there)`.
const bandsOf = (spans, isWanted) => {
  const stops = spans
    .flatMap(({lowM, highM}) => [lowM, highM])
    .sort((a, b) => a - b);
  return stops.slice(1).reduce((bands, highM, i) => {
    const middle = (stops[i] + highM) / 2;
    const here = spans.filter(
      span => span.lowM < middle && middle < span.highM,
    );
    const last = bands.at(-1);
    if (highM - stops[i] < SHORTEST_M || !isWanted(here.length)) {
      return bands;
    }
    return last &&
      stops[i] - last.highM < SHORTEST_M &&
      last.spans[0].zoneId === here[0].zoneId
      ? [...bands.slice(0, -1), {...last, highM}]
      : [...bands, {lowM: stops[i], highM, spans: here}];
  }, []);
};

// Which way the walls run as they reach the corner, allowing for a curve.
const turnAt = (first, second) => {
  const pathOf = edge => {
    const points = [edge.from, ...edge.curve, edge.to];
    return edge.start === edge.from ? points : points.reverse();
  };
  const [a, corner] = pathOf(first).slice(-2);
  const b = pathOf(second)[1];
  const [into, out] = [
    {x: corner.x - a.x, y: corner.y - a.y},
    {x: b.x - corner.x, y: b.y - corner.y},
  ];
  return (
    cross(into, out) / (Math.hypot(into.x, into.y) * Math.hypot(out.x, out.y))
  );
};

/** The Pieces in the corners of `floor`, from the `ends` of its walls' tiling. */
export const cornerPiecesOf = (floor, walls, ends) =>
  floor.edges.flatMap((edge, i) => {
    const corner = edge.from;
    const pair = [before(floor.edges, i), edge];
    const [first, second] = edge.start === edge.from ? pair : pair.reverse();
    const wallOn = ({id}) => walls.find(wall => wall.floorEdge.id === id);
    const spans = [
      ...spansAt(wallOn(first), 'right', ends),
      ...spansAt(wallOn(second), 'left', ends),
    ];
    const turn = turnAt(first, second);
    const isStraight = Math.abs(turn) < TURNS_FROM;
    const isInside = !isStraight && turn > 0;
    return bandsOf(spans, count => (isStraight ? count === 1 : count > 0)).map(
      ({lowM, highM, spans: here}) => ({
        kind: isInside ? 'silicone' : 'trim',
        key: `corner-${corner.id}`,
        name: `${isInside || isStraight ? 'Corner' : 'Outside corner'} ${corner.letter}`,
        zoneId: here[0].zoneId,
        lengthM: highM - lowM,
        lines: [
          {faceId: floor.id, from: corner, to: corner},
          ...here.map(({wall, x}) => ({
            faceId: wall.id,
            from: {x, y: wall.bounds.bottom - lowM},
            to: {x, y: wall.bounds.bottom - highM},
          })),
        ],
      }),
    );
  });
