import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {avoidSlivers} from './avoidSlivers.js';
import {drawSetOut, jointsOf} from './drawing.js';
import {countTiles, layOutTiles} from './layOut.js';
import {checkSpare} from './spare.js';
import {box, kitchen, metres, plainFace, tiles} from './testing/faces.js';
import {moveSetOut, restartSetOut, tilingSchema} from './tiling.js';

const porcelain = tiles(600, 600, 3);

const assertCounts = (faces, tiling, expected) => {
  const counts = countTiles(faces, tiling);
  assert.deepEqual(counts, {...counts, ...expected});
};

describe('the out-of-square kitchen', () => {
  test('set out from its first corner touches 61 tiles, 35 of them whole', () => {
    assertCounts([kitchen], porcelain, {touched: 61, whole: 35, cut: 26});
    assert.equal(layOutTiles(kitchen, porcelain).pieces.length, 61);
  });

  test('has as many whole tiles when its fitted wall leans by half a millimetre', () => {
    const points = [...kitchen.points.slice(0, -1), ...metres([0.5, 4520])];
    assertCounts([{...kitchen, points}], porcelain, {whole: 35, cut: 26});
  });

  test('is short at 57 tiles and at 60, and safe with 21 boxes', () => {
    const {needed} = countTiles([kitchen], porcelain);
    assert.deepEqual(checkSpare({needed, ordered: 57, tilesPerBox: 3}), {
      spare: -1,
      isShort: true,
      safeOrder: 63,
      extraBoxes: 2,
      message: 'This set-out takes 58 tiles, 1 more than the 57 ordered.',
    });
    assert.equal(checkSpare({needed, ordered: 60}).isShort, true);
    assert.equal(checkSpare({needed, ordered: 63}).isShort, false);
  });

  test('has three slivers along its skew wall, which can be avoided', () => {
    assertCounts([kitchen], porcelain, {slivers: 3});
    assertCounts([kitchen], avoidSlivers([kitchen], porcelain), {slivers: 0});
  });
});

describe('counting', () => {
  test('a floor that fits exactly has no cuts, whichever way it is drawn', () => {
    const face = plainFace(3018, 1206);
    const backwards = {...face, points: [...face.points].reverse()};
    for (const start of ['top_left', 'bottom_right', 'centre']) {
      const tiling = restartSetOut(tiles(300, 300, 2), {start});
      assertCounts([face, backwards], tiling, {whole: 80, cut: 0});
    }
  });

  test('the two halves that end a brick course come from one tile', () => {
    assertCounts([plainFace(2400, 1200)], tiles(600, 300, 0, 'brick_half'), {
      whole: 14,
      cut: 4,
      needed: 16,
    });
  });

  test('cuts of more than half a tile take a tile each', () => {
    assertCounts([plainFace(1000, 1200)], tiles(600, 600, 0), {
      cut: 2,
      needed: 4,
    });
  });

  test('cuts on different walls share a tile', () => {
    const walls = [plainFace(1000, 600, 'a'), plainFace(800, 600, 'b')];
    assertCounts(walls, tiles(600, 600, 0), {touched: 4, needed: 3});
  });

  test('an end and a lengthways strip of an oblong tile do not', () => {
    const walls = [plainFace(200, 300, 'a'), plainFace(600, 100, 'b')];
    assertCounts(walls, tiles(600, 300, 0), {needed: 2});
  });

  test('the half tiles round a diagonal floor pair up', () => {
    const side = 4 * 300 * Math.SQRT2;
    assertCounts([plainFace(side, side)], tiles(300, 300, 0, 'diagonal'), {
      whole: 25,
      cut: 16,
      needed: 33,
    });
  });

  test('a hole within one tile makes it a cut', () => {
    const face = {...plainFace(1200, 1200), cutouts: [box(250, 250, 110, 110)]};
    assertCounts([face], tiles(600, 600, 0), {whole: 3, cut: 1, slivers: 0});
  });

  test('an L with two thin legs is a sliver', () => {
    const face = {...plainFace(1200, 1200), cutouts: [box(620, 620, 600, 600)]};
    assertCounts([face], tiles(600, 600, 0), {slivers: 1, narrowestMm: 20});
  });

  test('a face that is all cut away, or has no outline yet, takes nothing', () => {
    const gone = {...plainFace(900, 900), cutouts: [box(0, 0, 900, 900)]};
    for (const face of [gone, {points: [], cutouts: []}]) {
      assertCounts([face], porcelain, {touched: 0, needed: 0});
      assert.deepEqual(jointsOf(face, porcelain), []);
    }
  });

  test('mosaic on a large floor is counted by area and not drawn', () => {
    const hall = plainFace(50000, 50000);
    const mosaic = tiles(9, 9, 1, 'herringbone');
    assertCounts([hall], mosaic, {needed: 25000000, estimated: true});
    assert.deepEqual(layOutTiles(hall, mosaic).pieces, []);
    assert.equal(drawSetOut(hall, mosaic).isTooFine, true);
    assert.equal(avoidSlivers([hall], mosaic), mosaic);
  });
});

