// The optional fields of a sketch. Sketches stored by 0.1.0 lack them, and so do the plans
// frozen in sent documents, so each is read through this file.

const USUAL_CEILING_M = 2.4;
// 0.1.0 had no ceiling. A room that it tiled this high was tiled all the way up.
const FULL_HEIGHT_FROM_M = 2.2;

export const sketchOptionsOf = ({
  count = 1,
  runs = {},
  skirtingHeightM = 0.1,
}) => ({
  count,
  runs,
  skirtingHeightM,
});

export const drawingOptionsOf = ({doorway = null, stairs = null}) => ({
  doorway,
  stairs,
});

export const wallOptionsOf = ({isTiled = true, name = ''}) => ({isTiled, name});

/** A zone stored by 0.1.0 stops at the top of the tiling, so that its m² stay as quoted. */
export const FEATURE_DEFAULTS = {
  isTiled: null,
  tilesBehind: false,
  mayRise: false,
  runsRound: false,
};

/** Only a sketch of 0.1.0 has no `ceilingM`. In any other it is null until it is typed. */
export const predatesCeilings = sketch => sketch.ceilingM === undefined;

export const tiledWallsOf = sketch =>
  sketch.walls.filter(wall => wallOptionsOf(wall).isTiled);

/** The ceiling above tiling that reaches `highestM`. */
export const ceilingOver = (sketch, highestM) =>
  predatesCeilings(sketch) && highestM >= FULL_HEIGHT_FROM_M
    ? highestM
    : Math.max(sketch.ceilingM ?? USUAL_CEILING_M, highestM);

export const ceilingOf = sketch =>
  ceilingOver(
    sketch,
    Math.max(
      0,
      ...tiledWallsOf(sketch).map(wall => wall.heightM ?? sketch.tilingHeightM),
    ),
  );
