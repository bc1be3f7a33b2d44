// Brings a draft's lines into line with one take-off, leaving the tiler's own
// wording, prices and fixed quantities alone.
import {lineSchema} from '../../records/line.js';
import {patchOf, returnOf} from '../../records/linePatches.js';
import {
  isOpenAmong,
  isPooled,
  isReplacedAmong,
  poolsOf,
  servesAny,
  zoneIdIn,
} from '../../records/pools.js';
import {NO_CHOICES} from '../choices.js';
import {pool} from '../needs.js';
import {needsBehind, needsIn} from './follow.js';
import {pooledLine, sharedRoomOf} from './newLines.js';
import {successorPatches} from './successors.js';
import {lineIdFor} from './takeOffIds.js';

const BLANK_LINE = lineSchema.parse({id: 'blank'});

export const withTakeOff = (file, takeOff) => ({
  ...file,
  takeOffs: file.takeOffs.some(({id}) => id === takeOff.id)
    ? file.takeOffs.map(each => (each.id === takeOff.id ? takeOff : each))
    : [...file.takeOffs, takeOff],
});

const measuredOn = needs => ({qty: pool(needs).qty, room: sharedRoomOf(needs)});

const repooled = (line, needs, needsBefore) => {
  const fresh = pooledLine(needs);
  const before = needsBefore.length > 0 ? pooledLine(needsBefore) : line;
  const {description, unitPrice, cost} = fresh;
  // A price picked or typed afresh in the take-off was asked for.
  const isRepriced =
    unitPrice !== before.unitPrice &&
    line.unitPrice === line.source.listPrice &&
    needs.every(({product}) => product.unitPrice === unitPrice);
  return {
    follows: {
      ...measuredOn(needs),
      ...(line.description === before.description && {description}),
      ...(isRepriced && {unitPrice, cost}),
    },
    ...(isRepriced && {sourceFields: {listPrice: unitPrice}}),
  };
};

/**
 * The patches for `lines` once `takeOff` is saved into `file`, in place of any other for its
 * zone. Another area's needs never pool into an optional extra, or a line that one replaces.
 */
export const takeOffPatches = ({file, lines, takeOff}) => {
  const after = withTakeOff(file, takeOff);
  const wanted = new Set(needsIn(after, takeOff).map(need => need.key));
  const isOurs = line => isPooled(line) && servesAny(line, [takeOff.id]);
  const needsAfter = ({key, takeOffIds = []}) =>
    needsBehind(after, {
      key,
      takeOffIds: [
        ...takeOffIds.filter(id => zoneIdIn(id) !== zoneIdIn(takeOff.id)),
        takeOff.id,
      ],
    });
  const [added, givenUp] = [[], []];

  const newLineFor = key => {
    const needs = needsAfter({key});
    const taken = [...lines, ...added.map(({line}) => line)];
    const line = {
      ...BLANK_LINE,
      ...pooledLine(needs, pool(needs).qty),
      id: lineIdFor(needs[0], taken),
      position: (taken.at(-1)?.position ?? 0) + 1,
    };
    added.push({line, kind: needs[0].product.kind});
    return {...line, source: {...line.source, takeOffIds: []}};
  };

  const joining = key => {
    const pools = poolsOf(lines, key);
    const pooled = pools.find(isOurs) ?? pools.find(isOpenAmong(lines));
    const line = pooled ?? newLineFor(key);
    const {id, source} = line;
    return patchOf(line, {
      joins: takeOff.id,
      wasReplaced: isReplacedAmong(lines, id),
      ...(pooled &&
        repooled(line, needsAfter(source), needsBehind(file, source))),
    });
  };

  const leaving = line => {
    const needs = needsAfter(line.source);
    const isRemoved = needs.length === 0;
    const kind = needsBehind(file, line.source)[0]?.product.kind;
    givenUp.push({line, isRemoved, kind});
    return patchOf(
      line,
      isRemoved
        ? {leaves: line.source.takeOffIds}
        : {leaves: [takeOff.id], follows: measuredOn(needs)},
    );
  };

  const patches = [
    ...[...wanted].map(joining),
    ...lines
      .filter(line => isOurs(line) && !wanted.has(line.source.key))
      .map(leaving),
  ];
  return [...patches, ...successorPatches(lines, givenUp, added)];
};

/** `{patches, undo}` that take a zone's own lines off, and its share of the pooled ones. */
export const droppedTakeOff = (file, lines, takeOff) => {
  const patches = takeOffPatches({
    file,
    lines,
    takeOff: {...takeOff, ...NO_CHOICES},
  });
  return {
    patches,
    undo: patches.map(({seen, leaves}) => ({
      ...returnOf(lines, seen, leaves),
      follows: {qty: seen.qty, room: seen.room},
    })),
  };
};
