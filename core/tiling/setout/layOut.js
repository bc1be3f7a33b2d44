// Lays a tiling on a face and counts what it takes.
import {netRegionOf, regionAreaOf, total} from '../../geometry/clipping.js';
import {ringLengthOf} from '../../geometry/polygons.js';
import {memoizeByRef} from '../../utils/memoizeByRef.js';
import {findTiles, tileAlong} from './courses.js';
import {cutTile, inwardEdges, isBrushed} from './cuts.js';
import {cornersOf, GRAZE_M, patternOn} from './pattern.js';
import {tilesForCuts} from './sharing.js';
import {hasSetOut} from './tiling.js';

// Past either limit, which only mosaic reaches, a face is counted by its area and not laid out.
const MOST_TILES = 25000;
const MOST_TILES_ROUND_EDGES = 2500;

/** A cut is a sliver under a quarter of the tile's short side, or under 75 mm for a large tile. */
export const sliverLimitMm = ({tileWidthMm, tileHeightMm}) =>
  Math.min(75, Math.min(tileWidthMm, tileHeightMm) / 4);

export const totalBy = (items, valueOf) => total(items.map(valueOf));

// Cached, so that a face is clipped only once however many set-outs are tried on it.
export const tiledRegionOf = memoizeByRef(face =>
  face.points.length < 3 ? [] : netRegionOf(face),
);

/** A face's whole tiles as runs, and its cuts, in the pattern's frame; or only an `estimate`. */
export const surveyFace = (face, tiling) => {
  const pattern = patternOn(face, tiling);
  const region = tiledRegionOf(face).map(ring => ring.map(pattern.toPattern));
  const byArea = regionAreaOf(region) / pattern.cellM2;
  const roundEdges =
    totalBy(region, ringLengthOf) / (pattern.shortSide + pattern.joint);
  if (
    !hasSetOut(tiling) ||
    byArea > MOST_TILES ||
    roundEdges > MOST_TILES_ROUND_EDGES
  ) {
    const estimate = Math.ceil(byArea - 1e-6);
    return {pattern, edges: [], runs: [], cuts: [], estimate};
  }

  const edges = region.flatMap(inwardEdges);
  const {runs, crossed} = findTiles(pattern, edges);
  const sliverM = sliverLimitMm(tiling) / 1000 - GRAZE_M;
  const cuts = [];
  for (const each of crossed) {
    const cut = cutTile(each, region);
    cut.isSliver = cut.widthM < sliverM;
    cut.isWhole = isBrushed(each);
    if (cut.areaM2 > 0) {
      cuts.push(cut);
    }
  }
  return {pattern, edges, runs, cuts, estimate: 0};
};

export const wholeTileCountOf = ({runs}) => totalBy(runs, run => run.count);

export const wholeTilesOf = ({pattern, runs}) => {
  const tiles = [];
  for (const {tile, count} of runs) {
    for (let step = 0; step < count; step++) {
      tiles.push(tileAlong(pattern, tile, step));
    }
  }
  return tiles;
};

export const sliverCountOf = ({cuts}) =>
  cuts.filter(cut => cut.isSliver).length;

const countsOf = surveys => {
  const crossed = surveys.flatMap(survey => survey.cuts);
  const cuts = crossed.filter(cut => !cut.isWhole);
  const estimate = totalBy(surveys, survey => survey.estimate);
  const whole =
    estimate +
    totalBy(surveys, wholeTileCountOf) +
    crossed.length -
    cuts.length;
  const sliversByFace = surveys.map(sliverCountOf);
  const narrowest = cuts.reduce((m, cut) => Math.min(m, cut.widthM), Infinity);
  return {
    touched: whole + cuts.length,
    whole,
    cut: cuts.length,
    slivers: total(sliversByFace),
    sliversByFace,
    narrowestMm: cuts.length > 0 ? Math.round(narrowest * 1000) : null,
    needed: whole + tilesForCuts(cuts),
    estimated: estimate > 0,
  };
};

/** The counts for a zone. `cut` includes `slivers`; `needed` lets cuts on any face share a tile. */
export const countTiles = (faces, tiling) =>
  countsOf(faces.map(face => surveyFace(face, tiling)));

const kindOf = ({isWhole, isSliver}) =>
  isWhole ? 'whole' : isSliver ? 'sliver' : 'cut';

/** A survey's cuts as `{kind, rings}` in the face's own metres. */
export const cutPiecesOf = ({pattern, cuts}) =>
  cuts.map(cut => ({
    kind: kindOf(cut),
    rings: cut.rings.map(ring => ring.map(pattern.toFace)),
  }));

/** A face's counts, and a piece for each tile touched: `{kind: 'whole'|'cut'|'sliver', rings}`. */
export const layOutTiles = (face, tiling) => {
  const survey = surveyFace(face, tiling);
  const whole = wholeTilesOf(survey).map(tile => ({
    kind: 'whole',
    rings: [cornersOf(tile).map(survey.pattern.toFace)],
  }));
  return {...countsOf([survey]), pieces: whole.concat(cutPiecesOf(survey))};
};
