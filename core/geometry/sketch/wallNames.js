// Names each raised wall for what is on it, such as "Bath wall".
import {memoizeByRef} from '../../utils/memoizeByRef.js';
import {predatesCeilings, wallOptionsOf} from './defaults.js';
import {stretchesAgainst, wallsRaisedFrom} from './walls.js';

// By kind of feature. Where a wall has several, the first here names it.
const NAMED_FOR = Object.entries({
  door: 'Door',
  window: 'Window',
  bath: 'Bath',
  tray: 'Shower',
  quadrant: 'Shower',
  enclosure: 'Shower',
  units: 'Units',
  boxing: 'Boxing',
  niche: 'Niche',
});

// A bath in a corner touches two walls, and names the one that it lies along.
const edgeBehind = memoizeByRef((feature, edges) => {
  const lengths = stretchesAgainst(feature, edges).map(stretches =>
    stretches.reduce((sum, {near, far}) => sum + far - near, 0),
  );
  const longestM = Math.max(...lengths);
  return longestM > 0
    ? edges[lengths.findIndex(m => m > longestM - 0.001)]
    : null;
});

/** The name of each wall of `floor`, by the id of its edge. */
export const wallNamesOf = memoizeByRef((floor, sketch) => {
  const isNaming = ({kind}) => NAMED_FOR.some(([each]) => each === kind);
  const fittings = floor.features.filter(isNaming);
  const raised = wallsRaisedFrom(sketch, floor.stored);
  const walls = floor.edges.flatMap(edge => {
    const wall = raised.find(each => each.edgeId === edge.id);
    if (!wall) {
      return [];
    }
    const kinds = [
      ...wall.features,
      ...fittings.filter(each => edgeBehind(each, floor.edges) === edge),
    ].map(feature => feature.kind);
    // A document that was sent with "Wall AB" on it must still say so.
    const word =
      !predatesCeilings(sketch) &&
      NAMED_FOR.find(([kind]) => kinds.includes(kind))?.[1];
    return {edge, word, typed: wallOptionsOf(wall).name};
  });
  const room =
    sketch.faces.length > 1 && floor.stored.name ? `${floor.name}: ` : '';
  const nameOf = ({edge, word}) => {
    if (!word) {
      return `Wall ${edge.name}`;
    }
    const isShared =
      walls.filter(other => other.word === word && !other.typed).length > 1;
    return isShared ? `${word} wall ${edge.name}` : `${word} wall`;
  };
  return new Map(
    walls.map(wall => [wall.edge.id, wall.typed || room + nameOf(wall)]),
  );
});
