// Searches for the set-out with the fewest slivers, sliding the pattern one way at a time.
import {
  countTiles,
  sliverCountOf,
  tiledRegionOf,
  totalBy,
  surveyFace,
} from './layOut.js';
import {patternOn} from './pattern.js';
import {moveSetOut, restartSetOut} from './tiling.js';

// The search's budget, in tile cuts. A pattern of small tiles gets fewer tries, so that it
// takes no longer.
const MOST_CUTS_TRIED = 24000;
const MOST_TRIES_A_SLIDE = 24;
const ROUNDS = 2;

// The number of slivers matters most. Ties go to the widest narrowest cut, up to half a tile.
const costOf = (faces, tiling) =>
  totalBy(faces, face => {
    const survey = surveyFace(face, tiling);
    const {cuts, pattern} = survey;
    const half = pattern.shortSide / 2;
    const narrowest = cuts.reduce((m, cut) => Math.min(m, cut.widthM), half);
    return sliverCountOf(survey) + (1 - narrowest / half) / 100;
  });

// The most promising offsets: those that put a corner of the face on a joint, or that put
// the joint midway in a gap between corners.
const promisingOffsets = (places, repeat) => {
  const marks = [
    ...new Set(places.map(at => Math.round(((at % repeat) + repeat) % repeat))),
  ].sort((a, b) => a - b);
  return marks
    .map((mark, index) => ({
      mark,
      gap: (marks[index + 1] ?? marks[0] + repeat) - mark,
    }))
    .sort((a, b) => b.gap - a.gap)
    .flatMap(({mark, gap}) => [mark + gap / 2, mark]);
};

const slidesFor = (faces, tiling, axis, tries) => {
  const {repeat, isSquareOn, joint} = patternOn(faces[0], tiling);
  const repeatMm = repeat[axis] * 1000;
  const places = faces.flatMap(face => {
    const {origin} = patternOn(face, tiling);
    const jointAt = origin[axis] - (repeat[axis] - joint) / 2;
    return tiledRegionOf(face)
      .flat()
      .map(point => (point[axis] - jointAt) * 1000);
  });
  const chosen = isSquareOn
    ? promisingOffsets(places, repeatMm).slice(0, tries / 2)
    : [];
  const count = tries - chosen.length;
  const even = Array.from(
    {length: count},
    (_, index) => (repeatMm * (index + 1)) / (count + 1),
  );
  return [...chosen, ...even].map(mm =>
    mm > repeatMm / 2 ? mm - repeatMm : mm,
  );
};

// Ties go to the first, so that the set-out moves only for an improvement.
const cheapest = (faces, tilings) =>
  tilings
    .map(tiling => ({tiling, cost: costOf(faces, tiling)}))
    .reduce((best, each) => (each.cost < best.cost - 1e-5 ? each : best))
    .tiling;

const slide = (faces, tiling, axis, tries) =>
  cheapest(faces, [
    tiling,
    ...slidesFor(faces, tiling, axis, tries).map(mm =>
      moveSetOut(tiling, faces[0], {
        [axis === 'x' ? 'acrossMm' : 'downMm']: mm,
      }),
    ),
  ]);

/**
 * The tiling set out for the fewest slivers found, with its courses level across the faces.
 * It is the same object when nothing with fewer slivers is found.
 */
export const avoidSlivers = (faces, tiling) => {
  const before = countTiles(faces, tiling);
  if (before.slivers === 0) {
    return tiling;
  }
  const centred = restartSetOut(tiling, {start: 'centre'});
  // A balanced set-out looks best, so it is taken whenever it is enough.
  if (countTiles(faces, centred).slivers === 0) {
    return centred;
  }

  const affordable = Math.floor(MOST_CUTS_TRIED / (before.cut * ROUNDS * 2));
  const tries = Math.min(MOST_TRIES_A_SLIDE, affordable);
  let best = cheapest(faces, [centred, tiling]);
  for (let round = 0; round < ROUNDS && costOf(faces, best) >= 1; round++) {
    best = slide(faces, best, 'y', tries);
    for (const face of faces) {
      best = slide([face], best, 'x', tries);
    }
  }
  return countTiles(faces, best).slivers < before.slivers ? best : tiling;
};