describe('setting out', () => {
  test('centring leaves at least half a tile at each side', () => {
    const centred = restartSetOut(tiles(300, 300, 0), {start: 'centre'});
    assertCounts([plainFace(940, 1240)], centred, {narrowestMm: 170});
  });

  test('turning stands the tiles on end', () => {
    const turned = restartSetOut(tiles(600, 300, 0), {turned: true});
    assertCounts([plainFace(900, 1200)], turned, {whole: 6, cut: 0});
  });

  test('a move is sideways on one wall, but up and down on all', () => {
    const [a, b] = [plainFace(1200, 1200, 'a'), plainFace(1200, 1200, 'b')];
    const moved = moveSetOut(tiles(600, 600, 0), a, {
      acrossMm: 200,
      downMm: 100,
    });
    assertCounts([a], moved, {touched: 9});
    assertCounts([b], moved, {touched: 6});
    assert.deepEqual(tilingSchema.parse(moved), moved);
  });

  test('a reveal keeps one course however the walls move', () => {
    const reveal = {...plainFace(1200, 150, 'reveal'), isReturn: true};
    const moved = moveSetOut(tiles(600, 300, 0), plainFace(900, 900), {
      downMm: 100,
    });
    assertCounts([reveal], moved, {touched: 2, slivers: 0});
    assert.equal(moveSetOut(moved, reveal, {downMm: 50}).setOut.downMm, 100);
  });

  test('slivers are avoided round a door and a window at once', () => {
    const walls = [
      {...plainFace(2430, 2350, 'a'), cutouts: [box(630, 330, 760, 2020)]},
      {...plainFace(1900, 2350, 'b'), cutouts: [box(620, 620, 900, 1000)]},
    ];
    const tiling = tiles(600, 300, 2);
    assert.ok(countTiles(walls, tiling).slivers > 5);
    assertCounts(walls, avoidSlivers(walls, tiling), {slivers: 0});
  });

  test('the first joints are measured from the left and the top', () => {
    const face = plainFace(940, 1300);
    const centred = restartSetOut(tiles(300, 300, 0), {start: 'centre'});
    assert.deepEqual(drawSetOut(face, centred).firstJoints, {
      leftMm: 170,
      topMm: 200,
    });
  });

  test('a set-out that cannot be bettered is left alone', () => {
    const strip = {points: metres([0, 0], [1200, 0], [1200, 40], [0, 40])};
    assert.equal(avoidSlivers([strip], porcelain), porcelain);
  });

  test('a straight joint is one line, broken only by a cut-out', () => {
    const face = {...plainFace(1700, 1100), cutouts: [box(700, 500, 200, 200)]};
    const lines = jointsOf(face, tiles(600, 600, 4)).map(line =>
      line
        .flatMap(({x, y}) => [x, y].map(m => Math.round(m * 1000) + 0))
        .join(' '),
    );
    assert.deepEqual(lines.sort(), [
      '0 602 700 602',
      '1206 0 1206 1100',
      '602 0 602 1100',
      '900 602 1700 602',
    ]);
  });
});

test('an order with nothing over says so', () => {
  assert.equal(
    checkSpare({needed: 57, ordered: 57}).message,
    'This set-out takes 57 tiles, so an order of 57 leaves nothing for a breakage.',
  );
});

test('a tile with no size is refused by name', () => {
  const {error} = tilingSchema.safeParse(tiles(0, 600, 3));
  assert.equal(
    error.issues[0].message,
    'Tile width must be between 1 and 5000 mm.',
  );
});
